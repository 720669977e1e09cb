import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function assertFileContains(
  directory: string,
  relativePath: string,
  expectedTexts: string[],
): void {
  const content = readFileSync(path.join(directory, relativePath), 'utf8');
  for (const text of expectedTexts) {
    assert.ok(content.includes(text), `${relativePath} does not contain ${text}`);
  }
}
