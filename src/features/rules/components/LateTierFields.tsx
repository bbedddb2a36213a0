import { LIMITS } from '@arba/domain';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountField, FieldError, FormField, TextField } from '@/components/inputs';
import { Button, Card, Column, IconButton, Row, Section, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import type { RulesForm } from '../hooks/useRulesForm';

interface LateTierRowProps {
  form: RulesForm;
  index: number;
  onRemove: () => void;
}

function LateTierRow({ form, index, onRemove }: LateTierRowProps): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Row role="group" aria-label={t('rules.editor.tier', { number })} align="flex-start">
      <Column grow>
        <FormField form={form} name={`lateTiers.${index}.afterMin`}>
          {(field) => (
            <TextField
              {...field}
              label={t('rules.editor.tierMinutes')}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
        </FormField>
      </Column>
      <Column grow>
        <FormField form={form} name={`lateTiers.${index}.feeFils`}>
          {(field) => <AmountField {...field} label={t('rules.editor.tierFee')} />}
        </FormField>
      </Column>
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-2"
          color="danger"
          label={t('rules.editor.removeTier', { number })}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

export function LateTierFields({ form }: { form: RulesForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lateTiers' });
  const tiersError = useFormState({ control }).errors.lateTiers;
  const errorMessage = tiersError?.root?.message ?? tiersError?.message;
  const isAtLimit = fields.length >= LIMITS.lateTiers;
  return (
    <Section title={t('rules.topics.late')}>
      <Card gap="md">
        {fields.map(({ id }, index) => (
          <LateTierRow key={id} form={form} index={index} onRemove={() => remove(index)} />
        ))}
        {errorMessage ? <FieldError message={errorMessage} /> : null}
        {fields.length > 1 && (
          <Text variant="caption" color="quiet">
            {isAtLimit
              ? t('rules.editor.tiersLimit', { limit: LIMITS.lateTiers })
              : t('rules.editor.tiersHint')}
          </Text>
        )}
        <Button
          isCompact
          variant="outlined"
          icon="plus"
          label={t('rules.editor.addTier')}
          disabled={isAtLimit}
          onPress={() => append({ afterMin: '', feeFils: '' })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ removeButton: { paddingTop: SPACING.lg } });
