import { getOrCreate } from '../../utils/maps';
import {
  isListed,
  TRANSFER_ORIGINS,
  type Transfer,
  type TransferOrigin,
  type TransferState,
} from './transfer';

/** The ids of the listed transfers by state, so that a view never scans the whole queue. */
export class StateIndex {
  private readonly idsByKey = new Map<string, Set<string>>();

  addTransfer(transfer: Transfer): void {
    if (isListed(transfer)) this.getIds(transfer.state, transfer.origin).add(transfer.id);
  }

  removeTransfer({ id, state, origin }: Transfer): void {
    this.getIds(state, origin).delete(id);
  }

  /** In order of priority, then in the order in which the transfers entered `state`. */
  listIds(state: TransferState, limit: number): string[] {
    const ids: string[] = [];
    for (const origin of TRANSFER_ORIGINS) {
      for (const id of this.getIds(state, origin)) {
        if (ids.length >= limit) return ids;
        ids.push(id);
      }
    }
    return ids;
  }

  private getIds(state: TransferState, origin: TransferOrigin): Set<string> {
    return getOrCreate(this.idsByKey, `${state}/${origin}`, () => new Set<string>());
  }
}
