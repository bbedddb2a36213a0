import { toSuccess, type AttendanceMark, type Instant, type Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { RadioField } from '@/components/inputs';
import { Button, Sheet } from '@/components/ui';
import { formatPersonName, useTranslation } from '@/i18n';
import type { RollCallEntry } from '../hooks/useRollCall';
import { ArrivalTimeForm } from './ArrivalTimeForm';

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
  const { t } = translator;
  const [attendance, setAttendance] = useState(entry.attendance);
  const options = ATTENDANCE_OPTIONS.filter((value) => entry.isExpected || value !== 'noShow').map(
    (value) => ({
      value,
      label: t(`attendance.marks.${value}`),
      description: t(`attendance.markHints.${value}`),
    }),
  );

  function applyMark(checkInAt?: Instant): void {
    onMark({ userId: entry.person.id, attendance, checkInAt });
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
      {attendance === 'present' ? (
        <ArrivalTimeForm
          session={session}
          initialCheckInAt={entry.checkInAt}
          submitLabel={t('common.done')}
          send={async (checkInAt) => toSuccess(checkInAt)}
          onSuccess={applyMark}
        />
      ) : (
        <Button label={t('common.done')} onPress={applyMark} />
      )}
    </Sheet>
  );
}
