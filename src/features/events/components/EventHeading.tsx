import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventCard, ProfileCard} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {mdiRepeat} from '../../../theme/icons.generated';
import {sizes, spacing} from '../../../theme/tokens';
import {typography} from '../../../theme/typography';
import {useProfileLink} from '../../catalog/useProfileLink';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {EVENT_TYPE_ICONS} from '../eventTypes';

const LONG_TITLE_LENGTH = 60;

function HostLink({host}: {host: ProfileCard}) {
  const {t} = useTranslation('events');
  const {openProfile} = useProfileLink(host);

  return (
    <Touchable role="link" onPress={openProfile} style={styles.hostLink}>
      <Text tone="secondary">
        {`${t('hostedBy')} `}
        <Text variant="bodyStrong" tone="accent">
          {host.name}
        </Text>
      </Text>
    </Touchable>
  );
}

export function EventHeading({event, host}: {event: EventCard; host?: ProfileCard}) {
  const {t} = useTranslation();
  const {getStyleName} = useStyleCatalog();

  return (
    <View>
      <View style={styles.badges}>
        <Badge
          tone="accent"
          icon={EVENT_TYPE_ICONS[event.type]}
          label={t(`eventType.${event.type}`)}
        />
        <Badge label={t(`level.${event.level}`)} />
        {event.styles.map(slug => (
          <Badge key={slug} label={getStyleName(slug)} />
        ))}
        {event.seriesRule && (
          <Badge icon={mdiRepeat} label={t(`recurrenceRule.${event.seriesRule}`)} />
        )}
      </View>
      <Text
        role="heading"
        variant={event.title.length > LONG_TITLE_LENGTH ? 'sheetTitle' : 'detailTitle'}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {event.title}
      </Text>
      <View style={styles.host}>{host && <HostLink host={host} />}</View>
    </View>
  );
}

const HOST_LINK_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  title: {marginTop: spacing.md, marginBottom: 2},
  // The line is reserved, so that the content does not move when the host arrives.
  host: {minHeight: typography.body.lineHeight},
  hostLink: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: HOST_LINK_PADDING,
    marginVertical: -HOST_LINK_PADDING,
  },
});
