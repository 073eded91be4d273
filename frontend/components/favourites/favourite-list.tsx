import { moveFavourite } from '@ferngate/domain/favourite-order';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { DragHandle, type DragCallbacks } from '@/components/favourites/drag-handle';
import { FavouriteRow } from '@/components/favourites/favourite-row';
import { NoteSheet } from '@/components/favourites/note-sheet';
import { ReorderableList } from '@/components/favourites/reorderable-list';
import { Icon } from '@/components/ui/icon';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { removeFavourite, reorderFavourite } from '@/services/favourite-actions';
import type { ShownFavourite } from '@/services/outbox/apply-changes';

interface Move {
  areaId: string;
  after: string | null;
}

interface NoteEdit {
  favourite: ShownFavourite;
  isOpen: boolean;
  /** Changes at each opening, so that the form starts from the saved note. */
  formKey: number;
}

interface FavouriteListProps {
  favourites: ShownFavourite[];
  header: ReactNode;
  /** Shown in place of an empty list. */
  status: ReactNode;
}

export function FavouriteList({ favourites, header, status }: FavouriteListProps): ReactNode {
  const [menuFavourite, setMenuFavourite] = useState<ShownFavourite | null>(null);
  const [noteEdit, setNoteEdit] = useState<NoteEdit | null>(null);
  // Holds a dropped row in its new position while the move is being stored.
  const [move, setMove] = useState<Move | null>(null);
  const items = move ? moveFavourite(favourites, move.areaId, move.after) : favourites;

  async function moveRow(
    rows: ShownFavourite[],
    fromIndex: number,
    toIndex: number
  ): Promise<void> {
    const favourite = rows[fromIndex];
    if (!favourite) return;
    const after = rows[toIndex > fromIndex ? toIndex : toIndex - 1]?.areaId ?? null;
    const startedMove = { areaId: favourite.areaId, after };
    setMove(startedMove);
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${toIndex + 1} of ${rows.length}`
    );
    await reorderFavourite(favourite, after);
    setMove((current) => (current === startedMove ? null : current));
  }

  function editNote(favourite: ShownFavourite): void {
    setNoteEdit((previous) => ({ favourite, isOpen: true, formKey: (previous?.formKey ?? 0) + 1 }));
  }

  function listActions(favourite: ShownFavourite): MenuItem[] {
    const index = items.findIndex(({ areaId }) => areaId === favourite.areaId);
    const actions: (MenuItem | false)[] = [
      {
        label: favourite.note ? 'Edit note' : 'Add a note',
        icon: 'pencil-outline',
        onPress: () => editNote(favourite),
      },
      index > 0 && {
        label: 'Move up',
        icon: 'arrow-up',
        onPress: () => moveRow(items, index, index - 1),
      },
      index < items.length - 1 && {
        label: 'Move down',
        icon: 'arrow-down',
        onPress: () => moveRow(items, index, index + 1),
      },
      {
        label: 'Remove from favourites',
        icon: 'heart-off-outline',
        destructive: true,
        onPress: () => removeFavourite(favourite.areaId),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  function renderRow(favourite: ShownFavourite, dragCallbacks: DragCallbacks | null): ReactNode {
    const handle = dragCallbacks ? (
      <DragHandle
        label={`Options for ${favourite.area?.name}`}
        onPress={() => setMenuFavourite(favourite)}
        {...dragCallbacks}
      />
    ) : (
      <View className="w-[44px] items-center">
        <Icon name="drag" size={22} colour="primary" />
      </View>
    );
    return (
      <FavouriteRow
        favourite={favourite}
        actions={listActions(favourite)}
        handle={handle}
        onEditNote={() => editNote(favourite)}
      />
    );
  }

  return (
    <>
      <ReorderableList
        items={items}
        keyExtractor={({ areaId }) => areaId}
        // A recycled row keeps its handle, and with it a drag in progress, only within its type.
        getItemType={({ area }) => (area ? 'available' : 'unavailable')}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={<>{status}</>}
        renderRow={renderRow}
        onDrop={(drag) => moveRow(drag.items, drag.fromIndex, drag.toIndex)}
      />
      <MenuSheet
        visible={menuFavourite !== null}
        title={menuFavourite?.area?.name ?? ''}
        items={menuFavourite ? listActions(menuFavourite) : []}
        onClose={() => setMenuFavourite(null)}
      />
      {noteEdit && (
        <NoteSheet
          key={noteEdit.formKey}
          favourite={noteEdit.favourite}
          visible={noteEdit.isOpen}
          onClose={() => setNoteEdit({ ...noteEdit, isOpen: false })}
        />
      )}
    </>
  );
}
