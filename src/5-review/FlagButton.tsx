import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Review } from '../api/types';
import { IconButton } from '../components/Button';

import { type ReviewItem, useUnsentFlag } from './flags';
import { FlagSheet } from './FlagSheet';
import { useIsAssignee } from './reviewState';

/** Only the assignee has the button. An open sheet stays open after a reassignment. */
export function FlagButton({ review, item }: { review: Review; item: ReviewItem }): ReactElement {
  const { t } = useTranslation();
  const isAssignee = useIsAssignee(review);
  const flag = useUnsentFlag(review, item);
  const [sheetMode, setSheetMode] = useState<'add' | 'edit' | null>(null);

  return (
    <>
      {isAssignee && (
        <IconButton
          icon={flag ? 'flag' : 'flag-outline'}
          color={flag ? 'warning' : 'accent'}
          label={t(flag ? 'review.flags.editItem' : 'review.flags.addItem', { label: item.label })}
          onPress={() => setSheetMode(flag ? 'edit' : 'add')}
        />
      )}
      {sheetMode && (
        <FlagSheet
          review={review}
          item={item}
          isRemovable={sheetMode === 'edit'}
          onClose={() => setSheetMode(null)}
        />
      )}
    </>
  );
}
