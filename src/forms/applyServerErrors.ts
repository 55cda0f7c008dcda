import {get, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import {isApiError} from '../api/apiError';
import {getFieldErrorMessage} from '../api/errorMessages';

/**
 * Shows the `fields` of an API error under the form fields of the same name and focuses the first.
 * Returns false when no form field matches, so that the caller shows the error some other way.
 */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  const fieldErrors = Object.entries((isApiError(error) && error.fields) || {}).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  fieldErrors.forEach(([name, fieldError], index) => {
    const message = getFieldErrorMessage(fieldError);
    form.setError(name as Path<Values>, {type: 'server', message}, {shouldFocus: index === 0});
  });
  return fieldErrors.length > 0;
}
