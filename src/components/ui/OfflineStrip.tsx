import { notifyManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDeviceTimeMs } from '@/hooks/useNow';
import { formatDuration, useTranslation } from '@/i18n';
import { getOldestReadTimeMs } from '@/store/connectionStatus';
import { useStores } from '@/store/useStores';
import { SPACING, createStyles } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const MS_PER_MINUTE = 60_000;

function DataAge(): ReactNode {
  const translator = useTranslation();
  const stores = useStores();
  const nowMs = useDeviceTimeMs();
  const subscribeToQueries = useCallback(
    (listener: () => void) =>
      stores.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [stores],
  );
  const readTimeMs = useSyncExternalStore(subscribeToQueries, () => getOldestReadTimeMs(stores));
  if (readTimeMs === null) return null;

  const ageMin = Math.floor((nowMs - readTimeMs) / MS_PER_MINUTE);
  return (
    <Text variant="caption" color="warning">
      {ageMin < 1
        ? translator.t('connection.updatedJustNow')
        : translator.t('connection.updatedAgo', { duration: formatDuration(translator, ageMin) })}
    </Text>
  );
}

/** Says that the screen shows saved data, because the server is unreachable or slow, and its age. */
export function OfflineStrip(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { connection } = useStores();
  const isOnline = useStore(connection, (state) => state.isOnline);
  const isDelayed = useStore(connection, (state) => state.isDelayed);
  if (isOnline && !isDelayed) return null;
  return (
    <Row wrap role="status" justify="center" style={styles.strip}>
      <Icon name={isOnline ? 'clock' : 'wifi-off'} color="warning" size={14} />
      <Text variant="label" color="warning">
        {t(isOnline ? 'connection.delayed' : 'common.offline')}
      </Text>
      <DataAge />
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  strip: { rowGap: 0, padding: SPACING.sm, backgroundColor: palette.tones.warning.fill },
}));
