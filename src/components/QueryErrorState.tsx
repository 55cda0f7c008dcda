import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../api/apiError';
import {getErrorMessage} from '../api/errorMessages';
import {useIsOnline} from '../hooks/useIsOnline';
import {
  mdiCloudOffOutline,
  mdiHelpCircleOutline,
  mdiLockOutline,
  mdiTimerSand,
} from '../theme/icons.generated';
import type {Action} from './Button';
import {ErrorState} from './ErrorState';
import {SignInPrompt} from './SignInPrompt';

interface Props {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Replaces "Not found" with a title that names what is missing. */
  notFoundTitle?: string;
  /** A way onward, such as opening Discover. */
  secondaryAction?: Action;
}

/** Explains a failed query, with Retry wherever a retry can succeed. */
export function QueryErrorState({error, notFoundTitle, secondaryAction, ...retryProps}: Props) {
  const {t} = useTranslation('errors');
  const isOnline = useIsOnline();
  const description = getErrorMessage(error);

  function getStateProps() {
    if (hasErrorCode(error, 'not_found')) {
      return {icon: mdiHelpCircleOutline, message: notFoundTitle ?? t('state.notFound')};
    }
    if (hasErrorCode(error, 'forbidden')) {
      return {
        icon: mdiLockOutline,
        message: t('state.forbidden'),
        description: t('state.forbiddenMessage'),
      };
    }
    if (!isOnline) {
      return {
        ...retryProps,
        icon: mdiCloudOffOutline,
        message: t('offline'),
        description: t('state.offlineMessage'),
      };
    }
    if (hasErrorCode(error, 'timeout')) {
      return {...retryProps, icon: mdiTimerSand, message: t('state.timeout')};
    }
    return {...retryProps, message: t('state.failure')};
  }

  if (hasErrorCode(error, 'unauthenticated')) {
    return <SignInPrompt title={t('state.signedOut')} description={description} />;
  }
  return (
    <ErrorState description={description} secondaryAction={secondaryAction} {...getStateProps()} />
  );
}
