import { AuthRequest } from 'expo-auth-session';
import type { AuthPrompt } from '../../src/ports/auth-prompt';

export const authPrompt: AuthPrompt = async ({ authorizationEndpoint, ...config }) => {
  const request = new AuthRequest({ ...config, usePKCE: true });
  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier };
};
