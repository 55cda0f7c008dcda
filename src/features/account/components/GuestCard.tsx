import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {useRequestSignIn} from '../../../hooks/useRequestSignIn';
import {spacing} from '../../../theme/tokens';

export function GuestCard() {
  const {t} = useTranslation('account');
  const requestSignIn = useRequestSignIn();

  return (
    <Card style={styles.card}>
      <Logo size={56} />
      <View style={styles.text}>
        <Text variant="sheetTitle">{t('guest.title')}</Text>
        <Text tone="secondary">{t('guest.description')}</Text>
      </View>
      <Button label={t('guest.signIn')} onPress={requestSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.screen},
  text: {gap: spacing.xs},
});
