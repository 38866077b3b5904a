import { getTileColors, HUES } from '../tileColors';

it.each(['', 'teal-ish', '#12', '#GGGGGG', undefined])('falls back to grey for the colour %p', (color) => {
  expect(getTileColors(color, 'light')).toEqual(getTileColors(HUES.grey, 'light'));
});

it('expands a three-digit colour', () => {
  expect(getTileColors('#f80', 'light').glyph).toBe('rgb(255, 136, 0)');
});

it('lightens the glyph by 45% in the dark theme', () => {
  expect(getTileColors('#000000', 'dark').glyph).toBe('rgb(115, 115, 115)');
});
