import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import type {EventCard} from '../../../api/schema';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {useAnimatedProgress} from '../../../theme/motion';
import {radius, spacing} from '../../../theme/tokens';
import {useAppTheme} from '../../../theme/useAppTheme';
import {EventThumbnail} from '../../events/components/EventThumbnail';
import {STATUS_APPEARANCES} from '../statusAppearances';
import type {RegistrationOutcome} from '../useRegistrationOutcome';

type Props = RegistrationOutcome & {event: EventCard};

export function RegistrationResult({event, status, title, summary}: Props) {
  const {t} = useTranslation('registrations');
  const styles = useStyles();
  const {tones} = useAppTheme();
  const {icon, tone} = STATUS_APPEARANCES[status];
  const {progress: scale} = useAnimatedProgress(1, {initialValue: 0});

  return (
    <View style={styles.result}>
      <View>
        <View style={styles.artwork}>
          <EventThumbnail event={event} size={104} borderRadius={radius.sheet} />
        </View>
        <Animated.View
          style={[styles.statusIcon, {backgroundColor: tones[tone], transform: [{scale}]}]}
        >
          <Icon path={icon} size={26} tone="inverse" />
        </Animated.View>
      </View>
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

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    result: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingTop: spacing.lg,
      paddingBottom: spacing.xs,
    },
    artwork: {transform: [{rotate: '-6deg'}]},
    statusIcon: {
      position: 'absolute',
      right: -spacing.screen,
      bottom: -spacing.md,
      padding: 7,
      borderRadius: radius.pill,
      borderWidth: 4,
      borderColor: colors.background,
    },
    title: {marginTop: spacing.screen},
  }),
);
