// Node has these and the phone's engine does not, so no test would notice their use.
const message = 'Hermes, the JavaScript engine on the phone, lacks this.';

module.exports = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'PluralRules', message },
    { object: 'Intl', property: 'ListFormat', message },
  ],
};
