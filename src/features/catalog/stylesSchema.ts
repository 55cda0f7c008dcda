import {createSelectionSchema} from '../../forms/schemas';
import {i18n} from '../../i18n';

export const MAX_STYLE_COUNT = 20;

export const stylesSchema = createSelectionSchema({isRequired: true, max: MAX_STYLE_COUNT}).min(
  1,
  () => i18n.t('profileEditor:styles.required'),
);
