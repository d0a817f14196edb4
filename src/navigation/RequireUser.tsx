import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppNavigation } from './routes';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useOptionalDraftServices } from '../drafts/DraftsProvider';
import { SignedInUserContext, useUser } from '../store/hooks';

/** A `screenLayout` for screens that need an account. A visitor is invited to sign in instead. */
export function renderForUser({ children }: PropsWithChildren): ReactElement {
  return <RequireUser>{children}</RequireUser>;
}

function RequireUser({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const user = useUser();
  const draftServices = useOptionalDraftServices();

  if (user && draftServices?.userId === user.id) {
    return <SignedInUserContext value={user}>{children}</SignedInUserContext>;
  }
  return (
    <Screen>
      {!user && (
        <StateView
          icon="person-outline"
          title={t('account.invitationTitle')}
          message={t('account.signInMessage')}
          action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
