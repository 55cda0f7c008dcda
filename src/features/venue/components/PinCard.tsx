import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CARD_PADDING} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useExternalLinks} from '../../../hooks/useExternalLinks';
import type {Coordinates, MapTarget} from '../../../services/types';
import {
  mdiMapMarkerCheckOutline,
  mdiMapMarkerPlusOutline,
  mdiOpenInNew,
} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';

interface Props {
  pin: Coordinates | null;
  /** What the map link opens for dancers; absent until a city is chosen. */
  mapTarget?: MapTarget;
  onEdit: () => void;
  onRemove: () => void;
}

export function PinCard({pin, mapTarget, onEdit, onRemove}: Props) {
  const {t} = useTranslation('venue');
  const {openMap} = useExternalLinks();

  return (
    <FormField label={t('pin.optionalLabel')}>
      <ListGroup>
        <ListRow
          icon={pin ? mdiMapMarkerCheckOutline : mdiMapMarkerPlusOutline}
          iconTone={pin ? 'success' : 'secondary'}
          title={t(pin ? 'pin.isSet' : 'pin.add')}
          subtitle={pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : t('pin.absentHint')}
          hasChevron
          onPress={onEdit}
        />
        {mapTarget && (
          <View style={styles.actions}>
            <Button
              variant="link"
              icon={mdiOpenInNew}
              label={t('checkInMaps')}
              onPress={() => openMap(mapTarget)}
            />
            {pin && (
              <Button variant="link" tone="danger" label={t('pin.remove')} onPress={onRemove} />
            )}
          </View>
        )}
      </ListGroup>
    </FormField>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: CARD_PADDING,
  },
});
