import { isBatteryLow } from '../../lib/deviceHealth';
import { MISSING_VALUE_TEXT } from '../../lib/numbers';
import type { DeviceListing } from '../../types/mapping';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layoutStyles, Row } from '../ui/Layout';

interface FactProps {
  icon: IconName;
  label: string;
  text: string | null;
  isCritical?: boolean;
}

function Fact({ icon, label, text, isCritical = false }: FactProps) {
  const color = isCritical ? 'danger' : 'secondary';
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <AppText
        aria-label={`${label} ${text ?? 'unknown'}`}
        variant={isCritical ? 'captionStrong' : 'caption'}
        color={color}
      >
        {text ?? MISSING_VALUE_TEXT}
      </AppText>
    </Row>
  );
}

export function BatteryFact({ batteryPct }: { batteryPct: number | null }) {
  const isLow = isBatteryLow(batteryPct);
  return (
    <Fact
      icon="battery"
      label={isLow ? 'Low battery' : 'Battery'}
      text={batteryPct === null ? null : `${batteryPct}%`}
      isCritical={isLow}
    />
  );
}

interface DeviceFactsProps {
  device: DeviceListing;
  showsSignal?: boolean;
}

export function DeviceFacts({ device, showsSignal = true }: DeviceFactsProps) {
  return (
    <Row style={layoutStyles.wrap}>
      {showsSignal && (
        <Fact
          icon="bar-chart"
          label="Signal"
          text={device.rssiDbm === null ? null : `${device.rssiDbm} dBm`.replace('-', '−')}
        />
      )}
      <BatteryFact batteryPct={device.batteryPct} />
      <Fact icon="cpu" label="Firmware" text={device.firmware} />
    </Row>
  );
}
