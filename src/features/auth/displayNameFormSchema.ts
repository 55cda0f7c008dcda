import {object} from 'yup';
import {createTextSchema} from '../../forms/schemas';

export const displayNameFormSchema = object({displayName: createTextSchema({min: 1, max: 80})});
