import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/Button';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useAdapters } from '../platform/AdaptersContext';

/** The gateway's hosted page. However it ends, the result screen asks the server what happened. */
export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const { WebView } = useAdapters();
  const { applicationId, paymentId, pageUrl, returnUrl } = route.params;
  const [hasEnded, setHasEnded] = useState(false);
  const endCheckout = (): void => setHasEnded(true);

  usePreventRemove(!hasEnded, endCheckout);
  useEffect(() => {
    if (hasEnded) {
      navigation.replace('PaymentResult', { applicationId, paymentId });
    }
  }, [applicationId, hasEnded, navigation, paymentId]);

  return (
    <Screen
      title={t('payments.checkoutTitle')}
      leading={<IconButton icon="close" color="text" label={t('common.close')} onPress={endCheckout} />}
      isScrollable={false}
    >
      <WebView
        url={pageUrl}
        title={t('payments.checkoutTitle')}
        onNavigate={url => url.startsWith(returnUrl) && endCheckout()}
        onError={endCheckout}
      />
    </Screen>
  );
}
