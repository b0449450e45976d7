import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native';
import { useWords } from '@/context/language';
import { useTheme } from '@/context/theme';
import type { ColorName } from '@/lib/palette';

const textClasses = cva('', {
  variants: {
    variant: {
      display: 'font-heavy text-3xl',
      page: 'font-heavy text-2xl',
      title: 'font-heavy text-xl',
      section: 'font-heavy text-lg',
      strong: 'font-heavy text-base',
      body: 'font-regular text-base',
      label: 'font-heavy text-sm',
      secondary: 'font-regular text-sm',
      caption: 'font-heavy text-xs',
    },
  },
  defaultVariants: { variant: 'body' },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof textClasses> {
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant, color, centered, className, ...props }: TextProps): ReactElement {
  const direction = useWords().isRtl ? 'rtl' : 'ltr';
  const { colors } = useTheme();
  const web = Platform.OS === 'web';
  // Native Text flips 'left' in a right-to-left window; the browser does not.
  const start = web && direction === 'rtl' ? 'right' : 'left';
  return (
    <NativeText
      className={textClasses({ variant, className })}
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
