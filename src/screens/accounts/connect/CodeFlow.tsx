import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { NO_BREAK_SPACE } from '../../../i18n/format';
import type { CodeSignInStep, SignInResult } from '../../../ports/providers';
import { Button, type ButtonAction } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { extractDigits } from '../../../utils/digits';
import { CodeInput } from './CodeInput';
import { ConnectIntro } from './ConnectIntro';
import { ConnectLayout } from './ConnectLayout';
import { useCodeSignIn, type CodeSignIn, type CodeSignInMethod } from './useCodeSignIn';
import type { ConnectTarget } from './useConnectAccount';

const EXAMPLE_COUNTRY_CODE = '+44';

const REJECTION_KEYS = {
  invalidPhone: 'connect.code.invalidPhone',
  noAccount: 'connect.code.noAccount',
  invalidCode: 'connect.code.invalidCode',
  expiredCode: 'connect.code.expiredCode',
  invalidPassword: 'connect.code.invalidPassword',
} as const;

const DELIVERY_KEYS = {
  app: 'connect.code.sentToApp',
  sms: 'connect.code.sentBySms',
  call: 'connect.code.sentByCall',
  email: 'connect.code.sentByEmail',
} as const;

export function CodeFlow({ target, signIn }: { target: ConnectTarget; signIn: CodeSignInMethod }) {
  const { t } = useTranslation();
  const flow = useCodeSignIn(target, signIn);
  const { step, phoneNumber, setPhoneNumber, rejectionReason } = flow;
  const stepProps = { flow, error: rejectionReason && t(REJECTION_KEYS[rejectionReason]) };
  switch (step.kind) {
    case 'phone':
      return <PhoneStep {...stepProps} phoneNumber={phoneNumber} onChange={setPhoneNumber} />;
    case 'code':
      return <CodeStep {...stepProps} {...step} phoneNumber={phoneNumber} />;
    case 'password':
      return <PasswordStep {...stepProps} hint={step.hint} />;
    case 'done':
      return <RetryStep flow={flow} result={step.result} />;
  }
}

interface StepProps {
  flow: CodeSignIn;
  error: string | null;
}

interface PhoneStepProps extends StepProps {
  phoneNumber: string;
  onChange: (phoneNumber: string) => void;
}

function PhoneStep({ flow, error, phoneNumber, onChange }: PhoneStepProps) {
  const { t } = useTranslation();
  const requestCode = () => flow.submitStep((session) => session.submitPhoneNumber(phoneNumber));
  return (
    <StepLayout
      flow={flow}
      title={t('connect.code.phoneTitle')}
      message={t('connect.code.phoneMessage')}
      action={{
        label: t('connect.code.sendCode'),
        onPress: requestCode,
        disabled: extractDigits(phoneNumber) === '',
      }}
    >
      <TextField
        inputMode="tel"
        autoComplete="tel"
        label={t('connect.code.phone')}
        hint={t('connect.code.phoneHint', { example: isolateLeftToRight(EXAMPLE_COUNTRY_CODE) })}
        error={error}
        value={phoneNumber}
        onChangeText={onChange}
        onSubmitEditing={requestCode}
        style={styles.phoneInput}
      />
      <Notice
        tone="warning"
        title={t('connect.code.warningTitle')}
        message={t('connect.code.warningMessage')}
      />
    </StepLayout>
  );
}

type CodeStepProps = StepProps &
  Extract<CodeSignInStep, { kind: 'code' }> & { phoneNumber: string };

function CodeStep({ flow, error, phoneNumber, codeLength, delivery }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string) {
    return flow.submitStep(async (session) => {
      const nextStep = await session.submitCode(completeCode);
      setCode('');
      return nextStep;
    });
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    if (nextCode.length === codeLength) void submitCode(nextCode);
  }

  function resendCode() {
    return flow.submitStep(async (session) => {
      const nextStep = await session.submitPhoneNumber(phoneNumber);
      if (nextStep.kind === 'code') showToast(t('connect.code.resent'));
      return nextStep;
    });
  }

  return (
    <StepLayout
      flow={flow}
      title={t('connect.code.codeTitle')}
      message={t(DELIVERY_KEYS[delivery], {
        phoneNumber: isolateLeftToRight(phoneNumber.trim().replaceAll(' ', NO_BREAK_SPACE)),
      })}
      action={{
        label: t('common.continue'),
        onPress: () => submitCode(code),
        disabled: code.length < codeLength,
      }}
    >
      <CodeInput
        label={t('connect.code.code')}
        length={codeLength}
        value={code}
        error={code === '' ? error : null}
        onChange={changeCode}
      />
      <View style={styles.links}>
        <Button
          variant="ghost"
          size="small"
          label={t('connect.code.resend')}
          disabled={flow.isPending}
          onPress={resendCode}
        />
        <Button
          variant="ghost"
          size="small"
          label={t('connect.code.changeNumber')}
          disabled={flow.isPending}
          onPress={flow.restartSignIn}
        />
      </View>
    </StepLayout>
  );
}

function PasswordStep({ flow, error, hint }: StepProps & { hint: string | null }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submitPassword = () => flow.submitStep((session) => session.submitPassword(password));
  return (
    <StepLayout
      flow={flow}
      title={t('connect.code.passwordTitle')}
      message={t('connect.code.passwordMessage')}
      action={{ label: t('connect.submit'), onPress: submitPassword, disabled: password === '' }}
    >
      <TextField
        autoFocus
        isSecret
        autoComplete="current-password"
        enterKeyHint="done"
        label={t('connect.code.password')}
        hint={hint ? t('connect.code.passwordHint', { hint }) : undefined}
        error={error}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </StepLayout>
  );
}

/** Shown if the test write fails after the sign-in, so that a retry needs no new code. */
function RetryStep({ flow, result }: { flow: CodeSignIn; result: SignInResult }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      flow={flow}
      title={t('connect.code.signedInTitle')}
      message={isolateLeftToRight(result.displayName)}
      action={{ label: t('common.tryAgain'), onPress: () => flow.connector.connectAccount(result) }}
    >
      <Button variant="ghost" label={t('connect.code.changeNumber')} onPress={flow.restartSignIn} />
    </StepLayout>
  );
}

interface StepLayoutProps {
  flow: CodeSignIn;
  title: string;
  message: string;
  action: ButtonAction & { disabled?: boolean };
  children: ReactNode;
}

function StepLayout({
  flow: { connector, isPending },
  title,
  message,
  action,
  children,
}: StepLayoutProps) {
  return (
    <ConnectLayout connector={connector} footer={<Button {...action} isPending={isPending} />}>
      <ConnectIntro type={connector.target.type} title={title} message={message} />
      {children}
    </ConnectLayout>
  );
}

const styles = StyleSheet.create({
  phoneInput: { writingDirection: 'ltr' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
