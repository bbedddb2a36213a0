import { WEEKDAYS } from '@arba/domain';
import type { ReactNode } from 'react';
import { formatWeekday, useTranslation } from '@/i18n';
import type { InputProps } from './Field';
import { MultiChipField } from './MultiChipField';

export function WeekdaysField(props: InputProps<number[]>): ReactNode {
  const translator = useTranslation();
  const options = WEEKDAYS.map((value) => ({ value, label: formatWeekday(translator, value) }));
  return <MultiChipField<number> {...props} options={options} />;
}
