import type { Ports } from '../../ports';
import type { Accounts } from '../accounts/accounts';
import type { Catalog } from '../catalog/catalog';
import type { Keyring } from '../encryption/keyring';

export interface IndexDependencies {
  ports: Ports;
  catalog: Catalog;
  accounts: Accounts;
  keyring: Keyring;
}
