import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type InboxEntry,
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationsQuery,
  useUnreadCount,
} from '../api/notifications';
import { useIsOnline } from '../api/useIsOnline';
import { LinkButton } from '../components/Button';
import { Card } from '../components/Card';
import { type IconName, IconTile } from '../components/Icon';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { showErrorToast } from '../components/toast';
import { useOpenTab } from '../components/useOpenTab';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import { isolateText, preventNumberBreaks } from '../i18n/text';
import { PILL_RADIUS, SPACING, type Tone, useColors } from '../theme';

import { getNotificationLink, getPushData } from './pushData';
import { useOpenDeepLink } from './useOpenDeepLink';

const KIND_ICONS: Record<InboxEntry['kind'], { name: IconName; tone: Tone }> = {
  submitted: { name: 'paper-plane-outline', tone: 'info' },
  returned: { name: 'create-outline', tone: 'warning' },
  awaitingPayment: { name: 'card-outline', tone: 'warning' },
  issued: { name: 'ribbon-outline', tone: 'success' },
  rejected: { name: 'close-circle-outline', tone: 'error' },
  licenceExpiring: { name: 'time-outline', tone: 'warning' },
  licenceRevoked: { name: 'ban-outline', tone: 'error' },
};

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const isOnline = useIsOnline();
  const markRead = useMarkReadMutation();
  const markAllRead = useMarkAllReadMutation();
  const openDeepLink = useOpenDeepLink();

  function openEntry(entry: InboxEntry): void {
    if (!entry.read) {
      markRead.mutate(entry.id);
    }
    openDeepLink(getNotificationLink(getPushData(entry)));
  }

  return (
    <Screen
      title={t('notifications.title')}
      query={query}
      isScrollable={false}
      trailing={
        unreadCount > 0 && (
          <LinkButton
            label={t('notifications.markAllRead')}
            isDisabled={!isOnline || markAllRead.isPending}
            onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
            style={styles.headerLink}
          />
        )
      }
    >
      <List
        query={query}
        items={query.data}
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
          action: {
            label: t('applications.browseServices'),
            variant: 'secondary',
            onPress: () => openTab('Catalogue'),
          },
        }}
        renderItem={entry => <InboxCard entry={entry} onPress={() => openEntry(entry)} />}
      />
    </Screen>
  );
}

function InboxCard({ entry, onPress }: { entry: InboxEntry; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const channelNames = entry.channels.flatMap(channel =>
    channel === 'inapp' ? [] : t(`notifications.channels.${channel}`),
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile {...KIND_ICONS[entry.kind]} />
      <View style={styles.texts}>
        <Text variant={entry.read ? 'body' : 'label'}>{localize(entry, 'title')}</Text>
        {entry.subject ? (
          <Text variant="captionStrong" numberOfLines={2}>
            {isolateText(entry.subject)}
          </Text>
        ) : null}
        <Text variant="caption">{preventNumberBreaks(localize(entry, 'body'))}</Text>
        <Text variant="caption" color="textSecondary">
          {[upperFirst(formatTimestamp(entry.sentAt)), ...channelNames].join(' · ')}
        </Text>
      </View>
      {!entry.read && (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={[styles.dot, { backgroundColor: colors.accent }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headerLink: { maxWidth: '45%', paddingHorizontal: SPACING.md },
  card: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: SPACING.sm, borderRadius: PILL_RADIUS },
});
