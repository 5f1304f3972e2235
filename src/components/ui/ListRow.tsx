import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZES, SPACING } from '../../theme/dimensions';
import type { ColorRole } from '../../theme/palette';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string | null;
  subtitleColor?: ColorRole;
  /** Shown under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  value?: string;
  /** Part of the row's touch target. */
  trailing?: ReactNode;
  /** Buttons beside the row's touch target, so that screen readers reach them. */
  controls?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  children,
  leading,
  value,
  trailing,
  controls,
  hasChevron = false,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={value === undefined ? styles.text : styles.textBesideValue}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value !== undefined && (
        <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Icon name="chevron-right" size={18} color="muted" />}
    </>
  );

  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {controls}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    paddingRight: SPACING.gutter,
    borderBottomWidth: SIZES.rule,
    borderColor: palette.divider,
  },
  content: {
    flex: 1,
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.gutter,
  },
  text: { flex: 1 },
  textBesideValue: { maxWidth: '70%' },
  value: { flex: 1, textAlign: 'right' },
  trailing: { maxWidth: '45%' },
}));
