import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { version } from '../../package.json';
import { useChangeLanguage } from '../0-account/useChangeLanguage';
import type { User } from '../api/types';
import { Card, CardList } from '../components/Card';
import { Hint } from '../components/Notice';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { LANGUAGE_OPTIONS } from '../i18n/languageOptions';
import type { AppNavigation, ScreenProps } from '../navigation/routes';
import { useAppDispatch, useAppSelector, useUser } from '../store/hooks';
import { type ThemePreference, updateSettings } from '../store/settings';
import { SPACING } from '../theme';

import { AccountActions } from './AccountActions';
import { NotificationSettings } from './NotificationSettings';

const THEMES: ThemePreference[] = ['dark', 'light', 'system'];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Screen title={t('settings.title')}>
      <CardList>
        <AccountRow user={user} />
      </CardList>
      <DisplaySettings />
      {user?.role === 'applicant' && <NotificationSettings />}
      <Section title={t('settings.about')}>
        <CardList>
          <Row
            icon="business-outline"
            title={t('settings.ministry')}
            onPress={() => navigation.navigate('Ministry')}
          />
          <Row
            icon="shield-checkmark-outline"
            title={t('settings.privacyNotice')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </CardList>
      </Section>
      {user && <AccountActions userId={user.id} />}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}

function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useAppSelector(state => state.settings);
  const dispatch = useAppDispatch();
  const changeLanguage = useChangeLanguage();
  return (
    <Section title={t('settings.display')}>
      <Card style={styles.card}>
        <Text variant="label">{t('settings.language')}</Text>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          selectedKey={settings.language}
          onSelect={changeLanguage}
        />
        <Hint text={t('settings.languageHint')} />
        <Text variant="label" style={styles.secondLabel}>
          {t('settings.theme')}
        </Text>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEMES.map(theme => ({ key: theme, label: t(`settings.themes.${theme}`) }))}
          selectedKey={settings.theme}
          onSelect={theme => dispatch(updateSettings({ theme }))}
        />
      </Card>
    </Section>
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

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  secondLabel: { marginTop: SPACING.sm },
});
