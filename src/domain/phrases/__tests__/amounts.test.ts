import { parseText } from './parseText';

describe('the amount of a phrase', () => {
  it.each([
    ['Bakery 19.99', '-19.99'],
    ['3,75 at Bakery', '-3.75'],
    ['£2,340.5 at Garage', '-2340.50'],
    ['2.340,50 at Garage', '-2340.50'],
    ['2 340 at Garage', '-2340.00'],
    ['3.4k at Garage', '-3400.00'],
    ['£.60 at Bakery', '-0.60'],
    ['65p at Bakery', '-0.65'],
    ['£1.65p at Bakery', '-1.65'],
    ['6 pounds 5 pence at Bakery', '-6.05'],
    ['٤٥ at Bakery', '-45.00'],
  ])('reads the digits of "%s"', (text, expected) => {
    expect(parseText(text).amount).toBe(expected);
  });

  it.each([
    ['eleven forty', '-11.40'],
    ['six oh five', '-6.05'],
    ['two ninety-nine', '-2.99'],
    ['a hundred and sixty', '-160.00'],
    ['eighteen hundred', '-1800.00'],
    ['three thousand four hundred and six pounds', '-3406.00'],
    ['four pounds twenty', '-4.20'],
    ['eight point two five', '-8.25'],
    ['a fiver', '-5.00'],
    ['a quid', '-1.00'],
    ['half a grand', '-500.00'],
    ['two and a half grand', '-2500.00'],
  ])('reads the dictated "%s"', (words, expected) => {
    expect(parseText(`${words} at Garage`)).toMatchObject({ amount: expected, payee: 'Garage' });
  });

  it.each([
    ['3 buns at Bakery for 4', '-4.00'],
    ['35 litres at Garage 20', '-20.00'],
    ['lunch for 2 at Bistro 31', '-31.00'],
    ['Route 66 £9', '-9.00'],
    ['9 at Route 66', '-9.00'],
    ['9 at Bistro at 19:45', '-9.00'],
    ['£30 plus £3 tip, total £33', '-33.00'],
    ['3 buns at Bakery', undefined],
  ])('tells the price from the other numbers in "%s"', (text, expected) => {
    expect(parseText(text).amount).toBe(expected);
  });

  it.each(['4 buns £1.10 each', '4 x 1.10'])('multiplies the unit price of "%s"', (text) => {
    expect(parseText(text).amount).toBe('-4.40');
  });

  it.each([
    ['£7.125', 'money.tooManyDecimals'],
    ['¥80.5', 'money.noDecimals'],
    ['£99999999999', 'money.tooLarge'],
    ['£1..5', 'money.malformed'],
    ['£1,2,3', 'money.malformed'],
    ['£1e5', 'money.malformed'],
  ])('refuses "%s" and keeps the payee', (number, code) => {
    expect(parseText(`${number} at Bakery`)).toMatchObject({
      amount: undefined,
      amountError: { code },
      payee: 'Bakery',
    });
  });
});

describe('the currency of a phrase', () => {
  it.each([
    ['7€', '-7.00', 'EUR'],
    ['7€20', '-7.20', 'EUR'],
    ['chf 7', '-7.00', 'CHF'],
    ['HK$7', '-7.00', 'HKD'],
    ['$7 NZD', '-7.00', 'NZD'],
    ['seven canadian dollars', '-7.00', 'CAD'],
    ['70 cents', '-0.70', 'USD'],
    ['70.000₫', '-70000', 'VND'],
    ['BHD 7.125', '-7.125', 'BHD'],
    ['TRY 70', '-70.00', 'TRY'],
  ])('reads "%s"', (text, amount, currency) => {
    expect(parseText(`${text} at Kiosk`)).toMatchObject({ amount, currency, payee: 'Kiosk' });
  });

  it.each([
    ['$7', 'AUD'],
    ['¥7', 'CNY'],
    ['7 kr', 'DKK'],
    ['7 pounds', 'EGP'],
    ['7 pesos', 'CLP'],
    ['7 rupees', 'PKR'],
    ['7 francs', 'XOF'],
  ])('resolves "%s" to the home currency %s', (text, homeCurrency) => {
    expect(parseText(text, { homeCurrency }).currency).toBe(homeCurrency);
  });

  it("resolves a shared symbol to the region's currency if the home currency does not fit", () => {
    expect(parseText('$7', { locale: 'en-NZ' }).currency).toBe('NZD');
  });

  it.each(['new top 15', 'pen 3', 'try 5 at Kiosk', '8 Euro Garages'])('finds no currency in "%s"', (text) => {
    expect(parseText(text).currency).toBe('GBP');
  });
});

describe('the direction of a phrase', () => {
  it.each(['+9 Ana', 'received 9 from Ana', 'Ana paid me 9', 'wages 9', '9 from Ana', 'transfer 9 from Ana'])(
    'is income in "%s"',
    (text) => {
      expect(parseText(text)).toMatchObject({ amount: '9.00', isRefund: false });
    },
  );

  it.each(['Kiosk refund 9', 'got 9 back from Kiosk', 'returned a hat to Kiosk 9'])('is a refund in "%s"', (text) => {
    expect(parseText(text)).toMatchObject({ amount: '9.00', isRefund: true, payee: 'Kiosk' });
  });

  it.each(['paid wages 9', 'income tax 9', '-9 interest', 'pizza 9 from Roma', '9 at Bonus', 'Stream+ 9'])(
    'is an expense in "%s"',
    (text) => {
      expect(parseText(text).amount).toBe('-9.00');
    },
  );
});
