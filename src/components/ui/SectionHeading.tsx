import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';
import { TextButton, type TextAction } from './TextButton';

interface SectionHeadingProps {
  title: string;
  action?: TextAction;
}

export function SectionHeading({ title, action }: SectionHeadingProps) {
  return (
    <Row gap="md" style={useStyles().heading}>
      <AppText role="heading" variant="section" numberOfLines={2} style={layoutStyles.fill}>
        {title}
      </AppText>
      {action && <TextButton {...action} variant="label" />}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  heading: {
    minHeight: SIZES.touchTarget + SIZES.rule,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderBottomWidth: SIZES.rule,
    borderColor: palette.divider,
  },
}));
