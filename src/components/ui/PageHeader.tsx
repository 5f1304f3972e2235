import type { ReactNode } from 'react';

import { useNavigateBack } from '../../hooks/useNavigateBack';
import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './Layout';

export interface PageHeaderProps {
  overline: ReactNode;
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function PageHeader({ overline, title, isTab = false, actions }: PageHeaderProps) {
  const styles = useStyles();
  const navigateBack = useNavigateBack();
  return (
    <Row style={[styles.header, isTab && styles.tabHeader]}>
      <Row gap="xs" style={layoutStyles.fill}>
        {!isTab && (
          <IconButton icon="arrow-left" label="Back" isOutlined={false} onPress={navigateBack} />
        )}
        <Column style={layoutStyles.fill}>
          <AppText variant="overline" color="accent" numberOfLines={1}>
            {overline}
          </AppText>
          <AppText role="heading" variant={isTab ? 'pageTitle' : 'title'} numberOfLines={1}>
            {title}
          </AppText>
        </Column>
      </Row>
      {actions}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    paddingVertical: SPACING.sm - 2,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.gutter,
    borderBottomWidth: SIZES.headerRule,
    borderColor: palette.divider,
  },
  tabHeader: { paddingVertical: SPACING.md - 2, paddingLeft: SPACING.gutter },
}));
