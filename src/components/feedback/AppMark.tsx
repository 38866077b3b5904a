import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { RADII } from '../../theme';

export function AppMark(): ReactElement {
  return <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 96, height: 96, borderRadius: RADII.lg },
});
