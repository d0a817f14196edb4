import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSignInMutation } from '../api/account';
import type { ProviderName } from '../api/types';
import { useIsOnline } from '../api/useIsOnline';
import { BrandCard } from '../components/BrandCard';
import { Button, LinkButton } from '../components/Button';
import { Logo } from '../components/Logo';
import { Hint, Notice, RequestError } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { getLanguage } from '../i18n';
import { LANGUAGE_NAMES } from '../i18n/languages';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { SPACING } from '../theme';

import { useCompleteAccountStep } from './useAccountSteps';
import { useChangeLanguage } from './useChangeLanguage';

const MAX_LOGO_SIZE = 96;

const PROVIDERS = [
  { name: 'apple', icon: 'logo-apple', variant: 'inverse' },
  { name: 'google', icon: 'logo-google', variant: 'neutral' },
] as const;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useAppSelector(state => state.session.isExpired);
  const completeStep = useCompleteAccountStep(route.params);
  const isOnline = useIsOnline();
  const signIn = useSignInMutation();
  const { height } = useWindowDimensions();

  function signInWithProvider(provider: ProviderName): void {
    if (!signIn.isPending) {
      signIn.mutate(provider, { onSuccess: user => user && completeStep(user) });
    }
  }

  return (
    <Screen trailing={<LanguageSwitch />}>
      <BrandCard style={styles.hero}>
        <Logo size={Math.min(MAX_LOGO_SIZE, height / 10)} color="onBrand" />
        <Text variant="display" color="onBrand" isCentered>
          {t('common.appName')}
        </Text>
        <Text variant="caption" color="onBrandSecondary" isCentered>
          {t('common.tagline')}
        </Text>
      </BrandCard>
      {isSessionExpired ? (
        <Notice
          tone="info"
          title={t('account.sessionExpiredTitle')}
          message={t('account.sessionExpiredMessage')}
        />
      ) : (
        <>
          <Text variant="heading">{t('account.signInTitle')}</Text>
          <Text color="textSecondary">{t('account.signInMessage')}</Text>
        </>
      )}
      {isOnline ? (
        <RequestError error={signIn.error} />
      ) : (
        <Hint color="warning" text={t('common.connectionRequired')} />
      )}
      {PROVIDERS.map(({ name, icon, variant }) => (
        <Button
          key={name}
          label={t(`account.continueWith.${name}`)}
          icon={icon}
          variant={variant}
          isDisabled={!isOnline}
          isBusy={signIn.isPending && signIn.variables === name}
          onPress={() => signInWithProvider(name)}
        />
      ))}
      <LinkButton label={t('account.browseAsVisitor')} onPress={navigation.popToTop} />
    </Screen>
  );
}

function LanguageSwitch(): ReactElement {
  const changeLanguage = useChangeLanguage();
  const otherLanguage = getLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Touchable onPress={() => changeLanguage(otherLanguage)} style={styles.languageSwitch}>
      <Text variant="captionStrong" color="accent" language={otherLanguage}>
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm },
  languageSwitch: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
