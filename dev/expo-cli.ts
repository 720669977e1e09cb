import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the Expo CLI on the project in dev/, without network access or prompts. */
export function spawnExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Disables the debugger download and the Bonjour advertisement.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
