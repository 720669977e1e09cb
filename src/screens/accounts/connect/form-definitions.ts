import type { ParseKeys } from 'i18next';
import type { ZodType } from 'zod';
import {
  getS3FormDefaults,
  getWebDavFormDefaults,
  s3FormSchema,
  webDavFormSchema,
  type FormSignIn,
} from '../../../services/accounts/account-forms';
import { MAX_LABEL_LENGTH } from '../../../services/accounts/parse-input';
import type { TextFieldProps } from '../../../ui/TextField';

export type FormValues = Record<string, string>;

interface FieldDefinition {
  name: string;
  labelKey: ParseKeys;
  hintKey?: ParseKeys;
  suffixKey?: ParseKeys;
  inputProps?: Partial<TextFieldProps>;
}

interface FormDefinition {
  schema: ZodType<FormSignIn, FormValues>;
  getDefaults: (identity?: string) => FormValues;
  loginFields: FieldDefinition[];
}

const ADDRESS_INPUT = { inputMode: 'url', style: { writingDirection: 'ltr' } } as const;

export const S3_FORM: FormDefinition = {
  schema: s3FormSchema,
  getDefaults: getS3FormDefaults,
  loginFields: [
    {
      name: 'address',
      labelKey: 'connect.form.endpoint',
      hintKey: 'connect.form.endpointHint',
      inputProps: ADDRESS_INPUT,
    },
    { name: 'bucket', labelKey: 'connect.form.bucket' },
    { name: 'accessKeyId', labelKey: 'connect.form.accessKey' },
    { name: 'secretAccessKey', labelKey: 'connect.form.secretKey', inputProps: { isSecret: true } },
    { name: 'region', labelKey: 'connect.form.region', hintKey: 'connect.form.regionHint' },
  ],
};

export const WEBDAV_FORM: FormDefinition = {
  schema: webDavFormSchema,
  getDefaults: getWebDavFormDefaults,
  loginFields: [
    {
      name: 'address',
      labelKey: 'connect.form.url',
      hintKey: 'connect.form.urlHint',
      inputProps: ADDRESS_INPUT,
    },
    {
      name: 'username',
      labelKey: 'connect.form.username',
      inputProps: { autoComplete: 'username' },
    },
    {
      name: 'password',
      labelKey: 'connect.form.password',
      hintKey: 'connect.form.passwordHint',
      inputProps: { isSecret: true, autoComplete: 'current-password' },
    },
  ],
};

/** Absent when reconnecting, which keeps the account's settings. */
export const NEW_ACCOUNT_FIELDS: FieldDefinition[] = [
  {
    name: 'quota',
    labelKey: 'connect.form.quota',
    hintKey: 'connect.form.quotaHint',
    suffixKey: 'accounts.units.gigabytes',
    inputProps: { inputMode: 'decimal' },
  },
  {
    name: 'label',
    labelKey: 'connect.form.label',
    inputProps: { autoCapitalize: 'sentences', maxLength: MAX_LABEL_LENGTH },
  },
];
