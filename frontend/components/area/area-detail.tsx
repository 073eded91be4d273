import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CommentList } from '@/components/comments/comment-list';
import { FavouriteButton } from '@/components/favourites/favourite-button';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { AreaActions } from './area-actions';
import { AreaOverview, FIGURE_HEIGHT, type AreaOverviewProps } from './area-overview';
import { NavigateButton } from './navigate-button';

const TOOLBAR_HEIGHT = 68;

export function AreaDetail({ area, isRatingPending }: AreaOverviewProps): ReactNode {
  const navigation = useNavigation();
  // The toolbar floats over the figure, and turns opaque before text scrolls under it.
  const [isToolbarOpaque, setIsToolbarOpaque] = useState(false);
  return (
    <Screen
      banner={<OfflineBanner />}
      footer={
        <View className="flex-row items-center gap-3">
          {area.status === 'active' && <FavouriteButton area={area} variant="detail" />}
          <NavigateButton area={area} />
        </View>
      }>
      <View
        className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-4"
        style={styles.toolbar}>
        {isToolbarOpaque && (
          <View className="absolute inset-0 border-b border-border bg-background" />
        )}
        <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        <View className="flex-1 pl-1">
          {isToolbarOpaque && (
            <Text aria-hidden variant="heading" numberOfLines={1}>
              {area.name}
            </Text>
          )}
        </View>
        <AreaActions area={area} />
      </View>
      <CommentList
        area={area}
        header={<AreaOverview area={area} isRatingPending={isRatingPending} />}
        onScroll={({ nativeEvent }) =>
          setIsToolbarOpaque(nativeEvent.contentOffset.y > FIGURE_HEIGHT - TOOLBAR_HEIGHT)
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: TOOLBAR_HEIGHT, pointerEvents: 'box-none' },
});
