import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import { isEditable } from '../../drafts/draft';
import type { ScreenProps } from '../../navigation/routes';

import { ApplicationForm } from './ApplicationForm';
import { useFormSource } from './useFormSource';

export function ApplicationFormScreen({ navigation, route }: ScreenProps<'ApplicationForm'>): ReactElement {
  const { t } = useTranslation();
  const source = useFormSource(route.params);
  const { query, application, definition, loadedDraft } = source;

  if (application && !isEditable(application)) {
    return (
      <Screen title={t('applications.request')}>
        <StateView
          icon="lock-closed-outline"
          title={t('applications.notEditableTitle')}
          message={t('applications.notEditableMessage')}
          action={{
            label: t('applications.viewRequest'),
            onPress: () => navigation.popTo('RequestDetail', { applicationId: application.id }),
          }}
        />
      </Screen>
    );
  }
  if (definition && loadedDraft) {
    return (
      <ApplicationForm
        key={loadedDraft.baseVersion}
        {...source}
        definition={definition}
        loadedDraft={loadedDraft}
      />
    );
  }
  return (
    <Screen title={t('applications.request')}>
      <QueryView query={query} skeleton="fields">
        {() =>
          definition ? (
            <Skeleton shape="fields" />
          ) : (
            <StateView
              icon="archive-outline"
              title={t('catalogue.unavailable')}
              message={t('errors.service_inactive')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
