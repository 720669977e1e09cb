import { z } from 'zod';
import type { S3Credentials, WebDavCredentials } from '../../ports/providers';
import { EngineError, toErrorInfo, type ErrorCode } from '../common/errors';
import { cleanText, parseQuota, parseServerAddress } from './parse-input';
import type { ConnectRequest } from './verify-sign-in';

/** What a valid form yields. The message of each validation issue is an `ErrorCode`. */
export interface FormSignIn extends Omit<ConnectRequest, 'type' | 'reconnectAccountId'> {
  serverUrl: string;
}

const REQUIRED: ErrorCode = 'fieldRequired';
/** Servers that have no regions accept this one. */
const DEFAULT_REGION = 'us-east-1';
const HOSTNAME_REGION_PATTERN = /(?:^|\.)s3[.-](?:dualstack\.)?([a-z]{2}-[a-z\d-]+)\.[^.]+\./;

function createField<T>(parseText: (text: string) => T, { isRequired }: { isRequired: boolean }) {
  return z.string().transform((text, context) => {
    try {
      if (isRequired && cleanText(text) === '') throw new EngineError(REQUIRED);
      return parseText(text);
    } catch (error) {
      context.addIssue(toErrorInfo(error).code);
      return z.NEVER;
    }
  });
}

function parseBucketName(text: string): string {
  const name = cleanText(text).replace(/^(s3:\/\/|arn:aws:s3:::|\/)|\/+$/gi, '');
  if (!/^\w[\w.:-]*$/.test(name)) throw new EngineError('bucketInvalid');
  return name;
}

const requiredText = createField(cleanText, { isRequired: true });
const optionalText = createField(cleanText, { isRequired: false });
const commonFields = {
  address: createField(parseServerAddress, { isRequired: true }),
  quota: createField(parseQuota, { isRequired: false }),
  label: optionalText,
};

export const s3FormSchema = z
  .object({
    ...commonFields,
    region: optionalText,
    bucket: createField(parseBucketName, { isRequired: true }),
    accessKeyId: requiredText,
    secretAccessKey: requiredText,
  })
  .transform(({ address, quota, label, bucket, ...fields }): FormSignIn => {
    const region =
      fields.region || HOSTNAME_REGION_PATTERN.exec(address.hostname)?.[1] || DEFAULT_REGION;
    return {
      serverUrl: address.url,
      credentials: { ...fields, endpoint: address.url, region, bucket } satisfies S3Credentials,
      identity: `${address.url}/${bucket}`,
      displayName: `${bucket} (${address.hostname})`,
      label: label || bucket,
      manualQuotaBytes: quota,
    };
  });

export const webDavFormSchema = z
  .object({ ...commonFields, username: optionalText, password: optionalText })
  .transform(({ address, quota, label, ...fields }, context): FormSignIn => {
    const username = fields.username || address.username;
    const password = fields.password || address.password;
    if (!username) context.addIssue({ code: 'custom', path: ['username'], message: REQUIRED });
    if (!password) context.addIssue({ code: 'custom', path: ['password'], message: REQUIRED });
    return {
      serverUrl: address.url,
      credentials: { url: address.url, username, password } satisfies WebDavCredentials,
      identity: `${username}@${address.url}`,
      displayName: `${username} (${address.hostname})`,
      label: label || address.hostname,
      manualQuotaBytes: quota,
    };
  });

/** `identity` is that of an account to reconnect, and fills the fields that hold no secret. */
export function getS3FormDefaults(identity = ''): z.input<typeof s3FormSchema> {
  const [, address = '', bucket = ''] = /^(.*)\/(.*)$/.exec(identity) ?? [];
  return {
    address,
    bucket,
    region: '',
    accessKeyId: '',
    secretAccessKey: '',
    quota: '',
    label: '',
  };
}

/** See `getS3FormDefaults`. */
export function getWebDavFormDefaults(identity = ''): z.input<typeof webDavFormSchema> {
  const [, username = '', address = ''] = /^(.*?)@(https?:\/\/.*)$/.exec(identity) ?? [];
  return { address, username, password: '', quota: '', label: '' };
}
