import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/tokens';
import {STATUS_APPEARANCES} from '../statusAppearances';
import type {RegistrationOutcome} from '../useRegistrationOutcome';

export function RegistrationResult({status, title, summary}: RegistrationOutcome) {
  const {t} = useTranslation('registrations');

  return (
    <View style={styles.result}>
      <IconTile {...STATUS_APPEARANCES[status]} size={72} />
      <Text role="alert" variant="detailTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyStrong" align="center">
        {summary}
      </Text>
      <Text tone="secondary" align="center">
        {t(`statusMessage.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: {marginTop: spacing.sm},
});
