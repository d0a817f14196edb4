import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './ActionBar';
import { RequestError } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  action: Action;
  error?: unknown;
  onClose(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, action, error, onClose }: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
        { variant: 'destructive', ...action },
      ]}
    >
      <Text color="textSecondary">{message}</Text>
      <RequestError error={error} />
    </Sheet>
  );
}
