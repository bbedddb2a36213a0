import { toInstant, type GridEntry } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, QueryView, Row, ScreenFrame } from '@/components/ui';
import { RequestList } from '@/features/bookings/components/RequestList';
import { RequestPane } from '@/features/bookings/components/RequestPane';
import { useRequestSelection } from '@/features/bookings/hooks/useRequestSelection';
import { DayPicker } from '@/features/clubs/components/DayPicker';
import { SidePane } from '@/features/clubs/components/SidePane';
import { useDaySelection } from '@/features/clubs/hooks/useDaySelection';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useWorkspaceLayout } from '@/features/clubs/hooks/useWorkspaceLayout';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { DEFAULT_BLOCK_TIME, createBlockDraft } from '../blockForm';
import { BlockFormSheet } from '../components/BlockFormSheet';
import { BlockSheet } from '../components/BlockSheet';
import { CourtGrid } from '../components/CourtGrid';
import type { FreeSlot } from '../components/GridSurface';
import { GridLegend } from '../components/GridTiles';

/** Counts the day's requests that have no free court to be drawn on. */
function UnplacedRequestsButton({ entries }: { entries: GridEntry[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const count = entries.filter((entry) => entry.courtNumbers.length === 0).length;
  if (count === 0) return null;
  return (
    <Button
      isCompact
      variant="danger"
      icon="alert-circle"
      label={t('grid.unplaced', { count })}
      onPress={() => router.navigate('/club/requests')}
    />
  );
}

export function GridScreen(): ReactNode {
  const { t } = useTranslation();
  const club = useWorkplace();
  const { hasRail, hasTwoPanes } = useWorkspaceLayout();
  const daySelection = useDaySelection();
  const { date } = daySelection;
  const grid = useApiQuery('getClubGrid', { params: { id: club.id }, query: { date } });
  const { requestId, openRequest, closeRequest } = useRequestSelection();
  const [blockEntry, setBlockEntry] = useState<GridEntry | null>(null);
  const [freeSlot, setFreeSlot] = useState<FreeSlot | null>(null);
  const openEntry = useCallback(
    (entry: GridEntry) => (entry.kind === 'block' ? setBlockEntry(entry) : openRequest(entry.id)),
    [openRequest],
  );

  return (
    <ScreenFrame
      isWide
      title={t('clubs.courts')}
      subtitle={daySelection.subtitle}
      actions={
        <Button
          isCompact
          variant="outlined"
          icon="slash"
          label={t('blocks.add')}
          onPress={() => setFreeSlot({ court: 1, start: toInstant(date, DEFAULT_BLOCK_TIME) })}
        />
      }
    >
      <Row grow gap="none" align="stretch">
        <Column grow style={styles.main}>
          <DayPicker selection={daySelection} />
          <QueryView query={grid}>
            {({ entries }) => (
              <>
                <UnplacedRequestsButton entries={entries} />
                <CourtGrid
                  key={date}
                  date={date}
                  entries={entries}
                  onPressEntry={openEntry}
                  onPressFreeSlot={setFreeSlot}
                />
                {hasRail && <GridLegend />}
              </>
            )}
          </QueryView>
        </Column>
        {hasTwoPanes && (
          <SidePane isNarrow>
            {requestId ? (
              <RequestPane key={requestId} requestId={requestId} onClose={closeRequest} />
            ) : (
              <RequestList filter="unanswered" onOpen={openRequest} />
            )}
          </SidePane>
        )}
      </Row>
      {freeSlot && (
        <BlockFormSheet block={createBlockDraft(freeSlot)} onClose={() => setFreeSlot(null)} />
      )}
      {blockEntry && (
        <BlockSheet
          blockId={blockEntry.id}
          occurrenceStart={blockEntry.start}
          onClose={() => setBlockEntry(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  main: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
