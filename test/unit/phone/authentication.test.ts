import { authenticateAsync } from 'expo-local-authentication';
import { expect, it, vi } from 'vitest';
import { applyLocale } from '../../../src/i18n/i18n';
import { mockPlatform } from './support/mock-platform';

vi.mock('expo-local-authentication', () => ({ authenticateAsync: vi.fn() }));
vi.mock('expo-screen-capture', () => ({}));
vi.mock('../../../adapters/phone/window-flag', () => ({ createWindowFlagSetter: vi.fn() }));
mockPlatform('ios');
const { authentication } = await import('../../../adapters/phone/authentication');

it("translates the prompt's cancel button", async () => {
  applyLocale({ language: 'de', formatTag: 'de' });
  authenticateAsync.mockResolvedValue({ success: true });
  await authentication.authenticateUser('Tarn entsperren');
  expect(authenticateAsync.mock.calls[0][0].cancelLabel).toBe('Abbrechen');
});
