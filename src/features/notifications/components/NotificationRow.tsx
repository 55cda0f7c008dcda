import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Notification} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {CARD_PADDING} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radius, spacing} from '../../../theme/tokens';
import {KIND_APPEARANCES} from '../kindAppearances';

interface Props {
  notification: Notification;
  timeLabel: string;
  onPress: () => void;
}

export function NotificationRow({notification, timeLabel, onPress}: Props) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const {kind, title, body, isLastMinute, readAt} = notification;
  const labelParts = [
    !readAt && t('unread'),
    title,
    body,
    timeLabel,
    isLastMinute && t('lastMinute'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...KIND_APPEARANCES[kind]} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={[styles.dot, !readAt && styles.unreadDot]} />
        </View>
        <Text tone={readAt ? 'secondary' : 'default'} style={styles.body}>
          {body}
        </Text>
        <View style={styles.details}>
          <Text variant="secondary">{timeLabel}</Text>
          {isLastMinute && <Badge tone="warning" label={t('lastMinute')} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md, padding: CARD_PADDING, borderRadius: radius.card},
    content: {flex: 1, gap: 2},
    heading: {flexDirection: 'row', gap: spacing.sm},
    title: {flex: 1},
    dot: {width: 9, height: 9, marginTop: spacing.xs, borderRadius: radius.pill},
    unreadDot: {backgroundColor: colors.accent},
    body: {fontSize: 14, lineHeight: 20},
    details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
  }),
);
