import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {Session} from '../../api/schema';
import {Banner} from '../../components/Banner';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {usePendingActionRef} from '../../state/PendingActionProvider';
import {selectAccountId, selectIsSignInComplete, sessionStarted} from '../../state/sessionSlice';
import {mdiInformationOutline} from '../../theme/icons.generated';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {LegalLinks} from './components/LegalLinks';
import {NameStep} from './components/NameStep';
import {PendingActionCard} from './components/PendingActionCard';
import {SignInLayout} from './components/SignInLayout';

type Step = 'email' | 'code' | 'name';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const isComplete = useAppSelector(selectIsSignInComplete);
  const isSessionExpired = useAppSelector(selectAccountId) !== null && !user;
  const pendingActionRef = usePendingActionRef();
  const [summary] = useState(() => pendingActionRef.current?.summary);
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>(user ? 'name' : 'email');
  if (step === 'name' && !user) {
    setStep('email');
  }

  useEffect(() => {
    // The sidebar can cover this screen with others, and `goBack` always closes the top one.
    if (isComplete && isFocused) {
      navigation.goBack();
    }
  }, [isComplete, isFocused, navigation]);

  useEffect(
    () => () => {
      pendingActionRef.current?.onSignInClosed();
      pendingActionRef.current = null;
    },
    [pendingActionRef],
  );

  useHardwareBack(Platform.OS === 'android' && step === 'code', () => {
    setStep('email');
    return true;
  });

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setStep('code');
  }

  function startSession(session: Session) {
    dispatch(sessionStarted(session));
    if (!session.user.displayName) {
      setStep('name');
    }
  }

  return (
    <SignInLayout onBack={step === 'code' ? () => setStep('email') : navigation.goBack}>
      {step === 'email' && isSessionExpired && (
        <Banner icon={mdiInformationOutline} message={t('sessionExpired')} />
      )}
      {step === 'email' && <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />}
      {step === 'code' && (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} onVerified={startSession} />
      )}
      {step === 'name' && <NameStep />}
      {summary && <PendingActionCard {...summary} />}
      {step === 'email' && (
        <LegalLinks
          onOpenTerms={() => navigation.navigate('Terms')}
          onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
      )}
    </SignInLayout>
  );
}
