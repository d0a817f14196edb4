import Share from 'react-native-share';

import { files } from '../../../dev/testing/fakeFileSystem';

import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('sharePdf', () => {
  function shareLicence() {
    return sharing.sharePdf('file:///app/Documents/licence.pdf', 'PUB-1.pdf');
  }

  beforeEach(() => files.set('/app/Documents/licence.pdf', 'content'));

  it('shares a named copy from the cache directory, also a second time', async () => {
    await shareLicence();
    await shareLicence();
    expect(Share.open.mock.lastCall[0].url).toBe('file:///app/Caches/PUB-1.pdf');
  });

  it('resolves when the user cancels', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    });
    await expect(shareLicence()).resolves.toBeUndefined();
  });

  it('rejects when sharing fails', async () => {
    Share.open.mockRejectedValueOnce(new Error('no activity'));
    await expect(shareLicence()).rejects.toThrow('no activity');
  });
});

describe('shareText', () => {
  it('opens the sheet so that a cancellation resolves', async () => {
    await sharing.shareText('Subject', 'Text');
    expect(Share.open).toHaveBeenCalledWith({ subject: 'Subject', message: 'Text', failOnCancel: false });
  });

  it('rejects when the sheet fails', async () => {
    Share.open.mockRejectedValueOnce(new Error('no activity'));
    await expect(sharing.shareText('Subject', 'Text')).rejects.toThrow('no activity');
  });
});
