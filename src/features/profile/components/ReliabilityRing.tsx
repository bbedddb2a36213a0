import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { usePalette } from '@/theme';

const SIZE = 80;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** `percent` is null while too few sessions count. */
export function ReliabilityRing({ percent }: { percent: number | null }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={palette.border} />
        {percent ? (
          <Circle
            {...CIRCLE}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <Text variant="heading" align="center" maxFontSizeMultiplier={1.1}>
        {percent === null ? '—' : t('profile.reliability.percent', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, justifyContent: 'center' },
});
