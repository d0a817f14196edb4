import type { FormValues, Schemas } from '../../api/types';
import { getCalendarDate } from '../../i18n/dates';
import { normalizeDigits, normalizeNumber, normalizeText } from '../../i18n/text';

import type { FormField } from './formField';

export type FieldErrorCode = Schemas['FieldErrorCode'];

/** Error codes by dotted field path, as the server reports them. */
export type FieldErrorCodes = Record<string, FieldErrorCode>;

const INTEGER = /^-?[0-9]{1,18}$/;

export function getText(values: FormValues, key: string): string {
  const value = values[key];
  return typeof value === 'string' ? normalizeText(value) : '';
}

export function getPartValues(values: FormValues, key: string): Record<string, string> {
  const value = values[key];
  return typeof value === 'object' ? value : {};
}

/** Applies the rules in `fields` for immediate feedback. The server applies the same rules again. */
export function validateValues(fields: FormField[], values: FormValues, pathPrefix = ''): FieldErrorCodes {
  const errorCodes: FieldErrorCodes = {};
  for (const field of fields) {
    const path = pathPrefix + field.key;
    if (field.type === 'address') {
      const partValues = getPartValues(values, field.key);
      if (field.required || Object.keys(partValues).some(key => getText(partValues, key) !== '')) {
        Object.assign(errorCodes, validateValues(field.parts ?? [], partValues, `${path}.`));
      }
    } else {
      const errorCode = validateScalar(field, values);
      if (errorCode) {
        errorCodes[path] = errorCode;
      }
    }
  }
  return errorCodes;
}

function validateScalar(field: FormField, values: FormValues): FieldErrorCode | null {
  const text = getText(values, field.key);
  if (text === '') {
    return field.required ? 'required' : null;
  }
  switch (field.type) {
    case 'number':
      return validateNumber(field, normalizeNumber(text));
    case 'date':
      if ((field.notInFuture && text > getCalendarDate()) || (field.notInPast && text < getCalendarDate())) {
        return 'out_of_range';
      }
      return field.notBefore && text < getText(values, field.notBefore) ? 'before_start' : null;
    case 'select':
      return field.options?.some(option => option.key === text) ? null : 'invalid';
    default:
      if (field.pattern && !new RegExp(`^(?:${field.pattern})$`).test(normalizeDigits(text))) {
        return 'invalid';
      }
      return [...text].length > (field.maxLength ?? Infinity) ? 'too_long' : null;
  }
}

function validateNumber(
  { minimum = -Infinity, maximum = Infinity }: FormField,
  text: string,
): FieldErrorCode | null {
  if (!INTEGER.test(text)) {
    return 'invalid';
  }
  return Number(text) < minimum || Number(text) > maximum ? 'out_of_range' : null;
}
