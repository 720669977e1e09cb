import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { normalizePassword } from './keyring-file';

export const MIN_PASSWORD_LENGTH = 8;
/** The estimate's cost grows faster than the length, and it runs as the user types. */
const MAX_ESTIMATED_LENGTH = 32;
const STRENGTHS_BY_SCORE = ['weak', 'weak', 'fair', 'good', 'strong'] as const;

export type PasswordStrength = (typeof STRENGTHS_BY_SCORE)[number];

let estimator: Promise<ZxcvbnFactory> | undefined;

/** Imported on demand, because the module unpacks its dictionary when it is evaluated. */
async function createEstimator(): Promise<ZxcvbnFactory> {
  const { adjacencyGraphs, dictionary } = await import('@zxcvbn-ts/language-common');
  return new ZxcvbnFactory({
    dictionary,
    graphs: adjacencyGraphs,
    maxLength: MAX_ESTIMATED_LENGTH,
  });
}

function isTooShort(password: string): boolean {
  return Array.from(normalizePassword(password)).length < MIN_PASSWORD_LENGTH;
}

export async function estimatePasswordStrength(password: string): Promise<PasswordStrength> {
  if (isTooShort(password)) return 'weak';
  estimator ??= createEstimator();
  const { score } = (await estimator).check(normalizePassword(password), ['tarn']);
  return STRENGTHS_BY_SCORE[score];
}

/** A weak password is refused, because whoever holds the key file can guess without limit. */
export async function findPasswordProblem(
  password: string,
): Promise<'tooShort' | 'tooWeak' | null> {
  if (isTooShort(password)) return 'tooShort';
  return (await estimatePasswordStrength(password)) === 'weak' ? 'tooWeak' : null;
}

export function isSamePassword(left: string, right: string): boolean {
  return normalizePassword(left) === normalizePassword(right);
}
