import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SEARCH_LENGTH} from '../../../api/limits';
import type {Place} from '../../../api/schema';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import type {Coordinates} from '../../../services/types';
import {mdiMapMarkerOutline} from '../../../theme/icons.generated';
import {useListPlacesQuery} from '../api';
import {PickerResults} from './PickerResults';

export interface CityOptionsProps {
  onSelect: (place: Place) => void;
  /** Cities close to this position rank higher. */
  near?: Coordinates | null;
}

export function CityOptions({onSelect, near}: CityOptionsProps) {
  const {t} = useTranslation('catalog');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  // With a position and no text the server would suggest the nearest villages, not large cities.
  const query = useListPlacesQuery(
    debouncedText ? {q: debouncedText, lat: near?.lat, lng: near?.lng} : {},
  );
  const places = query.data ?? [];

  return (
    <>
      <SearchField
        autoFocus
        label={t('cities.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PickerResults query={query} isEmpty={places.length === 0} emptyMessage={t('cities.empty')}>
        <ListGroup>
          {places.map(place => (
            <ListRow
              key={`${place.name},${place.lat},${place.lng}`}
              aria-label={`${place.name}, ${place.countryCode}`}
              leading={<Icon path={mdiMapMarkerOutline} size={20} tone="secondary" />}
              title={place.name}
              trailing={<Badge label={place.countryCode} />}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
      </PickerResults>
    </>
  );
}
