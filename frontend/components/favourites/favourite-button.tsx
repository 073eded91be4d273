import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useIsFavourite } from '@/hooks/use-favourites';
import { addFavourite, removeFavourite } from '@/services/favourite-actions';
import type { AreaPreview } from '@/services/outbox/change';

interface FavouriteButtonProps {
  area: AreaPreview;
  variant: 'card' | 'detail';
}

export function FavouriteButton({ area, variant }: FavouriteButtonProps): ReactNode {
  const isFavourite = useIsFavourite(area.id);

  function toggleFavourite(): void {
    void selectionAsync();
    void (isFavourite ? removeFavourite(area.id) : addFavourite(area));
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      colour={isFavourite ? 'destructive' : 'muted-foreground'}
      variant={variant === 'card' ? 'plain' : 'outlined'}
      label={isFavourite ? `Remove ${area.name} from favourites` : `Add ${area.name} to favourites`}
      onPress={toggleFavourite}
    />
  );
}
