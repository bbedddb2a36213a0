import { isActive, type Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PagedSection } from '@/components/lists';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RollCall, RollCallEntry } from '../hooks/useRollCall';
import { MemberPickerSheet } from './MemberPickerSheet';
import { RollCallRow } from './RollCallRow';

interface RollCallListsProps {
  session: Session;
  rollCall: RollCall;
}

export function RollCallLists({ session, rollCall }: RollCallListsProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { entries, setMarks, addAttendee } = rollCall;
  const unmarkedHolders = entries.filter(
    ({ signup, isMarked }) => signup?.status === 'confirmed' && !signup.isCheckedIn && !isMarked,
  );

  function markRemainingHoldersPresent(): void {
    setMarks(unmarkedHolders.map(({ person }) => ({ userId: person.id, attendance: 'present' })));
  }

  function renderEntry(entry: RollCallEntry): ReactNode {
    return (
      <RollCallRow
        key={entry.person.id}
        session={session}
        entry={entry}
        onMark={(mark) => setMarks([mark])}
      />
    );
  }

  return (
    <>
      <PagedSection
        title={t('attendance.expected')}
        items={entries.filter((entry) => entry.isExpected)}
        pageSize={entries.length}
        renderItem={renderEntry}
        accessory={
          isActive(session) && (
            <Button
              isCompact
              variant="plain"
              label={t('attendance.markAllPresent')}
              disabled={unmarkedHolders.length === 0}
              onPress={markRemainingHoldersPresent}
            />
          )
        }
      />
      <PagedSection
        title={t('attendance.unexpected')}
        items={entries.filter((entry) => !entry.isExpected)}
        renderItem={renderEntry}
      />
      <Button
        variant="plain"
        icon="plus"
        label={t('attendance.addAttendee')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          sessionId={session.id}
          onSelect={(person) => {
            addAttendee(person);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
