import type { AttendanceMark, Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PersonItem } from '@/components/lists';
import { Icon, Touchable } from '@/components/ui';
import { formatPersonName, joinDetails, useTranslation, type Translator } from '@/i18n';
import { MIN_TARGET_SIZE, RADIUS, createStyles } from '@/theme';
import { formatArrival, formatRecord } from '../attendanceText';
import type { RollCallEntry } from '../hooks/useRollCall';
import { MarkSheet } from './MarkSheet';

function formatEntry(translator: Translator, session: Session, entry: RollCallEntry): string {
  const { signup, attendance, checkInAt } = entry;
  const record = signup && !entry.isMarked && formatRecord(translator, session, signup);
  if (attendance !== 'present') {
    return joinDetails(translator.t(`attendance.marks.${attendance}`), record);
  }
  if (record) return record;
  return checkInAt === session.start
    ? translator.t('attendance.onTime')
    : formatArrival(translator, session, checkInAt);
}

interface RollCallRowProps {
  session: Session;
  entry: RollCallEntry;
  onMark: (mark: AttendanceMark) => void;
}

export function RollCallRow(props: RollCallRowProps): ReactNode {
  const { session, entry, onMark } = props;
  const styles = useStyles();
  const translator = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { person } = entry;
  const isPresent = entry.attendance === 'present';
  const absence = entry.isExpected ? 'noShow' : 'excused';
  return (
    <>
      <PersonItem
        person={person}
        subtitle={formatEntry(translator, session, entry)}
        onPress={() => setIsSheetOpen(true)}
        action={
          <Touchable
            role="checkbox"
            aria-checked={isPresent}
            aria-label={translator.t('attendance.presentNamed', {
              name: formatPersonName(translator, person),
            })}
            onPress={() =>
              onMark({ userId: person.id, attendance: isPresent ? absence : 'present' })
            }
            style={[styles.checkbox, isPresent && styles.checked]}
          >
            {isPresent && <Icon name="check" color="onAccent" />}
          </Touchable>
        }
      />
      {isSheetOpen && <MarkSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
