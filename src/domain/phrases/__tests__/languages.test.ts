import { parseText } from './parseText';

describe("a phrase in the locale's language", () => {
  it.each([
    ['es-ES', 'ciento cuarenta y dos euros en Casa de Lola ayer', '-142.00', 'Casa de Lola', '2026-03-10'],
    ['es-ES', 'seis con veinte en Lola el martes pasado a las 9', '-6.20', 'Lola', '2026-03-10'],
    ['es-ES', 'cobré 1.400 de Lola el 2 de marzo', '1400.00', 'Lola', '2026-03-02'],
    ['es-ES', 'devolución de 8,10 de Lola hace una semana', '8.10', 'Lola', '2026-03-04'],
    ['fr-FR', 'quatre-vingt-dix-sept euros chez Margot avant-hier', '-97.00', 'Margot', '2026-03-09'],
    ['fr-FR', 'trois cents euros chez Margot le 1er mars à 18h15', '-300.00', 'Margot', '2026-03-01'],
    ['fr-FR', "j'ai reçu 1 400,50 € d'Anne il y a deux jours", '1400.50', 'Anne', '2026-03-09'],
    ['de-DE', 'dreihundertzweiunddreißig Euro bei Huber vorgestern', '-332.00', 'Huber', '2026-03-09'],
    ['de-DE', 'Huber 7,- € am 2.3. um 9 Uhr', '-7.00', 'Huber', '2026-03-02'],
    ['de-DE', 'Lohn 1.400 von Huber am dritten März', '1400.00', 'Huber', '2026-03-03'],
    ['pt-PT', 'duzentos e dez euros na Casa do Rio na segunda-feira', '-210.00', 'Casa do Rio', '2026-03-09'],
    ['pt-PT', 'recebi 2 mil de Rita no dia 4', '2000.00', 'Rita', '2026-03-04'],
    ['pt-PT', '9 € na Quinta da Serra ontem à noite', '-9.00', 'Quinta da Serra', '2026-03-10'],
  ])('is read in %s: "%s"', (locale, text, amount, payee, date) => {
    expect(parseText(text, { locale, homeCurrency: 'EUR' })).toMatchObject({ amount, currency: 'EUR', payee, date });
  });
});

describe('the conventions of a locale', () => {
  it('apply to an English phrase under another language', () => {
    const phrase = parseText('1.400 at Huber yesterday', { locale: 'de-DE' });

    expect(phrase).toMatchObject({ amount: '-1400.00', payee: 'Huber', date: '2026-03-10' });
  });

  it('take the decimal mark from the region', () => {
    expect(parseText('1.400', { locale: 'en-AT' }).amount).toBe('-1400.00');
  });

  it('take the date order from the region', () => {
    expect(parseText('£6 2/3', { locale: 'en-US' }).date).toBe('2026-02-03');
  });

  it('are overridden by decimalMark', () => {
    expect(parseText('1.400', { decimalMark: ',' }).amount).toBe('-1400.00');
  });

  it.each([
    ['dayFirst', '2003-02-01'],
    ['monthFirst', '2003-01-02'],
    ['yearFirst', '2001-02-03'],
  ] as const)('are overridden by dateOrder %s', (dateOrder, expected) => {
    expect(parseText('£6 01/02/03', { locale: 'en-US', dateOrder }).date).toBe(expected);
  });
});
