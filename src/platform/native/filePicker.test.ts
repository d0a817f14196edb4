import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { filePicker } from './filePicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(async () => 'granted'),
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted' },
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'pdf', images: 'images' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const MIME_TYPES = ['application/pdf', 'image/jpeg'];

describe.each([
  ['camera', launchCamera],
  ['photos', launchImageLibrary],
])('source=%s', (source, launchPicker) => {
  it('corrects the image/jpg label of iOS', async () => {
    launchPicker.mockResolvedValue({
      assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 9 }],
    });
    expect(await filePicker.pickFile(source, MIME_TYPES)).toEqual({
      outcome: 'picked',
      file: { uri: 'file:///a.jpg', name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 9 },
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('maps %j to %s', async (response, outcome) => {
    launchPicker.mockResolvedValue(response);
    expect(await filePicker.pickFile(source, MIME_TYPES)).toEqual({ outcome });
  });

  it('rejects when the picker fails', async () => {
    launchPicker.mockResolvedValue({ errorCode: 'camera_unavailable' });
    await expect(filePicker.pickFile(source, MIME_TYPES)).rejects.toThrow('camera_unavailable');
  });
});

it('needs the camera permission on iOS only', async () => {
  request.mockResolvedValueOnce('blocked');
  launchCamera.mockResolvedValue({ didCancel: true });
  const { outcome } = await filePicker.pickFile('camera', MIME_TYPES);
  expect(outcome).toBe(Platform.select({ ios: 'denied', android: 'cancelled' }));
});

describe('source=files', () => {
  beforeEach(() =>
    pick.mockResolvedValue([{ uri: 'content://1', name: 'رخصة.pdf', type: 'application/pdf', size: 9 }]),
  );

  it('returns a local copy under the original name', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///copy' }]);
    expect((await filePicker.pickFile('files', MIME_TYPES)).file).toMatchObject({
      uri: 'file:///copy',
      name: 'رخصة.pdf',
    });
  });

  it('reports a cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await filePicker.pickFile('files', MIME_TYPES)).toEqual({ outcome: 'cancelled' });
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);
    await expect(filePicker.pickFile('files', MIME_TYPES)).rejects.toThrow('disk full');
  });
});
