import { useNavigation, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useOptionalDraftServices } from '../drafts/DraftsProvider';
import { SignedInUserContext, useUser } from '../store/hooks';

import type { AppNavigation } from './routes';

const INVITATIONS = [
  { key: 'MyRequests', icon: 'documents-outline', screenTitle: 'common.tabs.MyRequests' },
  { key: 'MyLicences', icon: 'ribbon-outline', screenTitle: 'common.tabs.MyLicences' },
  { key: 'Inbox', icon: 'notifications-outline', screenTitle: 'notifications.title' },
] as const;

/** A `screenLayout` for screens that need an account. A visitor is invited to sign in instead. */
export function renderForUser({ children }: PropsWithChildren): ReactElement {
  return <RequireUser>{children}</RequireUser>;
}

function RequireUser({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const route = useRoute();
  const user = useUser();
  const draftServices = useOptionalDraftServices();

  if (user && draftServices?.userId === user.id) {
    return <SignedInUserContext value={user}>{children}</SignedInUserContext>;
  }
  const invitation = INVITATIONS.find(({ key }) => key === route.name);
  return (
    <Screen title={invitation && t(invitation.screenTitle)}>
      {!user && (
        <StateView
          icon={invitation?.icon ?? 'person-outline'}
          title={t(invitation ? `account.invitations.${invitation.key}.title` : 'account.invitationTitle')}
          message={t(invitation ? `account.invitations.${invitation.key}.message` : 'account.signInMessage')}
          action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
