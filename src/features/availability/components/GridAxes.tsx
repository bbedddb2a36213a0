import { addMinutesTo, createRange, toGstTime, type Interval } from '@arba/domain';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { formatCourts } from '@/features/clubs/clubText';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';
import {
  COURT_HEADER_HEIGHT,
  DAY_HEIGHT,
  HOUR_HEIGHT,
  MAX_GRID_FONT_SCALE,
  TIME_AXIS_WIDTH,
  getOffsetY,
} from '../gridGeometry';

const LABEL_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
} as const;

/** Stays in view beside the scrolling courts, and follows their vertical `scrollY`. */
export function TimeAxis({ day, scrollY }: { day: Interval; scrollY: Animated.Value }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.timeAxis}>
      <Animated.View style={{ transform: [{ translateY: Animated.multiply(scrollY, -1) }] }}>
        {createRange(0, 23).map((hour) => (
          <Text {...LABEL_PROPS} key={hour} variant="micro" color="quiet" style={styles.hour}>
            {toGstTime(addMinutesTo(day.start, hour * 60))}
          </Text>
        ))}
      </Animated.View>
    </View>
  );
}

export function CourtAxis({ courts }: { courts: number }): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  return (
    <Row aria-hidden gap="none" style={styles.courtAxis}>
      {createRange(1, courts).map((court) => (
        <Text {...LABEL_PROPS} key={court} grow variant="label">
          {formatCourts(translator, [court])}
        </Text>
      ))}
    </Row>
  );
}

export function NowLine({ day }: { day: Interval }): ReactNode {
  const styles = useStyles();
  const top = getOffsetY(day, useNow());
  return top >= 0 && top < DAY_HEIGHT ? <View style={[styles.nowLine, { top }]} /> : null;
}

const useStyles = createStyles((palette) => ({
  timeAxis: { width: TIME_AXIS_WIDTH, marginTop: COURT_HEADER_HEIGHT, overflow: 'hidden' },
  hour: { height: HOUR_HEIGHT, flexShrink: 0, borderTopWidth: 1, borderColor: palette.border },
  courtAxis: { height: COURT_HEADER_HEIGHT, borderBottomWidth: 1, borderColor: palette.border },
  nowLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 2,
    backgroundColor: palette.tones.danger.text,
    pointerEvents: 'none',
  },
}));
