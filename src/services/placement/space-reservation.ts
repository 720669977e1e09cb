import type { Accounts } from '../accounts/accounts';

/** The space that one upload holds on its accounts until the catalog records it or it stops. */
export class SpaceReservation {
  private readonly bytesByAccountId = new Map<string, number>();

  constructor(private readonly accounts: Accounts) {}

  reserveBytes(accountId: string, sizeBytes: number): void {
    this.bytesByAccountId.set(accountId, (this.bytesByAccountId.get(accountId) ?? 0) + sizeBytes);
    this.accounts.addInFlightBytes(accountId, sizeBytes);
  }

  releaseBytes(accountId: string, sizeBytes: number): void {
    this.reserveBytes(accountId, -sizeBytes);
  }

  releaseAll(): void {
    this.bytesByAccountId.forEach((sizeBytes, accountId) =>
      this.releaseBytes(accountId, sizeBytes),
    );
  }
}
