import type { ColourRole } from '@ferngate/domain/palette';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Icon, type IconName } from './icon';

const getIconButtonClasses = cva(
  'h-[44px] w-[44px] items-center justify-center rounded-full active:opacity-60',
  {
    variants: {
      variant: { outlined: 'border border-border bg-card', plain: '' },
      disabled: { true: 'opacity-40' },
    },
  }
);

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'outlined' | 'plain';
  colour?: ColourRole;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  colour,
  disabled = false,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={mergeClasses(getIconButtonClasses({ variant, disabled }), className)}
      {...props}>
      <Icon name={icon} size={22} colour={colour} />
    </Pressable>
  );
}
