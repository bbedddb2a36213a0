import type { CourtRequest, RequestFilter } from '@arba/domain';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import {
  Card,
  EmptyState,
  Icon,
  QueryView,
  Row,
  ShowMoreButton,
  Text,
  Touchable,
  getUsableData,
} from '@/components/ui';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { RADIUS, SPACING, createStyles } from '@/theme';
import { UnreadPill } from './RequestPills';
import { RequestSummary } from './RequestSummary';
import { StaffActions } from './StaffActions';

interface RequestCardProps {
  request: CourtRequest;
  /** The selected request is open in the second pane, which has its buttons. */
  isSelected: boolean;
  onOpen: (requestId: string) => void;
}

function RequestCard({ request, isSelected, onOpen }: RequestCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isPending = request.state === 'pending';
  return (
    <View style={isSelected && styles.selected}>
      <Card>
        <Touchable onPress={() => onOpen(request.id)} style={styles.summary}>
          <Row>
            <Text grow variant="heading" numberOfLines={2}>
              {request.partyName}
            </Text>
            <UnreadPill count={request.unreadCount} />
            <Icon name="chevron-right" color="quiet" />
          </Row>
          <RequestSummary request={request} />
        </Touchable>
        {isPending && !isSelected && <StaffActions request={request} />}
        {isPending && request.role !== 'staff' && (
          <Text variant="caption" color="quiet">
            {t('requestInbox.ownRequest')}
          </Text>
        )}
      </Card>
    </View>
  );
}

interface RequestListProps extends Pick<RequestCardProps, 'onOpen'> {
  filter: RequestFilter;
  selectedId?: string | null;
}

export function RequestList({ filter, selectedId, onOpen }: RequestListProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { id } = useWorkplace();
  const requests = usePagedQuery('listClubRequests', { params: { id }, query: { filter } });
  return (
    <FlatList
      data={getUsableData(requests)}
      keyExtractor={(request) => request.id}
      renderItem={({ item }) => (
        <RequestCard request={item} isSelected={item.id === selectedId} onOpen={onOpen} />
      )}
      ListEmptyComponent={
        <QueryView query={requests}>
          {() => (
            <EmptyState
              icon="inbox"
              title={t(`requestInbox.filters.${filter}.emptyTitle`)}
              message={t(`requestInbox.filters.${filter}.emptyMessage`)}
            />
          )}
        </QueryView>
      }
      ListFooterComponent={<ShowMoreButton query={requests} />}
      onEndReached={requests.loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles((palette) => ({
  content: { gap: SPACING.sm, padding: SPACING.md },
  summary: { gap: SPACING.xs },
  selected: { borderRadius: RADIUS.card, boxShadow: `0 0 0 2px ${palette.accent}` },
}));
