import { CameraPreview } from './CameraPreview';
import { DatePicker } from './DatePicker';

export const deviceViews = { CameraPreview, DatePicker };
