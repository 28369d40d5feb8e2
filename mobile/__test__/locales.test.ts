import { LOCALES } from '@portal/contract/common';
import { stringsIn } from '@/locales';

const PLURAL_ENDING = /_(one|few|many|other)$/;

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsIn = (locale) => new Map(flatten(stringsIn(locale)));
const slotsOf = (text) => [...new Set(text.match(/{{(?!count)\w+/g) ?? [])].sort();

test.each(LOCALES)('%s has every text, with the same slots and all its plural forms', (locale) => {
  const texts = textsIn(locale);
  const forms = locale === 'ru' ? ['one', 'few', 'many', 'other'] : ['one', 'other'];
  for (const [key, english] of textsIn('en')) {
    const isPlural = PLURAL_ENDING.test(key);
    for (const wanted of isPlural
      ? forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`))
      : [key]) {
      const text = texts.get(wanted);
      expect([wanted, text && slotsOf(text)]).toEqual([wanted, slotsOf(english)]);
    }
  }
});

test('Uzbek is in Latin script, with its own ʻ and ʼ', () => {
  const faults = [...textsIn('uz')].filter(([, text]) => /[а-яё'‘’`]/i.test(text));
  expect(faults).toEqual([]);
});
