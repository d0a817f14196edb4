import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type EventItem, useEventQuery } from '../api/content';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { showErrorToast, showToast } from '../components/toast';
import { localize } from '../i18n';
import type { ScreenProps } from '../navigation/routes';
import { useAdapters } from '../platform/AdaptersContext';

import { EventArticle } from './articles';
import { omitDeletedItem } from './omitDeletedItem';
import { formatSchedule, getEventStatus } from './schedule';
import { ShareButton } from './ShareButton';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const { calendar, permissions } = useAdapters();
  const query = omitDeletedItem(useEventQuery(route.params.eventId));
  const event = query.data;
  const calendarMutation = useMutation({
    mutationFn: (item: EventItem) =>
      calendar.addEvent({
        title: localize(item, 'title'),
        location: localize(item, 'venue'),
        notes: localize(item, 'description'),
        startsAt: item.startsAt,
        endsAt: item.endsAt,
      }),
    onSuccess: outcome => outcome === 'saved' && showToast(t('content.addedToCalendar')),
    onError: showErrorToast,
  });

  function openSettings(): void {
    calendarMutation.reset();
    void permissions.openSettings();
  }

  return (
    <Screen
      title={t('content.events')}
      query={query}
      trailing={
        event && (
          <ShareButton
            title={localize(event, 'title')}
            text={`${formatSchedule(event)}\n${localize(event, 'venue')}`}
            link={{ resource: 'events', id: event.id }}
          />
        )
      }
      actions={
        event && getEventStatus(event) !== 'ended'
          ? [
              {
                label: t('content.addToCalendar'),
                icon: 'calendar-outline',
                isBusy: calendarMutation.isPending,
                onPress: () => calendarMutation.mutate(event),
              },
            ]
          : []
      }
    >
      <QueryView query={query} skeleton="article">
        {item => <EventArticle item={item} />}
      </QueryView>
      {calendarMutation.data === 'denied' && (
        <Sheet
          title={t('content.calendarDeniedTitle')}
          onClose={calendarMutation.reset}
          actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
        >
          <Text color="textSecondary">{t('content.calendarDeniedMessage')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
