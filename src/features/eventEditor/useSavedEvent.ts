import {useState} from 'react';
import {hasErrorCode} from '../../api/apiError';
import type {EventDetail, SeriesScope} from '../../api/schema';
import {useClientId} from '../../forms/useClientId';
import {eventsApi} from '../events/api';
import {useCreateEventMutation, useUpdateEventMutation} from './api';
import {toEventInput, toEventUpdate} from './form/eventInput';
import {toEventValues, type EventValues} from './form/eventValues';
import {copyGroups, listChangedGroups, type MergeResult} from './form/mergeValues';
import {rebaseForm, replaceValues, type EventForm} from './form/useEventForm';

/** Tracks the stored version that the form is based on, and writes the form to the server. */
export function useSavedEvent(
  form: EventForm,
  initialEvent?: EventDetail,
  onDraftCreated?: (draftId: string) => void,
) {
  const [savedEvent, setSavedEvent] = useState(initialEvent);
  const [conflict, setConflict] = useState<MergeResult>();
  const {clientId, recordAttempt} = useClientId();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [fetchEvent] = eventsApi.useLazyGetEventQuery();

  function sendUpdate(event: EventDetail, values: EventValues, scope: SeriesScope) {
    return updateEvent({id: event.id, scope, body: toEventUpdate(values, event)}).unwrap();
  }

  async function createDraft(values: EventValues): Promise<EventDetail> {
    const input = toEventInput(values);
    const {hasInputChanged} = recordAttempt(input);
    const draft = await createEvent({...input, id: clientId}).unwrap();
    onDraftCreated?.(draft.id);
    return hasInputChanged ? sendUpdate(draft, values, 'following') : draft;
  }

  /** On a version conflict, merges the latest version into the form and still rejects. */
  async function updateOrMerge(event: EventDetail, values: EventValues, scope: SeriesScope) {
    try {
      return await sendUpdate(event, values, scope);
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      const latestEvent = await fetchEvent(event.id).unwrap();
      const latestValues = toEventValues(latestEvent);
      // The newer version can be this form's own save, whose response was lost.
      if (listChangedGroups(values, latestValues).length === 0) {
        return latestEvent;
      }
      setConflict(rebaseForm(form, toEventValues(event), latestValues));
      setSavedEvent(latestEvent);
      throw error;
    }
  }

  async function saveValues(values: EventValues, scope: SeriesScope): Promise<void> {
    const event = savedEvent
      ? await updateOrMerge(savedEvent, values, scope)
      : await createDraft(values);
    rebaseForm(form, values, toEventValues(event));
    setSavedEvent(event);
    setConflict(undefined);
  }

  function acceptTheirChanges() {
    if (savedEvent && conflict) {
      const {adoptedGroups, conflictingGroups} = conflict;
      const values = copyGroups(form.getValues(), toEventValues(savedEvent), conflictingGroups);
      replaceValues(form, values);
      setConflict({
        values,
        adoptedGroups: [...adoptedGroups, ...conflictingGroups],
        conflictingGroups: [],
      });
    }
  }

  return {
    eventId: savedEvent?.id ?? clientId,
    savedEvent,
    conflict,
    saveValues,
    acceptTheirChanges,
  };
}
