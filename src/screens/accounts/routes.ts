import type { ScreenMap } from '../../navigation/routes';
import type { ProviderType } from '../../ports/providers';
import { AccountDetailScreen } from './AccountDetailScreen';
import { AccountsScreen } from './AccountsScreen';
import { AddAccountScreen } from './AddAccountScreen';

export type AccountsParams = {
  /** Without parameters, it lists the providers. */
  AddAccount: { providerType?: ProviderType; reconnectAccountId?: string } | undefined;
  Accounts: undefined;
  AccountDetail: { accountId: string };
};

export const accountsScreens: ScreenMap<AccountsParams> = {
  AddAccount: AddAccountScreen,
  Accounts: AccountsScreen,
  AccountDetail: AccountDetailScreen,
};
