import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useInputStyles, type InputProps } from '@/components/inputs';
import { Icon, Text, Touchable } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';
import { ClubPickerSheet } from './ClubPickerSheet';

/** `value` is a club's id, or empty while none is chosen. */
export function ClubField({ value, onChange, label, hint, error }: InputProps<string>): ReactNode {
  const inputStyles = useInputStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const club = useApiQuery('getClub', { params: { id: value } }, { enabled: Boolean(value) }).data;
  const text = club?.name ?? t(value ? 'common.loading' : 'clubPicker.title');

  function selectClub(clubId: string): void {
    setIsOpen(false);
    onChange(clubId);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, styles.button, Boolean(error) && inputStyles.invalid]}
      >
        <Icon name="map-pin" color={club ? 'accent' : 'quiet'} />
        <Text grow color={club ? 'text' : 'quiet'} numberOfLines={2}>
          {text}
        </Text>
        <Icon name="chevron-down" color="quiet" />
      </Touchable>
      {isOpen && <ClubPickerSheet onSelect={selectClub} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
