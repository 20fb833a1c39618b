import type { PropsWithChildren, ReactNode } from 'react';
import { createContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayContext } from './useOverlayContext';

type Layers = Record<string, ReactNode>;

const PortalContext = createContext<((update: (layers: Layers) => Layers) => void) | null>(null);

/**
 * Draws each Portal's children above the app, and hides what they cover from screen readers.
 * Native modals are avoided because iOS cannot present one while another is being dismissed.
 */
export function PortalHost({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState<Layers>({});
  const layerIds = Object.keys(layers);

  return (
    <PortalContext value={setLayers}>
      <View collapsable={false} aria-hidden={layerIds.length > 0} style={styles.content}>
        {children}
      </View>
      {layerIds.map((id) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== layerIds.at(-1)}
          style={StyleSheet.absoluteFill}
        >
          {layers[id]}
        </View>
      ))}
    </PortalContext>
  );
}

function removeLayer(layers: Layers, id: string): Layers {
  const { [id]: _removedLayer, ...otherLayers } = layers;
  return otherLayers;
}

/** Renders `children` in the PortalHost. They read the host's contexts, not the caller's. */
export function Portal({ children }: PropsWithChildren) {
  const id = useId();
  const setLayers = useOverlayContext(PortalContext);

  useLayoutEffect(() => {
    setLayers((layers) => ({ ...layers, [id]: children }));
  }, [children, id, setLayers]);

  useLayoutEffect(() => () => setLayers((layers) => removeLayer(layers, id)), [id, setLayers]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
