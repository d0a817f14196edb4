import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from './SignOutSheet';
import { useChangeLanguage } from '../0-account/useChangeLanguage';
import type { Language, User } from '../api/types';
import { Button } from '../components/Button';
import { CardList } from '../components/Card';
import { Hint } from '../components/Notice';
import { ChoiceRow, Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { LANGUAGE_NAMES } from '../i18n/languages';
import type { AppNavigation } from '../navigation/routes';
import { useAppDispatch, useAppSelector, useUser } from '../store/hooks';
import { type ThemePreference, updateSettings } from '../store/settings';

const LANGUAGES: Language[] = ['ar', 'en'];
const THEMES: ThemePreference[] = ['dark', 'light', 'system'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const settings = useAppSelector(state => state.settings);
  const dispatch = useAppDispatch();
  const changeLanguage = useChangeLanguage();

  return (
    <Screen title={t('settings.title')}>
      <CardList>
        <AccountRow user={user} />
      </CardList>
      <Section title={t('settings.language')}>
        <CardList role="radiogroup" aria-label={t('settings.language')}>
          {LANGUAGES.map(language => (
            <ChoiceRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === settings.language}
              onPress={() => changeLanguage(language)}
            />
          ))}
        </CardList>
        <Hint text={t('settings.languageHint')} />
      </Section>
      <Section title={t('settings.theme')}>
        <CardList role="radiogroup" aria-label={t('settings.theme')}>
          {THEMES.map(theme => (
            <ChoiceRow
              key={theme}
              label={t(`settings.themes.${theme}`)}
              isSelected={theme === settings.theme}
              onPress={() => dispatch(updateSettings({ theme }))}
            />
          ))}
        </CardList>
      </Section>
      {user && <SignOutButton userId={user.id} />}
    </Screen>
  );
}

function AccountRow({ user }: { user: User | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  if (user === null) {
    return (
      <Row
        icon="person-outline"
        title={t('account.signIn')}
        subtitle={t('account.signInMessage')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (user.role !== 'applicant') {
    return <Row icon="id-card-outline" title={user.fullName} subtitle={t(`settings.roles.${user.role}`)} />;
  }
  return (
    <Row
      icon="person-outline"
      title={user.fullName || user.email}
      subtitle={t('settings.editProfile')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}

function SignOutButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('settings.signOut')}
        icon="log-out-outline"
        variant="neutral"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet userId={userId} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
