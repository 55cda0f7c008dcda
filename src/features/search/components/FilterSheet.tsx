import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {ModalSheet} from '../../../components/ModalSheet';
import {TEACHER_ROLES} from '../../catalog/teacherRoles';
import {SearchAreaField} from '../../location/SearchAreaField';
import {useMatchSummary} from '../useMatchSummary';
import type {SearchState} from '../useSearchState';
import {ChipField} from './ChipField';
import {EventFilterFields} from './EventFilterFields';
import {StyleFilterField} from './StyleFilterField';

interface Props {
  search: SearchState;
  teachers: ProfileCard[];
  hasAppliedFilters: boolean;
  isOpen: boolean;
  onClose: () => void;
}

/** The filters of the current segment. Each change applies at once. */
export function FilterSheet({search, teachers, hasAppliedFilters, isOpen, onClose}: Props) {
  const {t} = useTranslation(['search', 'common']);
  const matchSummary = useMatchSummary(search);
  const {segment, filters, changeFilters, clearFilters} = search;

  return (
    <ModalSheet
      title={t('filters')}
      subtitle={matchSummary}
      action={hasAppliedFilters ? {label: t('clearFilters'), onPress: clearFilters} : undefined}
      footer={<Button label={t(`showResults.${segment}`)} onPress={onClose} />}
      isOpen={isOpen}
      onClose={onClose}
    >
      <StyleFilterField value={filters.styles} onChange={styles => changeFilters({styles})} />
      <SearchAreaField
        label={t('field.location')}
        value={filters.area}
        onChange={area => changeFilters({area})}
      />
      {segment === 'events' && (
        <EventFilterFields filters={filters} teachers={teachers} onChange={changeFilters} />
      )}
      {segment === 'teachers' && (
        <ChipField
          label={t('field.role')}
          options={TEACHER_ROLES}
          getLabel={role => t(`common:teacherRole.${role}`)}
          value={filters.roles}
          onChange={roles => changeFilters({roles})}
        />
      )}
    </ModalSheet>
  );
}
