import type { TextStyle } from 'react-native';

import type { Language } from '../../api/types';
import { getDirection } from '../../i18n/languages';
import { TYPOGRAPHY } from '../../theme';

/** Returns the font and direction of an input for `language`, whatever the app's language is. */
export function getInputStyle(language: Language): TextStyle {
  return {
    fontFamily: TYPOGRAPHY[language].body.fontFamily,
    writingDirection: getDirection(language),
    textAlign: language === 'ar' ? 'right' : 'left',
  };
}
