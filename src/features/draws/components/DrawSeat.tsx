import type { DrawnSignup } from '@arba/domain';
import type { ReactNode } from 'react';
import { CourtSeat } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';

export function DrawSeat({ player }: { player: DrawnSignup }): ReactNode {
  const { t } = useTranslation();
  const { userId, user, level, status } = player;
  const isViewer = userId === useAccount().id;
  const levelCaption = t(isViewer ? 'draws.you' : 'draws.level', { level });
  return (
    <CourtSeat
      person={user}
      caption={status === 'offered' ? t('draws.onOffer') : levelCaption}
      isHighlighted={isViewer}
    />
  );
}
