import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EventCard, EventDetail} from '../../../api/schema';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {radius, sizes, spacing} from '../../../theme/tokens';
import type {TextVariant} from '../../../theme/typography';
import {FollowButton} from '../../follows/FollowButton';
import {FollowStar} from '../../follows/FollowStar';
import {RegistrationButton} from '../../registrations/components/RegistrationButton';
import {getActiveRegistration} from '../../registrations/registrationState';
import {getEventFollowTarget} from '../getEventFollowTarget';
import {useIsPriceBesideAction} from '../pricePlacement';

interface Props {
  event: EventCard;
  detail?: EventDetail;
}

function isFollowMainAction(detail?: EventDetail): boolean {
  return detail?.registrationState === 'not_offered' && !getActiveRegistration(detail);
}

function MainAction({event, detail}: Props) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();

  if (event.status === 'draft') {
    const openEditor = () => navigation.navigate('EditEvent', {eventId: event.id});
    return <Button label={t('editDraft')} onPress={openEditor} />;
  }
  if (!detail) {
    return <Skeleton height={sizes.button} borderRadius={radius.button} />;
  }
  if (isFollowMainAction(detail)) {
    return <FollowButton {...getEventFollowTarget(event)} />;
  }
  return <RegistrationButton event={detail} />;
}

function SecondaryAction({event, detail}: Props) {
  if (event.status === 'draft' || isFollowMainAction(detail)) {
    return null;
  }
  return <FollowStar {...getEventFollowTarget(event)} variant="square" />;
}

function ShortPrice({priceText, variant}: {priceText: string; variant: TextVariant}) {
  const {t} = useTranslation('events');
  const isBesideAction = useIsPriceBesideAction(priceText);

  if (!isBesideAction) {
    return null;
  }
  return (
    <View style={styles.price}>
      <Text variant={variant}>{priceText}</Text>
      <Text variant="secondary">{t('price')}</Text>
    </View>
  );
}

/** The price, the follow star and the main action, fixed at the bottom of a phone screen. */
export function EventActionBar(props: Props) {
  return (
    <ActionBar
      leading={
        <>
          <ShortPrice priceText={props.event.priceText} variant="cardTitle" />
          <SecondaryAction {...props} />
        </>
      }
    >
      <MainAction {...props} />
    </ActionBar>
  );
}

/** The content of EventActionBar, for the side column on desktop. */
export function EventActionCard(props: Props) {
  return (
    <Card style={styles.card}>
      <ShortPrice priceText={props.event.priceText} variant="sheetTitle" />
      <View style={styles.buttons}>
        <View style={styles.mainAction}>
          <MainAction {...props} />
        </View>
        <SecondaryAction {...props} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  price: {minWidth: sizes.button},
  card: {gap: spacing.md},
  buttons: {flexDirection: 'row', gap: spacing.md},
  mainAction: {flex: 1},
});
