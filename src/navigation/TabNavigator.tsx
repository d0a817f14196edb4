import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CatalogueScreen } from '../1-catalogue/CatalogueScreen';
import { DepartmentScreen } from '../1-catalogue/DepartmentScreen';
import { MyRequestsScreen } from '../2-applications/MyRequestsScreen';
import { MyLicencesScreen } from '../4-licences/MyLicencesScreen';
import { QueueScreen } from '../5-review/QueueScreen';
import { ContentScreen } from '../6-content/editor/ContentScreen';
import { EventListScreen } from '../6-content/EventListScreen';
import { NewsListScreen } from '../6-content/NewsListScreen';
import { InboxScreen } from '../7-notifications/InboxScreen';
import { MinistryScreen } from '../8-settings/MinistryScreen';
import { PrivacyNoticeScreen } from '../8-settings/PrivacyNoticeScreen';
import { SettingsScreen } from '../8-settings/SettingsScreen';
import { HomeScreen } from '../9-home/HomeScreen';
import type { User } from '../api/types';
import { useUser } from '../store/hooks';

import { renderForUser } from './RequireUser';
import type { TabName, TabRoutes, TabStackRoutes } from './routes';
import { TabBar } from './TabBar';

const TABS_BY_ROLE: Record<User['role'], TabName[]> = {
  applicant: ['Home', 'Catalogue', 'MyRequests', 'MyLicences'],
  reviewer: ['Home', 'Queue', 'Catalogue'],
  editor: ['Home', 'Content', 'Catalogue'],
};

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<TabStackRoutes>();

export function TabNavigator(): ReactElement {
  const tabNames = TABS_BY_ROLE[useUser()?.role ?? 'applicant'];
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabNames={tabNames} />}
    >
      {tabNames.map(tabName => (
        <Tab.Screen key={tabName} name={`${tabName}Tab`}>
          {() => <TabStack tabName={tabName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function TabStack({ tabName }: { tabName: TabName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tabName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="Department" component={DepartmentScreen} />
      <Stack.Screen name="NewsList" component={NewsListScreen} />
      <Stack.Screen name="EventList" component={EventListScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Ministry" component={MinistryScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Group screenLayout={renderForUser}>
        <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
        <Stack.Screen name="MyLicences" component={MyLicencesScreen} />
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Content" component={ContentScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
