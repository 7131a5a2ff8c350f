import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext, type OverlayHost, type ToastOptions } from './overlayContext';
import { Toast } from './Toast';

/**
 * Draws sheets, dialogs and toasts above `children` in the same view tree. Unlike native modals,
 * they can stack, and whatever hides this provider (the lock) hides them too. Overlay content sees
 * the contexts above this provider, not those of the screen that opened it.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [toast, setToast] = useState<{ id: number; options: ToastOptions; hide: () => void }>();
  const lastToastId = useRef(0);

  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (id, content) => setLayers((current) => new Map(current).set(id, content)),
      removeLayer: (id) =>
        setLayers((current) => new Map([...current].filter(([layerId]) => layerId !== id))),
      showToast(options) {
        const id = ++lastToastId.current;
        const hide = () => setToast((current) => (current?.id === id ? undefined : current));
        setToast({ id, options, hide });
        return hide;
      },
    }),
    [],
  );

  return (
    <OverlayContext value={host}>
      <View style={styles.fill}>
        <View aria-hidden={layers.size > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <View key={id} aria-hidden={index < layers.size - 1} style={StyleSheet.absoluteFill}>
            {content}
          </View>
        ))}
        {toast && <Toast key={toast.id} {...toast.options} onHide={toast.hide} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
