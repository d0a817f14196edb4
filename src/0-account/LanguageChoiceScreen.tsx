import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../api/types';
import { BrandCard } from '../components/BrandCard';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { LANGUAGE_OPTIONS } from '../i18n/languageOptions';
import { useAppDispatch } from '../store/hooks';
import { updateSettings } from '../store/settings';
import { SPACING } from '../theme';

import { useChangeLanguage } from './useChangeLanguage';

/** The first screen of a new installation. Each text appears in both languages. */
export function LanguageChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const changeLanguage = useChangeLanguage();

  function chooseLanguage(language: Language): void {
    dispatch(updateSettings({ firstLaunchStep: 'introduction' }));
    void changeLanguage(language);
  }

  return (
    <Screen>
      <BrandCard style={styles.hero}>
        <Logo size={96} color="onBrand" />
        {LANGUAGE_OPTIONS.map(({ language }) => (
          <Text
            key={language}
            role="heading"
            variant="display"
            color="onBrand"
            language={language}
            isCentered
          >
            {t('common.appName', { lng: language })}
          </Text>
        ))}
      </BrandCard>
      {LANGUAGE_OPTIONS.map(({ language, label }) => (
        <Card key={language} onPress={() => chooseLanguage(language)} style={styles.choice}>
          <Icon name="language-outline" color="onPrimaryContainer" />
          <View style={styles.texts}>
            <Text variant="label" language={language}>
              {label}
            </Text>
            <Text variant="caption" color="textSecondary" language={language}>
              {t('account.continueInLanguage', { lng: language })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} color="textSecondary" />
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
