import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ProfileKind} from '../../../api/schema';
import {Avatar} from '../../../components/Avatar';
import {IconTile} from '../../../components/IconTile';
import {SectionHeader} from '../../../components/SectionHeader';
import {ChoiceField} from '../../../forms/ChoiceField';
import {FormTextField} from '../../../forms/FormTextField';
import {WebsiteField} from '../../../forms/WebsiteField';
import {mdiImageOutline} from '../../../theme/icons.generated';
import {StylesField} from '../../catalog/StylesField';
import {TEACHER_ROLES} from '../../catalog/teacherRoles';
import {useStyleCatalog} from '../../catalog/useStyleCatalog';
import {PhotoField} from '../../photos/PhotoField';
import type {PhotoUpload} from '../../photos/usePhotoUpload';
import {LocationFields} from '../../venue/LocationFields';
import type {ProfileValues} from '../profileForm';

const PHOTO_SIZE = 72;

interface Props {
  kind: ProfileKind;
  photoUpload: PhotoUpload;
}

export function ProfileFields({kind, photoUpload}: Props) {
  const {t} = useTranslation(['profileEditor', 'common']);
  return (
    <>
      <FormTextField
        name="name"
        label={t(`name.${kind}`)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {kind === 'teacher' && (
        <ChoiceField
          name="role"
          label={t('role')}
          options={TEACHER_ROLES}
          getOptionLabel={role => t(`common:teacherRole.${role}`)}
        />
      )}
      <StylesField />
      <ProfilePhotoField kind={kind} photoUpload={photoUpload} />
      <SectionHeader title={t('sections.location')} />
      <LocationFields />
      <SectionHeader title={t('sections.about')} />
      <FormTextField name="bio" label={t('bio.label')} placeholder={t(`bio.${kind}`)} multiline />
      <WebsiteField />
    </>
  );
}

function ProfilePhotoField({kind, photoUpload}: Props) {
  const {t} = useTranslation('profileEditor');
  const {getAvatarFamily} = useStyleCatalog();
  const {name = '', styles = [], photoUrl = ''} = useWatch<ProfileValues>();
  const {errors} = useFormState<ProfileValues>({name: 'photoUrl'});
  return (
    <PhotoField
      label={t('photo.label')}
      placeholder={t('photo.placeholder')}
      value={photoUrl}
      error={errors.photoUrl?.message}
      upload={photoUpload}
      renderPreview={url =>
        url || name.trim() ? (
          <Avatar
            name={name}
            family={getAvatarFamily({kind, styles})}
            photoUrl={url}
            size={PHOTO_SIZE}
          />
        ) : (
          <IconTile icon={mdiImageOutline} size={PHOTO_SIZE} />
        )
      }
    />
  );
}
