import {
  fillBookingText,
  formatGstDay,
  getSessionEnd,
  toGstTime,
  type Club,
  type Session,
} from '@arba/domain';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/inputs';
import { Button, Card, ListItem, Row } from '@/components/ui';
import { VenueSheet } from '@/features/clubs/components/VenueSheet';
import { useAccount } from '@/hooks/useAccount';
import { useShare } from '@/hooks/useShare';
import { useTranslation } from '@/i18n';
import { TemplateSheet } from './TemplateSheet';

function BookingTextEditor({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation();
  const { copyText, shareText } = useShare();
  const [text, setText] = useState(initialText);
  return (
    <>
      <TextField multiline label={t('messageBooking.text')} value={text} onChange={setText} />
      <Row>
        <Button
          grow
          icon="share"
          label={t('messageBooking.share')}
          onPress={() => shareText(text)}
        />
        <Button
          grow
          variant="outlined"
          icon="copy"
          label={t('messageBooking.copy')}
          onPress={() => copyText(text)}
        />
      </Row>
    </>
  );
}

export function BookingTextCard({ session, venue }: { session: Session; venue: Club }): ReactNode {
  const { t, locale } = useTranslation();
  const { copyText } = useShare();
  const { displayName } = useAccount();
  const [sheet, setSheet] = useState<'template' | 'venue' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { phone } = venue;
  const template = venue.messageTemplate || t('messageBooking.defaultTemplate');
  const text = fillBookingText(template, {
    club: venue.name,
    date: formatGstDay(session.start, locale),
    start: toGstTime(session.start),
    end: toGstTime(getSessionEnd(session)),
    courts: t('clubs.courtCount', { count: session.courts }),
    name: displayName,
  });

  /** A device that cannot place calls copies the number instead. */
  function callVenue(): void {
    openURL(`tel:${phone}`).catch(() => copyText(phone));
  }

  return (
    <Card>
      <BookingTextEditor key={text} initialText={text} />
      {phone ? (
        <ListItem
          icon="phone"
          title={t('messageBooking.call')}
          subtitle={phone}
          onPress={callVenue}
        />
      ) : null}
      {venue.canEditVenue && (
        <Row wrap gap="none">
          <Button
            grow
            isCompact
            variant="plain"
            label={t('messageBooking.editTemplate')}
            onPress={() => setSheet('template')}
          />
          <Button
            grow
            isCompact
            variant="plain"
            label={t('messageBooking.editVenue')}
            onPress={() => setSheet('venue')}
          />
        </Row>
      )}
      {sheet === 'template' && (
        <TemplateSheet clubId={venue.id} template={template} onClose={closeSheet} />
      )}
      {sheet === 'venue' && <VenueSheet venue={venue} onSaved={closeSheet} onClose={closeSheet} />}
    </Card>
  );
}
