import { type CategoryFields, parseCategoryForm } from '../categoryForm';

const VALUES: CategoryFields = { name: 'Groceries', color: '#3B7A4E', icon: 'basket', kind: 'expense' };
const GERMAN_CONTEXT = {
  original: { id: 'groceries', ...VALUES },
  displayedCategories: [
    { id: 'groceries', name: 'Lebensmittel' },
    { id: 'cafe', name: 'Café' },
  ],
};

function parseName(name: string) {
  return parseCategoryForm({ ...VALUES, name }, GERMAN_CONTEXT).name;
}

it('does not save a translated default name as a rename', () => {
  expect(parseName('Lebensmittel ')).toBe('Groceries');
});

it('saves a new name, trimmed', () => {
  expect(parseName(' Essen ')).toBe('Essen');
});

it.each(['', 'cafe', 'x'.repeat(41)])('refuses the name %j', (name) => {
  expect(() => parseName(name)).toThrow('Invalid form fields: name');
});
