import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Column, layoutStyles } from './Layout';
import { IconTile } from './Tile';

export interface StatePanelProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty or error state that says what to do next. */
export function StatePanel({ icon, title, message, tone, action, children }: StatePanelProps) {
  return (
    <Column gap="lg" style={styles.panel}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap="sm">
        <AppText role="heading" variant="title" style={layoutStyles.centeredText}>
          {title}
        </AppText>
        <AppText color="secondary" style={layoutStyles.centeredText}>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

export function LoadingPanel({ message }: { message: string }) {
  return (
    <Column gap="lg" style={styles.panel}>
      <ActivityIndicator size="large" color={usePalette().accent} />
      <AppText color="secondary" style={layoutStyles.centeredText}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  action: { minWidth: 160, marginTop: SPACING.sm },
});
