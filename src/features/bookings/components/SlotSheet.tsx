import {
  formatGstDayAndTime,
  isBooked,
  toGstDate,
  toGstTime,
  toInstant,
  type CourtRequest,
  type CourtSlot,
  type Instant,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { ChipField, DateTimeField } from '@/components/inputs';
import { Button, Column, QueryView, Row, Sheet, Text } from '@/components/ui';
import { CourtNumbersField } from '@/features/clubs/components/CourtNumbersField';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { formatBookingTime } from '../bookingText';
import { SlotFit } from './SlotFit';

interface SlotSheetProps {
  request: CourtRequest;
  onClose: () => void;
}

function SlotConfirmation({
  request,
  slot,
  onClose,
}: SlotSheetProps & { slot: CourtSlot }): ReactNode {
  const { t } = useTranslation();
  const isMove = isBooked(request);
  const command = useApiCommand(isMove ? 'moveBooking' : 'suggestTime');
  const [chosenCourts, setChosenCourts] = useState<number[]>();
  const courtNumbers = chosenCourts ?? slot.courtNumbers;
  const { start, freeCourts } = slot;
  const hasOtherCourts =
    isMove && courtNumbers.some((court) => !request.courtNumbers.includes(court));
  const isChanged = start !== request.start || hasOtherCourts;

  async function sendSlot(): Promise<void> {
    const input = { params: { id: request.id }, body: { start, courtNumbers } };
    if ((await command.sendWithToast(input)).ok) onClose();
  }

  if (slot.availability !== 'free') return <SlotFit slot={slot} />;
  return (
    <>
      <CourtNumbersField
        label={t('requestInbox.freeCourts')}
        courtNumbers={freeCourts}
        maxCount={request.courts}
        value={courtNumbers}
        onChange={setChosenCourts}
      />
      <SlotFit slot={{ ...slot, courtNumbers, priceFils: (isMove ? request : slot).priceFils }} />
      <Text variant="caption" color="quiet">
        {t(isMove ? 'requestInbox.moveHint' : 'requestInbox.suggestHint')}
      </Text>
      <Button
        label={t(isMove ? 'requestInbox.moveTo' : 'requestInbox.suggestAt', {
          time: toGstTime(start),
        })}
        disabled={!isChanged || courtNumbers.length !== request.courts}
        isBusy={command.isPending}
        onPress={sendSlot}
      />
    </>
  );
}

/** Suggests another time for a request, or moves a booking. */
export function SlotSheet({ request, onClose }: SlotSheetProps): ReactNode {
  const translator = useTranslation();
  const { t, locale } = translator;
  const params = { id: request.id };
  const [start, setStart] = useState(request.start);
  const nearestSlots = useApiQuery('getRequestSlots', { params, query: { start: request.start } })
    .data?.nearestSlots;
  const assessment = useApiQuery('getRequestSlots', { params, query: { start } });
  const slot = assessment.data?.slot ?? nearestSlots?.find((nearest) => nearest.start === start);

  function formatStart(instant: Instant): string {
    const isSameDay = toGstDate(instant) === toGstDate(request.start);
    return isSameDay ? toGstTime(instant) : formatGstDayAndTime(instant, locale);
  }

  return (
    <Sheet
      title={t(isBooked(request) ? 'requestInbox.move' : 'requestInbox.suggest')}
      onClose={onClose}
    >
      <Column gap="none">
        <Text variant="strong">{request.partyName}</Text>
        <Text color="quiet">{formatBookingTime(translator, request)}</Text>
      </Column>
      {nearestSlots && (
        <ChipField
          label={t('requestInbox.nearest')}
          hint={nearestSlots.length === 0 ? t('requestInbox.noneNear') : undefined}
          options={nearestSlots.map((nearest) => ({
            value: nearest.start,
            label: formatStart(nearest.start),
          }))}
          value={start}
          onChange={setStart}
        />
      )}
      <Row align="flex-start">
        <Column grow>
          <DateTimeField
            mode="date"
            label={t('clubs.date')}
            value={toGstDate(start)}
            onChange={(date) => setStart(toInstant(date, toGstTime(start)))}
          />
        </Column>
        <Column grow>
          <DateTimeField
            mode="time"
            label={t('requestInbox.start')}
            value={toGstTime(start)}
            onChange={(time) => setStart(toInstant(toGstDate(start), time))}
          />
        </Column>
      </Row>
      <QueryView query={{ ...assessment, data: slot }}>
        {(data) => <SlotConfirmation key={start} request={request} slot={data} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}
