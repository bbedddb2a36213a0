import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { formatPersonName, useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles, usePalette } from '@/theme';
import { Avatar, type AvatarPerson } from './Avatar';
import { Text } from './Text';

interface CourtProps {
  /** The content on each side of the net, usually `CourtSeat`s. */
  sideA?: ReactNode;
  sideB?: ReactNode;
}

/** A padel court from above: 20 m by 10 m, with service lines 3 m from each back wall. */
export function Court({ sideA, sideB }: CourtProps): ReactNode {
  const styles = useStyles();
  const { line } = usePalette().court;
  return (
    <View style={styles.court}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Line x1="15%" y1="0" x2="15%" y2="100%" stroke={line} strokeOpacity={0.5} />
          <Line x1="85%" y1="0" x2="85%" y2="100%" stroke={line} strokeOpacity={0.5} />
          <Line x1="15%" y1="50%" x2="85%" y2="50%" stroke={line} strokeOpacity={0.5} />
          <Rect x="49.6%" width="0.8%" height="100%" fill={line} />
        </Svg>
      </View>
      <View style={styles.side}>{sideA}</View>
      <View style={styles.side}>{sideB}</View>
    </View>
  );
}

interface CourtSeatProps {
  /** Null draws an empty place. */
  person: AvatarPerson | null;
  /** A small avatar without a name, for cards. */
  isCompact?: boolean;
  /** A second line under the name, such as the level or "Checked in". */
  caption?: string;
  isHighlighted?: boolean;
}

export function CourtSeat({
  person,
  isCompact,
  caption,
  isHighlighted,
}: CourtSeatProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const size = isCompact ? 28 : 44;
  const name = person ? formatPersonName(translator, person) : translator.t('common.freePlace');
  return (
    <View style={styles.seat}>
      <View
        style={[
          styles.ring,
          { borderRadius: size * 0.3 + 2 },
          isHighlighted && styles.highlightedRing,
        ]}
      >
        {person ? (
          <Avatar person={person} size={size} />
        ) : (
          <View
            style={[styles.emptyPlace, { width: size, height: size, borderRadius: size * 0.3 }]}
          />
        )}
      </View>
      {!isCompact && (
        <Text variant="label" color="court" align="center" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
      {caption ? (
        <Text variant="micro" color="court" align="center" style={styles.name}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  court: {
    minHeight: 80,
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: palette.court.line,
    backgroundColor: palette.court.surface,
  },
  side: { flex: 1, justifyContent: 'space-around', gap: SPACING.sm, padding: SPACING.sm },
  seat: { alignItems: 'center' },
  ring: { borderWidth: 2, borderColor: 'transparent' },
  highlightedRing: { borderColor: palette.court.text },
  emptyPlace: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.court.line,
    backgroundColor: palette.court.surface,
  },
  name: { maxWidth: '100%', paddingHorizontal: SPACING.xs, backgroundColor: palette.court.surface },
}));
