export { BarChart } from './BarChart';
export { layOutBars } from './geometry';
export { LineChart } from './LineChart';
export { ShareBar } from './ShareBar';
