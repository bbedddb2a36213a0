import { formatGstDay, toGstDate, toGstTime, toInstant } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SPACING, usePalette } from '@/theme';
import type { DateTimeFieldProps } from './dateTimeProps';
import { Field, useInputStyles } from './Field';

/** The time picker needs a whole date; which one does not matter. */
const REFERENCE_DATE = '2027-01-01';

/** The platform's own picker, set to GST and a 24-hour clock whatever the phone uses. */
export function DateTimeField({ mode, value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const { t, locale } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const instant = isDate ? toInstant(value) : toInstant(REFERENCE_DATE, value);
  const text = isDate ? formatGstDay(instant, locale) : value;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmSelection(selection: Date): void {
    setIsOpen(false);
    onChange(isDate ? toGstDate(selection.toISOString()) : toGstTime(selection.toISOString()));
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={text}
        onPress={openPicker}
        style={[inputStyles.box, styles.button, Boolean(field.error) && inputStyles.invalid]}
      >
        <Text grow>{text}</Text>
        <Icon name={isDate ? 'calendar' : 'clock'} color="quiet" />
      </Touchable>
      <DateTimePickerModal
        isVisible={isOpen}
        mode={mode}
        date={new Date(instant)}
        timeZoneName="Asia/Dubai"
        is24Hour
        // iOS takes the hour cycle from the locale.
        locale={isDate && locale === 'ar' ? 'ar-AE' : 'en-GB'}
        isDarkModeEnabled={palette.isDark}
        themeVariant={palette.isDark ? 'dark' : 'light'}
        buttonTextColorIOS={palette.tones.accent.text}
        modalPropsIOS={{ supportedOrientations: ['portrait', 'landscape'] }}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onConfirm={confirmSelection}
        onCancel={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
