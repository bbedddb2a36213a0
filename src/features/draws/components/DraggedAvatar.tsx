import type { Person } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Avatar, Column } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { BoardPoint } from '../hooks/useSeatLocator';

const AVATAR_SIZE = 72;

interface DraggedAvatarProps {
  person: Person;
  pointer: SharedValue<BoardPoint>;
}

/** Follows the pointer over the board, just above it so that a finger does not hide it. */
export function DraggedAvatar({ person, pointer }: DraggedAvatarProps): ReactNode {
  // Pointer coordinates count from the left edge in both layout directions.
  const leftEdge = useTranslation().isRtl ? 'flex-end' : 'flex-start';
  const position = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    return { transform: [{ translateX: x - AVATAR_SIZE / 2 }, { translateY: y - AVATAR_SIZE }] };
  });
  return (
    <Column align={leftEdge} style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={position}>
        <Avatar person={person} size={AVATAR_SIZE} />
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
