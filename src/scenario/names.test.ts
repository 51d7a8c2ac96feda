import { createUniqueName } from './names';

it('numbers a name that is taken', () => {
  expect(createUniqueName('Home', ['Home', 'Home copy'], ' copy')).toBe('Home copy 2');
});

it('shortens a 60-character name to fit the suffix', () => {
  expect(createUniqueName('a'.repeat(60), [], ' copy')).toBe(`${'a'.repeat(55)} copy`);
});

it('never splits a surrogate pair', () => {
  expect(createUniqueName('🏠'.repeat(30), [], ' copy')).toBe(`${'🏠'.repeat(27)} copy`);
});
