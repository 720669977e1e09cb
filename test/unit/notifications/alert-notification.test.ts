import { describe, expect, it } from 'vitest';
import '../../../src/i18n/i18n';
import { getNotificationId, translateAlert } from '../../../src/notifications/alert-notification';

const alert = { kind: 'accountNeedsReauth', accountId: 'account-1', label: 'Work drive' };

describe('an expired sign-in notification', () => {
  it('names the account', () => {
    expect(translateAlert(alert, false).body).toContain('Work drive');
  });

  it('does not name the account while the lock is enabled', () => {
    expect(JSON.stringify(translateAlert(alert, true))).not.toContain('Work drive');
  });

  it('does not replace the notification of another account', () => {
    expect(getNotificationId(alert)).not.toBe(
      getNotificationId({ ...alert, accountId: 'account-2' }),
    );
  });
});
