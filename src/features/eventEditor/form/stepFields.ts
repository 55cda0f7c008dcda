import type {FieldPath, UseFormReturn} from 'react-hook-form';
import type {EventValues} from './eventValues';

export const steps = ['basics', 'where', 'when', 'registration', 'review'] as const;

export type Step = (typeof steps)[number];
export type EventField = FieldPath<EventValues>;

/** The fields that can show an error, in the order of the screen. */
export const fieldsByStep: Record<Step, EventField[]> = {
  basics: ['host', 'title', 'styles', 'teachers', 'description', 'coverUrl', 'websiteUrl'],
  where: ['venue', 'city', 'address'],
  when: ['startAt', 'endAt', 'recurrence.until'],
  registration: ['priceText', 'capacity', 'maxRoleImbalance', 'regOpensAt', 'regClosesAt'],
  review: [],
};

export function listInvalidFields(form: UseFormReturn<EventValues>) {
  return steps
    .flatMap(step => fieldsByStep[step].map(name => ({step, name})))
    .filter(({name}) => form.getFieldState(name).invalid);
}
