import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {useAppSelector} from '../state/hooks';
import {selectAccountId} from '../state/sessionSlice';

interface Props {
  /** What a guest sees, usually a SignInPrompt. */
  fallback: ReactNode;
  children: ReactNode;
}

/**
 * While the session is expired, `children` are hidden but stay mounted without a current user, so
 * that a form keeps its values. They remount for another account.
 */
export function SignedInOnly({fallback, children}: Props) {
  const user = useCurrentUser();
  const accountId = useAppSelector(selectAccountId);
  return (
    <>
      {!user && fallback}
      {accountId !== null && (
        <View key={accountId} style={user ? styles.content : styles.hidden}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  hidden: {display: 'none'},
});
