import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {mdiCheck} from '../theme/icons.generated';
import {radius, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  /** The name of each step, for its accessibility label. */
  labels: readonly string[];
  currentIndex: number;
  /** Later steps cannot be pressed. Defaults to `currentIndex`. */
  lastEnabledIndex?: number;
  onSelect: (index: number) => void;
}

export function StepIndicator({
  labels,
  currentIndex,
  lastEnabledIndex = currentIndex,
  onSelect,
}: Props) {
  const {t} = useTranslation('components');
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.row}>
      {labels.map((label, index) => {
        const isReached = index <= currentIndex;
        return (
          <Fragment key={label}>
            {index > 0 && <View style={[styles.connector, isReached && styles.reached]} />}
            <Touchable
              role="tab"
              aria-label={t('step', {number: index + 1, total: labels.length, label})}
              aria-selected={index === currentIndex}
              disabled={index > lastEnabledIndex}
              onPress={() => onSelect(index)}
              style={styles.touchTarget}
            >
              <View style={[styles.step, isReached && styles.reached]}>
                {index < currentIndex ? (
                  <Icon path={mdiCheck} size={18} tone="onPrimary" />
                ) : (
                  <Text
                    variant="cardTitle"
                    maxFontSizeMultiplier={1.4}
                    tone={isReached ? 'onPrimary' : 'secondary'}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm},
    touchTarget: {padding: spacing.xs},
    step: {
      minWidth: 36,
      minHeight: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.thumbnail,
      backgroundColor: colors.surfaceRaised,
    },
    connector: {
      flex: 1,
      height: 2,
      marginHorizontal: -spacing.xs,
      backgroundColor: colors.surfaceRaised,
    },
    reached: {backgroundColor: colors.primary},
  }),
);
