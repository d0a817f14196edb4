import type { TextInputProps } from 'react-native';

import type { FieldDef } from '../../api/types';
import { localize } from '../../i18n';

/** The configuration of one input. The server's `FieldDef` converts to it; the app's own forms declare it. */
export interface FormField extends Partial<
  Pick<
    FieldDef,
    'required' | 'maxLength' | 'minimum' | 'maximum' | 'pattern' | 'notBefore' | 'notInFuture' | 'notInPast'
  >
> {
  key: string;
  type: FieldDef['type'];
  label: string;
  options?: { key: string; label: string }[];
  parts?: FormField[];
  hint?: string;
  /** Replaces the generic text of the `invalid` error. */
  invalidMessage?: string;
  inputProps?: TextInputProps;
  /** Called before a select's value changes, so that dependent values are saved with that change. */
  onSelect?(optionKey: string): void;
}

export function convertFieldDef(definition: FieldDef): FormField {
  return {
    ...definition,
    label: localize(definition, 'label'),
    options: definition.options.map(option => ({ key: option.key, label: localize(option, 'label') })),
    parts: definition.parts.map(convertFieldDef),
  };
}
