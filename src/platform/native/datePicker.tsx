import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { LOCALES } from '../../i18n/languages';
import type { DatePickerAdapter, DatePickerProps } from '../adapters';

// Both pickers work in UTC, so that the phone's time zone cannot move the picked day.
const PICKER_OPTIONS = { mode: 'date', timeZoneName: 'UTC' } as const;

function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00Z`);
}

function formatCalendarDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

function InlineCalendar({ value, label, language, colorScheme, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      value={parseCalendarDate(value)}
      display="inline"
      locale={LOCALES[language]}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(formatCalendarDate(date))}
    />
  );
}

/** Opens the dialog once. The library's component reopens it on each render, which resets the selection. */
function CalendarDialog({ value, onChange, onDismiss }: DatePickerProps): null {
  const reportDate = useEffectEvent((date: Date) => onChange(formatCalendarDate(date)));
  const reportDismissal = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: parseCalendarDate(value),
      onValueChange: (_event, date) => reportDate(date),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
    };
  }, [value]);
  return null;
}

export const datePicker: DatePickerAdapter =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: InlineCalendar }
    : { presentation: 'dialog', Component: CalendarDialog };
