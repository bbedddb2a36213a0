import { ARRIVAL_BUFFER_MIN, getLeaveBy, toGstTime, type Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useTranslation, type Translator } from '@/i18n';
import { formatDistance } from '../formatDistance';
import { useTravelTime, type TravelTime } from '../hooks/useTravelTime';
import { LeaveByHeadline } from './LeaveByHeadline';
import { TravelTimeline } from './TravelTimeline';
import { TravelTimeSheet } from './TravelTimeSheet';

interface TravelPromptProps {
  session: Session;
  travel: TravelTime;
  onEdit: () => void;
}

/** Shown until the travel time is known, from the device's location or from the player. */
function TravelPrompt({ session, travel, onEdit }: TravelPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text variant="display">
          {t('gameDay.leaveBy.arriveBy', { time: toGstTime(getLeaveBy(session.start, 0)) })}
        </Text>
        <Text color="quiet" aria-live="polite">
          {travel.isLocating
            ? t('gameDay.leaveBy.locating')
            : t('gameDay.leaveBy.prompt', { minutes: ARRIVAL_BUFFER_MIN })}
        </Text>
      </Column>
      <Row wrap>
        {travel.requestLocation && (
          <Button
            grow
            isCompact
            variant="outlined"
            label={t('gameDay.leaveBy.useLocation')}
            onPress={travel.requestLocation}
          />
        )}
        <Button
          grow
          isCompact
          variant="outlined"
          label={t('gameDay.travelTime.set')}
          onPress={onEdit}
        />
      </Row>
    </>
  );
}

function describeSource(translator: Translator, { ownMin, estimate }: TravelTime): string {
  if (ownMin !== undefined || !estimate) return translator.t('gameDay.leaveBy.ownTime');
  const distance = formatDistance(translator, estimate.distanceM);
  return translator.t('gameDay.leaveBy.estimate', { distance });
}

export function LeaveByCard({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const travel = useTravelTime(session);
  const [isEditing, setIsEditing] = useState(false);
  const travelMin = travel.ownMin ?? travel.estimate?.minutes;
  const openEditor = (): void => setIsEditing(true);

  return (
    <Card gap="md">
      {travelMin === undefined ? (
        <TravelPrompt session={session} travel={travel} onEdit={openEditor} />
      ) : (
        <>
          <LeaveByHeadline leaveBy={getLeaveBy(session.start, travelMin)} />
          <TravelTimeline start={session.start} travelMin={travelMin} />
          <Row>
            <Text grow variant="caption" color="quiet">
              {describeSource(translator, travel)}
            </Text>
            <IconButton
              icon="edit-2"
              color="accent"
              label={translator.t('gameDay.travelTime.set')}
              onPress={openEditor}
            />
          </Row>
        </>
      )}
      {isEditing && (
        <TravelTimeSheet
          clubName={session.club.name}
          travel={travel}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
