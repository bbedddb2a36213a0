import {
  isValidCheckInTime,
  resolveArrivalTime,
  toGstTime,
  type AttendanceMark,
  type Session,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { DateTimeField, RadioField } from '@/components/inputs';
import { Button, Sheet } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatPersonName, useTranslation } from '@/i18n';
import type { RollCallEntry } from '../hooks/useRollCall';

const ATTENDANCE_OPTIONS = ['present', 'noShow', 'excused'] as const;

interface MarkSheetProps {
  session: Session;
  entry: RollCallEntry;
  onMark: (mark: AttendanceMark) => void;
  onClose: () => void;
}

/** Marks one person in a roll-call, with their arrival time. */
export function MarkSheet({ session, entry, onMark, onClose }: MarkSheetProps): ReactNode {
  const translator = useTranslation();
  const { t, describeError } = translator;
  const now = useNow();
  const [attendance, setAttendance] = useState(entry.attendance);
  const [checkInAt, setCheckInAt] = useState(entry.checkInAt);
  const isPresent = attendance === 'present';
  const isTimeInvalid =
    isPresent && checkInAt !== entry.checkInAt && !isValidCheckInTime(session, checkInAt, now);
  const options = ATTENDANCE_OPTIONS.filter((value) => entry.isExpected || value !== 'noShow').map(
    (value) => ({
      value,
      label: t(`attendance.marks.${value}`),
      description: t(`attendance.markHints.${value}`),
    }),
  );

  function applyMark(): void {
    onMark({ userId: entry.person.id, attendance, ...(isPresent && { checkInAt }) });
    onClose();
  }

  return (
    <Sheet title={formatPersonName(translator, entry.person)} onClose={onClose}>
      <RadioField
        label={t('attendance.markLabel')}
        options={options}
        value={attendance}
        onChange={setAttendance}
      />
      {isPresent && (
        <DateTimeField
          mode="time"
          label={t('attendance.arrivalTime')}
          error={isTimeInvalid ? describeError({ code: 'check_in_time_invalid' }) : undefined}
          value={toGstTime(checkInAt)}
          onChange={(time) => setCheckInAt(resolveArrivalTime(session, time))}
        />
      )}
      <Button label={t('common.done')} disabled={isTimeInvalid} onPress={applyMark} />
    </Sheet>
  );
}
