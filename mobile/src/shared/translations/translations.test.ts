import * as en from './en';
import * as es from './es';

function placeholdersIn(words) {
  if (typeof words === 'string') return [...new Set(words.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, placeholdersIn(inner)]));
}

test('every Spanish sentence has the placeholders of its English one', () => {
  expect(placeholdersIn(es)).toEqual(placeholdersIn(en));
});
