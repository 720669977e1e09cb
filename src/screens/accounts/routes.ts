import type { ScreenMap } from '../../navigation/routes';
import { AccountDetailScreen } from './AccountDetailScreen';
import { AccountsScreen } from './AccountsScreen';
import { AddAccountScreen } from './AddAccountScreen';

export type AccountsParams = {
  AddAccount: { reconnectAccountId?: string } | undefined;
  Accounts: undefined;
  AccountDetail: { accountId: string };
};

export const accountsScreens: ScreenMap<AccountsParams> = {
  AddAccount: AddAccountScreen,
  Accounts: AccountsScreen,
  AccountDetail: AccountDetailScreen,
};
