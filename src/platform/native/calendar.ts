import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import type { Calendar } from '../adapters';

export const calendar: Calendar = {
  async addEvent({ startsAt, endsAt, ...texts }) {
    // The library requests no permission, and crashes on Android without read access.
    const statuses = await requestMultiple(
      Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.CALENDARS_WRITE_ONLY]
        : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR],
    );
    if (Object.values(statuses).some(status => status !== RESULTS.GRANTED)) {
      return 'denied';
    }
    // The library parses only the format of toISOString, with milliseconds.
    const { action } = await presentEventCreatingDialog({
      ...texts,
      startDate: new Date(startsAt).toISOString(),
      endDate: new Date(endsAt).toISOString(),
    });
    return action === 'SAVED' ? 'saved' : 'cancelled';
  },
};
