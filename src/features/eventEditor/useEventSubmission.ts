import {StackActions, useNavigation, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {EventDetail} from '../../api/schema';
import {useConfirm} from '../../components/useConfirm';
import {useToast} from '../../components/useToast';
import {isOpenedFromDetail} from '../../forms/isOpenedFromDetail';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useEnsureOnline} from '../../hooks/useEnsureOnline';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {mdiCheck} from '../../theme/icons.generated';
import type {PhotoUpload} from '../photos/usePhotoUpload';
import {usePublishEvent} from './actions/usePublishEvent';
import {useScopePrompt} from './actions/useScopePrompt';
import {applySaveError} from './form/applySaveError';
import {hasNotifiedChange} from './form/eventInput';
import {eventSchema} from './form/eventSchema';
import type {EventValues} from './form/eventValues';
import {isBeforeToday} from './form/schedule';
import {listInvalidFields} from './form/stepFields';
import {replaceValues, type EventForm} from './form/useEventForm';
import type {EditorSteps} from './useEditorSteps';
import type {useSavedEvent} from './useSavedEvent';

type Intent = 'save' | 'publish';

interface Options extends Pick<
  ReturnType<typeof useSavedEvent>,
  'eventId' | 'savedEvent' | 'saveValues'
> {
  form: EventForm;
  editorSteps: EditorSteps;
  coverUpload: PhotoUpload;
}

export type EventSubmission = ReturnType<typeof useEventSubmission>;

/** What Save and Publish do: validate, confirm, write, report the result and leave. */
export function useEventSubmission({
  form,
  editorSteps,
  coverUpload,
  eventId,
  savedEvent,
  saveValues,
}: Options) {
  const {t} = useTranslation(['eventEditor', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const ensureOnline = useEnsureOnline();
  const runGuardedAction = useGuardedAction();
  const {publishEvent} = usePublishEvent();
  const {requestScope, scopeSheet} = useScopePrompt();
  const {isDirty} = form.formState;
  const {allowLeaving} = useDiscardGuard(isDirty || coverUpload.progress !== undefined);
  const [pendingIntent, setPendingIntent] = useState<Intent>();

  const hasDetailBeneath = () => isOpenedFromDetail(navigation.getState(), eventId);

  function closeEditor(action: NavigationAction = StackActions.pop()) {
    allowLeaving();
    navigation.dispatch(action);
  }

  function closeDeletedDraft() {
    closeEditor(StackActions.pop(hasDetailBeneath() ? 2 : 1));
  }

  function showEvent() {
    closeEditor(
      hasDetailBeneath() ? StackActions.pop() : StackActions.replace('EventDetail', {eventId}),
    );
  }

  function showError(error: unknown) {
    applySaveError(form, error);
    if (listInvalidFields(form).length > 0) {
      editorSteps.focusFirstError();
    } else if (hasErrorCode(error, 'version_conflict')) {
      void editorSteps.openStep('review');
    } else {
      showErrorToast(error);
    }
  }

  /** A copy keeps the dates of its source, and publishing cannot be undone. */
  function confirmPastStart() {
    return confirm({
      title: t('pastStart.title'),
      message: t('pastStart.message'),
      confirmLabel: t('pastStart.confirm'),
      cancelLabel: t('pastStart.changeDate'),
      isDestructive: true,
    });
  }

  async function submitDraft(values: EventValues, intent: Intent) {
    if (intent === 'publish' && isBeforeToday(values.startAt) && !(await confirmPastStart())) {
      await editorSteps.openStep('when');
      return;
    }
    // The date preview shows a draft series as a whole, so a draft edit applies to all of it.
    const isSaved =
      (savedEvent !== undefined && !isDirty) ||
      (await runGuardedAction(() => saveValues(values, 'following'), {onError: showError}));
    if (isSaved && intent === 'save') {
      showToast({message: t('draftSaved'), icon: mdiCheck});
    } else if (isSaved && (await publishEvent({id: eventId}, {onError: showError}))) {
      showEvent();
    }
  }

  async function submitChanges(values: EventValues, event: EventDetail) {
    if (!isDirty) {
      showToast({message: t('changes.none')});
      return;
    }
    const showsAudience = hasNotifiedChange(values, event);
    const scope = await requestScope({
      event,
      showsAudience,
      title: t('changes.title'),
      message: showsAudience ? undefined : t('changes.silent'),
      confirmLabel: t('common:save'),
      cancelLabel: t('common:discard.cancel'),
    });
    if (scope && (await runGuardedAction(() => saveValues(values, scope), {onError: showError}))) {
      showToast({message: t('changes.done'), icon: mdiCheck});
      closeEditor();
    }
  }

  async function submitForm(intent: Intent) {
    if (pendingIntent || !ensureOnline() || !coverUpload.ensureUploaded()) {
      return;
    }
    if (!(await form.trigger())) {
      editorSteps.focusFirstError();
      return;
    }
    // Casting trims text. The form takes the result, or the spaces would remain as an unsaved edit.
    const values = eventSchema.cast(form.getValues());
    replaceValues(form, values);
    setPendingIntent(intent);
    if (savedEvent && savedEvent.status !== 'draft') {
      await submitChanges(values, savedEvent);
    } else {
      await submitDraft(values, intent);
    }
    setPendingIntent(undefined);
  }

  return {submitForm, pendingIntent, closeEditor, closeDeletedDraft, scopeSheet};
}
