import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '../navigation/routes';
import type { DeepLink } from '../platform/deepLinks';
import { useUser } from '../store/hooks';

/** A visitor signs in first where the target needs an account, and then returns to the target. */
export function useOpenDeepLink(): (link: DeepLink | null) => void {
  const navigation = useNavigation<AppNavigation>();
  const user = useUser();
  return link => {
    switch (link?.resource) {
      case undefined:
        return;
      case 'news':
        return navigation.navigate('NewsDetail', { newsId: link.id });
      case 'events':
        return navigation.navigate('EventDetail', { eventId: link.id });
      case 'licences':
        navigation.navigate('Licence', { licenceId: link.id });
        break;
      case 'requests':
        navigation.navigate(user?.role === 'reviewer' ? 'ReviewDetail' : 'RequestDetail', {
          applicationId: link.id,
        });
    }
    if (user === null) {
      navigation.navigate('SignIn');
    }
  };
}
