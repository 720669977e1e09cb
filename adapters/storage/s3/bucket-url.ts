import type { S3Credentials } from '../../../src/ports/providers';
import { encodeComponent } from '../common/paths';

/** Providers that expect the bucket in the host name. All others get path style. */
const VIRTUAL_HOST_PATTERN = /\.(amazonaws|wasabisys|digitaloceanspaces|aliyuncs|myqcloud)\.com$/;
/** A dot in the bucket name would not match the provider's wildcard certificate. */
const DNS_LABEL_PATTERN = /^[a-z0-9-]+$/;

/** The bucket's URL, without a trailing slash. `endpoint` may already name the bucket. */
export function getBucketUrl({
  endpoint,
  bucket,
}: Pick<S3Credentials, 'endpoint' | 'bucket'>): string {
  const { protocol, host, hostname, pathname } = new URL(endpoint);
  const bucketPath = `/${encodeComponent(bucket)}`;
  const prefersVirtualHost = VIRTUAL_HOST_PATTERN.test(hostname);
  const isBucketInHost = hostname.startsWith(prefersVirtualHost ? `${bucket}.` : `${bucket}.s3.`);

  if (isBucketInHost || pathname.endsWith(bucketPath)) return endpoint;
  if (prefersVirtualHost && DNS_LABEL_PATTERN.test(bucket)) return `${protocol}//${bucket}.${host}`;
  return endpoint + bucketPath;
}
