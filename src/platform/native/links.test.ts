import { Linking } from 'react-native';
import RNRestart from 'react-native-restart';

import { restartApp } from './launch';
import { links } from './links';

jest.mock('react-native-restart', () => ({ restart: jest.fn(), getReason: jest.fn(async () => null) }));

const listener = jest.fn();

it('passes the URL to the system', async () => {
  await links.openUrl('tel:+97400000000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+97400000000');
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler'));
  await expect(links.openUrl('tel:+97400000000')).rejects.toThrow('no handler');
});

it('reports the URL that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue('maydan://news/1');
  links.onOpen(listener);
  await jest.runAllTimersAsync();
  expect(listener.mock.calls).toEqual([['maydan://news/1']]);
});

it('reports only later URLs after an ordinary start', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  links.onOpen(listener);
  await jest.runAllTimersAsync();
  Linking.addEventListener.mock.lastCall[1]({ url: 'maydan://events/2' });
  expect(listener.mock.calls).toEqual([['maydan://events/2']]);
});

it('does not report the launch URL again after a restart', async () => {
  Linking.getInitialURL.mockResolvedValue('maydan://news/1');
  links.onOpen(jest.fn());
  await jest.runAllTimersAsync();
  restartApp();
  RNRestart.getReason.mockResolvedValueOnce(RNRestart.restart.mock.lastCall[0]);

  links.onOpen(listener);
  await jest.runAllTimersAsync();

  expect(listener).not.toHaveBeenCalled();
});
