import {useTranslation} from 'react-i18next';
import {useRequestSignIn} from '../hooks/useRequestSignIn';
import {EmptyState} from './EmptyState';

interface Props {
  title: string;
  description?: string;
}

export function SignInPrompt(props: Props) {
  const {t} = useTranslation();
  const requestSignIn = useRequestSignIn();
  return <EmptyState {...props} action={{label: t('signIn'), onPress: requestSignIn}} />;
}
