import { CommonActions, useNavigation } from '@react-navigation/native';

import type { AppNavigation, TabName, TabStackRoutes } from '../navigation/routes';

type OpenTab = <Name extends TabName>(tabName: Name, params?: TabStackRoutes[Name]) => void;

/** Returns a function that closes the screens above the tabs and shows a tab's first screen. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation<AppNavigation>();
  return (tabName, params) =>
    navigation.dispatch(
      CommonActions.navigate(
        'Tabs',
        { screen: `${tabName}Tab`, params: { screen: tabName, params, pop: true } },
        { pop: true },
      ),
    );
}
