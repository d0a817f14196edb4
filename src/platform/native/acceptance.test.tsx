// The flows that end in a native library, run through the native adapters down to the library's call.
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import RNPrint from 'react-native-print';
import RNRestart from 'react-native-restart';

import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../../dev/testing/FakeApi';
import { files } from '../../../dev/testing/fakeFileSystem';
import { createLicence } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  openRequestRow,
  pressButton,
  pressElement,
  renderApp,
  storeSession,
} from '../../../dev/testing/renderApp';

import { createConnectivity } from './connectivity';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { layoutDirection } from './layoutDirection';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { printing } from './printing';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

let adapters, api;

beforeEach(async () => {
  files.clear();
  NetInfo.addEventListener.mockImplementation(listener => {
    listener({ isConnected: null });
    return jest.fn();
  });
  adapters = {
    ...createFakeAdapters(),
    connectivity: createConnectivity(),
    fileStorage,
    fileTransfer,
    layoutDirection,
    printing,
    WebView: NativeWebView,
    PdfView: NativePdfView,
  };
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

async function openRequest(overrides) {
  api.addApplication(overrides);
  await renderApp(adapters);
  await openRequestRow();
}

describe('the payment browser', () => {
  async function openCheckout(status) {
    const payment = { id: 'payment-1', amountQar: '150.00', status };
    api.addRoute('post', '/applications/*/payments', () => [
      200,
      { payment, pageUrl: 'https://pay.test/1', returnUrl: 'https://api.test/return' },
    ]);
    api.addRoute('post', '/payments/*/refresh', () => [200, payment]);
    await openRequest({ status: 'awaitingPayment', feeQar: '150.00' });
    await pressButton('Pay QAR 150.00');
    await pressButton('Continue to payment');
    return screen.findByLabelText('Secure payment');
  }

  it('leaves Pay on offer when it is closed early', async () => {
    await openCheckout('pending');
    await pressButton('Close');
    await pressButton('Back to request');
    expect(await screen.findByRole('button', { name: 'Pay QAR 150.00' })).toBeEnabled();
  });

  it("shows the server's result, not the return URL's", async () => {
    fireEvent(await openCheckout('failed'), 'navigationStateChange', {
      url: 'https://api.test/return?status=paid',
    });
    expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
  });

  it('does not suggest a failure when the status cannot be read', async () => {
    await openCheckout('paid');
    api.addRoute('post', '/payments/*/refresh', () => createErrorReply(500, 'internal_error'));

    await pressButton('Close');

    expect(await screen.findByText('If you paid, there is nothing more to do')).toBeOnTheScreen();
  });

  it('asks the server when the page fails to load', async () => {
    fireEvent(await openCheckout('pending'), 'error');
    expect(await screen.findByText('Not confirmed yet')).toBeOnTheScreen();
  });
});

describe('the licence', () => {
  beforeEach(async () => {
    api.addRoute('get', '/licences/*', () => [200, createLicence()]);
    await openRequest({ status: 'issued', licence: createLicence() });
    await pressButton('Print licence');
  });

  it('reaches the print dialog as a local path to the downloaded PDF', async () => {
    await pressButton('Print');
    await advanceTime(0);
    expect(files.get(RNPrint.print.mock.lastCall[0].filePath)).toBe(
      'https://api.test/licences/licence-1/pdf',
    );
  });

  it('shows an error when printing fails', async () => {
    RNPrint.print.mockRejectedValueOnce(new Error('Unable to print this filePath'));
    await pressButton('Print');
    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('offers a retry when the PDF cannot be drawn', async () => {
    const pdfView = (await screen.findByLabelText('Document')).findByType('Pdf');
    fireEvent(pdfView, 'error');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('without a network', () => {
  beforeEach(async () => {
    await openRequest({ status: 'draft', reference: null });
    await screen.findByLabelText('Shop name');
    act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  });

  it('disables Submit', () => {
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('dates the cached data on Home', async () => {
    await pressButton('Back');
    await pressElement('tab', 'Home');
    expect(await screen.findByText(/Last updated today/)).toBeOnTheScreen();
  });
});

it('never tests reachability against a third party', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

describe('the layout direction', () => {
  it('is forced right to left, with a restart, when Arabic is chosen', async () => {
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
    await renderApp(adapters);
    await pressButton('Settings');
    await pressElement('radio', 'العربية');
    expect([forceRTL.mock.lastCall, RNRestart.restart.mock.calls.length]).toEqual([[true], 1]);
  });

  it('is left to right for English on a phone that is set to Arabic', async () => {
    const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
    const isRTL = jest.replaceProperty(I18nManager, 'isRTL', true);
    await renderApp(adapters);
    isRTL.restore();
    expect([allowRTL.mock.lastCall, RNRestart.restart.mock.calls.length]).toEqual([[false], 1]);
  });
});
