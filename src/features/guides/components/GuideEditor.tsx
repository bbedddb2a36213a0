import { clubGuideTextSchema, isGuideEmpty, type ClubGuide } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, MapPointField, SubmitButton, TextField } from '@/components/inputs';
import { Button, Screen, type ScreenFrameProps } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { CourtMapField } from './CourtMapField';

interface GuideEditorProps {
  frame: ScreenFrameProps;
  guide: ClubGuide;
  onSaved: () => void;
}

export function GuideEditor({ frame, guide, onSaved }: GuideEditorProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const saveGuide = useApiCommand('saveClubGuide');
  const deleteGuide = useApiCommand('deleteClubGuide');
  const params = { id: guide.groupId, clubId: guide.clubId };

  function closeEditor(saved: ClubGuide): void {
    toast.showSuccess(t(isGuideEmpty(saved) ? 'guides.deleted' : 'guides.published'));
    onSaved();
  }

  const form = useApiForm({
    schema: clubGuideTextSchema,
    defaultValues: { entrancePin: guide.entrancePin, notes: guide.notes },
    send: (body) => saveGuide.send({ params, body }),
    onSuccess: closeEditor,
  });
  useDiscardGuard(form);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('guides.deleteTitle'),
      message: t('guides.deleteMessage'),
      confirmLabel: t('guides.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteGuide.sendWithToast({ params });
    if (result.ok) closeEditor(result.value);
  }

  return (
    <Screen {...frame} footer={<SubmitButton form={form} label={t('guides.publish')} />}>
      <FormField form={form} name="entrancePin">
        {(field) => (
          <MapPointField
            {...field}
            label={t('guides.entrancePin')}
            hint={t('guides.entrancePinHint')}
          />
        )}
      </FormField>
      <FormField form={form} name="notes">
        {(field) => (
          <TextField {...field} multiline label={t('guides.notes')} hint={t('guides.notesHint')} />
        )}
      </FormField>
      <CourtMapField guide={guide} />
      {!isGuideEmpty(guide) && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t('guides.delete')}
          isBusy={deleteGuide.isPending}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
