import { useState, type ReactNode } from 'react';
import { SubmitButton } from '@/components/inputs';
import { Button, Card, ListItem, Sheet } from '@/components/ui';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { formatOpeningHours } from '../clubText';
import { useClubForm } from '../hooks/useClubForm';
import { useWorkplace } from '../hooks/useWorkplace';
import { ClubFields } from './ClubFields';

function ClubDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useClubForm(useWorkplace(), onClose);
  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet title={t('clubs.editDetails')} onClose={closeSheet}>
      <ClubFields form={form} />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

export function ClubDetailsCard(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const club = useWorkplace();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <ListItem icon="map-pin" title={club.name} subtitle={club.contactEmail ?? undefined} />
      <ListItem
        icon="clock"
        title={t('clubs.courtCount', { count: club.courts })}
        subtitle={formatOpeningHours(translator, club)}
      />
      <Button
        variant="outlined"
        icon="edit-2"
        label={t('clubs.editDetails')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ClubDetailsSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
