import { useState, type ReactNode } from 'react';
import { StepperField } from '@/components/inputs';
import { Button, Column, Sheet } from '@/components/ui';
import { formatDuration, useTranslation } from '@/i18n';
import type { TravelTime } from '../hooks/useTravelTime';

const STEP_MIN = 5;
const INITIAL_TRAVEL_MIN = 20;
const MAX_TRAVEL_MIN = 240;

function getInitialMinutes({ ownMin, estimate }: TravelTime): number {
  const minutes = ownMin ?? estimate?.minutes ?? INITIAL_TRAVEL_MIN;
  const stepCount = Math.max(1, Math.ceil(minutes / STEP_MIN));
  return Math.min(stepCount * STEP_MIN, MAX_TRAVEL_MIN);
}

interface TravelTimeSheetProps {
  clubName: string;
  travel: TravelTime;
  onClose: () => void;
}

export function TravelTimeSheet({ clubName, travel, onClose }: TravelTimeSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [minutes, setMinutes] = useState(() => getInitialMinutes(travel));

  function saveMinutes(ownMin: number | undefined): void {
    travel.setOwnMin(ownMin);
    onClose();
  }

  return (
    <Sheet title={t('gameDay.travelTime.title')} onClose={onClose}>
      <StepperField
        label={t('gameDay.travelTime.label')}
        hint={t('gameDay.travelTime.hint', { clubName })}
        value={minutes}
        onChange={setMinutes}
        min={STEP_MIN}
        max={MAX_TRAVEL_MIN}
        step={STEP_MIN}
        formatValue={(value) => formatDuration(translator, value)}
      />
      <Column>
        <Button label={t('common.save')} onPress={() => saveMinutes(minutes)} />
        {travel.ownMin !== undefined && (
          <Button
            variant="plain"
            label={t('gameDay.travelTime.clear')}
            onPress={() => saveMinutes(undefined)}
          />
        )}
      </Column>
    </Sheet>
  );
}
