import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicationsQuery } from '../api/applications';
import type { ApplicationFilter, ApplicationSummary } from '../api/types';
import { Chip, StatusChip } from '../components/Chip';
import { FilterTabs } from '../components/FilterTabs';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import type { StateViewProps } from '../components/StateView';
import { useOpenTab } from '../components/useOpenTab';
import { type DraftSummary, useDeviceDrafts } from '../drafts/useDeviceDrafts';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import type { ScreenProps } from '../navigation/routes';

import { describeProgress } from './describeProgress';
import { getApplicationRoute } from './getApplicationRoute';
import { RequestCard } from './RequestCard';

const FILTERS: ApplicationFilter[] = ['all', 'needsAction', 'drafts', 'inProgress', 'issued', 'closed'];

export function MyRequestsScreen({ navigation, route }: ScreenProps<'MyRequests'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const filter = route.params?.filter ?? 'all';
  const query = useApplicationsQuery(filter);
  const deviceDrafts = useDeviceDrafts();
  const includesDrafts = filter === 'all' || filter === 'drafts';
  const items = uniqBy([...(includesDrafts ? deviceDrafts : []), ...(query.data ?? [])], item => item.id);

  const emptyState: StateViewProps =
    filter === 'all'
      ? {
          icon: 'documents-outline',
          title: t('applications.emptyTitle'),
          message: t('applications.emptyMessage'),
          action: { label: t('applications.browseServices'), onPress: () => openTab('Catalogue') },
        }
      : {
          icon: 'checkmark-done-outline',
          title: t('applications.emptyFilterTitle'),
          message: t('applications.emptyFilterMessage'),
          action: {
            label: t('applications.showAll'),
            variant: 'secondary',
            onPress: () => navigation.setParams({ filter: 'all' }),
          },
        };

  function renderItem(item: ApplicationSummary | DraftSummary): ReactElement {
    const application = 'status' in item ? item : null;
    const status = application?.status ?? 'draft';
    const draftLabel =
      status === 'draft'
        ? t('common.savedAt', { time: formatTimestamp(item.updatedAt) })
        : t('applications.neverSubmitted');
    return (
      <RequestCard
        overline={application?.reference ?? draftLabel}
        chips={
          <>
            {application?.renewedApplicationId ? <Chip label={t('applications.renewal')} /> : null}
            <StatusChip status={status} />
          </>
        }
        title={localize(item, 'serviceName')}
        subject={item.subject}
        detail={application ? describeProgress(application) : t('applications.savedOnDevice')}
        onPress={() => navigation.navigate(getApplicationRoute(status), { applicationId: item.id })}
      />
    );
  }

  return (
    <Screen title={t('applications.title')} query={query} isScrollable={false}>
      <FilterTabs
        options={FILTERS.map(key => ({ key, label: t(`applications.filters.${key}`) }))}
        selectedKey={filter}
        onSelect={key => navigation.setParams({ filter: key })}
      />
      <List
        key={filter}
        skeleton="cards"
        query={query}
        items={items}
        renderItem={renderItem}
        emptyState={emptyState}
      />
    </Screen>
  );
}
