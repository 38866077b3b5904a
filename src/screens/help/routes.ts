import type { Screens } from '../../navigation/routeParams';
import { AboutScreen } from './AboutScreen';
import { HelpScreen } from './HelpScreen';

export type HelpRouteParams = {
  About: undefined;
  Help: undefined;
};

export const HELP_SCREENS: Screens<HelpRouteParams> = { About: AboutScreen, Help: HelpScreen };
