import { LANGUAGE_NAMES } from './languages';

/** Each language under its own name, in its own font. */
export const LANGUAGE_OPTIONS = (['ar', 'en'] as const).map(language => ({
  key: language,
  label: LANGUAGE_NAMES[language],
  language,
}));
