import { useState, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { ColorRole } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { Icon } from './Icon';
import { useLayoutSize } from './useLayoutSize';

const INDICATOR_WIDTH = 20;

interface HorizontalScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'style' | 'aria-hidden'
> {
  background: ColorRole;
  ref?: Ref<ScrollView>;
}

/** Shows a chevron while content is hidden to the right, which a clean cut would not reveal. */
export function HorizontalScrollView({
  background,
  style,
  'aria-hidden': isHidden,
  ...scrollProps
}: HorizontalScrollViewProps) {
  const palette = usePalette();
  const { width, onLayout } = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);

  return (
    <View aria-hidden={isHidden} onLayout={onLayout} style={style}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth)}
        {...scrollProps}
      />
      {contentWidth - offset - width > INDICATOR_WIDTH && (
        <View style={[styles.indicator, { backgroundColor: palette[background] }]}>
          <Icon name="chevron-right" size={16} color="muted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: INDICATOR_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
