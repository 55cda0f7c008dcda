import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {applyServerErrors} from '../../../forms/applyServerErrors';
import {createEmailSchema} from '../../../forms/schemas';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSendCode} from '../useSendCode';
import {EmailField} from './EmailField';
import {StepHeading} from './StepHeading';

const schema = object({email: createEmailSchema()});

interface Props {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({defaultEmail, onCodeSent}: Props) {
  const {t} = useTranslation('auth');
  const isOnline = useIsOnline();
  const {sendCode, isSending, isRateLimited, errorMessage} = useSendCode();
  const form = useForm({resolver: yupResolver(schema), defaultValues: {email: defaultEmail}});

  const submitEmail = form.handleSubmit(async ({email}) => {
    if (await sendCode(email, error => applyServerErrors(form, error))) {
      onCodeSent(email);
    }
  });
  const skipSending = form.handleSubmit(({email}) => onCodeSent(email));

  return (
    <>
      <StepHeading title={t('email.title')} description={t('email.description')} />
      <EmailField
        control={form.control}
        autoComplete="email"
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={isSending ? undefined : () => submitEmail()}
      />
      {errorMessage !== undefined && (
        <Banner
          tone="danger"
          message={errorMessage}
          action={isRateLimited ? {label: t('email.enterCode'), onPress: skipSending} : undefined}
        />
      )}
      <Button
        label={t('email.submit')}
        onPress={submitEmail}
        isLoading={isSending}
        isDimmed={!isOnline}
      />
    </>
  );
}
