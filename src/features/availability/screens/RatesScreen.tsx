import { formatFils, type ClubRate } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Card, EmptyState, FloatingButton, ListItem, ListScreen, Text } from '@/components/ui';
import { formatWeeklyHours } from '@/features/clubs/clubText';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useWorkspaceLayout } from '@/features/clubs/hooks/useWorkspaceLayout';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { RateSheet } from '../components/RateSheet';
import { StandardRateSheet } from '../components/StandardRateSheet';

interface RateCardProps {
  title: string;
  subtitle: string;
  rateFils: number | null;
  onPress: () => void;
}

function RateCard({ rateFils, onPress, ...text }: RateCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <ListItem
        {...text}
        detail={
          <Text variant="strong" color="accent">
            {rateFils === null ? t('rates.notSet') : formatFils(rateFils)}
          </Text>
        }
      />
    </Card>
  );
}

export function RatesScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const club = useWorkplace();
  const { hasRail } = useWorkspaceLayout();
  const rates = usePagedQuery('listClubRates', { params: { id: club.id } });
  const [editor, setEditor] = useState<{ rate?: ClubRate } | null>(null);
  const [isEditingStandard, setIsEditingStandard] = useState(false);
  return (
    <>
      <ListScreen
        title={t('rates.title')}
        subtitle={t('rates.subtitle')}
        parentHref={hasRail ? undefined : '/club/settings'}
        query={rates}
        getKey={(rate) => rate.id}
        listHeader={
          <RateCard
            title={t('rates.standard')}
            subtitle={t('rates.standardScope')}
            rateFils={club.rateFils}
            onPress={() => setIsEditingStandard(true)}
          />
        }
        renderItem={(rate) => (
          <RateCard
            title={rate.groupName ?? t('rates.everyone')}
            subtitle={rate.hours ? formatWeeklyHours(translator, rate.hours) : t('rates.allHours')}
            rateFils={rate.rateFils}
            onPress={() => setEditor({ rate })}
          />
        )}
        emptyState={
          <EmptyState icon="tag" title={t('rates.emptyTitle')} message={t('rates.emptyMessage')} />
        }
        floatingButton={
          <FloatingButton isExtended label={t('rates.add')} onPress={() => setEditor({})} />
        }
      />
      {editor && <RateSheet rate={editor.rate} onClose={() => setEditor(null)} />}
      {isEditingStandard && <StandardRateSheet onClose={() => setIsEditingStandard(false)} />}
    </>
  );
}
