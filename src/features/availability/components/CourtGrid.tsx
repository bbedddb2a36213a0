import {
  getDayInterval,
  getEarlier,
  toGstDate,
  toInstant,
  type GridEntry,
  type GstDate,
  type Instant,
} from '@arba/domain';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { Row } from '@/components/ui';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useNow } from '@/hooks/useNow';
import { RADIUS, createStyles } from '@/theme';
import { DAY_HEIGHT, HOUR_HEIGHT, getCourtWidth, getOffsetY } from '../gridGeometry';
import { CourtAxis, NowLine, TimeAxis } from './GridAxes';
import { GridSurface, type FreeSlot } from './GridSurface';
import { GridTiles } from './GridTiles';

const EVENING_START = '17:00';

interface CourtGridProps {
  date: GstDate;
  entries: GridEntry[];
  onPressEntry: (entry: GridEntry) => void;
  onPressFreeSlot: (slot: FreeSlot) => void;
}

/** Today opens at the current time; another day at its first entry, or at the evening. */
function getInitialInstant(date: GstDate, entries: GridEntry[], now: Instant): Instant {
  if (date === toGstDate(now)) return now;
  return entries.map((entry) => entry.start).reduce(getEarlier, toInstant(date, EVENING_START));
}

/** Courts against time for one day. Use `date` as its key, so that each day resets the scroll. */
export function CourtGrid({
  date,
  entries,
  onPressEntry,
  onPressFreeSlot,
}: CourtGridProps): ReactNode {
  const styles = useStyles();
  const club = useWorkplace();
  const now = useNow();
  const day = useMemo(() => getDayInterval(date), [date]);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [scrollY] = useState(() => new Animated.Value(0));
  const timeScroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const courtWidth = getCourtWidth(viewportWidth, club.courts);

  function scrollToInitialTime(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const hour = Math.floor(getOffsetY(day, getInitialInstant(date, entries, now)) / HOUR_HEIGHT);
    timeScroller.current?.scrollTo({ y: Math.max(0, hour - 1) * HOUR_HEIGHT, animated: false });
  }

  return (
    <Row grow gap="none" align="stretch" style={styles.frame}>
      <TimeAxis day={day} scrollY={scrollY} />
      <ScrollView
        horizontal
        style={styles.scroller}
        bounces={false}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ width: courtWidth * club.courts }}>
          <CourtAxis courts={club.courts} />
          <Animated.ScrollView
            ref={timeScroller}
            tabIndex={0}
            bounces={false}
            scrollEventThrottle={16}
            onContentSizeChange={scrollToInitialTime}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
              useNativeDriver: Platform.OS !== 'web',
            })}
            style={styles.scroller}
            contentContainerStyle={styles.day}
          >
            <GridSurface club={club} day={day} onPress={onPressFreeSlot} />
            {viewportWidth > 0 && (
              <GridTiles
                entries={entries}
                day={day}
                courtWidth={courtWidth}
                onPress={onPressEntry}
              />
            )}
            <NowLine day={day} />
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // Chromium scrolls an opaque scroller on the compositor, without painting its content again.
  scroller: { backgroundColor: palette.card },
  day: { height: DAY_HEIGHT, overflow: 'hidden' },
}));
