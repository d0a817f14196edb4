import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '../../i18n';
import { formatDate, getCalendarDate } from '../../i18n/dates';
import { useAdapters } from '../../platform/AdaptersContext';
import { ColorSchemeContext } from '../../theme';
import { LinkButton } from '../Button';
import { Sheet } from '../Sheet';

import { FieldFrame, type FieldProps, PickerButton } from './FieldFrame';
import { useFormControl } from './useFormControl';

export function DateField({ field, path }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = useAdapters();
  const colorScheme = useContext(ColorSchemeContext);
  const control = useFormControl(path);
  // The date that the open picker shows; null while it is closed.
  const [shownDate, setShownDate] = useState<string | null>(null);
  const closePicker = (): void => setShownDate(null);

  function confirmDate(date: string): void {
    closePicker();
    control.onChange(date);
  }

  function renderPicker(value: string): ReactElement {
    const pickerProps = {
      value,
      label: field.label,
      language: getLanguage(),
      colorScheme,
      onDismiss: closePicker,
    };
    return datePicker.presentation === 'dialog' ? (
      <datePicker.Component {...pickerProps} onChange={confirmDate} />
    ) : (
      <Sheet
        title={field.label}
        onClose={closePicker}
        actions={[{ label: t('common.done'), onPress: () => confirmDate(value) }]}
      >
        <datePicker.Component {...pickerProps} onChange={setShownDate} />
      </Sheet>
    );
  }

  return (
    <FieldFrame field={field} control={control}>
      <PickerButton
        field={field}
        control={control}
        text={control.value ? formatDate(control.value) : undefined}
        placeholder={t('form.chooseDate')}
        icon="calendar-outline"
        onPress={() => setShownDate(control.value || getCalendarDate())}
      />
      {!field.required && control.value !== '' && (
        <LinkButton label={t('form.clear')} onPress={() => control.onChange('')} />
      )}
      {shownDate !== null && renderPicker(shownDate)}
    </FieldFrame>
  );
}
