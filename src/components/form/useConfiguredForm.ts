import set from 'lodash/set';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '../../api/ApiError';
import type { FormValues } from '../../api/types';

import type { FormField } from './formField';
import { validateValues } from './validation';

/** Its paths equal those of the server's field errors: `values.<key>` and `documents.<key>`. */
export interface FormData {
  values: FormValues;
  /** Holds no data. Document slots register here, so that their errors behave like a field's. */
  documents?: Record<string, string>;
}

export type FormPath = `${keyof FormData}.${string}`;
export type Form = UseFormReturn<FormData>;

export function useConfiguredForm(
  fields: FormField[] | ((values: FormValues) => FormField[]),
  initialValues: FormValues,
  validateDocuments?: () => Record<string, string>,
): Form {
  return useForm<FormData>({
    defaultValues: { values: initialValues },
    resolver: data => {
      const currentFields = typeof fields === 'function' ? fields(data.values) : fields;
      const errorCodes = {
        ...validateValues(currentFields, data.values, 'values.'),
        ...validateDocuments?.(),
      };
      const errors: FieldErrors<FormData> = {};
      Object.entries(errorCodes).forEach(([path, type]) => set(errors, path, { type }));
      return Object.keys(errorCodes).length > 0 ? { values: {}, errors } : { values: data, errors: {} };
    },
  });
}

/** Shows the field errors of a refused request beside their fields. Returns whether it had any. */
export function showFieldErrors(form: Form, error: unknown): boolean {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  fieldErrors.forEach(({ field, code }, index) => {
    const path = /^(values|documents)\./.test(field) ? field : `values.${field}`;
    form.setError(path as FormPath, { type: code }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}
