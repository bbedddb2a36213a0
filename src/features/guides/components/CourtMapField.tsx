import type { ClubGuide } from '@arba/domain';
import type { ReactNode } from 'react';
import { Field } from '@/components/inputs';
import { Button, Row } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useImagePicker } from '@/hooks/useImagePicker';
import { useTranslation } from '@/i18n';
import { CourtMap } from './CourtMap';

/** Publishes, replaces or removes the court map at once, apart from the form around it. */
export function CourtMapField({ guide }: { guide: ClubGuide }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const pickImage = useImagePicker();
  const saveCourtMap = useApiCommand('saveCourtMap');
  const deleteCourtMap = useApiCommand('deleteCourtMap');
  const { groupId, clubId, courtMapUrl } = guide;
  const params = { id: groupId, clubId };

  async function uploadImage(): Promise<void> {
    const body = await pickImage();
    if (body) await saveCourtMap.sendWithToast({ params, body }, t('guides.courtMap.published'));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('guides.courtMap.removeTitle'),
      message: t('guides.courtMap.removeMessage'),
      confirmLabel: t('guides.courtMap.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteCourtMap.sendWithToast({ params });
  }

  return (
    <Field
      label={t('guides.courtMap.title')}
      hint={courtMapUrl ? undefined : t('guides.courtMap.hint')}
    >
      {courtMapUrl !== null && <CourtMap key={courtMapUrl} path={courtMapUrl} />}
      <Row wrap>
        <Button
          grow
          variant={courtMapUrl ? 'plain' : 'outlined'}
          icon="image"
          label={t(courtMapUrl ? 'guides.courtMap.replace' : 'guides.courtMap.add')}
          isBusy={saveCourtMap.isPending}
          onPress={uploadImage}
        />
        {courtMapUrl !== null && (
          <Button
            grow
            variant="plain"
            icon="x"
            label={t('guides.courtMap.remove')}
            isBusy={deleteCourtMap.isPending}
            onPress={confirmRemoval}
          />
        )}
      </Row>
    </Field>
  );
}
