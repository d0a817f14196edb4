import { onlineManager } from '@tanstack/react-query';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';

import { ApiClient } from './ApiClient';

let adapters, fakeApi, client, onSessionExpired, unsubscribe;

beforeEach(async () => {
  fakeApi = new FakeApi();
  onSessionExpired = jest.fn();
  adapters = createFakeAdapters();
  client = new ApiClient(adapters, onSessionExpired);
  unsubscribe = onlineManager.subscribe(jest.fn());
  await client.tokenManager.setTokens({ accessToken: 'expired-token', refreshToken: 'refresh-token' });
});

afterEach(() => unsubscribe());

describe('with an expired access token', () => {
  beforeEach(() => {
    fakeApi.addRoute('get', '/me', ({ headers }) =>
      headers.Authorization === 'Bearer expired-token'
        ? createErrorReply(401, 'session_expired')
        : [200, fakeApi.user],
    );
  });

  it('shares one refresh between two calls', async () => {
    await Promise.all([client.request('get', '/me'), client.request('get', '/me')]);
    expect(fakeApi.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it('ends the session when the refresh is refused', async () => {
    fakeApi.addRoute('post', '/auth/refresh', () => createErrorReply(401, 'session_expired'));
    await client.request('get', '/me').catch(jest.fn());
    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  it('keeps the session when the refresh gets no answer', async () => {
    const removeRoute = fakeApi.addRoute('post', '/auth/refresh', () => [504]);
    await client.request('get', '/me').catch(jest.fn());
    removeRoute();
    expect(await client.request('get', '/me')).toEqual(fakeApi.user);
  });
});

it("rejects a failed download with the server's error reference", async () => {
  adapters.fileTransfer.downloadFile.mockResolvedValue(500);
  fakeApi.addRoute('get', '/licences/1/pdf', () => createErrorReply(500, 'internal_error'));

  await expect(client.downloadFile('/licences/1/pdf', 'licence.pdf')).rejects.toMatchObject({
    correlationId: 'A1B2C3',
  });
});

describe('an upload', () => {
  let request;

  beforeEach(async () => {
    fakeApi.addRoute('post', '/applications/*/documents', config => {
      request = config;
      return new Promise(jest.fn());
    });
    client.uploadFile('/applications/{application_id}/documents', {
      path: { application_id: '1' },
      file: { uri: 'file:///a', name: 'a.pdf', mime: 'application/pdf' },
    });
    await jest.advanceTimersByTimeAsync(19_000);
  });

  it('is aborted after 20 seconds without progress', async () => {
    await jest.advanceTimersByTimeAsync(1001);
    expect(request.signal.aborted).toBe(true);
  });

  it('continues beyond 20 seconds while it progresses', async () => {
    request.onUploadProgress({ progress: 0.5 });
    await jest.advanceTimersByTimeAsync(19_000);
    expect(request.signal.aborted).toBe(false);
  });
});

describe('the online state', () => {
  async function failRequest() {
    await client.request('get', '/catalogue').catch(jest.fn());
    await jest.advanceTimersByTimeAsync(0);
  }

  it('ends when a proxy answers for the server', async () => {
    ['/catalogue', '/health/live'].forEach(path =>
      fakeApi.addRoute('get', path, () => [502, '<html>Bad Gateway</html>']),
    );
    await failRequest();
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('outlasts one failed request', async () => {
    fakeApi.addRoute('get', '/catalogue', () => [504]);
    await failRequest();
    expect(onlineManager.isOnline()).toBe(true);
  });
});
