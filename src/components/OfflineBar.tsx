import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {mdiCloudOffOutline} from '../theme/icons.generated';
import {spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  /** Shown after "Offline", for example the time at which the data was saved. */
  detail?: string;
}

export function OfflineBar({detail}: Props) {
  const {t} = useTranslation('components');
  const styles = useStyles();

  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon path={mdiCloudOffOutline} size={16} tone="inverse" />
      <Text variant="label" tone="inverse">
        {t('offline')}
      </Text>
      {detail ? (
        <Text variant="secondary" tone="inverse">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: 10,
      paddingHorizontal: spacing.screen,
      paddingVertical: 7,
      backgroundColor: colors.inverseSurface,
    },
  }),
);
