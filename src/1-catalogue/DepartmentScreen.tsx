import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogueQuery } from '../api/catalogue';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { localize } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

import { getDepartmentServices } from './catalogue';
import { ServiceList } from './ServiceList';

export function DepartmentScreen({ route }: ScreenProps<'Department'>): ReactElement {
  const { t } = useTranslation();
  const { departmentId } = route.params;
  const query = useCatalogueQuery();
  const [searchText, setSearchText] = useState('');
  const department = query.data?.departments.find(({ id }) => id === departmentId);

  return (
    <Screen title={department && localize(department, 'name')} query={query} isScrollable={false}>
      <SearchField label={t('catalogue.search')} value={searchText} onChange={setSearchText} isInset />
      <ServiceList
        query={query}
        services={query.data && getDepartmentServices(query.data, departmentId)}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
      />
    </Screen>
  );
}
