import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestCard } from '../2-applications/RequestCard';
import { type LicenceItem, useLicencePrefetch, useLicencesQuery } from '../api/licences';
import { FilterTabs } from '../components/FilterTabs';
import { List } from '../components/List';
import { Hint } from '../components/Notice';
import { Screen } from '../components/Screen';
import type { StateViewProps } from '../components/StateView';
import { useOpenTab } from '../components/useOpenTab';
import { localize } from '../i18n';
import type { ListedLicenceFilter, ScreenProps } from '../navigation/routes';
import { SPACING } from '../theme';

import { describeValidity, getClubName } from './describeLicence';
import { LicenceStateChip } from './LicenceStateChip';

const FILTERS: ListedLicenceFilter[] = ['current', 'renewalDue', 'ended'];
const RENEWAL_HINTS = {
  available: { icon: 'refresh-outline', color: 'accent' },
  inProgress: { icon: 'hourglass-outline', color: 'textSecondary' },
  renewed: { icon: 'checkmark-circle-outline', color: 'success' },
} as const;

export function MyLicencesScreen({ navigation, route }: ScreenProps<'MyLicences'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const filter = route.params?.filter ?? 'current';
  const query = useLicencesQuery(filter);
  useLicencePrefetch(query.data);

  const emptyState: StateViewProps = {
    icon: 'ribbon-outline',
    title: t(`licences.empty.${filter}.title`),
    message: t(`licences.empty.${filter}.message`),
    action:
      filter === 'current'
        ? { label: t('applications.browseServices'), onPress: () => openTab('Catalogue') }
        : {
            label: t('licences.showCurrent'),
            variant: 'secondary',
            onPress: () => navigation.setParams({ filter: 'current' }),
          },
  };

  return (
    <Screen title={t('licences.listTitle')} query={query} isScrollable={false}>
      <FilterTabs
        options={FILTERS.map(key => ({ key, label: t(`licences.filters.${key}`) }))}
        selectedKey={filter}
        onSelect={key => navigation.setParams({ filter: key })}
      />
      <List
        key={filter}
        skeleton="cards"
        query={query}
        items={query.data}
        emptyState={emptyState}
        renderItem={licence => (
          <LicenceRow
            licence={licence}
            onPress={() => navigation.navigate('Licence', { licenceId: licence.id })}
          />
        )}
      />
    </Screen>
  );
}

function LicenceRow({ licence, onPress }: { licence: LicenceItem; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const clubName = getClubName(licence);
  const { status } = licence.renewal;
  return (
    <RequestCard
      overline={licence.number}
      chips={<LicenceStateChip licence={licence} />}
      title={clubName ? t('licences.clubMembership', { club: clubName }) : localize(licence, 'serviceName')}
      subject={licence.subject}
      detail={describeValidity(licence)}
      onPress={onPress}
    >
      {status !== 'notRenewable' && status !== 'tooEarly' && (
        <View style={styles.renewal}>
          <Hint {...RENEWAL_HINTS[status]} text={t(`licences.renewal.${status}`)} />
        </View>
      )}
    </RequestCard>
  );
}

const styles = StyleSheet.create({
  renewal: { marginTop: SPACING.xs },
});
