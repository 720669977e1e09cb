import QuickCrypto from 'react-native-quick-crypto';
import type { NativeCryptoModule } from '../crypto/native-crypto';
import type { MtprotoCryptoModule } from '../storage/telegram/mtproto/crypto-provider';

/**
 * The library types its byte arguments as its own Buffer class. At run time each one goes through
 * its `binaryLikeToArrayBuffer`, which accepts any Uint8Array and honours its offset and length.
 */
export const quickCrypto = QuickCrypto as unknown as NativeCryptoModule & MtprotoCryptoModule;
