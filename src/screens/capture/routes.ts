import type { ReceiptOwner } from '../../domain/capture/receipts';
import type { Screens } from '../../navigation/routeParams';
import { AttachReceiptScreen } from '../receipts/AttachReceiptScreen';
import { ReceiptScreen } from '../receipts/ReceiptScreen';
import { CaptureScreen } from './CaptureScreen';
import { OwnAgentScreen } from './OwnAgentScreen';

export type CaptureRouteParams = {
  AttachReceipt: ReceiptOwner;
  Capture: undefined;
  OwnAgent: undefined;
  Receipt: ReceiptOwner;
};

export const CAPTURE_SCREENS: Screens<CaptureRouteParams> = {
  AttachReceipt: AttachReceiptScreen,
  Capture: CaptureScreen,
  OwnAgent: OwnAgentScreen,
  Receipt: ReceiptScreen,
};
