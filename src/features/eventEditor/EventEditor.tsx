import {useNavigation} from '@react-navigation/native';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../api/schema';
import {FormScreen} from '../../components/FormScreen';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useIsOnline} from '../../hooks/useIsOnline';
import {mdiContentSaveOutline} from '../../theme/icons.generated';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {usePhotoUpload} from '../photos/usePhotoUpload';
import {ConflictBanner} from './components/ConflictBanner';
import {EditorColumns} from './components/EditorColumns';
import {EditorFooter} from './components/EditorFooter';
import {EventPreview} from './components/EventPreview';
import {SavedEventActions} from './components/SavedEventActions';
import {StepHeader} from './components/StepHeader';
import type {EventValues} from './form/eventValues';
import type {Step} from './form/stepFields';
import {useEventForm} from './form/useEventForm';
import {BasicsStep} from './steps/BasicsStep';
import {RegistrationStep} from './steps/RegistrationStep';
import {ReviewStep} from './steps/ReviewStep';
import {WhenStep} from './steps/WhenStep';
import {WhereStep} from './steps/WhereStep';
import {useEditorSteps} from './useEditorSteps';
import {useEventSubmission} from './useEventSubmission';
import {useSavedEvent} from './useSavedEvent';

interface Props {
  defaultValues: EventValues;
  /** Absent for a new event, as is `initialStep`. */
  initialEvent?: EventDetail;
  initialStep?: Step;
  onDraftCreated?: (draftId: string) => void;
}

export function EventEditor({defaultValues, initialEvent, initialStep, onDraftCreated}: Props) {
  const {t} = useTranslation('eventEditor');
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const isOnline = useIsOnline();
  const form = useEventForm(defaultValues);
  const editorSteps = useEditorSteps(form, initialStep);
  const coverUpload = usePhotoUpload(path => form.setValue('coverUrl', path, {shouldDirty: true}));
  const {eventId, savedEvent, conflict, saveValues, acceptTheirChanges} = useSavedEvent(
    form,
    initialEvent,
    onDraftCreated,
  );
  const submission = useEventSubmission({
    form,
    editorSteps,
    coverUpload,
    eventId,
    savedEvent,
    saveValues,
  });
  const {step, isSequential, openStep, openPreviousStep} = editorSteps;
  const isDraft = !savedEvent || savedEvent.status === 'draft';
  const publishedRecurrence = isDraft ? undefined : savedEvent.recurrence;
  const artworkSeed = savedEvent?.seriesId ?? eventId;
  const preview = (
    <EventPreview artworkSeed={artworkSeed} publishedRule={publishedRecurrence?.rule} />
  );

  function goBack() {
    // The footer of a new event has its own Back button.
    if (isSequential || !openPreviousStep()) {
      navigation.goBack();
    }
  }

  const saveDraftButton = isDraft && (
    <IconButton
      icon={mdiContentSaveOutline}
      label={t('saveDraft')}
      isLoading={submission.pendingIntent === 'save'}
      isDimmed={!isOnline}
      onPress={() => submission.submitForm('save')}
    />
  );
  const editTitle = t(isDraft ? 'draftTitle' : 'editTitle');

  return (
    <FormProvider {...form}>
      <FormScreen
        width={isDesktop ? 'wide' : 'narrow'}
        header={
          <ScreenHeader
            title={isSequential ? t('newTitle') : editTitle}
            onBack={goBack}
            actions={step !== 'review' && saveDraftButton}
          />
        }
        footer={
          <EditorFooter editorSteps={editorSteps} submission={submission} isDraft={isDraft} />
        }
        scrollViewRef={editorSteps.scrollViewRef}
      >
        <EditorColumns aside={preview}>
          <StepHeader editorSteps={editorSteps} isDraft={isDraft} />
          {conflict && <ConflictBanner conflict={conflict} onAcceptTheirs={acceptTheirChanges} />}
          {step === 'basics' && (
            <BasicsStep
              savedEvent={savedEvent}
              artworkSeed={artworkSeed}
              coverUpload={coverUpload}
            />
          )}
          {step === 'where' && <WhereStep />}
          {step === 'when' && (
            <WhenStep isDraft={isDraft} publishedRecurrence={publishedRecurrence} />
          )}
          {step === 'registration' && <RegistrationStep />}
          {step === 'review' && (
            <>
              {!isDesktop && preview}
              <ReviewStep
                publishedRecurrence={publishedRecurrence}
                isDraft={isDraft}
                onOpenStep={openStep}
              />
              {savedEvent && (
                <SavedEventActions
                  event={savedEvent}
                  onRemoved={isDraft ? submission.closeDeletedDraft : submission.closeEditor}
                />
              )}
            </>
          )}
        </EditorColumns>
      </FormScreen>
      {submission.scopeSheet}
    </FormProvider>
  );
}
