import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileView } from '../components/FileView';
import { Screen } from '../components/Screen';
import { usePdfActions } from '../components/usePdfActions';
import type { ScreenProps } from '../navigation/routes';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { receiptUrl, reference } = route.params;
  const file = { url: receiptUrl, name: `receipt-${reference}.pdf`, mime: 'application/pdf' };
  const actions = usePdfActions(file);
  return (
    <Screen title={t('payments.receipt')} actions={actions} isScrollable={false}>
      <FileView file={file} label={t('payments.receipt')} />
    </Screen>
  );
}
