import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNextAccountStep } from '../0-account/useAccountSteps';
import { useActionCountsQuery } from '../api/applications';
import { useQueueCountsQuery } from '../api/review';
import type { User } from '../api/types';
import { BrandCard } from '../components/BrandCard';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useOpenTab } from '../components/useOpenTab';
import type { AppNavigation } from '../navigation/routes';
import { SPACING } from '../theme';

import { RenewalReminder } from './RenewalReminder';

/** What this user should do next. */
export function NextTaskCard({ user }: { user: User | null }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const navigation = useNavigation<AppNavigation>();
  const accountStep = getNextAccountStep(user);
  if (accountStep) {
    return (
      <TaskCard
        title={t(`home.accountSteps.${accountStep}`)}
        detail={t('home.accountStepDetail')}
        onPress={() => navigation.navigate(accountStep)}
      />
    );
  }
  if (user?.role === 'editor') {
    return (
      <TaskCard
        title={t('home.publish')}
        detail={t('home.publishDetail')}
        onPress={() => openTab('Content')}
      />
    );
  }
  return user?.role === 'reviewer' ? (
    <QueueCounter />
  ) : (
    <>
      <ActionCounter />
      <RenewalReminder />
    </>
  );
}

function QueueCounter(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const counts = useQueueCountsQuery().data;
  const details = [
    counts?.overdueCount && t('home.overdue', { overdueCount: counts.overdueCount }),
    counts?.decidedTodayCount && t('home.decidedToday', { decidedTodayCount: counts.decidedTodayCount }),
  ];
  return (
    <TaskCard
      count={counts?.waitingCount}
      title={t('home.waitingForReview')}
      detail={details.filter(Boolean).join(' · ') || t('home.openQueue')}
      onPress={() => openTab('Queue')}
    />
  );
}

function ActionCounter(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const counts = useActionCountsQuery().data;
  const totalCount = counts && counts.returnedCount + counts.awaitingPaymentCount;
  const details = [
    counts?.returnedCount && t('home.toCorrect', { count: counts.returnedCount }),
    counts?.awaitingPaymentCount && t('home.toPay', { count: counts.awaitingPaymentCount }),
    totalCount === 0 && t('home.nothingToDo'),
  ];
  return (
    <TaskCard
      count={totalCount}
      title={t('home.needsAction')}
      detail={details.filter(Boolean).join(' · ') || t('home.openRequests')}
      onPress={() => openTab('MyRequests', { filter: totalCount ? 'needsAction' : 'all' })}
    />
  );
}

interface TaskCardProps {
  count?: number;
  title: string;
  detail: string;
  onPress(): void;
}

function TaskCard({ count, title, detail, onPress }: TaskCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <BrandCard style={styles.card}>
        {count !== undefined && (
          <Text variant="display" color="onBrand" language="en" style={styles.count}>
            {count}
          </Text>
        )}
        <View style={styles.texts}>
          <Text variant="label" color="onBrand">
            {title}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="onBrand" />
      </BrandCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  count: { flexShrink: 0 },
  texts: { flex: 1 },
});
