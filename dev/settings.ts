/** The client id that the server's fake identity providers accept. */
export const CLIENT_ID = 'maydan-development';

export function getGoogleEndpoints(fakesUrl: string): {
  authorizationEndpoint: string;
  tokenEndpoint: string;
} {
  return {
    authorizationEndpoint: `${fakesUrl}/identity/google/authorize`,
    tokenEndpoint: `${fakesUrl}/identity/google/token`,
  };
}
