import { StyleSheet, View } from 'react-native';

import { useAthlete } from '../../hooks/useAthletes';
import { SPACING } from '../../theme/dimensions';
import type { DeviceListing } from '../../types/mapping';
import { BuzzButton } from '../devices/BuzzButton';
import { BatteryFact } from '../devices/DeviceFacts';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { JerseyTile } from '../ui/Tile';

const DEVICE_COLUMN_WIDTH = 122;
const LINK_ICON_SIZE = 18;

export function MappingColumnLabels() {
  return (
    <Row gap="xs" style={styles.labels}>
      <AppText variant="label" color="muted" style={styles.deviceLabel}>
        Device
      </AppText>
      <AppText variant="label" color="muted">
        Athlete
      </AppText>
    </Row>
  );
}

interface MappingRowProps {
  device: DeviceListing;
  onChooseAthlete: () => void;
}

export function MappingRow({ device, onChooseAthlete }: MappingRowProps) {
  const athlete = useAthlete(device.mappedAthleteId);
  return (
    <Row gap="xs" style={styles.row}>
      <Card style={[styles.cell, styles.deviceCell]}>
        <AppText variant={device.kind === 'tracker' ? 'section' : 'bodyStrong'} numberOfLines={2}>
          {device.name}
        </AppText>
        <BatteryFact batteryPct={device.batteryPct} />
        <View style={styles.buzz}>
          <BuzzButton device={device} variant="plain" />
        </View>
      </Card>
      <Icon
        name={athlete ? 'link-2' : 'more-horizontal'}
        size={LINK_ICON_SIZE}
        color={athlete ? 'success' : 'muted'}
      />
      <Card
        variant={athlete ? 'surface' : 'placeholder'}
        accessibilityLabel={
          athlete ? `${device.name}: ${athlete.name}` : `${device.name}: Choose athlete`
        }
        onPress={onChooseAthlete}
        style={[styles.cell, styles.athleteCell]}
      >
        {athlete ? (
          <JerseyTile jerseyNumber={athlete.jerseyNumber} />
        ) : (
          <Icon name="plus" size={18} color="accent" />
        )}
        <Column style={layoutStyles.fill}>
          <AppText variant="rowTitle" color={athlete ? 'text' : 'accent'} numberOfLines={2}>
            {athlete?.name ?? 'Choose athlete'}
          </AppText>
          {athlete?.position ? (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {athlete.position}
            </AppText>
          ) : null}
        </Column>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  deviceLabel: { width: DEVICE_COLUMN_WIDTH + LINK_ICON_SIZE + SPACING.xs },
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  cell: { alignSelf: 'stretch', minHeight: 66, paddingVertical: SPACING.sm },
  deviceCell: { width: DEVICE_COLUMN_WIDTH, justifyContent: 'center' },
  buzz: { position: 'absolute', right: 0, bottom: 0 },
  athleteCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
  },
});
