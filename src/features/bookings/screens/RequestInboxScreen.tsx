import { requestFilterSchema, type RequestFilter } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedTabs } from '@/components/inputs';
import { Column, EmptyState, Row, ScreenFrame } from '@/components/ui';
import { SidePane } from '@/features/clubs/components/SidePane';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useWorkspaceLayout } from '@/features/clubs/hooks/useWorkspaceLayout';
import { useApiQuery } from '@/hooks/useApiQuery';
import { formatBadgeCount, joinDetails, useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { RequestList } from '../components/RequestList';
import { RequestPane } from '../components/RequestPane';
import { useRequestSelection } from '../hooks/useRequestSelection';

export function RequestInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useWorkplace();
  const { hasTwoPanes } = useWorkspaceLayout();
  const { requestId, openRequest, closeRequest } = useRequestSelection();
  const [filter, setFilter] = useState<RequestFilter>('unanswered');
  const { pendingCount = 0, unreadCount = 0 } =
    useApiQuery('countClubRequests', { params: { id: club.id } }).data ?? {};
  const counts = { unanswered: pendingCount, booked: 0, recent: unreadCount };
  const options = requestFilterSchema.options.map((value) => ({
    value,
    label: joinDetails(
      t(`requestInbox.filters.${value}.label`),
      counts[value] > 0 && formatBadgeCount(counts[value]),
    ),
  }));

  return (
    <ScreenFrame isWide title={t('requestInbox.title')} subtitle={club.name}>
      <Row grow gap="none" align="stretch">
        <Column grow gap="none">
          <View style={styles.filters}>
            <SegmentedTabs
              label={t('requestInbox.show')}
              options={options}
              value={filter}
              onChange={setFilter}
            />
          </View>
          <RequestList
            key={filter}
            filter={filter}
            selectedId={hasTwoPanes ? requestId : null}
            onOpen={openRequest}
          />
        </Column>
        {hasTwoPanes && (
          <SidePane>
            {requestId ? (
              <RequestPane key={requestId} requestId={requestId} onClose={closeRequest} />
            ) : (
              <Column grow justify="center">
                <EmptyState
                  icon="message-circle"
                  title={t('requestInbox.noSelectionTitle')}
                  message={t('requestInbox.noSelectionMessage')}
                />
              </Column>
            )}
          </SidePane>
        )}
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACING.md } });
