import type { SignInAdapter } from '../../src/platform/adapters';
import { CLIENT_ID, getGoogleEndpoints } from '../settings';

import { showSystemDialog } from './systemDialog';

const REDIRECT_URL = `${location.origin}/redirect.html`;

/** The authorization code flow with PKCE, as AppAuth runs it on a phone. */
export function createSignIn(apiUrl: string): SignInAdapter {
  const providers = {
    google: {
      ...getGoogleEndpoints(`http://localhost:${import.meta.env.FAKES_PORT}`),
      scope: 'openid email profile',
    },
    apple: {
      authorizationEndpoint: `${apiUrl}/auth/apple/authorize`,
      tokenEndpoint: `${apiUrl}/auth/apple/token`,
      scope: 'openid email name',
    },
  };
  return {
    async authorize(provider, nonce) {
      const { authorizationEndpoint, tokenEndpoint, scope } = providers[provider];
      const client = { client_id: CLIENT_ID, redirect_uri: REDIRECT_URL };
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
      const parameters = new URLSearchParams({
        ...client,
        response_type: 'code',
        scope,
        nonce,
        state: crypto.randomUUID(),
        code_challenge: await createCodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      });
      const code = await requestAuthorizationCode(`${authorizationEndpoint}?${parameters}`);
      if (code === null) {
        return null;
      }
      const body = new URLSearchParams({
        ...client,
        grant_type: 'authorization_code',
        code,
        code_verifier: codeVerifier,
      });
      return (await (await fetch(tokenEndpoint, { method: 'POST', body })).json()).id_token;
    },
  };
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = new Uint8Array(
    await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier)),
  );
  return btoa(String.fromCharCode(...digest))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function requestAuthorizationCode(url: string): Promise<string | null> {
  const frame = Object.assign(document.createElement('iframe'), { src: url, title: 'Sign-in page' });
  const dialog = showSystemDialog('Sign-in browser', frame);
  let code: string | null = null;
  frame.onload = () => {
    // contentDocument is null until the frame returns to this origin.
    const frameUrl = frame.contentDocument?.location.href;
    if (frameUrl?.startsWith(REDIRECT_URL)) {
      code = new URL(frameUrl).searchParams.get('code');
      dialog.close();
    }
  };
  await dialog.closed;
  return code;
}
