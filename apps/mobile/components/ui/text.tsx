import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import type { ColorName } from '@/lib/look/palette';
import { TEXT_SIZES } from '@/lib/look/typography';

const textClasses = cva('min-w-0', {
  variants: {
    family: { regular: 'font-regular', heavy: 'font-heavy' },
    size: {
      tab: 'text-tab',
      sm: 'text-sm',
      base: 'text-base',
      lg: 'text-lg',
      xl: 'text-xl',
      '2xl': 'text-2xl',
      '3xl': 'text-3xl',
    },
  },
});

const VARIANTS = {
  display: { family: 'heavy', size: '3xl' },
  page: { family: 'heavy', size: '2xl' },
  title: { family: 'heavy', size: 'xl' },
  section: { family: 'heavy', size: 'lg' },
  strong: { family: 'heavy', size: 'base' },
  body: { family: 'regular', size: 'base' },
  label: { family: 'heavy', size: 'sm' },
  secondary: { family: 'regular', size: 'sm' },
  caption: { family: 'heavy', size: 'tab' },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, className, ...props }: TextProps): ReactElement {
  const direction = useWords().isRtl ? 'rtl' : 'ltr';
  const { colors } = useTheme();
  const web = Platform.OS === 'web';
  // Native Text flips 'left' in a right-to-left window; the browser does not.
  const start = web && direction === 'rtl' ? 'right' : 'left';
  return (
    <NativeText
      className={textClasses({ ...VARIANTS[variant], className })}
      maxFontSizeMultiplier={TEXT_SIZES[VARIANTS[variant].size].maxScale}
      style={{
        color: colors[color ?? (variant === 'secondary' ? 'muted-foreground' : 'foreground')],
        textAlign: centered ? 'center' : start,
        writingDirection: direction,
      }}
      {...(web && { dir: direction })}
      {...props}
    />
  );
}
