import {isApiError, type ApiErrorCode} from '../../../api/apiError';
import {getErrorMessage} from '../../../api/errorMessages';
import {applyServerErrors} from '../../../forms/applyServerErrors';
import type {EventField} from './stepFields';
import type {EventForm} from './useEventForm';

const fieldsByErrorCode: Partial<Record<ApiErrorCode, EventField>> = {
  host_required: 'host',
  teacher_opted_out: 'teachers',
  event_ended: 'endAt',
  duration_too_long: 'endAt',
  too_many_occurrences: 'recurrence.until',
  capacity_below_confirmed: 'capacity',
};

/** Shows an API error under the fields that caused it. An error without a field changes nothing. */
export function applySaveError(form: EventForm, error: unknown) {
  if (!isApiError(error)) {
    return;
  }
  const name = fieldsByErrorCode[error.code];
  if (name) {
    form.setError(name, {type: 'server', message: getErrorMessage(error)});
  } else {
    const {teacherIds: teachers, ...fields} = error.fields ?? {};
    applyServerErrors(form, {...error, fields: teachers ? {...fields, teachers} : fields});
  }
}
