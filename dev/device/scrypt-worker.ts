import { nobleCrypto } from '../../adapters/crypto/noble-crypto';

self.onmessage = ({ data }: MessageEvent<Parameters<typeof nobleCrypto.deriveKey>>) => {
  nobleCrypto.deriveKey(...data).then((key) => self.postMessage(key), reportError);
};
