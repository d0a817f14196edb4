import { render, screen } from '@testing-library/react-native';

import { addContentRoutes } from '../../dev/testing/contentFixtures';
import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { FakeApi } from '../../dev/testing/FakeApi';
import { pressButton } from '../../dev/testing/renderApp';
import { App } from '../App';

let adapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  addContentRoutes(new FakeApi());
  render(<App adapters={adapters} />);
  await pressButton(/Continue in English/);
});

it('leads to Home after three pages', async () => {
  for (const name of ['Next', 'Next', 'Get started']) {
    await pressButton(name);
  }
  expect(await screen.findByText('Latest news')).toBeOnTheScreen();
});

it('stays skipped after a restart', async () => {
  await pressButton('Skip');
  screen.unmount();
  render(<App adapters={adapters} />);
  expect(await screen.findByText('Latest news')).toBeOnTheScreen();
});
