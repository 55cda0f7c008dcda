import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {FormTextField} from '../../../forms/FormTextField';
import {WebsiteField} from '../../../forms/WebsiteField';
import type {PhotoUpload} from '../../photos/usePhotoUpload';
import {CategoryFields} from '../components/CategoryFields';
import {CoverField} from '../components/CoverField';
import {HostField} from '../components/HostField';
import {TeachersField} from '../components/TeachersField';

interface Props {
  savedEvent?: EventDetail;
  artworkSeed: string;
  coverUpload: PhotoUpload;
}

export function BasicsStep({savedEvent, artworkSeed, coverUpload}: Props) {
  const {t} = useTranslation('eventEditor');
  return (
    <>
      <HostField canChange={savedEvent?.canManageHost ?? true} appliesDefaults={!savedEvent} />
      <FormTextField
        name="title"
        label={t('basics.title')}
        placeholder={t('basics.titlePlaceholder')}
      />
      <CategoryFields />
      <TeachersField />
      <FormTextField
        name="description"
        label={t('basics.description')}
        placeholder={t('basics.descriptionPlaceholder')}
        multiline
      />
      <CoverField artworkSeed={artworkSeed} upload={coverUpload} />
      <WebsiteField />
    </>
  );
}
