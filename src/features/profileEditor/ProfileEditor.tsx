import {yupResolver} from '@hookform/resolvers/yup';
import {StackActions, useNavigation} from '@react-navigation/native';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ProfileKind} from '../../api/schema';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/useToast';
import {applyServerErrors} from '../../forms/applyServerErrors';
import {isOpenedFromDetail} from '../../forms/isOpenedFromDetail';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useIsOnline} from '../../hooks/useIsOnline';
import {mdiCheck} from '../../theme/icons.generated';
import {usePhotoUpload} from '../photos/usePhotoUpload';
import {DeleteProfileButton} from './components/DeleteProfileButton';
import {ProfileFields} from './components/ProfileFields';
import {profileSchema, toProfileInput, type ProfileValues} from './profileForm';
import {useSaveProfile} from './useSaveProfile';

interface Props {
  title: string;
  kind: ProfileKind;
  /** Absent for a new profile. */
  profileId?: string;
  defaultValues: ProfileValues;
}

export function ProfileEditor({title, kind, profileId, defaultValues}: Props) {
  const {t} = useTranslation(['profileEditor', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const runGuardedAction = useGuardedAction();
  const saveProfile = useSaveProfile(kind, profileId);
  const form = useForm<ProfileValues>({resolver: yupResolver(profileSchema), defaultValues});
  const {isDirty, isSubmitting} = form.formState;
  const photoUpload = usePhotoUpload(path => form.setValue('photoUrl', path, {shouldDirty: true}));
  const {allowLeaving} = useDiscardGuard(isDirty || photoUpload.progress !== undefined);

  function closeEditor(message: string, screenCount = 1) {
    showToast({message, icon: mdiCheck});
    allowLeaving();
    navigation.dispatch(StackActions.pop(screenCount));
  }

  function closeDeletedProfile(id: string) {
    closeEditor(t('deletion.done'), isOpenedFromDetail(navigation.getState(), id) ? 2 : 1);
  }

  function showSaveError(error: unknown) {
    if (!applyServerErrors(form, error)) {
      showErrorToast(error);
    }
  }

  async function submitValues(values: ProfileValues) {
    const isSaved =
      photoUpload.ensureUploaded() &&
      (await runGuardedAction(() => saveProfile(toProfileInput(kind, values)), {
        onError: showSaveError,
      }));
    if (isSaved) {
      closeEditor(t(profileId ? 'saved' : 'created'));
    }
  }

  const footer = (
    <ActionBar>
      <Button
        label={profileId ? t('common:save') : t('create')}
        isLoading={isSubmitting}
        isDimmed={!isOnline}
        onPress={form.handleSubmit(submitValues)}
      />
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ScreenHeader title={title} onBack={navigation.goBack} />}
        footer={footer}
      >
        <ProfileFields kind={kind} photoUpload={photoUpload} />
        {profileId ? (
          <DeleteProfileButton
            kind={kind}
            id={profileId}
            onDeleted={() => closeDeletedProfile(profileId)}
          />
        ) : null}
      </FormScreen>
    </FormProvider>
  );
}
