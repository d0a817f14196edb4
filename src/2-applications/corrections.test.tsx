import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import { DOCUMENT } from '../../dev/testing/fixtures';
import { openRequestRow, pressButton, renderApp, storeSession, typeText } from '../../dev/testing/renderApp';

const LEASE_FLAG = {
  target: 'document',
  key: 'lease',
  labelAr: 'عقد الإيجار',
  labelEn: 'Lease',
  comment: 'The stamp is not readable.',
  changed: false,
};

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

async function openRequest(overrides) {
  api.addApplication(overrides);
  await renderApp(adapters);
  await openRequestRow();
}

async function openCorrection(flags = [LEASE_FLAG]) {
  await openRequest({ status: 'returned', flags });
  await pressButton('Edit and resubmit');
  await screen.findByLabelText('Shop name');
}

describe('a returned request', () => {
  it('lists what to correct', async () => {
    await openRequest({ status: 'returned', flags: [LEASE_FLAG] });
    expect(await screen.findByText('Please correct 1 item')).toBeOnTheScreen();
    expect(screen.getByText(/The stamp is not readable/)).toBeOnTheScreen();
  });

  it('does not count a changed item as left to correct', async () => {
    await openCorrection([{ ...LEASE_FLAG, target: 'field', key: 'shop_name', changed: true }, LEASE_FLAG]);
    expect(screen.getByText('1 item left to correct')).toBeOnTheScreen();
  });

  it('warns of an unchanged item before the resubmission', async () => {
    await openCorrection();
    await pressButton('Submit');
    expect(await screen.findByText('Not changed yet')).toBeOnTheScreen();
  });

  it('does not warn of a field that was corrected just before', async () => {
    await openCorrection([{ ...LEASE_FLAG, target: 'field', key: 'shop_name' }]);
    api.addRoute('put', '/applications/*/values', () => new Promise(() => {}));
    await typeText('Shop name', 'Souq Books');

    await pressButton('Submit');

    await screen.findByText('Check and submit');
    expect(screen.queryByText('Not changed yet')).toBeNull();
  });

  it('shows its reference when the resubmission fails on the server', async () => {
    await openCorrection();
    api.addRoute('post', '/applications/*/submit', () => createErrorReply(500, 'internal_error'));
    await pressButton('Submit');
    await pressButton('Submit request');
    expect(await screen.findByText(/Your request is .2027-000001/)).toBeOnTheScreen();
  });
});

describe('earlier documents', () => {
  beforeEach(async () => {
    const olderDocument = { ...DOCUMENT, id: 'document-0', uploadedAt: '2026-03-04T06:00:00Z' };
    api.addRoute('get', '/documents/reusable', () => [200, [DOCUMENT, olderDocument]]);
    await openRequest({ status: 'draft', reference: null, documents: [] });
  });

  it('are all listed with their dates on request', async () => {
    await pressButton('Show older documents');
    expect(screen.getByText('Added 4 March 2026')).toBeOnTheScreen();
  });

  it('show the error of a failed attachment', async () => {
    api.addRoute('put', '/applications/*/documents/lease', () => createErrorReply(404, 'not_found'));
    await pressButton('Use');
    expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
  });
});

it('repeats the draft id when Apply again is retried', async () => {
  api.addRoute('post', '/applications/*/copy', () => createErrorReply(500, 'internal_error'));
  await openRequest({ status: 'withdrawn' });
  await pressButton('Apply again');
  await screen.findByText(/There is a problem on our side/);
  await pressButton('Apply again');
  const [firstRequest, secondRequest] = api.listRequests('post', '/copy');
  expect(secondRequest.data).toBe(firstRequest.data);
});
