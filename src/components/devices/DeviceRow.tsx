import { useAthlete } from '../../hooks/useAthletes';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatAge } from '../../lib/timeText';
import { SIZES, SPACING } from '../../theme/dimensions';
import { createThemedStyles } from '../../theme/themeContext';
import type { DeviceListing } from '../../types/mapping';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { BuzzButton } from './BuzzButton';
import { DeviceFacts } from './DeviceFacts';

function LastSeenBadge({ lastSeenAt }: { lastSeenAt: number }) {
  return <Badge label={`Last seen ${formatAge(useCurrentTime(5_000) - lastSeenAt)} ago`} />;
}

interface DeviceRowProps {
  device: DeviceListing;
  isLive: boolean;
  onMap: () => void;
  onOpenMenu: () => void;
}

export function DeviceRow({ device, isLive, onMap, onOpenMenu }: DeviceRowProps) {
  const styles = useStyles();
  const athlete = useAthlete(device.mappedAthleteId);
  return (
    <Row style={styles.row}>
      <Touchable onPress={onMap} style={styles.details}>
        <Row style={layoutStyles.wrap}>
          <AppText variant="section" numberOfLines={1}>
            {device.name}
          </AppText>
          {isLive && <Badge label="In activity" tone="success" />}
          {!device.isNearby && <LastSeenBadge lastSeenAt={device.lastSeenAt} />}
        </Row>
        <AppText variant="bodyStrong" color={athlete ? 'text' : 'accent'} numberOfLines={1}>
          {athlete?.name ?? 'Map to athlete'}
        </AppText>
        <DeviceFacts device={device} />
      </Touchable>
      <BuzzButton device={device} />
      <IconButton
        icon="more-horizontal"
        label={`Options for ${device.name}`}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    paddingHorizontal: SPACING.gutter,
    borderBottomWidth: SIZES.rule,
    borderColor: palette.divider,
  },
  details: { flex: 1, gap: 2, paddingVertical: SPACING.md },
}));
