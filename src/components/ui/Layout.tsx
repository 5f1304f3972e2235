import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/dimensions';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
  centeredText: { textAlign: 'center' },
  gutter: { paddingHorizontal: SPACING.gutter },
  block: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
});

export function Row({ gap = 'sm', style, ...props }: LayoutProps) {
  return (
    <View
      style={[{ flexDirection: 'row', alignItems: 'center', columnGap: SPACING[gap] }, style]}
      {...props}
    />
  );
}

export function Column({ gap, style, ...props }: LayoutProps) {
  return <View style={[{ rowGap: gap && SPACING[gap] }, style]} {...props} />;
}
