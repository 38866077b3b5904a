import type { Screens } from '../../navigation/routeParams';
import { CaptureScreen } from './CaptureScreen';

export type CaptureRouteParams = {
  Capture: undefined;
};

export const CAPTURE_SCREENS: Screens<CaptureRouteParams> = { Capture: CaptureScreen };
