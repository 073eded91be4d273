import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface StaleEditSheetProps {
  visible: boolean;
  areaId: string;
  onContinue: () => void;
  onClose: () => void;
}

export function StaleEditSheet({
  visible,
  areaId,
  onContinue,
  onClose,
}: StaleEditSheetProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Sheet
      visible={visible}
      title="This area has changed"
      onClose={onClose}
      footer={
        <>
          <Button label="Save mine anyway" onPress={onContinue} />
          <Button
            label="See the latest version"
            variant="secondary"
            onPress={() => navigation.navigate('AreaDetail', { areaId })}
          />
        </>
      }>
      <Text>
        It was edited after you started, perhaps on another device. Your draft is kept. Saving it
        replaces only the parts that you changed.
      </Text>
    </Sheet>
  );
}
