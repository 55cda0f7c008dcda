import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {getFieldErrorMessage} from '../../../api/errorMessages';
import {MAX_SEARCH_LENGTH} from '../../../api/limits';
import {flattenPages} from '../../../api/pagination';
import type {ProfileCard} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {CARD_PADDING} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {ModalSheet} from '../../../components/ModalSheet';
import {QueryErrorState} from '../../../components/QueryErrorState';
import {SearchField} from '../../../components/SearchField';
import {Spinner} from '../../../components/Spinner';
import {useToast} from '../../../components/useToast';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import type {Coordinates} from '../../../services/types';
import {mdiCheckboxBlankOutline, mdiCheckboxMarked} from '../../../theme/icons.generated';
import {spacing} from '../../../theme/tokens';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useSearchProfilesInfiniteQuery} from '../api';

interface ListProps {
  value: ProfileCard[];
  onChange: (teachers: ProfileCard[]) => void;
  /** A selected teacher that cannot be deselected. */
  lockedId?: string;
  /** A selection beyond this count is refused with a toast. */
  maxCount?: number;
  /** Lists the nearest teachers first. */
  origin?: Coordinates | null;
}

interface Props extends ListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A sheet that searches teachers. Each press calls `onChange` at once. */
export function TeacherPicker({isOpen, onClose, ...listProps}: Props) {
  const {t} = useTranslation();
  return (
    <ModalSheet
      title={t('profileKindPlural.teacher')}
      isOpen={isOpen}
      onClose={onClose}
      hasOwnList
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <TeacherList {...listProps} />
    </ModalSheet>
  );
}

function TeacherList({value, onChange, lockedId, maxCount = Infinity, origin}: ListProps) {
  const {t} = useTranslation(['profiles', 'common']);
  const showToast = useToast();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim()) || undefined;
  const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useSearchProfilesInfiniteQuery({kind: 'teacher', q, lat: origin?.lat, lng: origin?.lng});
  const removableTeachers = value.filter(({id}) => id !== lockedId);

  function toggleTeacher(teacher: ProfileCard) {
    const otherTeachers = value.filter(({id}) => id !== teacher.id);
    if (otherTeachers.length < value.length) {
      onChange(otherTeachers);
    } else if (value.length < maxCount) {
      onChange([...value, teacher]);
    } else {
      showToast({message: getFieldErrorMessage({code: 'too_many', limit: maxCount})});
    }
  }

  function renderTeacher({item: teacher}: {item: ProfileCard}) {
    const isSelected = value.some(({id}) => id === teacher.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        disabled={teacher.id === lockedId}
        title={teacher.name}
        subtitle={`${t(`common:teacherRole.${teacher.role ?? 'teacher'}`)} · ${teacher.city}`}
        leading={<ProfileAvatar profile={teacher} />}
        trailing={
          <Icon
            path={isSelected ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
            tone={isSelected && teacher.id !== lockedId ? 'accent' : 'secondary'}
          />
        }
        onPress={() => toggleTeacher(teacher)}
      />
    );
  }

  function renderPlaceholder() {
    if (error) {
      return <QueryErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
    }
    if (isFetching) {
      return <Spinner style={styles.spinner} />;
    }
    return <EmptyState title={t('picker.empty')} description={t('picker.emptyHint')} />;
  }

  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <FlatList
        data={error ? [] : flattenPages(data)}
        renderItem={renderTeacher}
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={() => hasNextPage && fetchNextPage()}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
      {removableTeachers.length > 0 && (
        <ChipRow isScrollable style={styles.selection}>
          {removableTeachers.map(teacher => (
            <Chip
              key={teacher.id}
              label={teacher.name}
              isRemovable
              onPress={() => toggleTeacher(teacher)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -CARD_PADDING},
  selection: {marginBottom: spacing.sm},
  spinner: {padding: spacing.xxl},
});
