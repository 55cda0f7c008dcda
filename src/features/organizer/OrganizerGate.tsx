import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {SignedInOnly} from '../../components/SignedInOnly';
import {SignInPrompt} from '../../components/SignInPrompt';
import {EditorPlaceholder} from '../../forms/EditorPlaceholder';

/** Asks a guest to sign in instead of showing a screen of the organizer area. */
export function OrganizerGate({children}: PropsWithChildren) {
  const {t} = useTranslation('organizer');
  const fallback = (
    <EditorPlaceholder>
      <SignInPrompt title={t('signedOut.title')} description={t('signedOut.description')} />
    </EditorPlaceholder>
  );
  return <SignedInOnly fallback={fallback}>{children}</SignedInOnly>;
}
