import { t } from 'i18next';
import { beforeEach, describe, expect, it } from 'vitest';
import { isolateText } from '../../../src/i18n/bidi';
import { translateError, translateErrorInfo } from '../../../src/i18n/errors';
import {
  formatBytes,
  formatDate,
  formatDuration,
  formatList,
  formatNumber,
  formatPercent,
  formatPlaybackTime,
  formatRatio,
  formatRelativeTime,
  formatSpeed,
  joinDetails,
} from '../../../src/i18n/format';
import { applyLocale } from '../../../src/i18n/i18n';
import { StorageError } from '../../../src/ports/storage';
import { EngineError } from '../../../src/services/common/errors';
import { GIB, KIB, MIB } from '../../../src/utils/bytes';

const NOW = new Date(2026, 5, 15, 12).getTime();
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => applyLocale({ language: 'en', formatTag: 'en-US' }));

describe('formats', () => {
  it.each([
    [0, '0\u00a0bytes'],
    [1, '1\u00a0byte'],
    [1023, '1,023\u00a0bytes'],
    [KIB, '1\u00a0KB'],
    [MIB - 1, '1\u00a0MB'],
    [324.2 * MIB, '324\u00a0MB'],
    [7.356 * GIB, '7.36\u00a0GB'],
    [20 * GIB, '20\u00a0GB'],
    [2048 * GIB, '2\u00a0TB'],
  ])('shows %d bytes as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
  });

  it('shows a speed as a size per second', () => {
    expect(formatSpeed(2.5 * MIB)).toBe('2.5\u00a0MB/\u2060s');
  });

  it.each([
    [0.29, '29%'],
    [0.999, '99%'],
    [1, '100%'],
    [NaN, '0%'],
  ])('shows the fraction %d as %s', (fraction, expected) => {
    expect(formatPercent(fraction)).toBe(expected);
  });

  it.each([
    [-MINUTE_MS, 'just now'],
    [MINUTE_MS, '1 minute ago'],
    [150 * MINUTE_MS, '2 hours ago'],
    [3 * DAY_MS, '3 days ago'],
    [10 * DAY_MS, 'Jun 5'],
    [365 * DAY_MS, 'Jun 15, 2025'],
  ])('shows an age of %d ms as %s', (ageMs, expected) => {
    expect(formatRelativeTime(NOW - ageMs, NOW)).toBe(expected);
  });

  it.each([
    [200, '1\u00a0sec'],
    [12 * MINUTE_MS, '12\u00a0min'],
    [125 * MINUTE_MS, '2\u00a0hr 5\u00a0min'],
    [3 * DAY_MS, '3 days'],
  ])('shows a duration of %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  it.each([
    [187_000, '3:07'],
    [3_729_000, '1:02:09'],
  ])('shows a playback position of %d ms as %s', (positionMs, expected) => {
    expect(formatPlaybackTime(positionMs)).toBe(expected);
  });

  it.each([
    [['A'], 'A'],
    [['A', 'B', 'C'], 'A, B and C'],
  ])('shows the list %j as %s', (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });

  it('omits absent details', () => {
    expect(joinDetails('4\u00a0MB', false, null, 'Jan 7')).toBe('4\u00a0MB · Jan\u00a07');
  });

  it('keeps a Japanese date in the details on one line', () => {
    expect(joinDetails('1月7日')).toBe('1\u2060月\u20607\u2060日\u2060');
  });

  it('orders a date by the region', () => {
    applyLocale({ language: 'en', formatTag: 'en-GB' });
    expect(formatDate(NOW)).toBe('15 Jun 2026');
  });

  it('uses the separators of the language', () => {
    applyLocale({ language: 'de', formatTag: 'de' });
    expect(formatNumber(1234.5)).toBe('1.234,5');
  });
});

describe('placeholders', () => {
  it('shows a count in the digits of the language', () => {
    applyLocale({ language: 'fa', formatTag: 'fa' });
    expect(t('common.fileCount', { count: 25 })).toContain('۲۵');
  });

  it('shows a parameter that ends in Bytes as a size', () => {
    expect(t('common.usedOfTotal', { usedBytes: MIB, totalBytes: GIB })).toBe(
      '1\u00a0MB of 1\u00a0GB',
    );
  });

  it('inserts user text literally', () => {
    const name = '<b>$t(common.back) {{name}} $& a/b';
    expect(t('common.moreActionsFor', { name })).toBe(`More actions for ${name}`);
  });
});

describe('bidirectional text', () => {
  it('adds no marks in a left-to-right language', () => {
    expect(isolateText('IMG_1.jpg')).toBe('IMG_1.jpg');
  });

  it('isolates a file name in a Hebrew message', () => {
    applyLocale({ language: 'he', formatTag: 'he' });
    expect(t('common.moreActionsFor', { name: 'IMG_1.jpg' })).toContain('\u2068IMG_1.jpg\u2069');
  });

  it('keeps a ratio left-to-right in Hebrew', () => {
    applyLocale({ language: 'he', formatTag: 'he' });
    expect(formatRatio(1, 2)).toBe('\u20661/2\u2069');
  });
});

describe('error messages', () => {
  it('includes the parameters of an EngineError', () => {
    expect(translateError(new EngineError('nameTaken', { name: 'a.jpg' }))).toContain('a.jpg');
  });

  it("follows a translated storage error with the provider's own message", () => {
    applyLocale({ language: 'de', formatTag: 'de' });
    const error = new StorageError('refused', 'HTTP 404', { providerMessage: 'No such bucket' });
    expect(translateError(error)).toBe(
      'Der Anbieter hat abgelehnt. Antwort des Anbieters: No such bucket',
    );
  });

  it("hides an adapter's English message", () => {
    const error = new StorageError('unreachable', 'The server redirected too many times.');
    expect(translateError(error)).toBe(t('errors.providerUnreachable'));
  });

  it('explains a storage error by its reason', () => {
    const error = new StorageError('unreachable', 'HTTP 405', { reason: 'notWebDav' });
    expect(translateError(error)).toBe(t('errors.notWebDav'));
  });

  it('hides the message of an unexpected error', () => {
    expect(translateError(new Error('token=abc'))).toBe(t('errors.unexpected'));
  });

  it('shows the general message for an unknown code', () => {
    expect(translateErrorInfo({ code: 'removedCode', params: {} })).toBe(t('errors.unexpected'));
  });
});
