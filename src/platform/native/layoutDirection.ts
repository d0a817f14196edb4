import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../adapters';

import { restartApp } from './launch';

export const layoutDirection: LayoutDirection = {
  applyDirection(isRightToLeft) {
    // allowRTL(false) keeps English left to right on a phone that is set to Arabic.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) {
      restartApp();
    }
  },
};
