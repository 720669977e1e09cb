import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEngine } from '../../../hooks/useEngine';
import type { AppNavigation } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ProviderType } from '../../../ports/providers';
import type { Account } from '../../../services/accounts/account';
import type { ConnectRequest } from '../../../services/accounts/verify-sign-in';
import { ignoreExpectedError } from '../../../services/common/errors';
import { showToast } from '../../../ui/toast';

export interface ConnectTarget {
  type: ProviderType;
  reconnectAccount: Account | undefined;
}

export type ConnectPhase = 'signIn' | 'testing' | 'syncing' | 'connected';
export type AccountConnector = ReturnType<typeof useConnectAccount>;

/** Closes the sign-in screens. A new account leads to Accounts, except during onboarding. */
function closeSignIn(navigation: AppNavigation, isReconnect: boolean) {
  const { routes } = navigation.getState();
  if (isReconnect) {
    navigation.goBack();
  } else if (routes.some(({ name }) => name === 'Onboarding')) {
    navigation.popTo('Onboarding');
  } else {
    navigation.pop(routes.filter(({ name }) => name === 'AddAccount').length);
    navigation.navigate('Accounts', undefined, { pop: true });
  }
}

/** What follows each kind of sign-in: the test write, the first index sync, and leaving the screen. */
export function useConnectAccount(target: ConnectTarget, { hasUnsavedInput = false } = {}) {
  const { t } = useTranslation();
  const { accounts, poolIndex, ports } = useEngine();
  const navigation = useAppNavigation();
  const [phase, setPhase] = useState<ConnectPhase>('signIn');
  const [error, setError] = useState<unknown>(null);
  const reconnectAccountId = target.reconnectAccount?.id;
  useDiscardGuard(hasUnsavedInput && phase === 'signIn');

  // A prompt about the pool can open another screen first, which must stay open.
  const canClose = useIsFocused() && phase === 'connected';
  useEffect(() => {
    if (canClose) closeSignIn(navigation, reconnectAccountId !== undefined);
  }, [canClose, navigation, reconnectAccountId]);

  function showFailure(failure: unknown) {
    ignoreExpectedError(ports)(failure);
    Keyboard.dismiss();
    setError(failure);
    setPhase('signIn');
  }

  /** Never rejects: a failure becomes `error`. */
  async function connectAccount(signIn: Omit<ConnectRequest, 'type'>) {
    Keyboard.dismiss();
    setError(null);
    setPhase('testing');
    try {
      const account = await accounts.connectAccount({
        ...signIn,
        type: target.type,
        reconnectAccountId,
      });
      setPhase('syncing');
      await poolIndex.sync();
      // The pool's index may hold another label for this account.
      const { label } = accounts.getAccount(account.id) ?? account;
      showToast(t('connect.connected', { name: label }));
      setPhase('connected');
    } catch (failure) {
      showFailure(failure);
    }
  }

  return { target, phase, error, connectAccount, showFailure, clearError: () => setError(null) };
}
