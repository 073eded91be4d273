import { createSketch } from '@ferngate/domain/geometry';
import type { MapArea } from '@ferngate/domain/schemas/search';
import { toAreaCard } from '@ferngate/domain/search';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { AccessLine } from '@/components/area/access-line';
import { AreaRow } from '@/components/area/area-row';
import { describeRatingLine } from '@/components/area/rating-line';
import { IconButton } from '@/components/ui/icon-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useArea } from '@/hooks/use-area';
import { useSearchCentre } from '@/hooks/use-search-centre';

interface AreaPreviewProps {
  area: MapArea;
  onClose: () => void;
}

export function AreaPreview({ area, onClose }: AreaPreviewProps): ReactElement {
  const navigation = useNavigation();
  const centre = useSearchCentre();
  // The distance needs the entrances, and loading them now lets Area Detail open at once.
  const { area: detail } = useArea(area.id);
  const label = `${area.name}, ${describeRatingLine(area)}`;
  useAnnouncement(label);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose])
  );

  const openDetail = (): void => navigation.navigate('AreaDetail', { areaId: area.id });
  return (
    <AreaRow
      testID="area-preview"
      aria-label={label}
      area={detail ?? { ...area, sketch: createSketch(area.geometry) }}
      detail={detail && centre && <AccessLine area={toAreaCard(detail, centre)} />}
      trailing={
        <IconButton
          icon="chevron-right"
          label="Open details"
          variant="plain"
          colour="muted-foreground"
          onPress={openDetail}
        />
      }
      onPress={openDetail}
    />
  );
}
