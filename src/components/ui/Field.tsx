import type { ReactNode } from 'react';

import { RADII, SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, layoutStyles, Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText role="alert" variant="bodyStrong" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

interface FieldProps {
  children: ReactNode;
  label?: string;
  error?: string;
  isFocused?: boolean;
}

/** The label, outline and error of an input. */
export function Field({ children, label, error, isFocused = false }: FieldProps) {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      {label !== undefined && (
        <AppText aria-hidden variant="label" color="muted">
          {label}
        </AppText>
      )}
      <Row
        style={[styles.outline, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {children}
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { rowGap: SPACING.sm - 2 },
  outline: {
    minHeight: SIZES.button - 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.md,
    borderWidth: SIZES.rule,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
