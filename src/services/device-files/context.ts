import type { Core } from '../core';
import type { Ledger } from './ledger';

/** What backup and cleanup work with. The engine is one. */
export type DeviceFilesContext = Core & { ledger: Ledger };
