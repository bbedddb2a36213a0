import {
  countFreePlaces,
  countSurplusPlayers,
  estimateShareFils,
  getCourtChanges,
  hasEnded,
  isActive,
  isShortAtCutoff,
  type Session,
} from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Button } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useTranslation, type Translator } from '@/i18n';
import { useChangeCourts } from '../hooks/useChangeCourts';

function formatShortfall({ t }: Translator, session: Session): string {
  const shareFils = estimateShareFils(session);
  if (shareFils === null) return t('sessions.short.noPlayers');
  const courts = session.courts - 1;
  const reducedFils = estimateShareFils({ ...session, ...getCourtChanges(session, courts) });
  return reducedFils !== null && countSurplusPlayers(session, courts) === 0
    ? t('sessions.short.costWithRelease', { shareFils, reducedFils })
    : t('sessions.short.cost', { shareFils });
}

function ShortSessionBanner({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { changeCourts, isPending } = useChangeCourts(session);
  return (
    <Banner
      tone="warning"
      title={t('sessions.short.title', { count: countFreePlaces(session) })}
      message={formatShortfall(translator, session)}
    >
      {session.courts > 1 && (
        <Button
          isCompact
          label={t('sessions.admin.releaseCourt')}
          isBusy={isPending}
          onPress={() => changeCourts(session.courts - 1)}
        />
      )}
    </Banner>
  );
}

/** What waits for an admin's decision. */
export function AdminBanners({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const claimCount = session.signups.filter((signup) => signup.claimedCheckInAt).length;
  const openRollCall = (): void => router.push(`/sessions/${session.id}/roll-call`);

  if (isShortAtCutoff(session, now)) return <ShortSessionBanner session={session} />;
  if (isActive(session) && hasEnded(session, now)) {
    return (
      <Banner tone="warning" message={t('sessions.banners.rollCallDue')}>
        <Button isCompact label={t('sessions.admin.rollCall')} onPress={openRollCall} />
      </Banner>
    );
  }
  return (
    claimCount > 0 && (
      <Banner tone="warning" message={t('sessions.banners.claimCount', { count: claimCount })}>
        <Button isCompact label={t('sessions.admin.review')} onPress={openRollCall} />
      </Banner>
    )
  );
}
