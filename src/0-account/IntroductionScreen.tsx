import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { LinkButton } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { isRightToLeft } from '../i18n';
import type { ScreenProps } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { updateSettings } from '../store/settings';
import { PILL_RADIUS, SPACING, useColors } from '../theme';

import { IntroductionIllustration } from './IntroductionIllustration';

const PAGES = ['apply', 'track', 'print'] as const;
const SWIPE_DISTANCE = 48;

/** Each page is a screen of the stack, so Android's Back and the iOS back swipe return to the previous one. */
export function IntroductionScreen({ navigation, route }: ScreenProps<'Introduction'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const pageIndex = route.params?.pageIndex ?? 0;
  const page = PAGES[pageIndex] ?? PAGES[0];
  const isLastPage = pageIndex === PAGES.length - 1;

  function openNextPage(): void {
    navigation.push('Introduction', { pageIndex: pageIndex + 1 });
  }

  function finishIntroduction(): void {
    dispatch(updateSettings({ firstLaunchStep: null }));
  }

  const forwardSwipe = usePanGesture({
    enabled: !isLastPage,
    activeOffsetX: isRightToLeft() ? SWIPE_DISTANCE : -SWIPE_DISTANCE,
    disableReanimated: true,
    onActivate: openNextPage,
  });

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
          : { label: t('account.introduction.next'), onPress: openNextPage },
      ]}
    >
      <GestureDetector gesture={forwardSwipe}>
        <View collapsable={false} style={styles.page}>
          <IntroductionIllustration name={page} />
          <View style={styles.texts}>
            <Text variant="title" isCentered>
              {t(`account.introduction.${page}.title`)}
            </Text>
            <Text color="textSecondary" isCentered>
              {t(`account.introduction.${page}.message`)}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <View
        accessible
        role="img"
        aria-label={t('account.introduction.position', {
          pageNumber: pageIndex + 1,
          pageCount: PAGES.length,
        })}
        style={styles.dots}
      >
        {PAGES.map(key => (
          <View
            key={key}
            style={[
              styles.dot,
              key === page && styles.currentDot,
              { backgroundColor: key === page ? colors.onPrimaryContainer : colors.inputBorder },
            ]}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: SPACING.md },
  page: { flexGrow: 1, gap: SPACING.md },
  texts: { minHeight: 132, justifyContent: 'center', gap: SPACING.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: PILL_RADIUS },
  currentDot: { width: 24 },
});
