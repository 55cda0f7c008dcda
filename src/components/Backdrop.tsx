import {useTranslation} from 'react-i18next';
import {Animated, Pressable, StyleSheet} from 'react-native';
import {useIsWithinDoubleTap} from '../hooks/useIsWithinDoubleTap';
import {createThemedStyles} from '../theme/createThemedStyles';

interface Props {
  opacity: Animated.Value;
  /** Exposes the backdrop as the Close button of a layer that has no other. */
  isAccessible?: boolean;
  onPress: () => void;
}

export function Backdrop({opacity, isAccessible = false, onPress}: Props) {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const isWithinDoubleTap = useIsWithinDoubleTap();

  return (
    <Animated.View aria-hidden={!isAccessible} style={[styles.backdrop, {opacity}]}>
      <Pressable
        role="button"
        aria-label={t('close')}
        tabIndex={isAccessible ? 0 : -1}
        disabled={isWithinDoubleTap}
        onPress={() => onPress()}
        style={styles.button}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
    button: {flex: 1, cursor: 'auto', outlineOffset: -2},
  }),
);
