import {array, string} from 'yup';
import {createFieldMessage} from '../../forms/schemas';
import {i18n} from '../../i18n';

export const MAX_STYLE_COUNT = 20;

export const stylesSchema = array(string().defined())
  .defined()
  .min(1, () => i18n.t('catalog:stylesField.required'))
  .max(MAX_STYLE_COUNT, createFieldMessage('too_many', MAX_STYLE_COUNT));
