import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply } from '../../dev/testing/FakeApi';
import {
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  storeSession,
  typeText,
} from '../../dev/testing/renderApp';
import { COLLEAGUE_ASSIGNMENT, FakeReviewApi, REVIEWER, TEMPLATE } from '../../dev/testing/reviewApi';

const NOTE_LABEL = 'Note to the applicant';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeReviewApi();
  await storeSession(adapters, api.user);
});

async function openReview(overrides = {}) {
  api.updateReview(overrides);
  await renderApp(adapters);
  await navigateToReview();
}

async function navigateToReview() {
  await pressElement('tab', 'Queue');
  await pressButton(/Bookshop licence/);
  await screen.findByText('Answers');
}

async function flagShopName(closeLabel = 'Save flag') {
  await pressButton('Flag: Shop name');
  await typeText('What to correct', 'Use the registered name.');
  await pressButton(closeLabel);
}

async function sendReturn() {
  await pressButton('Return');
  await typeText(NOTE_LABEL, 'See the flags.');
  await pressButton('Return request');
}

function refuseReturn(reviewOverrides) {
  api.addRoute('post', '/review/applications/*/return', () => {
    api.updateReview(reviewOverrides);
    return createErrorReply(409, 'version_conflict');
  });
}

function getReturnBody() {
  return JSON.parse(api.listRequests('post', '/return').at(-1).data);
}

describe('flags', () => {
  it('requires a comment', async () => {
    await openReview();
    await pressButton('Flag: Shop name');
    await pressButton('Save flag');
    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('keeps a comment when its sheet is closed', async () => {
    await openReview();
    await flagShopName('Close');
    await sendReturn();
    expect(getReturnBody().flags).toMatchObject([{ key: 'shop_name', comment: 'Use the registered name.' }]);
  });

  it('does not send a removed flag', async () => {
    await openReview();
    await flagShopName();
    await pressButton('Edit flag: Shop name');
    await pressButton('Remove flag');
    await sendReturn();
    expect(getReturnBody().flags).toEqual([]);
  });

  it('asks before leaving with an unsent flag', async () => {
    await openReview();
    await flagShopName();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not restore a discarded flag', async () => {
    await openReview();
    await flagShopName();
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton(/Bookshop licence/);
    expect(await screen.findByLabelText('Flag: Shop name')).toBeOnTheScreen();
  });

  it('warns that an approval does not send them', async () => {
    await openReview();
    await flagShopName();
    await pressButton('Approve');
    expect(await screen.findByText(/sent only if you return/)).toBeOnTheScreen();
  });

  it('offers none if a colleague is the assignee', async () => {
    await openReview(COLLEAGUE_ASSIGNMENT);
    expect(screen.getByRole('button', { name: 'Take over' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Flag: Shop name')).toBeNull();
  });
});

describe('decision', () => {
  it('keeps the note when its sheet is closed', async () => {
    await openReview();
    await pressButton('Return');
    await typeText(NOTE_LABEL, 'Half a sentence');
    await pressButton('Close');
    await pressButton('Return');
    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a sentence');
  });

  it('accepts a reply template as the required note', async () => {
    await openReview();
    await pressButton('Return');
    await pressButton(TEMPLATE.textEn);
    await pressButton('Return request');
    expect(getReturnBody()).toMatchObject({ note: '', noteTemplateId: TEMPLATE.id });
  });

  it('explains that the selected template was deleted', async () => {
    await openReview();
    await pressButton('Return');
    await pressButton(TEMPLATE.textEn);
    api.templates = [];
    api.addRoute('post', '/review/applications/*/return', () => createErrorReply(404, 'not_found'));
    await pressButton('Return request');
    expect(await screen.findByText(/This saved reply was deleted/)).toBeOnTheScreen();
  });

  it.each([
    ['a new version', { version: 2 }, /changed elsewhere/],
    ['a reassignment', COLLEAGUE_ASSIGNMENT, /Saad Al-Kaabi. took over this request/],
    ['a decision by a colleague', { ...COLLEAGUE_ASSIGNMENT, status: 'rejected' }, /is now: Rejected/],
  ])('explains %s and keeps the note', async (_cause, reviewOverrides, explanation) => {
    await openReview();
    refuseReturn(reviewOverrides);
    await sendReturn();
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('See the flags.');
  });

  it('shows the result of a decision whose response was lost', async () => {
    await openReview();
    api.addRoute('post', '/review/applications/*/return', () => {
      api.updateReview({ status: 'returned' });
      return [504];
    });
    await sendReturn();
    expect(await screen.findByText('Request returned')).toBeOnTheScreen();
  });

  it('asks before leaving with an unsent note', async () => {
    await openReview();
    await pressButton('Return');
    await typeText(NOTE_LABEL, 'Half a sentence');
    await pressButton('Close');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves without a question after a sheet was only opened', async () => {
    await openReview();
    await pressButton('Approve');
    await pressButton('Close');
    await pressButton('Back');
    expect(await screen.findByText('Decided today')).toBeOnTheScreen();
  });

  it('offers no next application when none is waiting', async () => {
    await openReview();
    await sendReturn();
    expect(await screen.findByText(/No other request is waiting/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next request' })).toBeNull();
  });

  it('leaves without a question after the flags are sent', async () => {
    await openReview();
    await flagShopName();
    await sendReturn();
    await pressButton('Done');
    expect(await screen.findByText('Decided today')).toBeOnTheScreen();
  });
});

describe('fee', () => {
  it('requires a note if it is changed', async () => {
    await openReview();
    await pressButton('Approve');
    await typeText('Fee in QAR', '٢٠٠');
    await pressButton('Confirm approval');
    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('needs no note if it is retyped in Arabic digits', async () => {
    await openReview();
    await pressButton('Approve');
    await typeText('Fee in QAR', '١٥٠');
    expect(screen.getByText(`${NOTE_LABEL} (optional)`)).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'awaitingPayment', feeQar: '1200.50' }, /asked to pay QAR 1,200.50/],
    [{ status: 'issued', feeQar: '0.00' }, /The licence is issued/],
  ])('states the effect of an approval with %j', async (reviewOverrides, expectedMessage) => {
    await openReview();
    api.addRoute('post', '/review/applications/*/approve', () => {
      api.updateReview(reviewOverrides);
      return [200, { ...api.review, nextApplicationId: null }];
    });
    await pressButton('Approve');
    await pressButton('Confirm approval');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is shown on an approved application', async () => {
    await openReview({ status: 'awaitingPayment', feeQar: '200.00' });
    expect(screen.getByText('QAR 200.00')).toBeOnTheScreen();
  });
});

describe('unsent input', () => {
  async function expireSessionOnReturn() {
    const removeRoutes = ['/auth/refresh', '/review/applications/*/return'].map(path =>
      api.addRoute('post', path, () => createErrorReply(401, 'session_expired')),
    );
    await sendReturn();
    await screen.findByText('Please sign in again');
    removeRoutes.forEach(removeRoute => removeRoute());
  }

  async function restartAndOpenReview() {
    await restartApp(adapters);
    await navigateToReview();
  }

  beforeEach(async () => {
    await openReview();
    await flagShopName();
  });

  it('can be sent after a session expiry', async () => {
    await expireSessionOnReturn();
    await pressButton('Continue with Google');
    await pressButton('Return');
    await pressButton('Return request');
    await screen.findByText('Request returned');
    expect(getReturnBody()).toMatchObject({ note: 'See the flags.', flags: [{ key: 'shop_name' }] });
  });

  it('is hidden from another reviewer on the same phone', async () => {
    await expireSessionOnReturn();
    api.user = { ...REVIEWER, id: COLLEAGUE_ASSIGNMENT.reviewerId };
    api.updateReview(COLLEAGUE_ASSIGNMENT);
    await pressButton('Continue with Google');
    await restartAndOpenReview();
    expect(await screen.findByLabelText('Flag: Shop name')).toBeOnTheScreen();
  });

  it('is restored after a restart', async () => {
    await restartAndOpenReview();
    expect(await screen.findByText(/Use the registered name/)).toBeOnTheScreen();
  });

  it('is deleted on sign-out', async () => {
    await restartApp(adapters);
    for (const name of ['Settings', 'Sign out', 'Sign out']) {
      await pressButton(name);
    }
    await screen.findByText('Sign in');
    expect(await adapters.keyValueStorage.getItem('state')).not.toContain('Use the registered name');
  });

  it('is kept after a resubmission', async () => {
    api.updateReview({ lastSubmittedAt: '2027-01-11T06:00:00Z' });
    await restartAndOpenReview();
    expect(await screen.findByText(/Use the registered name/)).toBeOnTheScreen();
  });
});

it('explains that the application was withdrawn', async () => {
  await openReview({ status: 'withdrawn' });
  expect(screen.getByText('The applicant withdrew this request')).toBeOnTheScreen();
});

it('warns of a membership in another account', async () => {
  await openReview({ overlappingMemberships: [{ validFrom: '2026-05-01', validTo: '2027-04-30' }] });
  expect(screen.getByText('Same club and member, from 1 May 2026 to 30 April 2027')).toBeOnTheScreen();
});

it('labels the previous answer for screen readers', async () => {
  const changedValues = [{ key: 'floor_area', previousValue: '35' }];
  await openReview({ resubmission: { changedValues, replacedDocuments: [], flags: [] } });
  expect(screen.getByLabelText('Was: 35')).toBeOnTheScreen();
});
