import engine from './locales/en/engine.json';
import shell from './locales/en/shell.json';
import files from './locales/en/files.json';
import pool from './locales/en/pool.json';
import accounts from './locales/en/accounts.json';
import transfers from './locales/en/transfers.json';
import health from './locales/en/health.json';
import backup from './locales/en/backup.json';
import cleanup from './locales/en/cleanup.json';
import media from './locales/en/media.json';
import search from './locales/en/search.json';
import sharing from './locales/en/sharing.json';
import security from './locales/en/security.json';

export type Messages = typeof engine &
  typeof shell &
  typeof files &
  typeof pool &
  typeof accounts &
  typeof transfers &
  typeof health &
  typeof backup &
  typeof cleanup &
  typeof media &
  typeof search &
  typeof sharing &
  typeof security;

/** Deep-merged into one bundle. */
export const ENGLISH_BUNDLES = [
  engine,
  shell,
  files,
  pool,
  accounts,
  transfers,
  health,
  backup,
  cleanup,
  media,
  search,
  sharing,
  security,
];
