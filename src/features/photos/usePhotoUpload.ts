import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../api/errorMessages';
import {useToast} from '../../components/useToast';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useServices} from '../../services/ServicesProvider';
import type {PickedPhoto} from '../../services/types';
import {useUploadPhotoMutation} from './api';

const MAX_MEGABYTES = 15;
const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;

/**
 * The state of a PhotoField. The form owns it, so that an upload outlives the step that shows the
 * field. `onChange` receives the uploaded photo's path, or '' when the photo is removed.
 */
export function usePhotoUpload(onChange: (path: string) => void) {
  const {t} = useTranslation('photos');
  const {photoPicker} = useServices();
  const ensureOnline = useEnsureOnline();
  const runGuardedAction = useGuardedAction();
  const showToast = useToast();
  const [sendPhoto] = useUploadPhotoMutation();
  const [progress, setProgress] = useState<{previewUri: string; fraction: number}>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function uploadPhoto(file: PickedPhoto) {
    if ((file.byteCount ?? 0) > MAX_BYTE_COUNT) {
      setErrorMessage(t('tooLarge', {limit: MAX_MEGABYTES}));
      return;
    }
    const onProgress = (fraction: number) =>
      setProgress(current => current && {...current, fraction});
    setErrorMessage(undefined);
    setProgress({previewUri: file.previewUri, fraction: 0});
    await runGuardedAction(
      async () => {
        const photo = await sendPhoto({file, onProgress}).unwrap();
        onChange(photo.url);
      },
      {onError: error => setErrorMessage(getErrorMessage(error))},
    );
    setProgress(undefined);
  }

  async function choosePhoto() {
    if (!ensureOnline()) {
      return;
    }
    const file = await photoPicker.pickPhoto().catch(() => setErrorMessage(t('pickerFailed')));
    if (file) {
      await uploadPhoto(file);
    }
  }

  function removePhoto() {
    setErrorMessage(undefined);
    onChange('');
  }

  /** Returns whether the form can be saved, with a toast while an upload is running. */
  function ensureUploaded(): boolean {
    if (progress) {
      showToast({message: t('stillUploading')});
    }
    return !progress;
  }

  return {progress, errorMessage, choosePhoto, removePhoto, ensureUploaded};
}
