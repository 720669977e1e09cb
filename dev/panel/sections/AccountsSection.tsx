import { Fragment, useState } from 'react';
import { useStore } from 'zustand';
import type { ProviderType } from '../../../src/ports/providers';
import { GIB } from '../../../src/utils/bytes';
import { isTestAccountConnected } from '../../app/test-accounts';
import { servers } from '../../app/servers';
import type { AccountFault, TestAccount } from '../../servers/local-server';
import { TELEGRAM_TEST_LOGIN } from '../../telegram/test-logins';
import { Button, Row, Select } from '../Controls';
import { Section } from '../Section';
import { useHandle } from '../useHandle';
import { usePolledServerStatus } from '../usePolledValue';

const PROVIDER_NAMES: Record<ProviderType, string> = {
  googleDrive: 'Google Drive',
  oneDrive: 'OneDrive',
  dropbox: 'Dropbox',
  telegram: 'Telegram',
  s3: 'S3',
  webdav: 'WebDAV',
};

const FAULTS: Record<string, AccountFault | null> = {
  Working: null,
  Unreachable: 'unreachable',
  'Signed out': 'auth',
  Throttled: 'throttled',
};

/** What to type into the app's Add account screen. */
function getLoginFields({ type, credentials, displayName }: TestAccount): Record<string, string> {
  if (type === 's3' || type === 'webdav') return credentials;
  return type === 'telegram' ? TELEGRAM_TEST_LOGIN : { account: displayName };
}

function AccountRow({ account, fault }: { account: TestAccount; fault: AccountFault | null }) {
  const { engine, connectTestAccounts } = useHandle();
  const { accounts } = useStore(engine.accounts.store);
  const quota = account.quotaBytes === null ? 'unlimited' : `${account.quotaBytes / GIB} GB`;
  return (
    <Row title={account.label} detail={`${PROVIDER_NAMES[account.type]} · ${quota}`}>
      <Select<AccountFault | null>
        label={`State of ${account.label}`}
        options={account.type === 'telegram' ? FAULTS : { ...FAULTS, Full: 'full' }}
        value={fault}
        onChange={(newFault) => servers.setFault(account.id, newFault)}
      />
      {isTestAccountConnected(accounts, account) ? (
        <span className="connected">Connected</span>
      ) : (
        <Button label="Connect" onClick={() => connectTestAccounts([account.id])} />
      )}
    </Row>
  );
}

function LoginFields({ account }: { account: TestAccount }) {
  return (
    <dl>
      {Object.entries(getLoginFields(account)).map(([name, value]) => (
        <Fragment key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}

export function AccountsSection() {
  const status = usePolledServerStatus();
  const [areLoginsVisible, setAreLoginsVisible] = useState(false);
  return (
    <Section title="Test accounts">
      <Row title="Connect in one click" detail="Or type a login into Add account">
        <Button
          label={areLoginsVisible ? 'Hide logins' : 'Show logins'}
          onClick={() => setAreLoginsVisible(!areLoginsVisible)}
        />
      </Row>
      {!status && <p>Waiting for the local servers…</p>}
      {status?.accounts.map((account) => (
        <Fragment key={account.id}>
          <AccountRow account={account} fault={status.faults[account.id] ?? null} />
          {areLoginsVisible && <LoginFields account={account} />}
        </Fragment>
      ))}
    </Section>
  );
}
