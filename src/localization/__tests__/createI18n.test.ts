import { AppError } from '../../domain/errors';
import { createI18n } from '../createI18n';
import { getErrorMessage } from '../getErrorMessage';

const { t } = createI18n('en');

it('keeps the languages of two instances apart', () => {
  const instances = [createI18n('de'), createI18n('fr')];

  expect(instances.map(({ language }) => language)).toEqual(['de', 'fr']);
});

it('provides the plural rules that Hermes lacks', () => {
  expect(new Intl.PluralRules('fr').select(0)).toBe('one');
});

it('translates an AppError with its details', () => {
  const error = new AppError('money.tooManyDecimals', { currency: 'GBP', digitCount: 2 });

  expect(getErrorMessage(t, error)).toBe('GBP amounts have at most 2 decimals.');
});

it('names the cause of an unexpected error', () => {
  expect(getErrorMessage(t, new Error('Disk full'))).toMatch(/nothing was lost.*Disk full$/);
});

it.each(['M&S <b>"Food"</b>', '$t(common.appName)', '{{digitCount}}', '$& $1 $$'])(
  'interpolates %s literally',
  (text) => {
    const error = new AppError('money.tooManyDecimals', { currency: text, digitCount: 2 });

    expect(getErrorMessage(t, error)).toBe(`${text} amounts have at most 2 decimals.`);
  },
);
