import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AreaTile } from '@/components/area/area-tile';
import { RatingLine } from '@/components/area/rating-line';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { MenuItem } from '@/components/ui/menu-sheet';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';
import { mergeClasses } from '@/lib/merge-classes';
import { removeFavourite } from '@/services/favourite-actions';
import type { ShownFavourite } from '@/services/outbox/apply-changes';

interface FavouriteRowProps {
  favourite: ShownFavourite;
  /** Offered to screen readers on the row itself. */
  actions: MenuItem[];
  handle: ReactNode;
  onEditNote(): void;
}

function Notes({ favourite }: { favourite: ShownFavourite }): ReactNode {
  return [favourite.note, ...favourite.mergedNotes].filter(Boolean).map((note, index) => (
    <Text key={index} variant="muted">
      {note}
    </Text>
  ));
}

function UnavailableRow({ favourite }: { favourite: ShownFavourite }): ReactNode {
  const isTextLarge = useLargeText();
  return (
    <Card className="flex-row items-center gap-3">
      {!isTextLarge && <IconTile icon="eye-off-outline" colour="muted-foreground" />}
      <View className="flex-1">
        <Text variant="muted">No longer available</Text>
        <Notes favourite={favourite} />
      </View>
      <Button
        variant="destructiveLink"
        label="Remove"
        onPress={() => removeFavourite(favourite.areaId)}
      />
    </Card>
  );
}

/** Looks like `AreaRow`, but its third line is a second press target, which edits the note. */
export function FavouriteRow({
  favourite,
  actions,
  handle,
  onEditNote,
}: FavouriteRowProps): ReactNode {
  const navigation = useNavigation();
  const isTextLarge = useLargeText();
  const { area, areaId, note, mergedNotes, isPending } = favourite;
  if (!area) return <UnavailableRow favourite={favourite} />;

  const hasNotes = note !== '' || mergedNotes.length > 0;
  return (
    <Card className="flex-row items-center p-0">
      <View className="flex-1">
        <Pressable
          role="button"
          className="flex-row items-start gap-[12px] pl-[12px] pt-[16px] active:opacity-60"
          accessibilityHint={isPending ? 'Has a change waiting to be sent' : undefined}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={() => navigation.navigate('AreaDetail', { areaId })}>
          {!isTextLarge && (
            <View className="mb-[-28px]">
              <AreaTile area={area} />
            </View>
          )}
          <View className="flex-1">
            <Text
              variant="strong"
              numberOfLines={isTextLarge ? undefined : 2}
              testID="favourite-name">
              {area.name}
            </Text>
            <RatingLine area={area} />
          </View>
        </Pressable>
        <Pressable
          role="button"
          aria-label={hasNotes ? undefined : `Add a note to ${area.name}`}
          accessibilityHint={hasNotes ? 'Edits your note' : undefined}
          className={mergeClasses(
            'mt-[-4px] min-h-[44px] gap-1 pb-[14px] pt-[6px] active:opacity-60',
            isTextLarge ? 'ml-[12px]' : 'ml-[92px]'
          )}
          onPress={onEditNote}>
          {hasNotes ? <Notes favourite={favourite} /> : <Text variant="muted">Add a note</Text>}
        </Pressable>
      </View>
      {handle}
      {isPending && (
        <View className="absolute right-[15px] top-[10px]">
          <Icon name="clock-outline" size={14} colour="muted-foreground" />
        </View>
      )}
    </Card>
  );
}
