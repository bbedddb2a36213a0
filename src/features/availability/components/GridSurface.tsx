import { createRange, getOpenPeriods, type Club, type Instant, type Interval } from '@arba/domain';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { createStyles } from '@/theme';
import { HOUR_HEIGHT, getSlotStart, getVerticalFrame } from '../gridGeometry';

export interface FreeSlot {
  court: number;
  start: Instant;
}

interface GridSurfaceProps {
  club: Club;
  day: Interval;
  onPress: (slot: FreeSlot) => void;
}

/**
 * The lines and opening hours behind the tiles. Each court is one touch target, and the position of
 * the touch gives the time. Keyboards and screen readers use the screen's Block button instead.
 */
export function GridSurface({ club, day, onPress }: GridSurfaceProps): ReactNode {
  const styles = useStyles();
  const surface = useRef<View>(null);

  function pressCourt(court: number, touchPageY: number): void {
    surface.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      onPress({ court, start: getSlotStart(day, touchPageY - pageY) }),
    );
  }

  return (
    <View
      ref={surface}
      aria-hidden
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.surface]}
    >
      {getOpenPeriods(club.openingHours, day).map((period, index) => (
        <View key={index} style={[styles.band, styles.openPeriod, getVerticalFrame(day, period)]} />
      ))}
      {createRange(1, 23).map((hour) => (
        <View key={hour} style={[styles.band, styles.hourLine, { top: hour * HOUR_HEIGHT }]} />
      ))}
      {createRange(1, club.courts).map((court) => (
        <Pressable
          key={court}
          tabIndex={-1}
          onPress={(event) => pressCourt(court, event.nativeEvent.pageY)}
          style={styles.court}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  surface: { flexDirection: 'row', backgroundColor: palette.inset },
  band: { position: 'absolute', start: 0, end: 0 },
  openPeriod: { backgroundColor: palette.card },
  hourLine: { height: 1, backgroundColor: palette.border },
  court: { flex: 1, borderStartWidth: 1, borderColor: palette.border },
}));
