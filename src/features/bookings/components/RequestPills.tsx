import type { CourtRequest } from '@arba/domain';
import type { ReactNode } from 'react';
import { Pill, type PillProps } from '@/components/ui';
import { useTranslation } from '@/i18n';

const STATUS_APPEARANCE: Record<CourtRequest['state'] | 'withdrawn', Omit<PillProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'help-circle' },
  suggested: { tone: 'info', icon: 'clock' },
  confirmed: { tone: 'success', icon: 'check' },
  moved: { tone: 'success', icon: 'check' },
  declined: { tone: 'danger', icon: 'x' },
  cancelled: { tone: 'danger', icon: 'x' },
  withdrawn: { tone: 'neutral', icon: 'corner-up-left' },
};

export function RequestStatusPill({ request }: { request: CourtRequest }): ReactNode {
  const { t } = useTranslation();
  const status = request.lastEvent === 'withdrawn' ? 'withdrawn' : request.state;
  return <Pill {...STATUS_APPEARANCE[status]} label={t(`bookings.statuses.${status}`)} />;
}

export function UnreadPill({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Pill tone="accent" icon="message-circle" label={t('bookingChat.unread', { count })} />;
}
