import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/merge-classes';
import { Card } from './card';

export function Skeleton({ className }: { className?: string }): ReactNode {
  return <View className={mergeClasses('rounded-lg bg-muted', className)} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3 px-4 pb-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-[68px] w-[68px] rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </Card>
      ))}
    </View>
  );
}
