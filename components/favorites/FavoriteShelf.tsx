import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  View,
  type AccessibilityActionInfo,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { FAVORITE_SLOT_COUNT } from '../../model/favorites';
import { getSlotKeys, moveSlot } from '../../model/favoriteSlots';
import { usePlatform } from '../../platform/PlatformContext';
import { SectionHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Column } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { radius, spacing } from '../../theme/tokens';
import { getTicketHeight } from '../ticket/TicketCard';
import { FavoriteTicket } from './FavoriteTicket';
import { HOLD_DURATION_MS, MovableSlot } from './MovableSlot';
import { useSlotWidth } from './slotLayout';
import { useFavorites } from './useFavorites';

function listSlotActions(slotIndex: number): AccessibilityActionInfo[] {
  return [
    ...(slotIndex > 0 ? [{ name: 'moveLeft', label: 'Move left' }] : []),
    ...(slotIndex < FAVORITE_SLOT_COUNT - 1
      ? [{ name: 'moveRight', label: 'Move right' }]
      : []),
    { name: 'unpin', label: 'Unpin' },
  ];
}

/** With this as onLongPress, releasing a hold does not count as a press. */
function ignoreHold(): void {}

export function FavoriteShelf(): ReactElement {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { favoriteIds, saveFavorites, unpinShow } = useFavorites();
  const slotWidth = useSlotWidth();
  const slotSize = { width: slotWidth, height: getTicketHeight(slotWidth) };
  const slotKeys = useMemo(() => getSlotKeys(favoriteIds), [favoriteIds]);
  const drawnKeys = useSharedValue(slotKeys);
  useEffect(() => drawnKeys.set(slotKeys), [drawnKeys, slotKeys]);

  async function moveFavorite(
    fromIndex: number,
    toIndex: number,
  ): Promise<void> {
    if (fromIndex === toIndex) {
      return;
    }
    if (await saveFavorites(moveSlot(favoriteIds, fromIndex, toIndex))) {
      AccessibilityInfo.announceForAccessibility(
        `Moved to slot ${toIndex + 1}`,
      );
    } else {
      drawnKeys.set(slotKeys);
    }
  }

  function runSlotAction(
    actionName: string,
    slotIndex: number,
    showId: string,
  ): void {
    if (actionName === 'unpin') {
      unpinShow(showId);
    } else {
      moveFavorite(slotIndex, slotIndex + (actionName === 'moveLeft' ? -1 : 1));
    }
  }

  return (
    <Column $gap="md">
      <SectionHeader title="Favorite four">
        {favoriteIds.some(Boolean) && (
          <Text variant="caption">Hold to reorder</Text>
        )}
      </SectionHeader>
      <Column>
        <View style={{ height: slotSize.height }}>
          {slotKeys.map((slotKey, slotIndex) => {
            const showId = favoriteIds[slotIndex];
            return (
              <MovableSlot
                key={slotKey}
                slotKey={slotKey}
                slotIndex={slotIndex}
                drawnKeys={drawnKeys}
                isDraggable={Boolean(showId)}
                onLift={() => haptics.playTap()}
                onDrop={toIndex => moveFavorite(slotIndex, toIndex)}
              >
                {showId ? (
                  <FavoriteTicket
                    showId={showId}
                    labelPrefix={`Favorite ${slotIndex + 1}`}
                    accessibilityActions={listSlotActions(slotIndex)}
                    onAccessibilityAction={event =>
                      runSlotAction(
                        event.nativeEvent.actionName,
                        slotIndex,
                        showId,
                      )
                    }
                    delayLongPress={HOLD_DURATION_MS}
                    onLongPress={ignoreHold}
                    onPress={() =>
                      navigation.navigate('ShowDetail', { showId })
                    }
                  />
                ) : (
                  <EmptySlot
                    aria-label={`Pick a show for slot ${slotIndex + 1}`}
                    style={slotSize}
                    onPress={() =>
                      navigation.navigate('PickFavorite', { slotIndex })
                    }
                  >
                    <Icon name="plus" color="textSecondary" />
                    <Text
                      variant="badge"
                      color="textSecondary"
                      align="center"
                      maxFontSizeMultiplier={1.5}
                    >
                      Pick a show
                    </Text>
                  </EmptySlot>
                )}
              </MovableSlot>
            );
          })}
        </View>
        <Ledge />
      </Column>
    </Column>
  );
}

const EmptySlot = styled(Touchable)`
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  border-radius: ${radius.control}px;
  border-width: 2px;
  border-style: dashed;
  border-color: ${({ theme }) => theme.colors.border};
`;

const Ledge = styled.View`
  height: 6px;
  margin-top: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.surfaceRaised : theme.colors.border)};
`;
