import { expect, test } from 'vitest';
import { createTextSchema } from './text-schema';

const schema = createTextSchema('Notes', 20);

test.each(['a\0b', 'a\ud83db'])('the form refuses %j, as the server would', (text) => {
  expect(() => schema.validateSync(text)).toThrow("Notes has a character that can't be saved");
});

test('an emoji is accepted', () => {
  expect(schema.validateSync(' Dolphins 🐬 ')).toBe('Dolphins 🐬');
});
