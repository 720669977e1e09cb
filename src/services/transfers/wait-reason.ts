import { isAccountUsable } from '../accounts/account';
import type { Transfer, WaitReason } from './transfer';
import type { TransferContext } from './transfer-context';

/** The condition of the device or the pool that keeps `transfer` from running, if any. */
export function findUnmetCondition(
  context: TransferContext,
  transfer: Pick<Transfer, 'direction' | 'wifiOnly' | 'chargingOnly'>,
): WaitReason | null {
  const { network, isCharging } = context.ports.device.getState();
  if (network === 'offline') return 'offline';
  if (transfer.wifiOnly && network !== 'wifi') return 'wifi';
  if (transfer.chargingOnly && !isCharging) return 'charging';
  if (transfer.direction === 'down') return null;

  const { accounts } = context.accounts.store.getState();
  if (!accounts.some((account) => account.acceptsUploads && isAccountUsable(account)))
    return 'account';
  return context.poolIndex.getWritablePoolId() === null ? 'pool' : null;
}
