import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const HOST = `${process.platform}-${process.arch}`;

/** hermes-engine-cli ships x86-64 binaries only, which Rosetta also runs. */
const BINARY_PATHS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

/** For the syntax that this Hermes lacks and that esbuild cannot lower. */
const BABEL_PLUGINS = [
  require.resolve('@babel/plugin-transform-block-scoping'),
  require.resolve('@babel/plugin-transform-classes'),
  require.resolve('@babel/plugin-transform-unicode-regex'),
];

export const IS_HERMES_SUPPORTED = HOST in BINARY_PATHS;
export const UNSUPPORTED_HOST_MESSAGE = `NOT RUN, because hermes-engine-cli has no binary for ${HOST}`;

/** Takes packages' React Native exports. Importing a Node built-in fails. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    inject: [path.join(__dirname, 'globals.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    supported: { 'async-await': false, 'async-generator': false, 'for-await': false },
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    // chardet names it in a function that the app never calls.
    external: ['fs'],
  });
  const result = await transformAsync(outputFiles.map(({ text }) => text).join(''), {
    sourceType: 'script',
    configFile: false,
    compact: false,
    plugins: BABEL_PLUGINS,
  });
  if (!result?.code) throw new Error(`Babel produced no code for ${entryPath}`);
  return result.code;
}

/** Passes `input` to the bundle's `runMain` and returns its result. Both travel as JSON. */
export function runOnHermes<Result>(
  bundle: string,
  input: unknown,
  temporaryDirectory: string,
): Result {
  const scriptPath = path.join(temporaryDirectory, 'hermes-script.js');
  writeFileSync(scriptPath, `var hermesInput = ${JSON.stringify(input)};${bundle}`);
  const output = execFileSync(
    require.resolve(`hermes-engine-cli/${BINARY_PATHS[HOST]}`),
    ['-O', '-w', '-Xmicrotask-queue', '-gc-max-heap=3G', scriptPath],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  return JSON.parse(output);
}
