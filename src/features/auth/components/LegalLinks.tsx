import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';

interface Props {
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

export function LegalLinks({onOpenTerms, onOpenPrivacy}: Props) {
  const {t} = useTranslation('auth');
  return (
    <View>
      <Text variant="secondary" align="center">
        {t('email.agreement')}
      </Text>
      <View style={styles.links}>
        <Button variant="link" label={t('email.terms')} onPress={onOpenTerms} />
        <Button variant="link" label={t('email.privacy')} onPress={onOpenPrivacy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xl},
});
