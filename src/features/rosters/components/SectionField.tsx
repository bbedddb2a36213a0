import { rosterSectionSchema, type RosterSection } from '@arba/domain';
import type { ReactNode } from 'react';
import { ChipField, type InputProps } from '@/components/inputs';
import { useTranslation } from '@/i18n';

export function SectionField(props: Omit<InputProps<RosterSection>, 'label'>): ReactNode {
  const { t } = useTranslation();
  const options = rosterSectionSchema.options.map((value) => ({
    value,
    label: t(`rosters.sections.${value}`),
  }));
  return <ChipField {...props} label={t('rosters.row.section')} options={options} />;
}
