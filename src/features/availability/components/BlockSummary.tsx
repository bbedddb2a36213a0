import {
  formatGstDay,
  getBlockedCourts,
  getFirstBlockDate,
  toGstDate,
  toInstant,
  type CourtBlock,
  type GstDate,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Column, Pill, Row, Text } from '@/components/ui';
import { formatCourts } from '@/features/clubs/clubText';
import { useNow } from '@/hooks/useNow';
import {
  formatTimeRange,
  formatWeekday,
  joinDetails,
  useTranslation,
  type Translator,
} from '@/i18n';

function formatBlockTime(translator: Translator, block: CourtBlock): string {
  const { t, locale } = translator;
  const { start, end, recurringWeekday } = block;
  const times = formatTimeRange(translator, block);
  if (recurringWeekday) {
    return joinDetails(
      t('blocks.every', { day: formatWeekday(translator, recurringWeekday) }),
      times,
    );
  }
  return toGstDate(start) === toGstDate(end)
    ? joinDetails(formatGstDay(start, locale), times)
    : t('blocks.span', { startAt: start, endAt: end });
}

export function BlockSummary({ block }: { block: CourtBlock }): ReactNode {
  const translator = useTranslation();
  const { t, locale } = translator;
  const today = toGstDate(useNow());
  const { label, groupName, lastDate, rateFils } = block;
  const formatDate = (date: GstDate): string => formatGstDay(toInstant(date), locale);
  const firstDate = getFirstBlockDate(block);
  const skippedDays = block.skippedDates
    .filter((date) => date >= today)
    .sort()
    .map(formatDate);
  const details = joinDetails(
    block.recurringWeekday !== null &&
      firstDate > today &&
      t('blocks.since', { day: formatDate(firstDate) }),
    lastDate && t('blocks.until', { day: formatDate(lastDate) }),
    skippedDays.length > 0 &&
      t('blocks.skips', { days: skippedDays.join(t('common.listSeparator')) }),
    groupName && t('blocks.keptFor', { name: groupName }),
    rateFils !== null && t('rates.perHour', { rateFils }),
  );
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="heading">{label || groupName || t('grid.kinds.block')}</Text>
        <Pill label={formatCourts(translator, getBlockedCourts(block))} />
      </Row>
      <Text>{formatBlockTime(translator, block)}</Text>
      {details ? (
        <Text variant="caption" color="quiet">
          {details}
        </Text>
      ) : null}
    </Column>
  );
}
