// Hermes lacks Intl.PluralRules, which i18next needs, and crypto.getRandomValues, which uuid needs.
import 'intl-pluralrules';
import 'react-native-get-random-values';
