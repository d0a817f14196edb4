import { type PropsWithChildren, type ReactNode, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hint } from '../../components/Notice';
import { ScrollToViewContext } from '../../components/ScrollArea';
import { Text } from '../../components/Text';
import { isolateText } from '../../i18n/text';
import { useAdapters } from '../../platform/AdaptersContext';
import { RADIUS, SPACING, TONES, useColors } from '../../theme';

import type { Flag } from './useCorrections';

interface FlaggedItemProps extends PropsWithChildren {
  flag: Flag | undefined;
  /** Whether the form opens on this item. */
  isInitialItem: boolean;
}

/** Frames a field or a document slot with the reviewer's comment. Without a flag it adds nothing. */
export function FlaggedItem({ flag, isInitialItem, children }: FlaggedItemProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { screenReader } = useAdapters();
  const scrollToView = useContext(ScrollToViewContext);
  const commentRef = useRef<View>(null);
  const isScrollPending = useRef(isInitialItem);

  function scrollToComment(): void {
    if (isScrollPending.current && commentRef.current) {
      isScrollPending.current = false;
      screenReader.focusView(commentRef.current);
      scrollToView?.(commentRef.current);
    }
  }

  if (!flag) {
    return children;
  }
  const { foreground, background } = TONES[flag.changed ? 'success' : 'warning'];
  return (
    <View onLayout={scrollToComment} style={[styles.frame, { borderColor: colors[foreground] }]}>
      <View ref={commentRef} accessible style={[styles.comment, { backgroundColor: colors[background] }]}>
        <Hint
          icon={flag.changed ? 'checkmark-circle' : 'flag'}
          color={foreground}
          text={t(flag.changed ? 'applications.corrections.changed' : 'applications.corrections.flagged')}
        />
        {flag.comment ? <Text>{isolateText(flag.comment)}</Text> : null}
      </View>
      <View style={flag.target === 'field' && styles.field}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  comment: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  field: { padding: SPACING.lg },
});
