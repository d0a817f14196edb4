import type { QueryKey } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import type { FormValues } from '../../api/types';
import { type Form, useConfiguredForm } from '../../components/form/useConfiguredForm';

import { useStoreUnsentInput, useUnsentInputStore } from './unsentInput';

/** A form that starts from the unsent values under `key`, and stores each change to `initialValues` there. */
export function useUnsentForm(
  key: QueryKey,
  fields: Parameters<typeof useConfiguredForm>[0],
  initialValues: FormValues,
): { form: Form; values: FormValues } {
  const form = useConfiguredForm(fields, useUnsentInputStore().getInput<FormValues>(key) ?? initialValues);
  const values = useWatch({ control: form.control, name: 'values' });
  useStoreUnsentInput(key, values, initialValues);
  return { form, values };
}
