import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FailureState, Screen, Skeleton, getUsableData } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteId } from '@/hooks/useRouteId';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/i18n';
import { SessionDraws } from '../components/SessionDraws';

export function DrawScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const sessionQuery = useSession(id);
  const drawsQuery = useApiQuery('listDraws', { params: { id } });
  const session = getUsableData(sessionQuery);
  const draws = getUsableData(drawsQuery)?.items;

  if (session && draws) {
    // Outside the scroll view, so that on Android an active drag cancels scrolling.
    return (
      <GestureHandlerRootView>
        <SessionDraws session={session} draws={draws} />
      </GestureHandlerRootView>
    );
  }
  const { error, refetch } = session ? drawsQuery : sessionQuery;
  return (
    <Screen title={t('draws.title')} parentHref={`/sessions/${id}`}>
      {error ? <FailureState failure={error} onRetry={refetch} /> : <Skeleton shape="courts" />}
    </Screen>
  );
}
