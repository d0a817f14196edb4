import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicationQuery, useCopyApplicationMutation } from '../api/applications';
import type { Application } from '../api/types';
import type { Action } from '../components/ActionBar';
import { LinkButton } from '../components/Button';
import { Chip, ChipRow, StatusChip } from '../components/Chip';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { showErrorToast } from '../components/toast';
import { isEditable } from '../drafts/draft';
import { formatAmount } from '../i18n/numbers';
import type { ScreenProps } from '../navigation/routes';

import { AnswerList } from './AnswerList';
import { ApplicationTitle } from './ApplicationTitle';
import { DocumentList } from './DocumentList';
import { getApplicationRoute } from './getApplicationRoute';
import { StatusNotice } from './StatusNotice';
import { Timeline } from './Timeline';
import { UnsentChanges } from './UnsentChanges';
import { WithdrawSheet } from './WithdrawSheet';

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const query = useApplicationQuery(applicationId);
  const copying = useCopyApplicationMutation(applicationId);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const application = query.data;
  const canWithdraw = application && (isEditable(application) || application.status === 'submitted');
  const closeSheet = (): void => setIsWithdrawing(false);

  function applyAgain(): void {
    copying.mutate(undefined, {
      onSuccess: ({ id, status }) => navigation.replace(getApplicationRoute(status), { applicationId: id }),
      onError: showErrorToast,
    });
  }

  function getActions({ status, feeQar, licence }: Application): Action[] {
    if (isEditable({ status })) {
      return [
        {
          label: t('applications.editAndResubmit'),
          onPress: () => navigation.navigate('ApplicationForm', { applicationId }),
        },
      ];
    }
    if (status === 'awaitingPayment' && feeQar !== null) {
      const label = t('payments.payAmount', { amount: formatAmount(feeQar) });
      return [
        { label, requiresConnection: true, onPress: () => navigation.navigate('Payment', { applicationId }) },
      ];
    }
    if (status === 'rejected' || status === 'withdrawn') {
      const label = t('applications.applyAgain');
      return [{ label, requiresConnection: true, isBusy: copying.isPending, onPress: applyAgain }];
    }
    return licence
      ? [
          {
            label: t('applications.printLicence'),
            icon: 'print-outline',
            onPress: () => navigation.navigate('Licence', { licenceId: licence.id }),
          },
        ]
      : [];
  }

  return (
    <Screen
      title={application?.reference ?? t('applications.request')}
      query={query}
      actions={application && getActions(application)}
    >
      <QueryView query={query}>{data => <RequestContent application={data} />}</QueryView>
      {canWithdraw && (
        <LinkButton
          label={t('applications.withdrawRequest')}
          color="error"
          onPress={() => setIsWithdrawing(true)}
        />
      )}
      {isWithdrawing && (
        <WithdrawSheet
          applicationId={applicationId}
          version={application?.version}
          onWithdrawn={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function RequestContent({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { definition, documents, events, values } = application;
  return (
    <>
      <ChipRow>
        <StatusChip status={application.status} />
        {application.renewedApplicationId !== null && <Chip label={t('applications.renewal')} />}
      </ChipRow>
      <ApplicationTitle application={application} />
      <StatusNotice application={application} />
      <UnsentChanges application={application} />
      {events.length > 0 && (
        <Section title={t('applications.progress')}>
          <Timeline events={events} />
        </Section>
      )}
      <Section title={t('applications.yourAnswers')}>
        <AnswerList fields={definition.fields} values={values} />
      </Section>
      {documents.length > 0 && (
        <Section title={t('applications.documents')}>
          <DocumentList slots={definition.requiredDocs} documents={documents} />
        </Section>
      )}
    </>
  );
}
