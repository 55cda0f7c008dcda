import {useTranslation} from 'react-i18next';
import {mdiAlertCircleOutline, mdiRefresh} from '../theme/icons.generated';
import {IconTile} from './IconTile';
import {StateMessage, type StateMessageProps} from './StateMessage';

interface Props extends Pick<StateMessageProps, 'description' | 'secondaryAction'> {
  message: string;
  icon?: string;
  /** Omit it when a retry cannot succeed, as for a missing permission. */
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  message,
  icon = mdiAlertCircleOutline,
  onRetry,
  isRetrying,
  ...messageProps
}: Props) {
  const {t} = useTranslation('common');

  return (
    <StateMessage
      {...messageProps}
      role="alert"
      illustration={<IconTile icon={icon} tone="warning" size={64} />}
      title={message}
      action={
        onRetry && {label: t('retry'), icon: mdiRefresh, onPress: onRetry, isLoading: isRetrying}
      }
    />
  );
}
