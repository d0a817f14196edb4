import type { Language } from '../api/types';

/** Both locales use the Gregorian calendar and the digits 0-9. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', ar: 'ar-QA-u-ca-gregory-nu-latn' };

export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export function getDeviceLanguage(): Language {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ar') ? 'ar' : 'en';
}

export function getDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
