import { authorize, type ServiceConfiguration } from 'react-native-app-auth';

import type { SignInAdapter } from '../adapters';

export interface SignInSettings {
  apiUrl: string;
  appleClientId: string;
  googleClientId: string;
  googleEndpoints: ServiceConfiguration;
  allowsCleartext?: boolean;
}

const REDIRECT_URL = 'qa.maydan.app:/oauth2redirect';

// AppAuth has no code for cancellation: iOS reports its error -3, Android a fixed description.
const CANCELLATION_PATTERN =
  /appauth\.general\D+-3\b|User cancelled flow|Data intent is null|user_cancelled_authorize|access_denied/;

export function createSignIn(settings: SignInSettings): SignInAdapter {
  const providers = {
    google: {
      clientId: settings.googleClientId,
      scopes: ['openid', 'email', 'profile'],
      serviceConfiguration: settings.googleEndpoints,
    },
    // Apple requires an https redirect and a client secret, so the server relays the flow.
    apple: {
      clientId: settings.appleClientId,
      scopes: ['openid', 'email', 'name'],
      serviceConfiguration: {
        authorizationEndpoint: `${settings.apiUrl}/auth/apple/authorize`,
        tokenEndpoint: `${settings.apiUrl}/auth/apple/token`,
      },
    },
  };
  return {
    async authorize(provider, nonce) {
      const configuration = providers[provider];
      try {
        const result = await authorize({
          ...configuration,
          redirectUrl: REDIRECT_URL,
          additionalParameters: { nonce },
          dangerouslyAllowInsecureHttpRequests: settings.allowsCleartext,
        });
        return result.idToken;
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error && CANCELLATION_PATTERN.test(`${'code' in error && error.code} ${error.message}`)
  );
}
