import { en } from '@/locales/en';
import { es } from '@/locales/es';

/** Each text's key with its placeholders, as `sync.state.restored: {{all}} {{done}}`. */
function outline(texts: unknown, key: string): string[] {
  if (typeof texts === 'string') {
    const placeholders = new Set(texts.match(/{{.*?}}/g));

    // One language may spell out "a day" where the other writes "1 day".
    if (key.endsWith('_one')) {
      placeholders.delete('{{count}}');
    }

    return [`${key}: ${[...placeholders].sort().join(' ')}`];
  }

  return Object.entries(texts as object)
    .flatMap(([name, inner]) => outline(inner, `${key}.${name}`))
    .sort();
}

test('Spanish has every English text, with the same placeholders', () => {
  expect(outline(es, '')).toEqual(outline(en, ''));
});
