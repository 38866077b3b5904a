import type { Screens } from '../../navigation/routeParams';
import { ChangeHomeCurrencyScreen } from './ChangeHomeCurrencyScreen';

export type RateRouteParams = {
  ChangeHomeCurrency: { currency: string };
};

export const RATE_SCREENS: Screens<RateRouteParams> = { ChangeHomeCurrency: ChangeHomeCurrencyScreen };
