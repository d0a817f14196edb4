import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import type { LayoutDirection } from '../adapters';

export const layoutDirection: LayoutDirection = {
  applyDirection(isRightToLeft) {
    // allowRTL(false) keeps English left to right on a phone that is set to Arabic.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) {
      RNRestart.restart();
    }
  },
};
