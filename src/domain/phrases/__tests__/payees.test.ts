import { parseText, REFERENCE_DATE } from './parseText';

describe('the payee of a phrase', () => {
  it.each([
    '6 at Green Grocer',
    '6 Green Grocer',
    'Green Grocer - 6',
    '£6/month Green Grocer',
    'paid Green Grocer 6',
    'at the Green Grocer I spent 6.',
    'lunch Green Grocer 6',
    'Green Grocer groceries 6',
    'spent 6 in Green Grocer',
    '6 at "Green  Grocer" in Leeds with Ana by card',
  ])('is found in "%s"', (text) => {
    expect(parseText(text)).toMatchObject({ amount: '-6.00', payee: 'Green Grocer' });
  });

  it.each([
    'H&M',
    'K9 Grooming',
    '9-Bar',
    '7/11',
    'Pier 39',
    '88 Noodles',
    'Two Brothers',
    '3rd Street Deli',
    "Monday's Child",
    'Saturday Market',
    'June Florist',
    'Pig in the Wall',
    'Ready to Wear',
    'Cash Corner',
    '50 Cents Store',
    "St. Mary's",
    'shop.example',
  ])('keeps the name "%s" whole', (payee) => {
    expect(parseText(`6 at ${payee}`)).toMatchObject({ amount: '-6.00', payee, date: REFERENCE_DATE });
  });

  it('is the carrier rather than the destination', () => {
    expect(parseText('Lyft to Union Station 18').payee).toBe('Lyft');
  });

  it.each(['£6', 'Coffee 6', '6 on stamps', 'rent for April 600'])('is missing from "%s"', (text) => {
    expect(parseText(text).payee).toBeUndefined();
  });
});

describe('the note of a phrase', () => {
  it.each([
    ['coffee at Kiosk 3', 'coffee'],
    ['I bought a new kettle from Kiosk for £30', 'new kettle'],
    ['2 teas at Kiosk £4', '2 teas'],
    ['£4 at Kiosk for stamps', 'stamps'],
    ['salary 900 from Acme', 'salary'],
    ['I just spent £4 at Kiosk', undefined],
  ])('holds what "%s" was for', (text, expected) => {
    expect(parseText(text).note).toBe(expected);
  });
});
