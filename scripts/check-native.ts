/** Checks the release build as far as Node and Hermes can. It compiles no native code. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './native/check-bundles';
import { checkEngine } from './native/check-engine';
import { checkProjects } from './native/check-projects';

async function runChecks(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tarn-native-'));
  try {
    await checkEngine(temporaryDirectory);
    await checkProjects(temporaryDirectory);
    checkBundles(temporaryDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

runChecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
