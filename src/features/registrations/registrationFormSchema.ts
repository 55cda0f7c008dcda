import {boolean, object, string, type InferType} from 'yup';
import type {DanceRole, SeriesScope} from '../../api/schema';
import {createTextSchema} from '../../forms/schemas';
import {i18n} from '../../i18n';

const MAX_NAME_LENGTH = 120;

export function createRegistrationFormSchema(allowedRoles: DanceRole[]) {
  return object({
    scope: string<SeriesScope>().defined(),
    attendeeName: createTextSchema({min: 1, max: MAX_NAME_LENGTH}),
    danceRole: string<DanceRole>()
      .nullable()
      .defined()
      .test(
        'allowed',
        () => i18n.t('registrations:form.roleRequired'),
        role => allowedRoles.length === 0 || (role !== null && allowedRoles.includes(role)),
      ),
    partnerName: createTextSchema({max: MAX_NAME_LENGTH}),
    hasConsent: boolean()
      .defined()
      .oneOf([true], () => i18n.t('registrations:form.consentRequired')),
  });
}

export type RegistrationFormValues = InferType<ReturnType<typeof createRegistrationFormSchema>>;
