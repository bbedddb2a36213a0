import { getMinutesBetween, toGstTime, type Instant } from '@arba/domain';
import type { ReactNode } from 'react';
import { Column, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatDuration, useTranslation } from '@/i18n';

export function LeaveByHeadline({ leaveBy }: { leaveBy: Instant }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const remainingMin = getMinutesBetween(useNow(), leaveBy);
  const isDue = remainingMin <= 0;
  return (
    <Column gap="xs">
      <Text variant="display">{t('gameDay.leaveBy.title', { time: toGstTime(leaveBy) })}</Text>
      <Text variant="strong" color={isDue ? 'warning' : 'accent'}>
        {isDue
          ? t('gameDay.leaveBy.now')
          : t('gameDay.leaveBy.countdown', { duration: formatDuration(translator, remainingMin) })}
      </Text>
    </Column>
  );
}
