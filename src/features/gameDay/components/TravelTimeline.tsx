import { ARRIVAL_BUFFER_MIN, getLeaveBy, toGstTime, type Instant } from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { formatDuration, useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';

interface TimelineStepProps {
  icon: IconName;
  instant: Instant;
  label: string;
  isLast?: boolean;
}

function TimelineStep({ icon, instant, label, isLast }: TimelineStepProps): ReactNode {
  const styles = useStyles();
  return (
    <Column grow={!isLast} gap="none" role="listitem">
      <Row gap="xs" style={styles.track}>
        <View style={[styles.marker, isLast && styles.lastMarker]}>
          <Icon name={icon} color={isLast ? 'onAccent' : 'accent'} size={16} />
        </View>
        {!isLast && <View style={styles.line} />}
      </Row>
      <Text variant="strong">{toGstTime(instant)}</Text>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
    </Column>
  );
}

interface TravelTimelineProps {
  start: Instant;
  travelMin: number;
}

/** The working of the leave-by time: the drive, the buffer and the start. */
export function TravelTimeline({ start, travelMin }: TravelTimelineProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  return (
    <Row gap="xs" align="flex-start" role="list">
      <TimelineStep
        icon="navigation"
        instant={getLeaveBy(start, travelMin)}
        label={t('gameDay.timeline.drive', { duration: formatDuration(translator, travelMin) })}
      />
      <TimelineStep
        icon="map-pin"
        instant={getLeaveBy(start, 0)}
        label={t('gameDay.timeline.buffer', { minutes: ARRIVAL_BUFFER_MIN })}
      />
      <TimelineStep isLast icon="flag" instant={start} label={t('gameDay.timeline.play')} />
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  track: { marginBottom: SPACING.xs },
  marker: {
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tones.accent.fill,
  },
  lastMarker: { backgroundColor: palette.accent },
  line: { flex: 1, height: 2, borderRadius: RADIUS.pill, backgroundColor: palette.border },
}));
