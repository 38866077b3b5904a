import { parseText, REFERENCE_DATE } from './parseText';

describe('the date of a phrase', () => {
  it.each([
    ['yesterday evening', '2026-03-10'],
    ['the day before yesterday', '2026-03-09'],
    ['tomorrow', '2026-03-12'],
    ['four days ago', '2026-03-07'],
    ['a week and 2 days ago', '2026-03-02'],
    ['last month', '2026-02-11'],
    ['on Thursday', '2026-03-05'],
    ['Wednesday', '2026-03-11'],
    ['last Wednesday', '2026-03-04'],
    ['last weekend', '2026-03-07'],
    ['next Monday', '2026-03-16'],
    ['Monday last week', '2026-03-02'],
    ['on the 3rd', '2026-03-03'],
    ['on the thirtieth', '2026-01-30'],
    ['on the 3rd of last month', '2026-02-03'],
    ['Friday, 6 March', '2026-03-06'],
    ['March twenty-first', '2025-03-21'],
    ['Feb 2, 2025', '2025-02-02'],
    ['2 Feb 25', '2025-02-02'],
    ['June first twenty twenty four', '2024-06-01'],
    ['29 Feb', '2024-02-29'],
    ['on Boxing Day', '2025-12-26'],
    ['3/2', '2026-02-03'],
    ['2/23', '2026-02-23'],
    ['3.2.25', '2025-02-03'],
    ['2026-04-01', '2026-04-01'],
  ])('reads "%s"', (words, date) => {
    expect(parseText(`£6 at Kiosk ${words}`)).toMatchObject({ amount: '-6.00', payee: 'Kiosk', date });
  });

  it.each(['at 8am', 'at 8.15 pm', '20:15', 'at noon', 'in the morning'])('ignores the time "%s"', (words) => {
    expect(parseText(`6 at Kiosk ${words}`)).toMatchObject({ amount: '-6.00', payee: 'Kiosk', date: REFERENCE_DATE });
  });

  it.each([
    ['£14 February 20', '-14.00', '2026-02-20'],
    ['Kiosk 14 February 20th', '-14.00', '2026-02-20'],
    ['rent 1 March 1950', '-1950.00', '2026-03-01'],
  ])('leaves the amount next to the date in "%s"', (text, amount, date) => {
    expect(parseText(text)).toMatchObject({ amount, date });
  });

  it('does not move a day that does not exist into the next month', () => {
    expect(parseText('£6 at Kiosk on 30 February').date).toBe(REFERENCE_DATE);
  });
});
