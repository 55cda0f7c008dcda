import {useTranslation} from 'react-i18next';
import type {EventDetail, EventLevel, EventType} from '../../../api/schema';
import {FormTextField} from '../../../components/FormTextField';
import type {PhotoUpload} from '../../photos/usePhotoUpload';
import {ChoiceField} from '../../profileEditor/components/ChoiceField';
import {StylesField} from '../../profileEditor/components/StylesField';
import {WebsiteField} from '../../profileEditor/components/WebsiteField';
import {CoverField} from '../components/CoverField';
import {HostField} from '../components/HostField';
import {TeachersField} from '../components/TeachersField';

const EVENT_TYPES: EventType[] = ['class', 'workshop', 'social', 'festival', 'performance'];
const EVENT_LEVELS: EventLevel[] = ['all', 'beginner', 'intermediate', 'advanced'];

interface Props {
  savedEvent?: EventDetail;
  artworkSeed: string;
  coverUpload: PhotoUpload;
}

export function BasicsStep({savedEvent, artworkSeed, coverUpload}: Props) {
  const {t} = useTranslation(['eventEditor', 'common']);
  return (
    <>
      <HostField canChange={savedEvent?.canManageHost ?? true} appliesDefaults={!savedEvent} />
      <FormTextField
        name="title"
        label={t('basics.title')}
        placeholder={t('basics.titlePlaceholder')}
      />
      <ChoiceField
        name="type"
        label={t('basics.type')}
        options={EVENT_TYPES}
        getOptionLabel={type => t(`common:eventType.${type}`)}
      />
      <StylesField />
      <ChoiceField
        name="level"
        label={t('basics.level')}
        options={EVENT_LEVELS}
        getOptionLabel={level => t(`common:level.${level}`)}
      />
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
