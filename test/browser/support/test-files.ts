import { test, type Download } from '@playwright/test';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { generateFile, type FileSpec } from '../../../dev/sample/generated-file';

export interface TestFile {
  name: string;
  path: string;
  sizeBytes: number;
  sha256: string;
}

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Writes a file for the file chooser into the running test's output directory. */
export async function createTestFile(spec: FileSpec): Promise<TestFile> {
  const bytes = new Uint8Array(await (await generateFile(spec)).arrayBuffer());
  const path = test.info().outputPath(spec.name);
  await writeFile(path, bytes);
  return { name: spec.name, path, sizeBytes: bytes.length, sha256: hashBytes(bytes) };
}

/** The SHA-256 of a file that the app shared or opened in another app. */
export async function hashDownload(download: Download): Promise<string> {
  return hashBytes(await readFile(await download.path()));
}
