import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { errors, notices } from '@arba/domain';
import * as ar from '../ar';
import * as en from '../en';

const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

/** Maps each dotted key to its text; a set of plural forms gives its `other` form. */
function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) => {
    if (typeof value === 'string') return [[prefix + name, value]];
    const isPlural = Object.keys(value).every((form) => PLURAL_FORMS.includes(form));
    return isPlural ? [[prefix + name, value.other]] : flattenStrings(value, `${prefix}${name}.`);
  });
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort();
}

function getPlaceholdersByKey(strings) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

function readAppSource() {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/__tests__|i18n.(en|ar)\b/.test(file))
    .map((file) => readFileSync(join('src', file), 'utf8'))
    .join('\n');
}

it('has every English string in Arabic, with the same placeholders', () => {
  expect(getPlaceholdersByKey(ar)).toEqual(getPlaceholdersByKey(en));
});

it('has every notice in Arabic, with the same placeholders', () => {
  const getTexts = (locale) =>
    Object.fromEntries(Object.entries(notices).map(([kind, { text }]) => [kind, text[locale]]));

  expect(getPlaceholdersByKey(getTexts('ar'))).toEqual(getPlaceholdersByKey(getTexts('en')));
});

it('has wording for exactly the error codes that can occur', () => {
  expect(Object.keys(en.errors).sort()).toEqual([...Object.keys(errors), 'unreachable'].sort());
});

it('has no string that the app never uses', () => {
  const source = readAppSource();
  const templatePatterns = Array.from(
    source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g),
    ([, template]) => RegExp(`^${template.replace(/\$\{.*?\}/g, '[\\w.]+')}$`),
  );

  const unusedKeys = flattenStrings(en)
    .map(([key]) => key)
    .filter(
      (key) =>
        !source.includes(`'${key}'`) &&
        !source.includes(`"${key}"`) &&
        !templatePatterns.some((pattern) => pattern.test(key)),
    );

  expect(unusedKeys).toEqual([]);
});
