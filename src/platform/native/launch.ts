import { Linking } from 'react-native';
import RNRestart from 'react-native-restart';

// iOS reports the launch URL again after a restart, so the restart's reason names the one already read.
let launchUrl: string | null = null;

/** Resolves to the URL that started the app, or to null if there is none or it was read before a restart. */
export async function readLaunchUrl(): Promise<string | null> {
  launchUrl = (await Linking.getInitialURL()) ?? null;
  return launchUrl === (await RNRestart.getReason()) ? null : launchUrl;
}

export function restartApp(): void {
  RNRestart.restart(launchUrl ?? undefined);
}
