import type { Ports } from '../ports';
import { Emitter } from '../utils/emitter';
import type { Alert } from './alerts';
import { createPreferences } from './settings/preferences';

export type Engine = ReturnType<typeof createEngine>;

export function createEngine(ports: Ports) {
  const alerts = new Emitter<Alert>();
  const preferences = createPreferences(ports.keyValue);
  let startup: Promise<void> | undefined;
  const start = () => (startup ??= preferences.load());
  return {
    ports,
    alerts,
    preferences,
    start,
    runBackgroundTask: (_signal: AbortSignal) => start(),
  };
}
