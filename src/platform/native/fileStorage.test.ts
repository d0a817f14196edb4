import { downloadFile, files, moveFile, writeFile } from '../../../dev/testing/fakeFileSystem';

import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));

beforeEach(() => files.clear());

describe('writeText', () => {
  beforeEach(() => fileStorage.writeText('draft.json', 'old'));

  it('replaces the text', async () => {
    await fileStorage.writeText('draft.json', 'new');
    expect(await fileStorage.readText('draft.json')).toBe('new');
  });

  it('keeps the old text when the write stops halfway', async () => {
    writeFile.mockImplementationOnce(async path => {
      files.set(path, 'ne');
      throw new Error('ENOSPC');
    });
    await fileStorage.writeText('draft.json', 'new').catch(jest.fn());
    expect(await fileStorage.readText('draft.json')).toBe('old');
  });

  it('yields the new text when the process ends before the last move', async () => {
    moveFile
      .mockImplementationOnce(moveFile.getMockImplementation())
      .mockRejectedValueOnce(new Error('killed'));
    await fileStorage.writeText('draft.json', 'new').catch(jest.fn());
    expect(await fileStorage.readText('draft.json')).toBe('new');
  });
});

it('imports a file whose URI is percent-encoded', async () => {
  files.set('/tmp/عقد 1.pdf', 'content');
  await fileStorage.importFile(encodeURI('file:///tmp/عقد 1.pdf'), 'attachment');
  expect(await fileStorage.readText('attachment')).toBe('content');
});

it('lists nothing in a missing directory', async () => {
  expect(await fileStorage.listDirectory('drafts')).toEqual([]);
});

describe('downloadFile', () => {
  function respondOnce(getResult) {
    downloadFile.mockImplementationOnce(({ toFile }) => {
      files.set(toFile, 'partial body');
      return { promise: getResult() };
    });
  }

  it('stores a complete response', async () => {
    await fileTransfer.downloadFile('https://api.test/pdf', {}, 'licence.pdf');
    expect(await fileStorage.getUri('licence.pdf')).toBe('file:///app/Documents/licence.pdf');
  });

  it('stores nothing of a refusal, which the library resolves', async () => {
    respondOnce(async () => ({ statusCode: 401 }));
    const status = await fileTransfer.downloadFile('https://api.test/pdf', {}, 'licence.pdf');
    expect([status, files.size]).toEqual([401, 0]);
  });

  it('stores nothing of an interrupted transfer', async () => {
    respondOnce(() => Promise.reject(new Error('connection reset')));
    await expect(fileTransfer.downloadFile('https://api.test/pdf', {}, 'licence.pdf')).rejects.toThrow(
      'reset',
    );
    expect(files.size).toBe(0);
  });
});
