import { useStore } from 'zustand';

import { AppText } from '../../src/components/ui/AppText';
import { Badge } from '../../src/components/ui/Badge';
import { Column, layoutStyles, Row } from '../../src/components/ui/Layout';
import { TextButton } from '../../src/components/ui/TextButton';
import type { SimulatedDevice } from '../simulator/simulatedDevice';
import { Toggle } from './Toggle';

const SPRINT_SPEED_MS = 9;

export function DeviceControls({ device }: { device: SimulatedDevice }) {
  const state = useStore(device);
  const subject = device.name;
  return (
    <Column style={layoutStyles.gutter}>
      <Row>
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {subject}
        </AppText>
        {!state.isPoweredOn && <Badge label="Off" />}
        {state.isConnected && <Badge label="Linked" tone="success" />}
        <TextButton
          label="Reboot"
          accessibilityLabel={`${subject}: Reboot`}
          onPress={device.reboot}
        />
      </Row>
      <Row gap="md" style={layoutStyles.wrap}>
        <Toggle
          subject={subject}
          label="In range"
          value={state.isInRange}
          onChange={device.setInRange}
        />
        <Toggle
          subject={subject}
          label="Silent"
          value={state.isSilent}
          onChange={device.setSilent}
        />
        <Toggle
          subject={subject}
          label="Sprint"
          value={state.fixedSpeedMs !== null}
          onChange={(isOn) => device.setSpeed(isOn ? SPRINT_SPEED_MS : null)}
        />
        {device.kind === 'tracker' && (
          <>
            <Toggle
              subject={subject}
              label="GPS fix"
              value={state.hasGpsFix}
              onChange={device.setGpsFix}
            />
            <Toggle
              subject={subject}
              label="Full"
              value={state.isStorageFull}
              onChange={device.setStorageFull}
            />
          </>
        )}
      </Row>
    </Column>
  );
}
