import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { omitKey } from '../../lib/records';
import { usePalette } from '../../theme/themeContext';
import { KeyboardInset } from './KeyboardInset';

const FADE_DURATION_MS = 150;

interface OverlayProps {
  children: ReactNode;
  /** Called for a backdrop tap, the Android back button and the screen reader's escape gesture. */
  onClose: (() => void) | undefined;
}

/** Mounted overlays by id, oldest first. */
type OverlayStore = StoreApi<Record<string, OverlayProps>>;

const OverlayContext = createContext<OverlayStore | null>(null);

/** Inside an overlay: true once the native modal has finished appearing. */
export const OverlayPresentedContext = createContext(false);

/** Shows `children` above the screen while mounted. The most recently mounted overlay is visible. */
export function Overlay({ children, onClose }: OverlayProps) {
  const store = use(OverlayContext);
  const id = useId();

  useLayoutEffect(
    () => store?.setState({ [id]: { children, onClose } }),
    [store, id, children, onClose],
  );
  useLayoutEffect(
    () => () => store?.setState((overlays) => omitKey(overlays, id), true),
    [store, id],
  );

  return null;
}

function OverlayHost({ store }: { store: OverlayStore }) {
  const palette = usePalette();
  const overlays = Object.entries(useStore(store));
  const [topId, topOverlay] = overlays.at(-1) ?? [];
  const [isPresented, setIsPresented] = useState(false);
  const closeTopOverlay = () => topOverlay?.onClose?.();

  return (
    <Modal
      isVisible={topOverlay !== undefined}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropTransitionOutTiming={FADE_DURATION_MS}
      backdropOpacity={0.55}
      statusBarTranslucent
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Close"
          onPress={closeTopOverlay}
          style={[styles.backdrop, { backgroundColor: palette.backdrop }]}
        />
      }
      onBackButtonPress={closeTopOverlay}
      onModalShow={() => setIsPresented(true)}
      onModalWillHide={() => setIsPresented(false)}
      style={styles.modal}
    >
      <KeyboardInset>
        {overlays.map(([id, overlay]) => (
          <View
            key={id}
            onAccessibilityEscape={overlay.onClose}
            style={id === topId ? styles.layer : styles.hiddenLayer}
          >
            <OverlayPresentedContext value={isPresented}>
              {overlay.children}
            </OverlayPresentedContext>
          </View>
        ))}
      </KeyboardInset>
    </Modal>
  );
}

/** Overlays share one native modal, because iOS cannot present a modal while another is closing. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [store] = useState<OverlayStore>(() => createStore(() => ({})));
  return (
    <OverlayContext value={store}>
      {children}
      <OverlayHost store={store} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  hiddenLayer: { display: 'none' },
});
