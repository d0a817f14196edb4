import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';

import { LOCALES } from '../../i18n/languages';
import type { DatePickerAdapter, DatePickerProps } from '../adapters';

/** Works in UTC, so that the phone's time zone cannot move the picked day. */
function NativeDatePicker({
  value,
  label,
  language,
  colorScheme,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  const date = useMemo(() => new Date(`${value}T12:00:00Z`), [value]);
  return (
    <DateTimePicker
      value={date}
      mode="date"
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={LOCALES[language]}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      onValueChange={(_event, pickedDate) => onChange(pickedDate.toISOString().slice(0, 10))}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePickerAdapter = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Component: NativeDatePicker,
};
