import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import { RADII, SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import type { ChoiceProps } from './choices';
import { HorizontalScrollView } from './HorizontalScrollView';
import { Touchable } from './Touchable';

/** Keeps part of the previous choice visible when the bar scrolls to the selection. */
const SCROLL_MARGIN = 130;

/** A single-choice bar that scrolls sideways when its choices do not fit. */
export function ChoiceBar<Value extends string>({ choices, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={styles.bar}>
      <HorizontalScrollView
        ref={scrollViewRef}
        background="inset"
        contentContainerStyle={styles.content}
      >
        {choices.map((choice) => (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={choice.value === value}
            onPress={() => onChange(choice.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByValue((offsets) => ({ ...offsets, [choice.value]: layout.x }))
            }
            style={styles.choice}
          >
            <View style={[styles.pill, choice.value === value && styles.selectedPill]}>
              <AppText
                variant="captionStrong"
                color={choice.value === value ? 'onPrimary' : 'secondary'}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        ))}
      </HorizontalScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { borderRadius: RADII.md, backgroundColor: palette.inset, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  choice: { flexGrow: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sm,
    backgroundColor: palette.inset,
  },
  selectedPill: { backgroundColor: palette.primary },
}));
