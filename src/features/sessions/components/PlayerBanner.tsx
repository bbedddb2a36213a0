import {
  findSignup,
  formatOrdinal,
  getStandbyQueue,
  hasStarted,
  isPastCutoff,
  isSignupOpen,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { useOwnActions } from '../hooks/useOwnActions';
import { formatOfferTerms } from '../sessionText';

/** The one thing, if any, that the caller should know before acting on a session. */
export function PlayerBanner({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t, locale } = translator;
  const now = useNow();
  const actions = useOwnActions(session);
  const signup = findSignup(session, useAccount().id);
  const { opensAt } = session;

  if (session.state === 'cancelled') {
    return <Banner tone="danger" message={t('sessions.banners.cancelled')} />;
  }
  if (signup?.claimedCheckInAt) {
    return <Banner tone="info" message={t('sessions.banners.checkInClaimed')} />;
  }
  if (opensAt && !isSignupOpen(session, now)) {
    return <Banner tone="info" icon="clock" message={t('sessions.signupOpens', { opensAt })} />;
  }
  if (signup?.offerAudience) {
    return (
      <Banner
        tone="warning"
        title={t(`sessions.banners.offeredTo.${signup.offerAudience}`)}
        message={formatOfferTerms(translator, session)}
      />
    );
  }
  const [mainAction] = actions;
  if (mainAction === 'acceptOffer' || mainAction === 'takeFreePlace') {
    return <Banner tone="info" icon="zap" message={t(`sessions.banners.${mainAction}`)} />;
  }
  if (mainAction === 'joinStandby' && !signup?.isReplaced) {
    const position = formatOrdinal(getStandbyQueue(session).length + 1, locale);
    return <Banner tone="info" message={t('sessions.banners.full', { position })} />;
  }
  if (!isPastCutoff(session, now) || hasStarted(session, now)) return null;
  if (mainAction === 'join') return <Banner tone="info" message={t('sessions.banners.lateJoin')} />;
  const mayDropFree = signup?.status === 'confirmed' && actions.includes('drop');
  return mayDropFree && <Banner tone="info" message={t('sessions.banners.mayDropFree')} />;
}
