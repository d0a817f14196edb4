import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InboxButton } from '../7-notifications/InboxButton';
import { useCatalogueQuery } from '../api/catalogue';
import { useHomeQuery } from '../api/content';
import type { User } from '../api/types';
import { IconButton } from '../components/Button';
import { Logo } from '../components/Logo';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { useOpenTab } from '../components/useOpenTab';
import { convertToQatarTime } from '../i18n/dates';
import { isolateText } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';
import { useUser } from '../store/hooks';
import { SPACING } from '../theme';

import { DepartmentTiles } from './DepartmentTiles';
import { LatestContent } from './LatestContent';
import { NextTaskCard } from './NextTaskCard';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const user = useUser();
  const openTab = useOpenTab();
  const catalogueQuery = useCatalogueQuery();
  const homeQuery = useHomeQuery();
  const queryClient = useQueryClient();

  return (
    <Screen
      query={{
        ...homeQuery,
        dataUpdatedAt: homeQuery.dataUpdatedAt || catalogueQuery.dataUpdatedAt,
        refetch: () => queryClient.refetchQueries({ type: 'active' }),
      }}
      leading={
        <View style={styles.brand}>
          <Logo size={32} color="onPrimaryContainer" />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
      }
      trailing={
        <>
          <InboxButton />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <Text variant="title">{getGreeting(user)}</Text>
      <NextTaskCard user={user} />
      <Section
        title={t('catalogue.title')}
        link={{ label: t('common.seeAll'), onPress: () => openTab('Catalogue') }}
      >
        <QueryView query={catalogueQuery} skeleton="tiles">
          {catalogue => <DepartmentTiles catalogue={catalogue} />}
        </QueryView>
      </Section>
      {/* Without the catalogue, the section above already shows the skeleton or the error. */}
      {(catalogueQuery.data ?? homeQuery.data) && (
        <QueryView query={homeQuery} skeleton="article">
          {content => <LatestContent content={content} />}
        </QueryView>
      )}
    </Screen>
  );
}

function getGreeting(user: User | null): string {
  const hour = convertToQatarTime(Date.now()).getUTCHours();
  const greeting = t(hour < 12 ? 'home.morning' : hour < 17 ? 'home.afternoon' : 'home.evening');
  // The first word of a company's name is not a name, and neither is the first half of عبد الله.
  const firstName = user?.idType === 'personal' ? /^(عبد |Abdul )?\S+/.exec(user.fullName)?.[0] : undefined;
  return firstName ? t('home.greeting', { greeting, name: isolateText(firstName) }) : greeting;
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
