import type { PlainDate } from '@poultry-market/domain';

export interface DateInputProps {
  label: string;
  value: PlainDate;
  /** The first day that can be picked. A value already before it stays as it is. */
  earliest: PlainDate;
  onChange: (date: PlainDate) => void;
  invalid?: boolean;
  locked?: boolean;
}
