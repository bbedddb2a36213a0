import { LIMITS } from '@arba/domain';
import type { ReactNode } from 'react';
import {
  AmountField,
  FormField,
  MapPointField,
  StepperField,
  TextField,
} from '@/components/inputs';
import { useTranslation } from '@/i18n';
import type { ClubForm } from '../hooks/useClubForm';
import { OpeningHoursField } from './OpeningHoursField';

export function ClubFields({ form }: { form: ClubForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="name">
        {(field) => <TextField {...field} label={t('clubs.name')} autoCapitalize="words" />}
      </FormField>
      <FormField form={form} name="courts">
        {(field) => (
          <StepperField {...field} label={t('clubs.courts')} min={1} max={LIMITS.clubCourts} />
        )}
      </FormField>
      <FormField form={form} name="rateFils">
        {(field) => (
          <AmountField {...field} label={t('rates.standardLabel')} hint={t('rates.standardHint')} />
        )}
      </FormField>
      <FormField form={form} name="openingHours">
        {(field) => <OpeningHoursField {...field} />}
      </FormField>
      <FormField form={form} name="mapPoint">
        {(field) => <MapPointField {...field} label={t('clubPicker.mapPoint')} />}
      </FormField>
      <FormField form={form} name="contactEmail">
        {(field) => (
          <TextField
            {...field}
            label={t('clubs.contactEmail')}
            hint={t('clubs.contactEmailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField form={form} name="phone">
        {(field) => <TextField {...field} label={t('clubPicker.phone')} inputMode="tel" />}
      </FormField>
    </>
  );
}
