import { AREA_TYPE_LABELS, VISIT_FACT_LABELS } from '@ferngate/domain/labels';
import { TEXT_LIMITS } from '@ferngate/domain/limits';
import { AREA_TYPES, VISIT_FACTS, type AreaDetails } from '@ferngate/domain/schemas/area';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { CountedTextField } from '@/components/comments/counted-text-field';
import { Chip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';

export function DetailsFields({ control }: { control: Control<AreaDetails> }): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <View className="gap-1">
            <Text variant="label">Type of area</Text>
            <View
              role="radiogroup"
              aria-label="Type of area"
              className="flex-row flex-wrap gap-x-2">
              {AREA_TYPES.map((type) => (
                <Chip
                  key={type}
                  role="radio"
                  label={AREA_TYPE_LABELS[type].text}
                  icon={AREA_TYPE_LABELS[type].icon}
                  selected={field.value === type}
                  onPress={() => field.onChange(type)}
                />
              ))}
            </View>
            <ErrorText message={fieldState.error?.message} />
          </View>
        )}
      />
      <CountedTextField
        control={control}
        name="description"
        label="Description (optional)"
        limit={TEXT_LIMITS.areaDescription.max}
      />
      <Controller
        control={control}
        name="facts"
        render={({ field: { value: facts, onChange } }) => (
          <View className="gap-1">
            <Text variant="label">Good to know</Text>
            <Text variant="muted">Mark only what you are sure of.</Text>
            <View className="flex-row flex-wrap gap-x-2">
              {VISIT_FACTS.map((fact) => (
                <Chip
                  key={fact}
                  label={VISIT_FACT_LABELS[fact].text}
                  icon={VISIT_FACT_LABELS[fact].icon}
                  selected={facts.includes(fact)}
                  onPress={() =>
                    onChange(
                      facts.includes(fact)
                        ? facts.filter((other) => other !== fact)
                        : [...facts, fact]
                    )
                  }
                />
              ))}
            </View>
          </View>
        )}
      />
    </>
  );
}
