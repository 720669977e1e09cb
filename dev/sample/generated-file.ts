/** A text file, or `sizeBytes` of pseudorandom bytes that depend only on `name`. */
export type FileSpec = { name: string; text: string } | { name: string; sizeBytes: number };

/** An AES-CTR keystream: incompressible, repeatable, and the same in Node and in a browser. */
export async function generateBytes(seed: string, sizeBytes: number) {
  const { subtle } = crypto;
  const keyBytes = await subtle.digest('SHA-256', new TextEncoder().encode(seed));
  const key = await subtle.importKey('raw', keyBytes, 'AES-CTR', false, ['encrypt']);
  const algorithm = { name: 'AES-CTR', counter: new Uint8Array(16), length: 64 };
  return new Uint8Array(await subtle.encrypt(algorithm, key, new Uint8Array(sizeBytes)));
}

export async function generateFile(spec: FileSpec): Promise<File> {
  const content = 'text' in spec ? spec.text : await generateBytes(spec.name, spec.sizeBytes);
  return new File([content], spec.name);
}
