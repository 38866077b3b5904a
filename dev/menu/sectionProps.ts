import type { DevEnvironment } from '../devEnvironment';

/** The default export of each file in sections/ is a component with these properties. */
export interface SectionProps {
  environment: DevEnvironment;
  onClose(): void;
}
