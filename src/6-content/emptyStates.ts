import { t } from 'i18next';

import type { EventFilter } from '../api/content';
import type { StateViewProps } from '../components/StateView';

export function getNoNewsState(): StateViewProps {
  return { icon: 'newspaper-outline', title: t('content.noNews'), message: t('content.noNewsMessage') };
}

export function getNoEventsState(filter: EventFilter): StateViewProps {
  return {
    icon: 'calendar-outline',
    title: t(filter === 'upcoming' ? 'content.noUpcomingEvents' : 'content.noEvents'),
    message: t(filter === 'past' ? 'content.noPastEventsMessage' : 'content.noEventsMessage'),
  };
}
