import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useOnline } from '@/hooks/use-online';
import { useSaveTrip, useTrips } from '@/hooks/use-trips';
import type { AreaSearch } from '@/lib/query-keys';
import { findMatchingTrip } from '@/services/trips';

interface SaveTripButtonProps {
  search: AreaSearch;
  /** Null when the search is around the phone's position. */
  placeName: string | null;
}

export function SaveTripButton({ search, placeName }: SaveTripButtonProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { data: trips = [] } = useTrips();
  const { mutate: saveTrip, isPending } = useSaveTrip();

  if (findMatchingTrip(trips, search)) {
    return (
      <Button
        variant="link"
        icon="check"
        label="Trip saved"
        onPress={() => navigation.navigate('Trips')}
      />
    );
  }
  if (!isOnline) return null;
  return (
    <Button
      variant="link"
      icon="tray-arrow-down"
      label="Save for a trip"
      loading={isPending}
      onPress={() => saveTrip({ id: randomUUID(), placeName, query: search })}
    />
  );
}
