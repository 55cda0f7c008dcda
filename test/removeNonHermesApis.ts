// Node has these APIs and Hermes does not. Without them, code that would crash on a phone fails here.
const missingApis = [
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter']],
  [Array.prototype, ['toSorted']],
] as const;

for (const [owner, names] of missingApis) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}

// On a phone, react-native-get-random-values provides this one function of `crypto`.
Object.defineProperty(globalThis, 'crypto', {
  configurable: true,
  value: {getRandomValues: crypto.getRandomValues.bind(crypto)},
});
