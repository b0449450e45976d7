// Node has these and Hermes does not, so code that uses one must fail here rather than on a phone.
const missing: [object, string[]][] = [
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of missing) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
