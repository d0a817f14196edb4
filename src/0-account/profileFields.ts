import { t } from 'i18next';

import type { FormValues, Schemas } from '../api/types';
import type { FormField } from '../components/form/formField';
import { getText } from '../components/form/validation';

const ID_TYPES = ['personal', 'company'] as const;

function getIdType(values: FormValues): Schemas['IdType'] {
  return values.idType === 'company' ? 'company' : 'personal';
}

/** The server validates the formats; these fields supply the text of its errors. */
export function getProfileFields(values: FormValues): FormField[] {
  const idType = getIdType(values);
  return [
    {
      key: 'idType',
      type: 'select',
      label: t('account.idType'),
      required: true,
      options: ID_TYPES.map(key => ({ key, label: t(`account.${key}.option`) })),
    },
    {
      key: 'fullName',
      type: 'text',
      label: t(`account.${idType}.name`),
      hint: t(`account.${idType}.nameHint`),
      required: true,
      maxLength: 120,
      inputProps: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
    },
    {
      key: 'idNumber',
      type: 'text',
      label: t(`account.${idType}.idNumber`),
      invalidMessage: t(`account.${idType}.invalidIdNumber`),
      required: true,
      maxLength: 40,
      // A branch's registration number contains a slash, which the numeric keypad lacks.
      inputProps: { inputMode: idType === 'personal' ? 'numeric' : 'text', autoCorrect: false },
    },
    {
      key: 'mobile',
      type: 'text',
      label: t('account.mobile'),
      hint: t('account.mobileHint'),
      invalidMessage: t('account.invalidMobile'),
      required: true,
      maxLength: 40,
      inputProps: { inputMode: 'tel', autoComplete: 'tel', style: { writingDirection: 'ltr' } },
    },
    {
      key: 'email',
      type: 'text',
      label: t('account.email'),
      invalidMessage: t('account.invalidEmail'),
      required: true,
      maxLength: 254,
      inputProps: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
    },
  ];
}

export function createProfileRequest(values: FormValues): Schemas['ProfileRequest'] {
  return {
    idType: getIdType(values),
    fullName: getText(values, 'fullName'),
    idNumber: getText(values, 'idNumber'),
    mobile: getText(values, 'mobile'),
    email: getText(values, 'email'),
  };
}
