import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { getNextAccountStep } from '../0-account/useAccountSteps';
import { useCatalogueQuery } from '../api/catalogue';
import { useMembershipsQuery } from '../api/licences';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { StateView } from '../components/StateView';
import { localize } from '../i18n';
import type { ScreenProps } from '../navigation/routes';
import { useUser } from '../store/hooks';

import { DraftList, useDraftSummaries } from './DraftList';
import { ServiceOverview } from './ServiceOverview';

export function ServiceDetailScreen({ navigation, route }: ScreenProps<'ServiceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { serviceId } = route.params;
  const user = useUser();
  const query = useCatalogueQuery();
  const drafts = useDraftSummaries().filter(draft => draft.serviceId === serviceId);
  const [isChoosingDraft, setIsChoosingDraft] = useState(false);
  const service = query.data?.services.find(({ id }) => id === serviceId);
  const department = query.data?.departments.find(({ id }) => id === service?.departmentId);
  const canApply = service !== undefined && (user === null || user.role === 'applicant');
  // Loaded here, so that the membership form has them when it opens.
  useMembershipsQuery({ enabled: canApply && service.kind === 'membership' });

  function startApplication(): void {
    setIsChoosingDraft(false);
    const nextForm = { applicationId: createUuid(), serviceId };
    const accountStep = getNextAccountStep(user);
    if (accountStep) {
      navigation.navigate(accountStep, { nextForm });
    } else {
      navigation.navigate('ApplicationForm', nextForm);
    }
  }

  function openDraft(applicationId: string): void {
    setIsChoosingDraft(false);
    navigation.navigate('ApplicationForm', { applicationId });
  }

  const applyAction = {
    label: t(service?.kind === 'membership' ? 'catalogue.registerOrRenew' : 'catalogue.apply'),
    onPress: drafts.length > 0 ? () => setIsChoosingDraft(true) : startApplication,
  };

  return (
    <Screen
      title={department && localize(department, 'name')}
      query={query}
      actions={canApply ? [applyAction] : []}
    >
      <QueryView query={query}>
        {() =>
          service ? (
            <ServiceOverview service={service} />
          ) : (
            <StateView
              icon="archive-outline"
              title={t('catalogue.unavailable')}
              message={t('errors.service_inactive')}
            />
          )
        }
      </QueryView>
      {isChoosingDraft && (
        <Sheet
          title={t('catalogue.continueDraft')}
          onClose={() => setIsChoosingDraft(false)}
          actions={[{ label: t('catalogue.startNew'), variant: 'secondary', onPress: startApplication }]}
        >
          <DraftList drafts={drafts} onOpen={openDraft} />
        </Sheet>
      )}
    </Screen>
  );
}
