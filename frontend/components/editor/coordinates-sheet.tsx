import { parseCoordinatePlace } from '@ferngate/domain/places';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';

const FORMAT_HINT = 'Latitude, then longitude, such as 47.141, 9.521';

interface CoordinatesSheetProps {
  visible: boolean;
  onPick: (position: LatLon) => void;
  onClose: () => void;
}

/** Places a point without a tap on the map, for a screen reader or for exact coordinates. */
export function CoordinatesSheet({ visible, onPick, onClose }: CoordinatesSheetProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitCoordinates(): void {
    const position = parseCoordinatePlace(text);
    setIsInvalid(!position);
    if (!position) return;
    setText('');
    onClose();
    onPick(position);
  }

  return (
    <Sheet
      visible={visible}
      title="Enter coordinates"
      onShow={() => inputRef.current?.focus()}
      onClose={onClose}
      footer={<Button label="Place on the map" onPress={submitCoordinates} />}>
      <TextField
        ref={inputRef}
        label="Coordinates"
        hint={FORMAT_HINT}
        error={isInvalid ? `Couldn’t read that. ${FORMAT_HINT}` : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCoordinates}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
      />
    </Sheet>
  );
}
