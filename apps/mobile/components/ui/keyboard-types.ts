import type { PropsWithChildren, ReactNode } from 'react';

export interface FormFrameProps extends PropsWithChildren {
  /** Stays in view above the keyboard. */
  footer: ReactNode;
}

export const FILL = { flex: 1 };
