import type { Club } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/inputs';
import { Button, ListItem, QueryView, Section, Sheet, ShowMoreButton, Text } from '@/components/ui';
import { usePagedQuery, type PagedQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/i18n';
import { VenueSheet } from './VenueSheet';

interface ClubPickerSheetProps {
  onSelect: (clubId: string) => void;
  onClose: () => void;
}

function ClubOptions({
  query,
  onSelect,
}: { query: PagedQuery<Club> } & Pick<ClubPickerSheetProps, 'onSelect'>): ReactNode {
  return (
    <>
      {query.data?.map((club) => (
        <ListItem
          key={club.id}
          icon={club.bookingMode === 'app' ? 'zap' : 'map-pin'}
          title={club.name}
          subtitle={club.contactEmail ?? undefined}
          onPress={() => onSelect(club.id)}
        />
      ))}
      <ShowMoreButton query={query} />
    </>
  );
}

export function ClubPickerSheet({ onSelect, onClose }: ClubPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isAddingVenue, setIsAddingVenue] = useState(false);
  const search = useDebouncedValue(searchText);
  const venues = usePagedQuery('listClubs', { query: { bookingMode: 'message', search } });
  const connectedClubs = usePagedQuery('listClubs', { query: { bookingMode: 'app', search } });

  return (
    <Sheet title={t('clubPicker.title')} onClose={onClose}>
      <SearchField label={t('clubPicker.search')} value={searchText} onChange={setSearchText} />
      <Button
        variant="outlined"
        icon="plus"
        label={t('clubPicker.addVenue')}
        onPress={() => setIsAddingVenue(true)}
      />
      {Boolean(venues.data?.length) && (
        <Section title={t('clubPicker.venues')}>
          <ClubOptions query={venues} onSelect={onSelect} />
        </Section>
      )}
      <Section title={t('clubPicker.connected')}>
        <QueryView query={connectedClubs}>
          {(clubs) =>
            clubs.length === 0 ? (
              <Text color="quiet">{t('clubPicker.noneConnected')}</Text>
            ) : (
              <ClubOptions query={connectedClubs} onSelect={onSelect} />
            )
          }
        </QueryView>
      </Section>
      {isAddingVenue && (
        <VenueSheet
          initialName={searchText}
          onSaved={onSelect}
          onClose={() => setIsAddingVenue(false)}
        />
      )}
    </Sheet>
  );
}
