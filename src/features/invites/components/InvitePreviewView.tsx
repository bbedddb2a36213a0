import type { InvitePreview } from '@arba/domain';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { InviteDetails } from './InviteDetails';
import { OpenAppButton } from './OpenAppButton';

interface InvitePreviewViewProps {
  code: string;
  preview: InvitePreview;
  onAgree: () => void;
  isBusy?: boolean;
  parentHref?: Href;
}

/** The screen of a valid invite: what it is for, and the button that agrees to it. */
export function InvitePreviewView({
  code,
  preview,
  onAgree,
  isBusy,
  parentHref,
}: InvitePreviewViewProps): ReactNode {
  const { t } = useTranslation();
  const agreeLabel = preview.playerName
    ? t('invites.preview.claim', { name: preview.playerName })
    : t(`invites.preview.accept.${preview.type}`);
  return (
    <Screen
      title={t('invites.preview.title')}
      parentHref={parentHref}
      footer={
        <>
          <Button label={agreeLabel} isBusy={isBusy} onPress={onAgree} />
          <OpenAppButton code={code} />
        </>
      }
    >
      <InviteDetails preview={preview} />
    </Screen>
  );
}
