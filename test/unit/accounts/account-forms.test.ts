import { describe, expect, test } from 'vitest';
import {
  getS3FormDefaults,
  getWebDavFormDefaults,
  s3FormSchema,
  webDavFormSchema,
} from '../../../src/services/accounts/account-forms';
import { parseQuota, parseServerAddress } from '../../../src/services/accounts/parse-input';
import { GIB } from '../../../src/utils/bytes';

const WEBDAV_VALUES = {
  ...getWebDavFormDefaults(),
  address: 'nas.example.com/dav',
  username: 'ana@example.com',
  password: 'hunter2',
};
const S3_VALUES = {
  ...getS3FormDefaults(),
  address: 's3.example.com',
  bucket: 'photos',
  accessKeyId: 'KEY',
  secretAccessKey: 'hunter2',
};

function getIssueCodes(schema, values) {
  return Object.fromEntries(
    schema.safeParse(values).error.issues.map(({ path, message }) => [path[0], message]),
  );
}

describe('a server address', () => {
  test.each([
    [' nas.example.com/dav/ ', 'https://nas.example.com/dav'],
    ['HTTPS://NAS.Example.com/Dav//', 'https://nas.example.com/Dav'],
    ['nas. example.com:5006', 'https://nas.example.com:5006'],
    ['nas:5006/dav', 'https://nas:5006/dav'],
    ['https//nas.example.com', 'https://nas.example.com'],
    ['davs://nas.example.com', 'https://nas.example.com'],
    ['\u200ehttp://١٩٢.٠.٢.١:٨٠٨٠', 'http://192.0.2.1:8080'],
    ['nas.example.com/My files', 'https://nas.example.com/My%20files'],
    ['nas.example.com/files/ana@example.com', 'https://nas.example.com/files/ana@example.com'],
    ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ])('%j is read as %s', (text, expectedUrl) => {
    expect(parseServerAddress(text).url).toBe(expectedUrl);
  });

  test.each(['ftp://nas.example.com', 'https://', '/dav', 'nas.example.com:port'])(
    '%j is rejected',
    (text) => {
      expect(() => parseServerAddress(text)).toThrow('addressInvalid');
    },
  );
});

describe('a quota', () => {
  test.each([
    ['1,5', 1.5],
    [' 1.5 GB ', 1.5],
    ['١٫٥', 1.5],
    ['۲۰', 20],
    ['１５', 15],
    ['0,125', 0.125],
    ['1 000', 1000],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['512 mb', 0.5],
    ['2 To', 2048],
  ])('%j is %d GB', (text, expectedGigabytes) => {
    expect(parseQuota(text)).toBe(expectedGigabytes * GIB);
  });

  test('is absent when the text is blank', () => {
    expect(parseQuota('  ')).toBeNull();
  });

  test.each([
    ['1,500', 'sizeAmbiguous'],
    ['0', 'quotaZero'],
    ['-5', 'sizeInvalid'],
    ['1.2.3', 'sizeInvalid'],
    ['lots', 'sizeInvalid'],
    ['99999999999', 'sizeInvalid'],
  ])('%j is rejected as %s', (text, expectedCode) => {
    expect(() => parseQuota(text)).toThrow(expectedCode);
  });
});

describe('the WebDAV form', () => {
  const pastedValues = {
    ...getWebDavFormDefaults(),
    address: 'https://ana:hunter@2@nas.example.com/dav?token=hunter',
  };

  test('takes the login from a pasted URL', () => {
    expect(webDavFormSchema.parse(pastedValues).credentials).toEqual({
      url: 'https://nas.example.com/dav',
      username: 'ana',
      password: 'hunter@2',
    });
  });

  test('keeps a pasted URL’s secrets out of everything but the credentials', () => {
    const { credentials, ...sharedFields } = webDavFormSchema.parse(pastedValues);
    expect(JSON.stringify(sharedFields)).not.toContain('hunter');
  });

  test('requires a login', () => {
    const values = { ...WEBDAV_VALUES, username: ' ', password: '' };
    expect(getIssueCodes(webDavFormSchema, values)).toEqual({
      username: 'fieldRequired',
      password: 'fieldRequired',
    });
  });

  test('restores the address and user name from an identity', () => {
    const { identity } = webDavFormSchema.parse(WEBDAV_VALUES);
    expect(getWebDavFormDefaults(identity)).toMatchObject({
      address: 'https://nas.example.com/dav',
      username: 'ana@example.com',
      password: '',
    });
  });
});

describe('the S3 form', () => {
  test('gives the same result for untidy and clean input', () => {
    const untidyValues = {
      ...S3_VALUES,
      address: ' https://KEY:hunter2@s3.example.com/ ',
      bucket: 's3://photos/',
      accessKeyId: 'KEY ',
      secretAccessKey: '\u200bhunter2\n',
    };
    expect(s3FormSchema.parse(untidyValues)).toEqual(s3FormSchema.parse(S3_VALUES));
  });

  test.each([
    ['s3.eu-central-1.amazonaws.com', 'eu-central-1'],
    ['photos.s3.us-west-004.backblazeb2.com', 'us-west-004'],
    ['s3.my-nas.example', 'us-east-1'],
  ])('derives the region of %s', (address, expectedRegion) => {
    expect(s3FormSchema.parse({ ...S3_VALUES, address }).credentials.region).toBe(expectedRegion);
  });

  test('reports each invalid field', () => {
    const values = { ...S3_VALUES, address: '', bucket: 'photos/2026', quota: 'x' };
    expect(getIssueCodes(s3FormSchema, values)).toEqual({
      address: 'fieldRequired',
      bucket: 'bucketInvalid',
      quota: 'sizeInvalid',
    });
  });

  test('restores the endpoint and bucket from an identity', () => {
    const { identity } = s3FormSchema.parse(S3_VALUES);
    expect(getS3FormDefaults(identity)).toMatchObject({
      address: 'https://s3.example.com',
      bucket: 'photos',
    });
  });
});
