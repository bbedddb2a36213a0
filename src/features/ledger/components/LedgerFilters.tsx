import { ledgerFilterSchema, listLedgerMonths, type Group, type LedgerFilter } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { ChipField } from '@/components/inputs';
import { Button, Sheet } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatLedgerFilter, formatLedgerMonth } from '../ledgerText';

const STATUSES = ledgerFilterSchema.shape.status.unwrap().options;

interface LedgerFiltersProps {
  group: Group;
  filter: LedgerFilter;
  onChange: (changes: Partial<LedgerFilter>) => void;
}

/** A button that names the current status and month, and opens a sheet to change them. */
export function LedgerFilters({ group, filter, onChange }: LedgerFiltersProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [isOpen, setIsOpen] = useState(false);
  const months = listLedgerMonths(group.createdAt, useNow());
  const monthChoices = filter.status === 'open' ? [undefined, ...months] : months;
  const label = formatLedgerFilter(translator, filter);
  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="filter"
        label={label}
        accessibilityLabel={t('ledger.filter.button', { filter: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('ledger.filter.title')} onClose={() => setIsOpen(false)}>
          <ChipField
            label={t('ledger.filter.status')}
            options={STATUSES.map((value) => ({
              value,
              label: t(`ledger.filter.statuses.${value}`),
            }))}
            value={filter.status}
            onChange={(status) => onChange({ status })}
          />
          <ChipField
            label={t('ledger.filter.month')}
            options={monthChoices.map((value) => ({
              value,
              label: formatLedgerMonth(translator, value),
            }))}
            value={filter.month}
            onChange={(month) => onChange({ month })}
          />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
