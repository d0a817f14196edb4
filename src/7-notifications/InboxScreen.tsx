import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type InboxEntry, useMarkReadMutation, useNotificationsQuery } from '../api/notifications';
import { Card } from '../components/Card';
import { type IconName, IconTile } from '../components/Icon';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import type { ScreenProps } from '../navigation/routes';
import { PILL_RADIUS, SPACING, type Tone, useColors } from '../theme';

const KIND_ICONS: Record<InboxEntry['kind'], { name: IconName; tone: Tone }> = {
  submitted: { name: 'paper-plane-outline', tone: 'info' },
  returned: { name: 'create-outline', tone: 'warning' },
  awaitingPayment: { name: 'card-outline', tone: 'warning' },
  issued: { name: 'ribbon-outline', tone: 'success' },
  rejected: { name: 'close-circle-outline', tone: 'error' },
  licenceExpiring: { name: 'time-outline', tone: 'warning' },
  licenceRevoked: { name: 'ban-outline', tone: 'error' },
};

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const markRead = useMarkReadMutation();

  function openEntry({ id, read, applicationId }: InboxEntry): void {
    if (!read) {
      markRead.mutate(id);
    }
    if (applicationId) {
      navigation.navigate('RequestDetail', { applicationId });
    }
  }

  return (
    <Screen title={t('notifications.title')} query={query} isScrollable={false}>
      <List
        query={query}
        items={query.data}
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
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
        <Text variant="caption">{localize(entry, 'body')}</Text>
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
  card: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: SPACING.sm, borderRadius: PILL_RADIUS },
});
