import type { GridEntry, Interval } from '@arba/domain';
import { memo, type ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { Icon, Pill, Row, Text, type IconName } from '@/components/ui';
import { formatCourts } from '@/features/clubs/clubText';
import { formatTimeRange, groupConsecutive, joinDetails, useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles, type Tone } from '@/theme';
import { HOUR_HEIGHT, MAX_GRID_FONT_SCALE, getVerticalFrame } from '../gridGeometry';

type EntryKind = GridEntry['kind'];

const TILE_GAP = 2;

/** Each kind has its own icon, and an unconfirmed one a broken outline, so colour is not needed. */
const KIND_APPEARANCE: Record<
  EntryKind,
  { icon: IconName; tone: Tone; borderStyle: ViewStyle['borderStyle'] }
> = {
  booking: { icon: 'check', tone: 'accent', borderStyle: 'solid' },
  hold: { icon: 'clock', tone: 'info', borderStyle: 'dotted' },
  request: { icon: 'help-circle', tone: 'warning', borderStyle: 'dashed' },
  block: { icon: 'slash', tone: 'neutral', borderStyle: 'solid' },
};

interface TileProps {
  entry: GridEntry;
  frame: { top: number; height: number; start: number; width: number };
  onPress: (entry: GridEntry) => void;
}

/** A plain `Pressable`: a full day has hundreds of tiles, too many for a spring animation each. */
function Tile({ entry, frame, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const { icon, tone } = KIND_APPEARANCE[entry.kind];
  const kindLabel = translator.t(`grid.kinds.${entry.kind}`);
  const times = formatTimeRange(translator, entry);
  const textProps = { color: tone, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        kindLabel,
        entry.title,
        times,
        formatCourts(translator, entry.courtNumbers),
      )}
      onPress={() => onPress(entry)}
      style={({ pressed }) => [styles.tile, styles[entry.kind], frame, pressed && styles.pressed]}
    >
      <Text
        {...textProps}
        variant="label"
        numberOfLines={frame.height > HOUR_HEIGHT * 0.75 ? 2 : 1}
      >
        <Icon name={icon} color={tone} size={12} /> {entry.title || kindLabel}
      </Text>
      <Text {...textProps} variant="micro" numberOfLines={1} style={styles.times}>
        {times}
      </Text>
    </Pressable>
  );
}

interface GridTilesProps {
  entries: GridEntry[];
  day: Interval;
  courtWidth: number;
  onPress: (entry: GridEntry) => void;
}

/** One tile for each run of neighbouring courts. Memoised, so that the clock does not redraw them. */
export const GridTiles = memo(function GridTiles({
  entries,
  day,
  courtWidth,
  onPress,
}: GridTilesProps): ReactNode {
  return entries.flatMap((entry) => {
    const { top, height } = getVerticalFrame(day, entry);
    return groupConsecutive(entry.courtNumbers).map(({ first, last }) => (
      <Tile
        key={`${entry.id} ${entry.start} ${first}`}
        entry={entry}
        frame={{
          top: top + TILE_GAP,
          height: height - TILE_GAP,
          start: (first - 1) * courtWidth + TILE_GAP,
          width: (last - first + 1) * courtWidth - TILE_GAP,
        }}
        onPress={onPress}
      />
    ));
  });
});

export function GridLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" aria-hidden>
      {(Object.keys(KIND_APPEARANCE) as EntryKind[]).map((kind) => (
        <Pill key={kind} {...KIND_APPEARANCE[kind]} label={t(`grid.kinds.${kind}`)} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((palette) => {
  function createKindStyle(kind: EntryKind): ViewStyle {
    const { tone, borderStyle } = KIND_APPEARANCE[kind];
    const { fill, text } = palette.tones[tone];
    return {
      borderStyle,
      backgroundColor: fill,
      borderColor: kind === 'block' ? palette.outline : text,
    };
  }

  return {
    tile: {
      position: 'absolute',
      overflow: 'hidden',
      padding: SPACING.xs,
      borderRadius: RADIUS.small,
      borderWidth: 1,
    },
    pressed: { opacity: 0.75 },
    times: { fontVariant: ['proportional-nums'] },
    booking: createKindStyle('booking'),
    hold: createKindStyle('hold'),
    request: createKindStyle('request'),
    block: createKindStyle('block'),
  };
});
