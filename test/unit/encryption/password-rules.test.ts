import { expect, test } from 'vitest';
import {
  estimatePasswordStrength,
  findPasswordProblem,
  isSamePassword,
} from '../../../src/services/encryption/password-rules';

test.each(['', 'x7#kQ!z', '  x7#kQ  ', '🦊🌲🛶🔥'])('%j is too short', async (password) => {
  expect(await findPasswordProblem(password)).toBe('tooShort');
});

test.each(['password123', 'P@ssw0rd1', 'qwertyuiop', 'aaaaaaaaaaaaaaaa', '12345678', 'tarntarn'])(
  '%j is too easy to guess',
  async (password) => {
    expect(await findPasswordProblem(password)).toBe('tooWeak');
  },
);

test.each(['gravel otter lantern', 'синий чайник летит домой', '山の湖で青い魚が歌う夜明け'])(
  '%j is strong',
  async (password) => {
    expect(await estimatePasswordStrength(password)).toBe('strong');
  },
);

test('a confirmation may differ in Unicode form and outer white space', () => {
  expect(isSamePassword('caf\u00e9 au lait', 'cafe\u0301 au lait ')).toBe(true);
});
