import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Layer {
  /** A modal layer hides everything below it from assistive technology. */
  isModal: boolean;
  children: ReactNode;
}

type Layers = Record<string, Layer>;

const LayersContext = createContext<Layers>({});
const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

export function PortalProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>({});
  return (
    <SetLayersContext value={setLayers}>
      <LayersContext value={layers}>{children}</LayersContext>
    </SetLayersContext>
  );
}

/** Draws every `Portal` above `children`, in the order of mounting. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const layers = useContext(LayersContext);
  const hasModalLayer = Object.values(layers).some((layer) => layer.isModal);

  return (
    <>
      <View aria-hidden={hasModalLayer} collapsable={false} style={styles.content}>
        {children}
      </View>
      {Object.entries(layers).map(([id, layer]) => (
        <WindowLayer key={id} {...layer} />
      ))}
    </>
  );
}

/** iOS presents modal screens outside the root view, so only a window overlay covers them. */
function WindowLayer({ isModal, children }: Layer): ReactElement {
  const content = <View style={styles.layer}>{children}</View>;
  if (Platform.OS !== 'ios') return content;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {content}
    </FullWindowOverlay>
  );
}

/** `children` see only the contexts above `PortalHost`, and update one commit after the parent. */
export function Portal({ isModal, children }: Layer): null {
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) throw new Error('Portal requires an OverlayProvider ancestor');
  const id = useId();

  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: { isModal, children } }));
  }, [setLayers, id, isModal, children]);

  useLayoutEffect(
    () => () => setLayers(({ [id]: _removedLayer, ...otherLayers }) => otherLayers),
    [setLayers, id],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
