import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/dimensions';
import { TONE_ROLES, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './Layout';
import { TextButton, type TextAction } from './TextButton';

interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
  action?: TextAction;
}

export function Banner({ message, tone, icon, action }: BannerProps) {
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <Row gap="md" style={[layoutStyles.gutter, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} variant="captionStrong" color={foreground} isUnderlined />}
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1, paddingVertical: SPACING.sm + 2 } });
