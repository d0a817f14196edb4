import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useColors } from '../theme';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** Props for a scroll view that draws a line along its top edge while content is scrolled behind it. */
export function useScrollDivider(): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'style'> {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    // The margin lays the line over the bottom border of filter tabs.
    style: {
      marginTop: -1,
      borderTopWidth: 1,
      borderTopColor: isScrolled ? colors.border : colors.transparent,
    },
  };
}
