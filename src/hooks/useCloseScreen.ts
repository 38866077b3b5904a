import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

/**
 * Returns the function that goes back, unless the screen has already been left. `goBack` alone pops whichever screen is
 * on top, so a second tap, or a save that resolves after the user left, would close the screen below as well.
 */
export function useCloseScreen(): () => void {
  const navigation = useContext(NavigationContext);
  return () => {
    if (navigation?.isFocused()) navigation.goBack();
  };
}
