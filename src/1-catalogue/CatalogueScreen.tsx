import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Catalogue, useCatalogueQuery } from '../api/catalogue';
import { CardList } from '../components/Card';
import { QueryView } from '../components/QueryView';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { ScrollArea } from '../components/ScrollArea';
import { SearchField } from '../components/SearchField';
import { Section } from '../components/Section';
import { localize } from '../i18n';
import type { AppNavigation } from '../navigation/routes';

import { describeDepartment, getDepartmentIcon } from './catalogue';
import { DraftList, useDraftSummaries } from './DraftList';
import { ServiceList } from './ServiceList';
import { useOpenDepartment } from './useOpenDepartment';

const MAX_DRAFT_COUNT = 3;

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCatalogueQuery();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen title={t('catalogue.title')} query={query} isScrollable={false}>
      <SearchField label={t('catalogue.search')} value={searchText} onChange={setSearchText} isInset />
      {searchText.trim() === '' ? (
        <ScrollArea onRefresh={query.refetch}>
          <QueryView query={query} skeleton="rows">
            {catalogue => <CatalogueOverview catalogue={catalogue} />}
          </QueryView>
        </ScrollArea>
      ) : (
        <ServiceList
          query={query}
          services={query.data?.services}
          searchText={searchText}
          onClearSearch={() => setSearchText('')}
        />
      )}
    </Screen>
  );
}

function CatalogueOverview({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const openDepartment = useOpenDepartment(catalogue);
  const drafts = useDraftSummaries().slice(0, MAX_DRAFT_COUNT);
  return (
    <>
      <CardList>
        {catalogue.departments.map(department => (
          <Row
            key={department.id}
            icon={getDepartmentIcon(department)}
            title={localize(department, 'name')}
            subtitle={describeDepartment(catalogue, department.id)}
            onPress={() => openDepartment(department.id)}
          />
        ))}
      </CardList>
      {drafts.length > 0 && (
        <Section title={t('catalogue.continueDraft')}>
          <DraftList
            drafts={drafts}
            onOpen={applicationId => navigation.navigate('ApplicationForm', { applicationId })}
          />
        </Section>
      )}
    </>
  );
}
