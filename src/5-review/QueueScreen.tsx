import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '../2-applications/RequestCard';
import { useQueueQuery } from '../api/review';
import { StatusChip } from '../components/Chip';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { localize } from '../i18n';
import { formatTimestamp } from '../i18n/dates';
import { isolateText } from '../i18n/text';
import type { ScreenProps } from '../navigation/routes';

export function QueueScreen({ navigation }: ScreenProps<'Queue'>): ReactElement {
  const { t } = useTranslation();
  const query = useQueueQuery();
  return (
    <Screen title={t('review.queueTitle')} query={query} isScrollable={false}>
      <List
        query={query}
        items={query.data}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('review.emptyTitle'),
          message: t('review.emptyMessage'),
        }}
        renderItem={item => (
          <RequestCard
            overline={item.reference ?? ''}
            chips={<StatusChip status={item.status} />}
            title={localize(item, 'serviceName')}
            detail={`${isolateText(item.applicantName)} · ${formatTimestamp(item.submittedAt ?? item.updatedAt)}`}
            onPress={() => navigation.navigate('ReviewDetail', { applicationId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
