import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadCount } from '../api/notifications';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { AppNavigation } from '../navigation/routes';
import { PILL_RADIUS, SPACING, useColors } from '../theme';

const MAX_BADGE_COUNT = 99;

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const unreadCount = useUnreadCount();
  return (
    <Touchable
      aria-label={
        unreadCount > 0 ? t('notifications.titleWithCount', { unreadCount }) : t('notifications.title')
      }
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon name="notifications-outline" color="accent" />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="small" color="onBrand" language="en" isCentered maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    end: 2,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: PILL_RADIUS,
  },
});
