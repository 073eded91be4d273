import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';

/** A title grows less than body text, as the platforms' own do, so that its words still fit. */
const MAX_TITLE_SCALE = 1.4;

// Without `min-w-0`, a browser widens a row to its longest word, which a phone would break.
const getTextClasses = cva('web:min-w-0', {
  variants: {
    variant: {
      title: 'font-heading text-[1.75rem] leading-9 text-foreground',
      heading: 'font-heading text-lg text-foreground',
      strong: 'font-strong text-base text-foreground',
      body: 'font-sans text-base text-foreground',
      label: 'font-strong text-sm text-foreground',
      muted: 'font-sans text-sm text-muted-foreground',
      caption: 'font-sans text-xs text-muted-foreground',
      error: 'font-sans text-sm text-destructive',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      className={mergeClasses(getTextClasses({ variant }), className)}
      {...props}
    />
  );
}
