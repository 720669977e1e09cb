export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Null for a package that is published without a licence file. */
  textIndex: number | null;
}

/** The content of assets/licenses.json, which scripts/generate-licenses.ts writes. */
export interface LicenseData {
  packages: PackageLicense[];
  texts: string[];
}

export function loadLicenses(): LicenseData {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the file out of start-up.
  return require('../../../assets/licenses.json');
}
