import { isDateText, readDateText } from '../dateText';

it.each([
  '2027-02-19',
  '2027/2/19',
  '2027. 02. 19.',
  '2027年2月19日',
  '20270219',
  '20270219120000[-5:EST]',
  '19.02.27',
  '19022027',
  '19-FEB-27',
  '19Feb2027',
  'February 19th, 2027',
  'Fri, 19 Feb 2027',
  'Fri Feb 19 08:15:00 UTC 2027',
  '19 févr. 2027',
  '19 de febrero de 2027',
  '19. Februar 2027',
  '19 lutego 2027',
  '19/02/2027 11:59 PM',
  '2027-02-19T23:30:00.000-08:00',
  '2027-02-19 23:30:00 +0000',
  "19/ 2'27",
  '46437',
])('reads %s as 19 February 2027', (text) => {
  expect(readDateText(text).dayFirst).toBe('2027-02-19');
});

it('puts a high two-digit year in the last century', () => {
  expect(readDateText('19/02/96').dayFirst).toBe('1996-02-19');
});

it.each(['2027-02-30', '12.40', '1.234.567', 'Market 12 2027', '19 Feb', '46437'])(
  'does not take %s for a date',
  (text) => {
    expect(isDateText(text)).toBe(false);
  },
);
