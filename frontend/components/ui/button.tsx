import type { ColourRole } from '@ferngate/domain/palette';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 active:opacity-70', {
  variants: {
    variant: {
      primary: 'min-h-12 rounded-xl bg-primary px-4 py-2',
      secondary: 'min-h-12 rounded-xl border border-border bg-card px-4 py-2',
      destructive: 'min-h-12 rounded-xl bg-destructive px-4 py-2',
      link: 'min-h-11 min-w-11',
      destructiveLink: 'min-h-11 min-w-11',
    },
    disabled: { true: 'opacity-50' },
  },
});

const LABEL_COLOURS = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  destructive: 'primary-foreground',
  link: 'primary',
  destructiveLink: 'destructive',
} as const satisfies Record<string, ColourRole>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  className,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const colour = LABEL_COLOURS[variant];
  const isLink = variant === 'link' || variant === 'destructiveLink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      className={mergeClasses(getButtonClasses({ variant, disabled }), className)}
      {...props}>
      {loading && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {icon && !loading && <Icon name={icon} size={isLink ? 18 : 20} colour={colour} />}
      <Text
        variant={isLink ? 'label' : 'strong'}
        className="shrink text-center"
        style={{ color: palette[colour] }}>
        {label}
      </Text>
    </Pressable>
  );
}
