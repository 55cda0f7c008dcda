import {createFormControl} from 'react-hook-form';
import {applyServerErrors} from './applyServerErrors';

function buildValidationError(fields) {
  return {code: 'validation_failed', status: 400, fields};
}

it('sets the translated message on a nested field', () => {
  const form = createFormControl({defaultValues: {recurrence: {until: ''}}});

  applyServerErrors(form, buildValidationError({'recurrence.until': {code: 'required'}}));

  expect(form.getFieldState('recurrence.until').error.message).toBe('This is required.');
});

it('returns false for a field that the form lacks', () => {
  const form = createFormControl({defaultValues: {title: ''}});

  expect(applyServerErrors(form, buildValidationError({timeZone: {code: 'invalid'}}))).toBe(false);
});
