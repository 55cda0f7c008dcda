import {createSelectionSchema, createTextSchema} from '../../forms/schemas';
import {i18n} from '../../i18n';

export const MAX_STYLE_COUNT = 20;

// The scheme is optional because the server adds https to an address without one.
const WEBSITE_PATTERN = /^(https?:\/\/)?[^\s/:@?#.]+(\.[^\s/:@?#.]+)+(:\d+)?([/?#]\S*)?$/i;

export const websiteSchema = createTextSchema({max: 2000}).matches(WEBSITE_PATTERN, {
  excludeEmptyString: true,
  message: () => i18n.t('profileEditor:website.invalid'),
});

export const stylesSchema = createSelectionSchema({isRequired: true, max: MAX_STYLE_COUNT}).min(
  1,
  () => i18n.t('profileEditor:styles.required'),
);
