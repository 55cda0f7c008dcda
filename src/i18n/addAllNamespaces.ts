// Imported for its side effect, together with the first lazy screen.
import {i18n} from '.';
import en from './en';
import sl from './sl';

for (const [language, namespaces] of Object.entries({en, sl})) {
  for (const [namespace, messages] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, namespace, messages);
  }
}
