import type { InvitePreview } from '@arba/domain';
import { formatGstDayAndTime } from '@arba/domain/base';
import type { ReactNode } from 'react';
import { Banner, Column, Logo, Section, Text } from '@/components/ui';
import { RulesSummary } from '@/features/rules/components/RulesSummary';
import { formatPersonName, useTranslation, type Translator } from '@/i18n';

function formatDetail({ t, locale }: Translator, preview: InvitePreview): string {
  switch (preview.type) {
    case 'group':
      return t('groups.memberCount', { count: preview.memberCount });
    case 'game':
      return formatGstDayAndTime(preview.start, locale);
    case 'club':
      return t('invites.preview.clubDetail');
  }
}

export function InviteDetails({ preview }: { preview: InvitePreview }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const inviterName = formatPersonName(translator, { displayName: preview.inviterName });
  return (
    <>
      <Column gap="xs">
        <Logo size={96} />
        <Text color="quiet" align="center">
          {t(`invites.preview.from.${preview.type}`, { name: inviterName })}
        </Text>
        <Text variant="display" align="center" role="heading" aria-level={2}>
          {preview.type === 'group' ? preview.groupName : preview.clubName}
        </Text>
        <Text variant="strong" color="accent" align="center">
          {formatDetail(translator, preview)}
        </Text>
      </Column>
      {preview.playerName !== null && (
        <Banner
          tone="info"
          icon="user-check"
          title={t('invites.preview.claimTitle', { name: preview.playerName })}
          message={t('invites.preview.claimMessage')}
        />
      )}
      {preview.type !== 'club' && (
        <Section title={t('invites.preview.rules')}>
          <RulesSummary rules={preview.rules} />
        </Section>
      )}
    </>
  );
}
