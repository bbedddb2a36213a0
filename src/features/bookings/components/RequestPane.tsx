import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { RequestThread } from './RequestThread';

/** A request and its chat, in the workspace's second pane. */
export function RequestPane({
  requestId,
  onClose,
}: {
  requestId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getRequest', { params: { id: requestId } });
  return (
    <>
      <Row style={styles.header}>
        <Text grow variant="heading" role="heading" aria-level={2} numberOfLines={2}>
          {query.data?.partyName ?? t('bookings.title')}
        </Text>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </Row>
      <RequestThread query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
