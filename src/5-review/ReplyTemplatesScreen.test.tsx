import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  storeSession,
  typeText,
} from '../../dev/testing/renderApp';
import { FakeReviewApi, TEMPLATE } from '../../dev/testing/reviewApi';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeReviewApi();
  await storeSession(adapters, api.user);
  await renderApp(adapters);
  await openTemplates();
});

async function openTemplates() {
  await pressElement('tab', 'Queue');
  await pressButton('Saved replies');
}

it('requires both languages', async () => {
  await pressButton('New reply');
  await typeText('In English', 'Please sign it.');
  await pressButton('Save');
  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await pressButton('New reply');
  await typeText('In English', 'Please sign it.');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not restore discarded text', async () => {
  await pressButton('New reply');
  await typeText('In English', 'Please sign it.');
  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('New reply');
  expect(await screen.findByLabelText('In English')).toHaveDisplayValue('');
});

it('restores typed text after a restart', async () => {
  await pressButton('New reply');
  await typeText('In English', 'Please sign it.');
  await advanceTime(5000);
  await restartApp(adapters);
  await openTemplates();
  await pressButton('New reply');
  expect(await screen.findByLabelText('In English')).toHaveDisplayValue('Please sign it.');
});

it('lists the edited text', async () => {
  api.addRoute('put', `/review/reply-templates/${TEMPLATE.id}`, ({ data }) => {
    api.templates = [{ ...TEMPLATE, ...JSON.parse(data) }];
    return [200, api.templates[0]];
  });
  await pressButton(/^The scan is blurred/);
  await typeText('In English', 'Please scan it again.');
  await pressButton('Save');
  expect(await screen.findByText('Please scan it again.')).toBeOnTheScreen();
});

it('shows the empty state after the last one is deleted', async () => {
  api.addRoute('delete', `/review/reply-templates/${TEMPLATE.id}`, () => {
    api.templates = [];
    return [204];
  });
  await pressButton(`Delete: ${TEMPLATE.textEn}`);
  await pressButton('Delete');
  expect(await screen.findByText('No saved replies')).toBeOnTheScreen();
});
