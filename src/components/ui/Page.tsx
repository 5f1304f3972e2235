import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { KeyboardInset } from './KeyboardInset';
import { layoutStyles, Row } from './Layout';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { StorageBanner } from './StorageBanner';
import { ToastOutlet } from './Toast';

/** Props that every scrolling body shares, including virtualized lists. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
} as const;

interface PageProps {
  children: ReactNode;
  header?: PageHeaderProps;
  /** Fixed under the header. */
  banner?: ReactNode;
  /** Buttons in the fixed bottom bar. */
  footer?: ReactNode;
  /** False when the body scrolls by itself, as a virtualized list does. */
  isScrollable?: boolean;
}

/** The frame of every screen. Owns the safe-area insets. */
export function Page({ children, header, banner, footer, isScrollable = true }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const paddingBottom = header?.isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom }]}>
      <KeyboardInset>
        {header && <PageHeader {...header} />}
        <StorageBanner />
        {banner}
        <View style={layoutStyles.fill}>
          {isScrollable ? <ScrollView {...SCROLL_PROPS}>{children}</ScrollView> : children}
        </View>
        <ToastOutlet />
        {footer && (
          <Row style={[styles.footer, insets.bottom > SPACING.xl && styles.footerAboveInset]}>
            {footer}
          </Row>
        )}
      </KeyboardInset>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  footer: {
    alignItems: 'stretch',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: SIZES.rule,
    borderColor: palette.divider,
  },
  footerAboveInset: { paddingBottom: SPACING.xs },
}));
