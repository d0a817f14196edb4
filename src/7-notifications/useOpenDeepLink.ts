import { StackActions, useNavigation } from '@react-navigation/native';

import type { RootRoutes } from '../navigation/routes';
import type { DeepLink } from '../platform/deepLinks';
import { useUser } from '../store/hooks';

/** A visitor signs in first where the target needs an account, and then returns to the target. */
export function useOpenDeepLink(): (link: DeepLink | null) => void {
  const navigation = useNavigation();
  const user = useUser();

  // `navigate` would reuse an open screen of that name, with the state of its previous item.
  function pushScreen<Name extends keyof RootRoutes>(name: Name, params: RootRoutes[Name]): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  return link => {
    switch (link?.resource) {
      case undefined:
        return;
      case 'news':
        return pushScreen('NewsDetail', { newsId: link.id });
      case 'events':
        return pushScreen('EventDetail', { eventId: link.id });
      case 'licences':
        pushScreen('Licence', { licenceId: link.id });
        break;
      case 'requests':
        pushScreen(user?.role === 'reviewer' ? 'ReviewDetail' : 'RequestDetail', { applicationId: link.id });
    }
    if (user === null) {
      pushScreen('SignIn', undefined);
    }
  };
}
