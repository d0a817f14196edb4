import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestCard } from '../2-applications/RequestCard';
import { type LicenceFilter, type LicenceItem, useLicencePrefetch, useLicencesQuery } from '../api/licences';
import { FilterTabs } from '../components/FilterTabs';
import { List } from '../components/List';
import { Hint } from '../components/Notice';
import { Screen } from '../components/Screen';
import type { StateViewProps } from '../components/StateView';
import { useOpenTab } from '../components/useOpenTab';
import { localize } from '../i18n';
import { isolateText } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../theme';

import { describeValidity, getClubName } from './describeLicence';
import { LicenceStateChip } from './LicenceStateChip';

const FILTERS: LicenceFilter[] = ['all', 'current', 'ended'];
const RENEWAL_HINTS = {
  available: { icon: 'refresh-outline', color: 'accent' },
  inProgress: { icon: 'hourglass-outline', color: 'textSecondary' },
  renewed: { icon: 'checkmark-circle-outline', color: 'success' },
} as const;

export function MyLicencesScreen({ navigation }: ScreenProps<'MyLicences'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [filter, setFilter] = useState<LicenceFilter>('all');
  const query = useLicencesQuery(filter);
  useLicencePrefetch(query.data);

  const emptyState: StateViewProps = {
    icon: 'ribbon-outline',
    title: t(`licences.empty.${filter}.title`),
    message: t(`licences.empty.${filter}.message`),
    action:
      filter === 'all'
        ? { label: t('applications.browseServices'), onPress: () => openTab('Catalogue') }
        : { label: t('licences.showAll'), variant: 'secondary', onPress: () => setFilter('all') },
  };

  return (
    <Screen title={t('licences.listTitle')} query={query} isScrollable={false}>
      <FilterTabs<LicenceFilter>
        options={FILTERS.map(key => ({ key, label: t(`licences.filters.${key}`) }))}
        selectedKey={filter}
        onSelect={setFilter}
      />
      <List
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
      chips={<LicenceStateChip state={licence.state} />}
      title={
        clubName
          ? `${t('licences.clubMembership', { club: clubName })} · ${isolateText(licence.holderName)}`
          : localize(licence, 'serviceName')
      }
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
