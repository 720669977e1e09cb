import { expect, it, vi } from 'vitest';
import { mockPlatform } from './support/mock-platform';

const promptAsync = vi.fn();
vi.doMock('expo-auth-session', () => ({
  AuthRequest: class {
    codeVerifier = 'verifier';
    promptAsync = promptAsync;
  },
}));
mockPlatform('ios');
const { authPrompt } = await import('../../../adapters/phone/auth-prompt');

function runPrompt(result) {
  promptAsync.mockResolvedValue(result);
  return authPrompt({ authorizationEndpoint: 'https://login.example/authorize' });
}

it('returns the code with its PKCE verifier', async () => {
  expect(await runPrompt({ type: 'success', params: { code: 'abc' } })).toEqual({
    code: 'abc',
    codeVerifier: 'verifier',
  });
});

it.each([{ type: 'dismiss' }, { type: 'error', error: { code: 'access_denied' } }])(
  'treats %o as a cancellation',
  async (result) => expect(await runPrompt(result)).toBeNull(),
);

it('refuses a code that arrives with the wrong state', async () => {
  const result = {
    type: 'error',
    params: { code: 'abc' },
    error: { code: 'state_mismatch', params: {} },
  };
  await expect(runPrompt(result)).rejects.toMatchObject({
    kind: 'refused',
    providerMessage: 'state_mismatch',
  });
});
