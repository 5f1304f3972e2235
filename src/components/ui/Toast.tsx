import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { RADII, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Row } from './Layout';
import { TextButton, type TextAction } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

interface Toast {
  message: string;
  action?: TextAction;
}

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

export function useShowToast() {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Takes space in the layout, so that it covers no control. */
export function ToastOutlet() {
  const styles = useStyles();
  const toast = use(ToastContext);
  const showToast = useShowToast();
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <Row role="status" gap="md" style={styles.toast}>
      <AppText color="heroText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          variant="rowTitle"
          color="heroHighlight"
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: palette.hero,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
