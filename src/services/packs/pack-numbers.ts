/** Keeps a bucket short at the pool's limit of files. */
const BUCKET_COUNT = 2 ** 14;
const PREFIX_LENGTH = 4;

function getBucketNumber(key: string): number {
  return parseInt(key.slice(0, PREFIX_LENGTH), 16) % BUCKET_COUNT;
}

/**
 * The numbers of the packs that hold each key, which is a hash prefix in hex. Keys share strings of
 * the form `<key>=<number>;<key>=<number>;`, which take under half the memory of one map entry each.
 */
export class PackNumbers {
  private readonly buckets = new Map<number, string>();

  addKey(key: string, packNumber: number): void {
    const bucketNumber = getBucketNumber(key);
    this.buckets.set(
      bucketNumber,
      (this.buckets.get(bucketNumber) ?? '') + (key + '=' + packNumber + ';'),
    );
  }

  findNumbers(key: string): number[] {
    const bucket = this.buckets.get(getBucketNumber(key)) ?? '';
    const label = key + '=';
    const packNumbers: number[] = [];
    for (
      let start = bucket.indexOf(label);
      start !== -1;
      start = bucket.indexOf(label, start + 1)
    ) {
      packNumbers.push(Number(bucket.slice(start + label.length, bucket.indexOf(';', start))));
    }
    return packNumbers;
  }
}
