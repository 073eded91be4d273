import type { Area } from '@ferngate/domain/schemas/area';
import type { Polygon } from '@ferngate/domain/schemas/geometry';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AreaRow } from '@/components/area/area-row';
import { OutlineFigure } from '@/components/map/outline-figure';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface DuplicateSheetProps {
  /** None closes the sheet. */
  candidates: Area[];
  outline: Polygon;
  onContinue: () => void;
  onClose: () => void;
}

export function DuplicateSheet({
  candidates,
  outline,
  onContinue,
  onClose,
}: DuplicateSheetProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Sheet
      visible={candidates.length > 0}
      title="Possible duplicate"
      onClose={onClose}
      footer={
        <>
          <Button label="Add mine anyway" onPress={onContinue} />
          <Button label="Keep editing" variant="secondary" onPress={onClose} />
        </>
      }>
      <Text>
        Your area lies in another of the same type. If it’s the same place, open it and add your
        entrance there.
      </Text>
      <View className="overflow-hidden rounded-2xl">
        <OutlineFigure
          height={160}
          areas={[
            ...candidates,
            {
              id: 'draft',
              name: 'your area',
              type: 'other',
              colour: 'foreground',
              geometry: outline,
            },
          ]}
        />
      </View>
      {candidates.map((area) => (
        <AreaRow
          key={area.id}
          area={area}
          onPress={() => navigation.navigate('AreaDetail', { areaId: area.id })}
        />
      ))}
    </Sheet>
  );
}
