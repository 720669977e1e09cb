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

/** The inline `require` keeps the large file from being evaluated at start-up. */
export function loadLicenses(): LicenseData {
  return require('../../../assets/licenses.json');
}
