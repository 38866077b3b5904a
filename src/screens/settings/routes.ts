import type { Screens } from '../../navigation/routeParams';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = {
  Settings: undefined;
};

export const SETTINGS_SCREENS: Screens<SettingsRouteParams> = { Settings: SettingsScreen };
