import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { Language, User } from '../../src/api/types';
import { App } from '../../src/App';
import type { Adapters } from '../../src/platform/adapters';
import { setUser } from '../../src/store/session';
import { updateSettings } from '../../src/store/settings';
import { createStore } from '../../src/store/store';

/** Stores what an earlier sign-in of `user` would have stored. */
export async function storeSession(
  adapters: Adapters,
  user: User | null,
  language: Language = 'en',
): Promise<void> {
  const store = await createStore(adapters.keyValueStorage);
  store.dispatch(updateSettings({ language, firstLaunchStep: null, isPushPromptPending: false }));
  store.dispatch(setUser(user));
  await adapters.tokenStorage.writeTokens({ accessToken: 'access-token', refreshToken: 'refresh-token' });
}

/** Starts the whole app after its first launch, and waits for its first screen. */
export async function renderApp(adapters: Adapters): Promise<void> {
  (await createStore(adapters.keyValueStorage)).dispatch(updateSettings({ firstLaunchStep: null }));
  render(<App adapters={adapters} />);
  await screen.findAllByRole('tab');
}

/** Ends the process and starts it again on the same storage. */
export async function restartApp(adapters: Adapters): Promise<void> {
  screen.unmount();
  await renderApp(adapters);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last matching button, which is the one in the sheet if a sheet is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement('button', name);
}

export async function pressElement(role: 'button' | 'tab' | 'radio', name: string | RegExp): Promise<void> {
  for (const element of (await screen.findAllByRole(role, { name })).slice(-1)) {
    await act(async () => fireEvent.press(element));
  }
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the request of the fixture's service from My requests. */
export async function openRequestRow(): Promise<void> {
  await pressElement('tab', 'My requests');
  await pressButton(/Bookshop licence/);
}
