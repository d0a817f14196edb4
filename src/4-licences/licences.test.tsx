import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import { createLicence } from '../../dev/testing/fixtures';
import { pressButton, pressElement, renderApp, storeSession } from '../../dev/testing/renderApp';
import { getCalendarDate } from '../i18n/dates';

const DAY_MS = 86_400_000;

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

async function openList(licences) {
  api.addRoute('get', '/licences', () => [200, { items: licences, nextCursor: null }]);
  api.addRoute('get', '/licences/*', () => [200, licences[0]]);
  await renderApp(adapters);
  await pressElement('tab', 'Licences');
}

async function openLicence(overrides = {}) {
  await openList([createLicence(overrides)]);
  await pressButton(/Bookshop licence/);
  await screen.findByText('Verify code');
}

function openExpiringLicence(renewal = {}) {
  return openLicence({
    state: 'expiresSoon',
    validTo: getCalendarDate(Date.now() + 22 * DAY_MS),
    renewal: { status: 'available', opensOn: null, applicationId: null, ...renewal },
  });
}

describe('My licences', () => {
  it('offers the catalogue when it is empty', async () => {
    await openList([]);
    expect(await screen.findByRole('button', { name: 'Browse services' })).toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    api.addRoute('get', '/licences', () => createErrorReply(403, 'forbidden'));
    await renderApp(adapters);
    await pressElement('tab', 'Licences');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it.each([
    ['valid', 'Valid'],
    ['expiresSoon', 'Expires soon'],
    ['notYetValid', 'Not yet valid'],
    ['expired', 'Expired'],
    ['revoked', 'Revoked'],
  ])('labels the state %s', async (state, label) => {
    await openList([createLicence({ state })]);
    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('names what each licence is for', async () => {
    await openList([createLicence({ subject: 'Souq Books' })]);

    expect(await screen.findByText(/Souq Books/)).toBeOnTheScreen();
  });

  it('does not warn of the expiry of a renewed licence', async () => {
    await openList([createLicence({ state: 'expiresSoon', renewal: { status: 'renewed' } })]);

    expect(await screen.findByText('Valid')).toBeOnTheScreen();
  });

  it("opens on the licences to renew from Home's reminder", async () => {
    const counts = { returnedCount: 0, awaitingPaymentCount: 0, renewalDueCount: 2 };
    api.addRoute('get', '/me/action-counts', () => [200, counts]);
    await renderApp(adapters);

    await pressButton('2 licences to renew');

    expect(await screen.findByRole('tab', { name: 'To renew', selected: true })).toBeOnTheScreen();
  });

  it('stores a licence that was never opened, so that it prints offline', async () => {
    await openList([createLicence()]);
    await waitFor(() => expect(adapters.fileTransfer.downloadFile).toHaveBeenCalled());
    api.isReachable = false;
    adapters.fileTransfer.downloadFile.mockRejectedValue(new Error('offline'));
    await act(async () => adapters.connectivity.setConnected(false));
    await pressButton(/Bookshop licence/);
    await pressButton('Print');
    expect(adapters.printing.printPdf).toHaveBeenCalledWith(expect.any(String), 'PUB-2027-000001.pdf');
  });
});

describe('a licence', () => {
  it('shows the opening date in place of Renew before the renewal window', async () => {
    await openLicence();
    expect(screen.getByText('10 November 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
  });

  it('counts the days until its expiry', async () => {
    await openExpiringLicence();
    expect(screen.getByText('Expires in 22 days')).toBeOnTheScreen();
  });

  it('opens the prefilled draft on Renew', async () => {
    const draft = api.addApplication({ id: 'renewal-1', status: 'draft', reference: null });
    api.addRoute('post', '/licences/*/renewal', () => [200, draft]);
    await openExpiringLicence();
    await pressButton('Renew');
    expect(await screen.findByDisplayValue('Msheireb Books')).toBeOnTheScreen();
  });

  it('shows why a renewal is refused', async () => {
    api.addRoute('post', '/licences/*/renewal', () => createErrorReply(409, 'already_renewed'));
    await openExpiringLicence();
    await pressButton('Renew');
    expect(await screen.findByText('This licence has already been renewed.')).toBeOnTheScreen();
  });

  it('disables Renew offline', async () => {
    await openExpiringLicence();
    await act(async () => adapters.connectivity.setConnected(false));
    expect(screen.getByRole('button', { name: 'Renew' })).toBeDisabled();
  });

  it('links to the request of a renewal in progress', async () => {
    api.addApplication({ id: 'renewal-1', reference: '2027-000077' });
    await openExpiringLicence({ status: 'inProgress', applicationId: 'renewal-1' });
    await pressButton('View request');
    expect(await screen.findByText('2027-000077')).toBeOnTheScreen();
  });

  it('shows the reason in place of Print once it is revoked', async () => {
    await openLicence({ state: 'revoked', revokedAt: '2027-01-10T06:00:00Z', revocationReason: 'Closed.' });
    expect(screen.getByText(/Closed\./)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  });

  it('shares its receipt', async () => {
    await openLicence();
    await pressButton('Receipt');
    await pressButton('Share PDF');
    expect(adapters.sharing.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('/payments/payment-1/receipt'),
      'receipt-PUB-2027-000001.pdf',
    );
  });

  it('has no receipt if it was free', async () => {
    await openLicence({ paidQar: null, receiptUrl: null });
    expect(screen.queryByRole('button', { name: 'Receipt' })).toBeNull();
  });
});
