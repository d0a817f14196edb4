import { t } from 'i18next';

import type { Application, FieldDef, FormValues } from '../api/types';
import { getPartValues, getText } from '../components/form/validation';
import { localize } from '../i18n';
import { formatDate } from '../i18n/dates';
import { isolateText, normalizeDigits } from '../i18n/text';

/** Returns the value of `field` as the user reads it, or an empty string if it has none. */
export function formatAnswer(field: FieldDef, values: FormValues): string {
  if (field.type === 'address') {
    const partValues = getPartValues(values, field.key);
    return field.parts
      .filter(part => getText(partValues, part.key) !== '')
      .map(part => `${localize(part, 'label')} ${normalizeDigits(getText(partValues, part.key))}`)
      .join(t('common.listSeparator'));
  }
  const text = getText(values, field.key);
  if (text === '') {
    return '';
  }
  if (field.type === 'number' || field.pattern) {
    return normalizeDigits(text);
  }
  const option = field.options.find(({ key }) => key === text);
  if (option) {
    return localize(option, 'label');
  }
  return field.type === 'date' && !Number.isNaN(Date.parse(text)) ? formatDate(text) : isolateText(text);
}

/** The fields whose answer in `deviceValues` differs from the application's. */
export function listChangedFields({ definition, values }: Application, deviceValues: FormValues): FieldDef[] {
  return definition.fields.filter(field => formatAnswer(field, deviceValues) !== formatAnswer(field, values));
}
