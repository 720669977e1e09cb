import { install as installCryptoGlobals } from 'react-native-quick-crypto';
import { installAbortReason } from './abort-reason';

// Hermes has no `crypto.getRandomValues`. src/i18n adds `Intl.PluralRules`, which it also lacks.
installCryptoGlobals();
installAbortReason(globalThis);
