import {
  addDaysTo,
  createRange,
  formatGst,
  formatGstDay,
  getMinutesBetween,
  toInstant,
  type GstDate,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { DateTimeField } from '@/components/inputs';
import { Button, IconButton, Row, Sheet, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { MIN_TARGET_SIZE, RADIUS, createStyles } from '@/theme';
import type { DaySelection } from '../hooks/useDaySelection';
import { useWorkspaceLayout } from '../hooks/useWorkspaceLayout';

const MINUTES_PER_DAY = 24 * 60;

/** The page of `count` days that holds `date`; the first page starts today. */
function listPageDates({ date, today }: DaySelection, count: number): GstDate[] {
  const dayOffset = getMinutesBetween(toInstant(today), toInstant(date)) / MINUTES_PER_DAY;
  const firstOffset = Math.floor(dayOffset / count) * count;
  return createRange(firstOffset, firstOffset + count - 1).map((days) => addDaysTo(today, days));
}

function DayButton({ day, selection }: { day: GstDate; selection: DaySelection }): ReactNode {
  const styles = useStyles();
  const { t, locale } = useTranslation();
  const instant = toInstant(day);
  const isSelected = day === selection.date;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatGstDay(instant, locale)}
      onPress={() => selection.selectDate(day)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="micro" color={isSelected ? 'onAccent' : 'quiet'} numberOfLines={1}>
        {day === selection.today ? t('common.today') : formatGst(instant, 'EEE', locale)}
      </Text>
      <Text variant="strong" color={isSelected ? 'onAccent' : 'text'}>
        {formatGst(instant, 'd')}
      </Text>
    </Touchable>
  );
}

export function DayPicker({ selection }: { selection: DaySelection }): ReactNode {
  const { t } = useTranslation();
  const { hasRail } = useWorkspaceLayout();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const { date, today, selectDate } = selection;
  const closeSheet = (): void => setIsChoosingDate(false);

  function showToday(): void {
    selectDate(today);
    closeSheet();
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('clubs.previousDay')}
        onPress={() => selectDate(addDaysTo(date, -1))}
      />
      <Row grow gap="none" role="radiogroup" aria-label={t('clubs.date')}>
        {listPageDates(selection, hasRail ? 7 : 3).map((day) => (
          <DayButton key={day} day={day} selection={selection} />
        ))}
      </Row>
      <IconButton
        icon="chevron-right"
        label={t('clubs.nextDay')}
        onPress={() => selectDate(addDaysTo(date, 1))}
      />
      <IconButton
        icon="calendar"
        label={t('clubs.chooseDate')}
        onPress={() => setIsChoosingDate(true)}
      />
      {isChoosingDate && (
        <Sheet title={t('clubs.chooseDate')} onClose={closeSheet}>
          <DateTimeField mode="date" label={t('clubs.date')} value={date} onChange={selectDate} />
          <Row>
            <Button grow variant="outlined" label={t('common.today')} onPress={showToday} />
            <Button grow label={t('common.done')} onPress={closeSheet} />
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  day: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  selectedDay: { backgroundColor: palette.accent },
}));
