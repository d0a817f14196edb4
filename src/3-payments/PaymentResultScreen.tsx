import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicationQuery } from '../api/applications';
import { usePaymentStatusQuery } from '../api/payments';
import { useInvalidateUserQueries } from '../api/queries';
import type { Action } from '../components/ActionBar';
import { LinkButton } from '../components/Button';
import { Notice } from '../components/Notice';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { formatAmount } from '../i18n/numbers';
import type { ScreenProps } from '../navigation/routes';

const RESULT_STYLES = {
  paid: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'close', tone: 'error' },
  pending: { icon: 'time-outline', tone: 'warning' },
} as const;

export function PaymentResultScreen({ navigation, route }: ScreenProps<'PaymentResult'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId, paymentId } = route.params;
  const paymentQuery = usePaymentStatusQuery(paymentId);
  const application = useApplicationQuery(applicationId).data;
  const licenceId = application?.licence?.id;
  const reference = application?.reference;
  const receiptUrl = paymentQuery.data?.receiptUrl;
  const invalidateUserQueries = useInvalidateUserQueries();
  const status = paymentQuery.data?.status;

  useEffect(() => {
    if (status === 'paid') {
      invalidateUserQueries();
    }
  }, [invalidateUserQueries, status]);

  const actions: Action[] = [
    {
      label: t('payments.backToRequest'),
      variant: 'secondary',
      onPress: () => navigation.popTo('RequestDetail', { applicationId }),
    },
  ];
  if (licenceId) {
    actions.push({
      label: t('applications.printLicence'),
      onPress: () => navigation.replace('Licence', { licenceId }),
    });
  } else if (status === 'failed' || status === 'pending') {
    const label = t(status === 'failed' ? 'common.tryAgain' : 'payments.resume');
    actions.push({
      label,
      requiresConnection: true,
      onPress: () => navigation.replace('Payment', { applicationId }),
    });
  }

  return (
    <Screen title={t('payments.title')} actions={actions}>
      <QueryView query={paymentQuery} skeleton="result">
        {payment => (
          <StateView
            {...RESULT_STYLES[payment.status]}
            title={t(`payments.results.${payment.status}.title`)}
            message={t(`payments.results.${payment.status}.message`, {
              amount: formatAmount(payment.amountQar),
            })}
          >
            {receiptUrl && reference ? (
              <LinkButton
                label={t('payments.viewReceipt')}
                onPress={() => navigation.navigate('Receipt', { receiptUrl, reference })}
              />
            ) : null}
          </StateView>
        )}
      </QueryView>
      {!status && (paymentQuery.isError || paymentQuery.isPaused) && (
        <Notice tone="info" title={t('payments.unknownTitle')} message={t('payments.unknownMessage')} />
      )}
    </Screen>
  );
}
