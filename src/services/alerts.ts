/** An event that the user is notified of, even when no screen is mounted. */
export type Alert =
  | { kind: 'accountNeedsReauth'; accountId: string; label: string }
  | { kind: 'backupStale' }
  | { kind: 'freeUpReady'; count: number }
  | { kind: 'filesUnrepairable'; count: number }
  | { kind: 'passwordNeeded' };
