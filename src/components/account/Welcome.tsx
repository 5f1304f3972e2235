import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../ui/AppText';
import { Column, layoutStyles } from '../ui/Layout';
import { Logo } from '../ui/Logo';

export function Welcome({ children }: { children: ReactNode }) {
  return (
    <Column gap="xl" style={[layoutStyles.block, styles.container]}>
      <Logo size={72} />
      <Column gap="xs">
        <AppText variant="overline" color="accent">
          Loadline
        </AppText>
        <AppText role="heading" variant="headline">
          {'Every athlete,\nlive on the pitch.'}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center' } });
