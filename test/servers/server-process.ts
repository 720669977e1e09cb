import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listenOnLoopback } from '../../dev/servers/common/listen';
import { sleep } from '../../src/utils/async';

const STARTUP_TIMEOUT_MS = 45_000;

interface ServerDefinition {
  command: string;
  /** Named in the error when `command` is not installed. */
  packageName: string;
  /** Answers with a status below 500 once the server is ready. */
  readinessPath?: string;
  /** Writes any configuration into `directory`, and returns how to run `command`. */
  configure(context: {
    directory: string;
    address: string;
  }): Promise<{ args: string[]; env?: Record<string, string> }>;
}

/** Runs a third-party server on a free loopback port, with its data in a temporary directory. */
export async function startServerProcess(definition: ServerDefinition) {
  const { command, packageName, readinessPath = '/' } = definition;
  const directory = await mkdtemp(join(tmpdir(), `tarn-${command}-`));
  const origin = await findFreeOrigin();
  const { args, env } = await definition.configure({ directory, address: new URL(origin).host });
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = new Promise((resolve) => child.once('close', resolve));
  let errorOutput = '';
  child.stderr.on('data', (data) => (errorOutput += data));

  async function close() {
    child.kill();
    await closed;
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await once(child, 'spawn').catch((cause) => {
      throw new Error(`${command} is not on PATH. Install ${packageName}.`, { cause });
    });
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isReady(origin + readinessPath))) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(`${command} did not start:\n${errorOutput}`);
      }
      await sleep(100);
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { origin, close };
}

async function findFreeOrigin() {
  const listener = await listenOnLoopback(() => {});
  await listener.close();
  return listener.origin;
}

function isReady(url: string) {
  return fetch(url, { method: 'HEAD' }).then(
    ({ status }) => status < 500,
    () => false,
  );
}
