import { formatCount } from '@ferngate/domain/format';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const STAR_DESCRIPTIONS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

interface StarInputProps {
  label: string;
  value: number | null;
  error: string | undefined;
  onChange: (stars: number) => void;
}

export function StarInput({ label, value, error, onChange }: StarInputProps): ReactNode {
  function selectStars(stars: number): void {
    void selectionAsync();
    onChange(stars);
  }

  return (
    <View className="gap-1">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
          {STAR_DESCRIPTIONS.map((description, index) => {
            const stars = index + 1;
            const isFilled = value !== null && stars <= value;
            return (
              <Pressable
                key={stars}
                role="radio"
                aria-label={formatCount(stars, 'star')}
                aria-checked={stars === value}
                accessibilityHint={description}
                onPress={() => selectStars(stars)}
                className="h-[48px] w-[48px] items-center justify-center active:opacity-60">
                <Icon
                  name={isFilled ? 'star' : 'star-outline'}
                  size={40}
                  colour={isFilled ? 'star' : 'muted-foreground'}
                />
              </Pressable>
            );
          })}
        </View>
        {value !== null && <Text variant="muted">{STAR_DESCRIPTIONS[value - 1]}</Text>}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
