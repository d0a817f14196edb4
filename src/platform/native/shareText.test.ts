import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));

it('opens the sheet so that a cancellation resolves', async () => {
  await sharing.shareText('Subject', 'Text');
  expect(Share.open).toHaveBeenCalledWith({ subject: 'Subject', message: 'Text', failOnCancel: false });
});

it('rejects when the sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('no activity'));
  await expect(sharing.shareText('Subject', 'Text')).rejects.toThrow('no activity');
});
