// Hermes lacks Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../api/types';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function initializeI18n(language: Language): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: language,
    resources: { en: { translation: en }, ar: { translation: ar } },
    fallbackLng: false,
    initAsync: false,
    // React renders strings as text; skipOnVariables keeps `{{…}}` in a user's text literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}

/** The language of the running app. A change restarts the app, so it is constant between renders. */
export function getLanguage(): Language {
  return i18next.language === 'ar' ? 'ar' : 'en';
}

export function isRightToLeft(): boolean {
  return getLanguage() === 'ar';
}

/** Returns `record.nameAr` or `record.nameEn` for the attribute `name`. */
export function localize<Attribute extends string>(
  record: NoInfer<Record<`${Attribute}${'Ar' | 'En'}`, string>>,
  attribute: Attribute,
): string {
  return record[`${attribute}${getLanguage() === 'ar' ? 'Ar' : 'En'}`];
}
