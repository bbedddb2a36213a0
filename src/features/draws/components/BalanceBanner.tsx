import type { DrawRound, LineupBalance } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useTranslation, type Translator } from '@/i18n';

interface BalanceBannerProps {
  /** Undefined while a slot is vacant. */
  balance: LineupBalance | undefined;
  round: DrawRound;
  canRedraw: boolean;
}

function describeDifference({ t }: Translator, balance: LineupBalance): string {
  const { measure, difference, isClosestPossible } = balance;
  if (difference === 0) return t(`draws.balance.even.${measure}`);
  const summary = t(`draws.balance.apart.${measure}`, { count: difference });
  return difference > 1 && isClosestPossible
    ? t('draws.balance.closestPossible', { summary })
    : summary;
}

function describeRepeats({ t }: Translator, count: number): string {
  return count === 0 ? t('draws.balance.noRepeats') : t('draws.balance.repeats', { count });
}

/** Says how even a round is, and tells an admin when drawing again would improve it. */
export function BalanceBanner({ balance, round, canRedraw }: BalanceBannerProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const isOptimal = balance !== undefined && !balance.canImprove;
  const summary = balance ? describeDifference(translator, balance) : t('draws.balance.vacancy');

  const details: string[] = [];
  if (balance && round === 2) details.push(describeRepeats(translator, balance.repeatCount));
  if (canRedraw && !isOptimal) {
    details.push(t(balance ? 'draws.balance.redrawAdvice' : 'draws.balance.vacancyAdvice'));
  }
  const tone = isOptimal ? 'success' : 'warning';
  return details.length > 0 ? (
    <Banner tone={tone} title={summary} message={details.join(' ')} />
  ) : (
    <Banner tone={tone} message={summary} />
  );
}
