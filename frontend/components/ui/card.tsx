import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClasses('rounded-2xl border border-border bg-card p-3', className)}
      {...props}
    />
  );
}
