import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs server-process.ts. `origin` serves the web build and the control API. */
export async function startServers(dataDirectory: string) {
  const child = fork(path.join(__dirname, 'server-process.ts'), [dataDirectory], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [origin] = await Promise.race([once(child, 'message'), exited]);
  if (typeof origin !== 'string') throw new Error(`The servers exited with code ${origin}`);
  return {
    origin,
    async stopServers() {
      child.disconnect();
      await exited;
    },
  };
}
