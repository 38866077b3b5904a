import { computeRate, Decimal } from '../../domain/money/amounts';
import type { Rate } from '../../domain/rates/rateCache';
import { useFormatter } from '../../hooks/useFormatter';

const DISPLAYED_DIGIT_COUNT = 6;
/** A smaller rate is easier to read the other way round, as in "1 GBP = 36,000 VND". */
const MIN_DISPLAYED_RATE = '0.01';

export function useRateLabel(): (rate: Pick<Rate, 'base' | 'quote' | 'value'>) => string {
  const { formatDecimal } = useFormatter();
  return ({ base, quote, value }) => {
    const isInverted = new Decimal(value).lessThan(MIN_DISPLAYED_RATE) && !new Decimal(value).isZero();
    return isInverted
      ? `1 ${quote} = ${formatDecimal(computeRate('1', value), DISPLAYED_DIGIT_COUNT)} ${base}`
      : `1 ${base} = ${formatDecimal(value, DISPLAYED_DIGIT_COUNT)} ${quote}`;
  };
}
