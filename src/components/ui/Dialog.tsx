import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  actions?: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Visible while mounted. The last button calls `onClose`, except while an action is in progress. */
export function Dialog({
  title,
  message,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  const isBusy = actions.some((action) => action.isLoading);
  return (
    <Overlay onClose={isBusy ? undefined : onClose}>
      <View style={styles.frame}>
        <View role="alertdialog" aria-modal style={styles.dialog}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Column gap="sm">
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText color="secondary">{message}</AppText>
            </Column>
            {children}
            <Column gap="sm">
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button
                label={closeLabel}
                variant={actions.length > 0 ? 'plain' : 'secondary'}
                isDisabled={isBusy}
                onPress={onClose}
              />
            </Column>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '92%',
    borderRadius: RADII.xl,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
}));
