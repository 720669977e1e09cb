import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useEngine } from '../../../hooks/useEngine';
import type { CodeSignInSession, CodeSignInStep, SignInMethod } from '../../../ports/providers';
import { ignoreExpectedError } from '../../../services/common/errors';
import { yieldToEventLoop } from '../../../utils/async';
import { useConnectAccount, type ConnectTarget } from './useConnectAccount';

export type CodeSignInMethod = Extract<SignInMethod, { kind: 'code' }>;
type Rejection = Extract<CodeSignInStep, { kind: 'rejected' }>;
type CurrentStep = { kind: 'phone' } | Exclude<CodeSignInStep, Rejection>;

/** Runs a phone number, code and password sign-in, then connects its account. */
export function useCodeSignIn(target: ConnectTarget, signIn: CodeSignInMethod) {
  const { ports } = useEngine();
  const [step, setStep] = useState<CurrentStep>({ kind: 'phone' });
  const [rejectionReason, setRejectionReason] = useState<Rejection['reason'] | null>(null);
  const [phoneNumber, setPhoneNumber] = useState('');
  const connector = useConnectAccount(target, { hasUnsavedInput: phoneNumber !== '' });
  const sessionRef = useRef<CodeSignInSession | null>(null);
  useEffect(
    () => () => void sessionRef.current?.close().catch(ignoreExpectedError(ports)),
    [ports],
  );

  const [submitStep, isPending] = useAsyncAction(
    async (sendRequest: (session: CodeSignInSession) => Promise<CodeSignInStep>) => {
      setRejectionReason(null);
      connector.clearError();
      // Key exchange blocks the JavaScript thread, so the pending state must render first.
      await yieldToEventLoop();
      sessionRef.current ??= signIn.startSession();
      const nextStep = await sendRequest(sessionRef.current).catch(connector.showFailure);
      if (!nextStep) return;
      if (nextStep.kind === 'rejected') return setRejectionReason(nextStep.reason);
      setStep(nextStep);
      if (nextStep.kind !== 'done') return;
      sessionRef.current = null;
      await connector.connectAccount(nextStep.result);
    },
  );

  function restartSignIn() {
    setRejectionReason(null);
    connector.clearError();
    setStep({ kind: 'phone' });
  }

  return {
    connector,
    step,
    phoneNumber,
    setPhoneNumber,
    rejectionReason,
    isPending,
    submitStep,
    restartSignIn,
  };
}

export type CodeSignIn = ReturnType<typeof useCodeSignIn>;
