import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './Layout';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 80;

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  onClose: () => void;
  /** False when the body is a virtualized list; the sheet then takes its full height. */
  isScrollable?: boolean;
}

function SheetPanel({ title, subtitle, children, onClose, isScrollable = true }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: 200 })), [offset]);

  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACING.xxl }]}>
      <Animated.View
        aria-modal
        style={[
          styles.sheet,
          !isScrollable && layoutStyles.fill,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <Row style={styles.header}>
          <Column style={layoutStyles.fill}>
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="secondary">
                {subtitle}
              </AppText>
            )}
          </Column>
          <IconButton
            icon="x"
            label="Close sheet"
            color="muted"
            isOutlined={false}
            onPress={onClose}
          />
        </Row>
        {isScrollable ? (
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </View>
  );
}

/** Visible while mounted. Owns the bottom inset. */
export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: palette.surface,
  },
  header: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
}));
