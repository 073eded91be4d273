import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '@/components/ui/icon-button';

/** A round button that floats over a map. */
export function MapButton(props: Omit<ComponentProps<typeof IconButton>, 'variant'>): ReactElement {
  return <IconButton variant="outlined" {...props} />;
}
