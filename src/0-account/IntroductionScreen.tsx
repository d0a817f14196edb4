import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandCard } from '../components/BrandCard';
import { LinkButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { FilledStar } from '../components/Logo';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { updateSettings } from '../store/settings';
import { PILL_RADIUS, SPACING, useColors } from '../theme';

const PAGES = [
  { key: 'apply', icon: 'document-text-outline' },
  { key: 'track', icon: 'notifications-outline' },
  { key: 'print', icon: 'ribbon-outline' },
] as const;

/** Each page is a screen of the stack, so Android's Back and the iOS back swipe return to the previous one. */
export function IntroductionScreen({ navigation, route }: ScreenProps<'Introduction'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const pageIndex = route.params?.pageIndex ?? 0;
  const page = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;

  function finishIntroduction(): void {
    dispatch(updateSettings({ firstLaunchStep: null }));
  }

  return (
    <Screen
      trailing={
        !isLastPage && (
          <LinkButton
            label={t('account.introduction.skip')}
            onPress={finishIntroduction}
            style={styles.skip}
          />
        )
      }
      actions={[
        isLastPage
          ? { label: t('account.introduction.finish'), onPress: finishIntroduction }
          : {
              label: t('account.introduction.next'),
              onPress: () => navigation.push('Introduction', { pageIndex: pageIndex + 1 }),
            },
      ]}
    >
      <BrandCard style={styles.hero}>
        <FilledStar size={200} color="onBrandSecondary" />
        <View style={styles.icon}>
          <Icon name={page.icon} size={80} color="brandEnd" />
        </View>
      </BrandCard>
      <View style={styles.texts}>
        <Text variant="title" isCentered>
          {t(`account.introduction.${page.key}.title`)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(`account.introduction.${page.key}.message`)}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('account.introduction.position', {
          pageNumber: pageIndex + 1,
          pageCount: PAGES.length,
        })}
        style={styles.dots}
      >
        {PAGES.map(({ key }) => (
          <View
            key={key}
            style={[
              styles.dot,
              key === page.key && styles.currentDot,
              { backgroundColor: key === page.key ? colors.onPrimaryContainer : colors.inputBorder },
            ]}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: SPACING.md },
  hero: { flexGrow: 1, minHeight: 240, alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
  texts: { minHeight: 160, justifyContent: 'center', gap: SPACING.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: PILL_RADIUS },
  currentDot: { width: 24 },
});
