import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicationTitle } from '../2-applications/ApplicationTitle';
import { useApplicationQuery } from '../api/applications';
import { useCheckoutMutation } from '../api/payments';
import type { Application } from '../api/types';
import { CardList } from '../components/Card';
import { Hint, Notice, RequestError } from '../components/Notice';
import { QueryView } from '../components/QueryView';
import { ValueRow } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { formatDirhams, parseDirhams } from '../i18n/numbers';
import { isolateLeftToRight, isolateText } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const query = useApplicationQuery(applicationId);
  const checkout = useCheckoutMutation();

  function startCheckout(): void {
    checkout.mutate(applicationId, {
      onSuccess: ({ payment, pageUrl, returnUrl }) =>
        navigation.replace('Checkout', { applicationId, paymentId: payment.id, pageUrl, returnUrl }),
      onError: () => query.refetch(),
    });
  }

  const payAction = {
    label: t('payments.continue'),
    icon: 'card-outline',
    onPress: startCheckout,
    isBusy: checkout.isPending,
    requiresConnection: true,
  } as const;

  return (
    <Screen
      title={t('payments.title')}
      query={query}
      actions={query.data?.status === 'awaitingPayment' ? [payAction] : []}
    >
      <QueryView query={query}>{application => <FeeBreakdown application={application} />}</QueryView>
      <RequestError error={checkout.error} />
    </Screen>
  );
}

function FeeBreakdown({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { definition, reference, reviewerNote } = application;
  const quotedFee = parseDirhams(definition.feeQar);
  const total = parseDirhams(application.feeQar ?? definition.feeQar);
  return (
    <>
      <ApplicationTitle application={application} />
      <Text variant="caption" color="textSecondary">
        {t('payments.reference', { reference: isolateLeftToRight(reference ?? '') })}
      </Text>
      <Section title={t('payments.breakdown')}>
        <CardList>
          <ValueRow label={t('payments.serviceFee')} value={formatDirhams(quotedFee)} />
          {total !== quotedFee && (
            <ValueRow label={t('payments.adjustment')} value={formatDirhams(total - quotedFee)} />
          )}
          <ValueRow label={t('payments.total')} value={formatDirhams(total)} isEmphasized />
        </CardList>
        {reviewerNote ? (
          <Notice tone="info" title={t('payments.reviewerNote')} message={isolateText(reviewerNote)} />
        ) : null}
      </Section>
      {application.status === 'issued' ? (
        <Notice tone="success" title={t('payments.results.paid.title')} />
      ) : (
        <Hint icon="lock-closed-outline" text={t('payments.securePage')} />
      )}
    </>
  );
}
