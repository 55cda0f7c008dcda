import {useRef, useState} from 'react';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInputInstance} from 'react-native';
import {hasErrorCode, isApiError} from '../../../api/apiError';
import {getErrorMessage} from '../../../api/errorMessages';
import type {Session} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/FormField';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/useToast';
import {spacing} from '../../../theme/tokens';
import {useCreateSessionMutation} from '../api';
import {useCountdown} from '../useCountdown';
import {useSendCode} from '../useSendCode';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {StepHeading} from './StepHeading';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  email: string;
  onChangeEmail: () => void;
  onVerified: (session: Session) => void;
}

function isCodeRejected(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_code', 'code_expired');
}

function requiresNewCode(error: unknown): boolean {
  return (
    isApiError(error) && (error.code === 'code_expired' || error.details?.remainingAttempts === 0)
  );
}

// The address is a prop, because Trans would parse an interpolated value as markup.
function EmailAddress({email}: {email: string}) {
  return <Text variant="bodyStrong">{email}</Text>;
}

export function CodeStep({email, onChangeEmail, onVerified}: Props) {
  const {t} = useTranslation(['auth', 'common']);
  const showToast = useToast();
  const inputRef = useRef<TextInputInstance>(null);
  const [code, setCode] = useState('');
  const [createSession, {error, isLoading, reset}] = useCreateSessionMutation();
  const {sendCode, isSending, errorMessage: resendErrorMessage} = useSendCode();
  const {remainingSeconds, restartCountdown} = useCountdown(RESEND_DELAY_SECONDS);

  async function verifyCode(completeCode: string) {
    const result = await createSession({email, code: completeCode});
    if (result.data) {
      onVerified(result.data);
    } else if (isCodeRejected(result.error)) {
      setCode('');
    }
  }

  function changeCode(nextCode: string) {
    if (isLoading || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      void verifyCode(nextCode);
    }
  }

  async function resendCode() {
    if (await sendCode(email)) {
      reset();
      setCode('');
      restartCountdown();
      showToast({message: t('code.resent')});
      inputRef.current?.focus();
    }
  }

  function renderResendControl() {
    if (isLoading) {
      return <Spinner />;
    }
    if (remainingSeconds === 0 || requiresNewCode(error)) {
      return (
        <Button
          variant="link"
          label={t('code.resend')}
          onPress={resendCode}
          isLoading={isSending}
        />
      );
    }
    const time = `0:${String(remainingSeconds).padStart(2, '0')}`;
    return <Text tone="secondary">{t('code.resendIn', {time})}</Text>;
  }

  return (
    <>
      <StepHeading
        title={t('code.title')}
        description={
          <Trans
            t={t}
            i18nKey="code.description"
            components={{address: <EmailAddress email={email} />}}
          />
        }
      />
      <View>
        <FormField error={error && getErrorMessage(error)}>
          <CodeInput
            ref={inputRef}
            label={t('code.label')}
            value={code}
            onChange={changeCode}
            isInvalid={isCodeRejected(error) && code === ''}
          />
        </FormField>
        <View style={styles.actions}>
          {renderResendControl()}
          <Button variant="link" label={t('code.changeEmail')} onPress={onChangeEmail} />
        </View>
      </View>
      {resendErrorMessage !== undefined && <Banner tone="danger" message={resendErrorMessage} />}
      {error && code.length === CODE_LENGTH && (
        <Button label={t('common:retry')} onPress={() => verifyCode(code)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 6,
    marginBottom: -10,
  },
});
