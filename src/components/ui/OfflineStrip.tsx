import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { SPACING, createStyles } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineStrip(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useStore(useStores().connection, (state) => state.isOnline);
  if (isOnline) return null;
  return (
    <Row role="status" justify="center" style={styles.strip}>
      <Icon name="wifi-off" color="warning" size={14} />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  strip: { padding: SPACING.sm, backgroundColor: palette.tones.warning.fill },
}));
