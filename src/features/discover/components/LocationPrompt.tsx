import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radius, spacing} from '../../../theme/tokens';
import {OriginChips} from '../../location/OriginChips';
import {useSavedArea} from '../../location/useSavedArea';

export function LocationPrompt() {
  const {t} = useTranslation('discover');
  const styles = useStyles();
  const navigation = useNavigation();
  const {area, setArea} = useSavedArea();

  return (
    <View style={styles.prompt}>
      <View style={styles.text}>
        <Text variant="cardTitle">{t('location.title')}</Text>
        <Text variant="secondary">{t('location.message')}</Text>
      </View>
      <View style={styles.chips}>
        <OriginChips
          value={area.origin}
          onChange={origin => setArea({...area, origin})}
          onOpenCityPicker={() => navigation.navigate('DiscoverCity')}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({fills}) =>
  StyleSheet.create({
    prompt: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      marginBottom: spacing.md,
      padding: CARD_PADDING,
      borderRadius: radius.card,
      backgroundColor: fills.accent,
    },
    text: {flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: 2},
    chips: {maxWidth: '100%'},
  }),
);
