import { getLineupPlayers, type DrawnSignup, type DrawSwap, type Lineup } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text, Touchable } from '@/components/ui';
import { formatPersonName, useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';
import { useSeatDrag } from '../hooks/useSeatDrag';
import { useSeatLocator } from '../hooks/useSeatLocator';
import type { Swaps } from '../hooks/useSwaps';
import { DraggedAvatar } from './DraggedAvatar';
import { DrawBoard } from './DrawBoard';
import { DrawSeat } from './DrawSeat';

interface SwapBoardProps {
  lineup: Lineup<DrawnSignup>;
  teamSize: number;
  swaps: Swaps;
  previewSwap: (swap: DrawSwap) => Lineup<DrawnSignup>;
}

/** The board on which an admin swaps players, by two taps or by dragging. */
export function SwapBoard({ lineup, teamSize, swaps, previewSwap }: SwapBoardProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const { registerBoard, registerSeat, findPlayerAt } = useSeatLocator();
  const { gesture, pointer, draggedId, targetId } = useSeatDrag(findPlayerAt, swaps.sendSwap);
  const dragged = getLineupPlayers(lineup).find((player) => player.userId === draggedId);

  function renderSeat(player: DrawnSignup): ReactNode {
    const { userId, user, level } = player;
    const isSelected = userId === swaps.selected?.id;
    return (
      <View ref={(view) => registerSeat(userId, view)} collapsable={false}>
        <Touchable
          aria-label={t(isSelected ? 'draws.swap.selectedSeat' : 'draws.swap.seat', {
            name: formatPersonName(translator, user),
            level,
          })}
          onPress={() => {
            if (!dragged) swaps.selectPlayer(user);
          }}
        >
          <View style={userId === draggedId && styles.draggedSeat}>
            <DrawSeat player={player} />
          </View>
        </Touchable>
        {(isSelected || userId === targetId) && (
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
        )}
      </View>
    );
  }

  return (
    <>
      <Text variant="caption" color="quiet">
        {t('draws.swap.hint')}
      </Text>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <View ref={registerBoard} collapsable={false}>
            <DrawBoard
              lineup={lineup}
              preview={draggedId && targetId ? previewSwap([draggedId, targetId]) : undefined}
              teamSize={teamSize}
              renderSeat={renderSeat}
            />
          </View>
          {dragged && <DraggedAvatar person={dragged.user} pointer={pointer} />}
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  draggedSeat: { opacity: 0.35 },
  outline: {
    margin: -4,
    borderWidth: 2,
    borderRadius: RADIUS.small,
    borderColor: palette.court.text,
    pointerEvents: 'none',
  },
}));
