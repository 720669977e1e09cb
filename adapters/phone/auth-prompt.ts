import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import type { AuthPrompt } from '../../src/ports/auth-prompt';
import { StorageError } from '../../src/ports/storage';

export const authPrompt: AuthPrompt = async ({ authorizationEndpoint, ...config }) => {
  const request = new AuthRequest({ ...config, usePKCE: true, state: randomUUID() });
  const result = await request.promptAsync({ authorizationEndpoint });

  // A redirect whose `state` differs from the request's is an error result too.
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new StorageError('refused', 'The authorization request failed', {
      providerMessage: result.error?.params.error_description ?? result.error?.code,
    });
  }
  if (result.type !== 'success') return null;

  const { code } = result.params;
  if (!code || !request.codeVerifier) {
    throw new StorageError('refused', 'The redirect has no authorization code');
  }
  return { code, codeVerifier: request.codeVerifier };
};
