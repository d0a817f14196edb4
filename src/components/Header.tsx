import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppNavigation } from '../navigation/routes';
import { MAX_FONT_SCALES, SPACING } from '../theme';

import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The first screen of a stack has a large title; every other screen has Back and a small one. */
export function Header({ title, leading, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { key } = useRoute();
  const isFirstScreen = navigation.getState().routes[0]?.key === key;

  return (
    <View style={[styles.header, isFirstScreen && Boolean(title ?? leading) && styles.firstScreenHeader]}>
      {leading ??
        (!isFirstScreen && (
          <IconButton icon="chevron-back" color="text" label={t('common.back')} onPress={navigation.goBack} />
        ))}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant={isFirstScreen ? 'title' : 'label'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALES.title}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  firstScreenHeader: { paddingStart: SPACING.screen, paddingTop: SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.xs, paddingEnd: SPACING.md },
});
