import type { ReactNode } from 'react';
import { MultiChipField, type MultiChipFieldProps } from '@/components/inputs';

export function CourtNumbersField({
  courtNumbers,
  ...props
}: Omit<MultiChipFieldProps<number>, 'options'> & { courtNumbers: number[] }): ReactNode {
  const options = courtNumbers.map((court) => ({ value: court, label: String(court) }));
  return <MultiChipField {...props} options={options} />;
}
