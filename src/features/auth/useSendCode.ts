import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {getErrorMessage} from '../../api/errorMessages';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {useLanguage} from '../../i18n/useLanguage';
import {useCreateSignInCodeMutation} from './api';

export function useSendCode() {
  const {t} = useTranslation('auth');
  const language = useLanguage();
  const ensureOnline = useEnsureOnline();
  const [createSignInCode, {error, isLoading}] = useCreateSignInCodeMutation();
  const isRateLimited = hasErrorCode(error, 'rate_limited');

  /** Resolves to whether the code was sent. */
  async function sendCode(email: string, onError?: (error: unknown) => void): Promise<boolean> {
    if (!ensureOnline()) {
      return false;
    }
    const result = await createSignInCode({email, language});
    if (result.error) {
      onError?.(result.error);
    }
    return !result.error;
  }

  function describeError(): string | undefined {
    // A rejected address is reported under its field instead.
    if (!error || hasErrorCode(error, 'validation_failed')) {
      return undefined;
    }
    return isRateLimited ? t('email.rateLimited') : getErrorMessage(error);
  }

  return {sendCode, isSending: isLoading, isRateLimited, errorMessage: describeError()};
}
