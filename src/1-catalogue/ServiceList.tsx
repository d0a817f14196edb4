import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Service } from '../api/types';
import { CardList } from '../components/Card';
import { List } from '../components/List';
import type { QueryState } from '../components/QueryView';
import { Row } from '../components/Row';
import { localize } from '../i18n';
import { formatFee } from '../i18n/numbers';
import type { AppNavigation } from '../navigation/routes';

import { searchServices } from './searchServices';

interface ServiceListProps {
  query: QueryState;
  services: Service[] | undefined;
  searchText: string;
  onClearSearch(): void;
}

export function ServiceList({ query, services, searchText, onClearSearch }: ServiceListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <List
      query={query}
      items={services && searchServices(services, searchText)}
      emptyState={{
        icon: 'search-outline',
        title: t('common.noResults'),
        message: t('common.noResultsMessage'),
        action: { label: t('applications.browseServices'), variant: 'secondary', onPress: onClearSearch },
      }}
      renderItem={service => (
        <CardList>
          <Row
            title={localize(service, 'name')}
            subtitle={`${formatFee(service.feeQar)} · ${t('catalogue.workingDays', { count: service.processingDays })}`}
            onPress={() => navigation.navigate('ServiceDetail', { serviceId: service.id })}
          />
        </CardList>
      )}
    />
  );
}
