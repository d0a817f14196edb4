import { Platform } from 'react-native';
import { presentEventCreatingDialog } from 'react-native-add-calendar-event';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { calendar } from './calendar';

jest.mock('react-native-add-calendar-event', () => ({ presentEventCreatingDialog: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const TEXTS = { title: 'Oud evening', location: 'National Theatre', notes: 'Free entry' };
const EVENT = { ...TEXTS, startsAt: '2027-03-04T16:00:00Z', endsAt: '2027-03-04T21:00:00+03:00' };

beforeEach(() => {
  requestMultiple.mockResolvedValue({ read: 'granted', write: 'granted' });
  presentEventCreatingDialog.mockResolvedValue({ action: 'SAVED' });
});

it("saves with dates in the library's format", async () => {
  expect(await calendar.addEvent(EVENT)).toBe('saved');
  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    ...TEXTS,
    startDate: '2027-03-04T16:00:00.000Z',
    endDate: '2027-03-04T18:00:00.000Z',
  });
});

it("requests the platform's permissions", async () => {
  await calendar.addEvent(EVENT);
  expect(requestMultiple).toHaveBeenCalledWith(
    Platform.select({
      ios: [PERMISSIONS.IOS.CALENDARS_WRITE_ONLY],
      android: [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR],
    }),
  );
});

it('reports a cancellation', async () => {
  presentEventCreatingDialog.mockResolvedValue({ action: 'CANCELED' });
  expect(await calendar.addEvent(EVENT)).toBe('cancelled');
});

it('opens no dialog when one permission is denied', async () => {
  requestMultiple.mockResolvedValue({ read: 'blocked', write: 'granted' });
  expect(await calendar.addEvent(EVENT)).toBe('denied');
  expect(presentEventCreatingDialog).not.toHaveBeenCalled();
});

it('rejects when the dialog fails', async () => {
  presentEventCreatingDialog.mockRejectedValue(new Error('no calendar app'));
  await expect(calendar.addEvent(EVENT)).rejects.toThrow('no calendar app');
});
