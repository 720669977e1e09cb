// Writes assets/licenses.json, which the About screen shows. Run it after changing a dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LicenseData, PackageLicense } from '../src/screens/settings/licenses';

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

/** Dependencies of Expo, React Native and Sentry that run only at build time. */
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime$)|@sentry\/(cli|babel)|@react-native\/(babel|codegen|community-cli|gradle|metro)|@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro$|metro-config|plist|prebuild|schema-utils|spawn)|expo-modules-autolinking|babel-|hermes-compiler|metro-source-map|commander|yargs)/;

const lockedPackages: Record<string, LockedPackage> = JSON.parse(
  readFileSync('package-lock.json', 'utf8'),
).packages;

/** Resolves `name` as Node does: in the nearest node_modules at or above `directory`. */
function resolvePackage(name: string, directory: string): string {
  const candidate = path.posix.join(directory, 'node_modules', name);
  if (candidate in lockedPackages) return candidate;
  if (directory === '.') throw new Error(`${name} is not in package-lock.json.`);
  return resolvePackage(name, path.posix.dirname(directory));
}

/** Returns the directory of each runtime package, by name. */
function findRuntimePackages(): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  const directories = new Set(['']);
  for (const directory of directories) {
    for (const name of Object.keys(lockedPackages[directory]?.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERN.test(name)) continue;
      const packageDirectory = resolvePackage(name, directory);
      directories.add(packageDirectory);
      if (!directoriesByName.has(name)) directoriesByName.set(name, packageDirectory);
    }
  }
  return directoriesByName;
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => unwrapParagraphs(readFileSync(path.join(directory, entry.name), 'utf8')))
    .join('\n\n');
}

const texts: string[] = [];
const packages = [...findRuntimePackages()]
  .sort(([first], [second]) => (first < second ? -1 : 1))
  .map(([name, directory]): PackageLicense => {
    const text = readLicenseText(directory);
    if (text && !texts.includes(text)) texts.push(text);
    return {
      name,
      license: lockedPackages[directory]?.license ?? '',
      textIndex: text ? texts.indexOf(text) : null,
    };
  });
const licenseData: LicenseData = { packages, texts };
writeFileSync('assets/licenses.json', `${JSON.stringify(licenseData, null, 2)}\n`);
