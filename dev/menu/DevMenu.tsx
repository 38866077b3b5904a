import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sheet, Touchable } from '../../src/components';
import { createThemedStyles, GUTTER } from '../../src/theme';
import type { DevEnvironment } from '../devEnvironment';
import type { SectionProps } from './sectionProps';

const sectionModules = require.context('./sections', false, /\.tsx$/);

/** In the order of their file names. */
const SECTIONS = sectionModules
  .keys()
  .map((key) => ({ key, Section: sectionModules<{ default: ComponentType<SectionProps> }>(key).default }));

/** The handle sits in the right gutter, where it covers no control of the app. */
export function DevMenu({ environment }: { environment: DevEnvironment }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <>
      <Touchable label="Dev menu" style={styles.handle} onPress={() => setIsOpen(true)}>
        <View style={styles.handleBar} />
      </Touchable>
      <Sheet isOpen={isOpen} title="Dev menu" onClose={closeMenu}>
        {SECTIONS.map(({ key, Section }) => (
          <Section key={key} environment={environment} onClose={closeMenu} />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { position: 'absolute', top: '45%', right: 0, width: GUTTER, paddingVertical: 14, alignItems: 'center' },
  handleBar: { width: 4, height: 44, borderRadius: 2, backgroundColor: colors.accent, opacity: 0.4 },
}));
