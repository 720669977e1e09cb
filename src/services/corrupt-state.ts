import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../ports/key-value';
import { clearCorruptKeys, listCorruptKeys } from './common/corrupt-keys';
import type { Service } from './core';

/** The state that only the user can recreate. Every other key is rebuilt automatically. */
const AREAS = [
  { name: 'accounts', keyPattern: /^(account-sessions|migration)$/ },
  { name: 'transfers', keyPattern: /^(transfer-page\/|transfer-controls$|pending-shares$)/ },
  { name: 'backup', keyPattern: /^backup-rules$/ },
  { name: 'restore', keyPattern: /^restore(-page\/|$)/ },
  { name: 'offlineFiles', keyPattern: /^offline-page\// },
  { name: 'encryption', keyPattern: /^encryption-migration$/ },
  { name: 'settings', keyPattern: /^preferences$/ },
] as const;

type AreaName = (typeof AREAS)[number]['name'];

/** Reports the areas of the app whose local state was corrupt and has been discarded. */
export class CorruptState implements Service {
  readonly store = createStore<{ areaNames: AreaName[] }>(() => ({ areaNames: [] }));

  constructor(private readonly keyValue: KeyValueStore) {}

  /** Must run after every other service has loaded. */
  async load(): Promise<void> {
    const keys = await listCorruptKeys(this.keyValue);
    const areas = AREAS.filter(({ keyPattern }) => keys.some((key) => keyPattern.test(key)));
    this.store.setState({ areaNames: areas.map(({ name }) => name) });
  }

  async dismissReport(): Promise<void> {
    await clearCorruptKeys(this.keyValue);
    this.store.setState({ areaNames: [] });
  }
}
