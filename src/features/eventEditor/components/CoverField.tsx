import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Artwork} from '../../../components/Artwork';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {PhotoField} from '../../photos/PhotoField';
import type {PhotoUpload} from '../../photos/usePhotoUpload';
import type {EventValues} from '../form/eventValues';

export function CoverField({artworkSeed, upload}: {artworkSeed: string; upload: PhotoUpload}) {
  const {t} = useTranslation('eventEditor');
  const {field, fieldState} = useController<EventValues, 'coverUrl'>({name: 'coverUrl'});
  const styles = useWatch<EventValues, 'styles'>({name: 'styles'});
  const family = useStyleCatalog().getFamily(styles);

  return (
    <PhotoField
      label={t('basics.cover')}
      placeholder={t('basics.coverPlaceholder')}
      value={field.value}
      error={fieldState.error?.message}
      upload={upload}
      renderPreview={url => <Artwork seed={artworkSeed} family={family} photoUrl={url} size={80} />}
    />
  );
}
