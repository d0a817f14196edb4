import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../api/types';
import { Hint } from '../components/Notice';
import { isolateText } from '../i18n/text';
import { SPACING } from '../theme';

import { findFlag, type ReviewItem, useUnsentFlag } from './flags';
import { useFormatComment } from './templates/comments';

/** What the previous return asked about `item`, and its current flag. */
export function ItemComments({ review, item }: { review: Review; item: ReviewItem }): ReactElement | null {
  const { t } = useTranslation();
  const formatComment = useFormatComment();
  const previousFlag = findFlag(review.resubmission?.flags ?? [], item);
  const sentFlag = findFlag(review.flags, item);
  const unsentFlag = useUnsentFlag(review, item);
  const comment = sentFlag ? isolateText(sentFlag.comment) : unsentFlag && formatComment(unsentFlag);

  if (!previousFlag && !comment) {
    return null;
  }
  return (
    <View style={styles.comments}>
      {previousFlag && (
        <Hint
          icon={previousFlag.changed ? 'chatbox-outline' : 'alert-circle-outline'}
          color={previousFlag.changed ? 'textSecondary' : 'error'}
          text={t(previousFlag.changed ? 'review.flags.previous' : 'review.flags.previousUnchanged', {
            comment: isolateText(previousFlag.comment),
          })}
        />
      )}
      {comment ? <Hint icon="flag" color="warning" text={comment} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  comments: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
