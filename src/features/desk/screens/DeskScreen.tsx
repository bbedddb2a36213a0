import { searchDeskBookings, sortDeskBookings } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/inputs';
import { Column, EmptyState, IconButton, QueryView, Row, ScreenFrame } from '@/components/ui';
import { DayPicker } from '@/features/clubs/components/DayPicker';
import { SidePane } from '@/features/clubs/components/SidePane';
import { useDaySelection } from '@/features/clubs/hooks/useDaySelection';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useWorkspaceLayout } from '@/features/clubs/hooks/useWorkspaceLayout';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { DeskList } from '../components/DeskList';
import { DeskOverview } from '../components/DeskOverview';
import { DeskTotals } from '../components/DeskTotals';

export function DeskScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useWorkplace();
  const now = useNow();
  const { hasTwoPanes } = useWorkspaceLayout();
  const daySelection = useDaySelection();
  const [search, setSearch] = useState('');
  const desk = useApiQuery('getDeskDay', {
    params: { id: club.id },
    query: { date: daySelection.date },
  });
  const emptyState = search ? (
    <EmptyState icon="search" title={t('desk.noMatchTitle')} message={t('desk.noMatchMessage')} />
  ) : (
    <EmptyState icon="check-square" title={t('desk.emptyTitle')} message={t('desk.emptyMessage')} />
  );

  return (
    <ScreenFrame isWide title={t('desk.title')} subtitle={daySelection.subtitle}>
      <Row grow gap="none" align="stretch">
        <Column grow style={styles.main}>
          <DayPicker selection={daySelection} />
          <Row align="flex-end">
            <Column grow>
              <SearchField
                label={t('desk.search')}
                value={search}
                onChange={setSearch}
                selectTextOnFocus
              />
            </Column>
            {search ? (
              <IconButton icon="x" label={t('desk.clearSearch')} onPress={() => setSearch('')} />
            ) : null}
          </Row>
          <QueryView query={desk}>
            {(day) => (
              <DeskList
                bookings={sortDeskBookings(searchDeskBookings(day.bookings, search), now)}
                header={hasTwoPanes || search ? undefined : <DeskTotals day={day} />}
                emptyState={emptyState}
              />
            )}
          </QueryView>
        </Column>
        {hasTwoPanes && (
          <SidePane isNarrow>
            {desk.data && (
              <DeskOverview day={desk.data} onSelect={(booking) => setSearch(booking.partyName)} />
            )}
          </SidePane>
        )}
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ main: { paddingHorizontal: SPACING.md } });
