import { useWatch } from 'react-hook-form';

import type { FormValues } from '../../api/types';
import type { InputKey } from '../../store/unsentInputs';
import { useStoreUnsentInput, useUnsentInputStore } from '../../store/useUnsentInput';

import { type Form, useConfiguredForm } from './useConfiguredForm';

/** A form that starts from the unsent values under `key`, and stores each change to `initialValues` there. */
export function useUnsentForm(
  key: InputKey,
  fields: Parameters<typeof useConfiguredForm>[0],
  initialValues: FormValues,
): { form: Form; values: FormValues } {
  const form = useConfiguredForm(fields, useUnsentInputStore().getInput<FormValues>(key) ?? initialValues);
  const values = useWatch({ control: form.control, name: 'values' });
  useStoreUnsentInput(key, values, initialValues);
  return { form, values };
}
