import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/** The open sheets by id, in the order in which they opened. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | undefined>(undefined);

/**
 * Renders open sheets above `children`. They are plain views and not native modals, because iOS refuses to present a
 * modal or a system picker while another modal is closing, and a native modal would cover toasts and the lock screen.
 * A sheet's content receives only the contexts above this provider, and those of its screen's navigation.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <View aria-hidden={layers.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, layer], index) => (
        <View key={id} aria-hidden={index < layers.size - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {layer}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** Renders `children` in the nearest `SheetProvider` while mounted. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error('A sheet was opened outside SheetProvider');

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, children));
  }, [children, id, setLayers]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
