/** Follows "Recovering files" in docs/format.md. It must import nothing of the app. */
import { createHash, scryptSync } from 'node:crypto';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';

const FRAME_BYTES = 1_048_576;

const computeHash = (bytes) => createHash('sha256').update(bytes).digest('hex');
const decodeHex = (text) => Buffer.from(text, 'hex');

function decryptFrames(key, noncePrefix, context, ciphertext) {
  const plaintexts = [];
  for (let offset = 0; offset < ciphertext.length; offset += FRAME_BYTES) {
    const nonce = Buffer.concat([noncePrefix], 24);
    nonce.writeUInt32BE(offset / FRAME_BYTES, 19);
    nonce[23] = offset + FRAME_BYTES >= ciphertext.length ? 1 : 0;
    const frame = ciphertext.subarray(offset, offset + FRAME_BYTES);
    plaintexts.push(xchacha20poly1305(key, nonce, Buffer.from(context)).decrypt(frame));
  }
  return Buffer.concat(plaintexts);
}

function decryptMessage(key, context, message) {
  return decryptFrames(key, message.subarray(0, 19), context, message.subarray(19));
}

function readIndexFiles(objects, namePattern) {
  return objects
    .filter(({ name }) => namePattern.test(name))
    .map(({ name, bytes }) => {
      const content = bytes.subarray(76);
      if (bytes.toString('utf8', 0, 76) !== `tarn-index ${computeHash(content)}\n`) {
        throw new Error(`Checksum mismatch in ${name}`);
      }
      const headerEnd = content.indexOf('\n');
      return {
        headerLine: content.toString('utf8', 0, headerEnd),
        body: content.subarray(headerEnd + 1),
      };
    });
}

function readKeys(objects, password) {
  const [keyFile] = readIndexFiles(objects, /^keys-/)
    .map(({ body }) => JSON.parse(body))
    .sort((left, right) => right.generation - left.generation);
  if (!keyFile) return {};
  const { keyId, generation, scrypt, salt, wrappedKey, wrappedKeys } = keyFile;
  const passwordKey = scryptSync(password.normalize('NFC'), decodeHex(salt), 32, {
    ...scrypt,
    maxmem: 2 ** 29,
  });
  const writeKey = decryptMessage(passwordKey, `tarn-key:${keyId}`, decodeHex(wrappedKey));
  const context = `tarn-keys:${keyId}:${generation}:${scrypt.N}:${scrypt.r}:${scrypt.p}:${salt}:${wrappedKey}`;
  return JSON.parse(decryptMessage(writeKey, context, decodeHex(wrappedKeys)).toString());
}

function readRecords(objects, keys) {
  const records = {};
  for (const { headerLine, body } of readIndexFiles(objects, /^(changes|page)-/)) {
    const { keyId } = JSON.parse(headerLine);
    const text = keyId === null ? body : decryptMessage(decodeHex(keys[keyId]), headerLine, body);
    for (const line of text.toString().split('\n').filter(Boolean)) {
      const [kind, id, fields] = JSON.parse(line);
      const record = ((records[kind] ??= {})[id] ??= {});
      for (const [key, stamp, value] of fields) {
        const known = record[key] ?? { stamp: -1 };
        const winsTie =
          stamp === known.stamp && JSON.stringify(value) > JSON.stringify(known.value);
        if (stamp > known.stamp || winsTie) record[key] = { stamp, value };
      }
    }
  }
  return records;
}

function findCurrentVersion(fileId, fields) {
  const versions = Object.entries(fields)
    .filter(([key, { value }]) => key.startsWith('version/') && value !== null)
    .map(([key, field]) => ({ id: key.split('/')[1], ...field }))
    .filter(({ id }) => (fields[`owner/${id}`]?.value ?? fileId) === fileId)
    .sort((left, right) => right.stamp - left.stamp || (left.id < right.id ? 1 : -1));
  return versions.find(({ id }) => !fields[`dropped/${id}`]) ?? versions[0];
}

function readContent(objects, keys, fields, version) {
  const [, sha256, , , , keyId, , chunks] = version.value;
  const plaintexts = chunks.map(([chunkId, , , chunkHash, nonce], chunkIndex) =>
    Object.keys(fields)
      .filter((key) => key.startsWith(`replica/${version.id}/${chunkIndex}/`))
      .flatMap((key) => objects.filter(({ name }) => name.includes(key.split('/')[3])))
      .map(({ bytes }) =>
        keyId === null
          ? bytes
          : decryptFrames(decodeHex(keys[keyId]), decodeHex(nonce), chunkId, bytes),
      )
      .find((plaintext) => computeHash(plaintext) === (chunkHash ?? sha256)),
  );
  return Buffer.concat(plaintexts);
}

function getFolderPrefix(records, folderId) {
  const folder = records.folder[folderId];
  return folder?.name.value
    ? `${getFolderPrefix(records, folder.parent.value)}${folder.name.value}/`
    : '';
}

/** `objects` holds the name and bytes of everything on the accounts. Returns each file's hash by path. */
export function recoverFileHashes(objects, password) {
  const keys = readKeys(objects, password);
  const records = readRecords(objects, keys);
  const hashesByPath = {};
  for (const [fileId, fields] of Object.entries(records.file)) {
    const version = findCurrentVersion(fileId, fields);
    if (!version) continue;
    const path =
      getFolderPrefix(records, fields.parent.value) + (fields.name.value ?? version.value[8]);
    hashesByPath[path] = computeHash(readContent(objects, keys, fields, version));
  }
  return hashesByPath;
}
