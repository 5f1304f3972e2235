import { useState } from 'react';

import { useDevicesBySerial } from '../../hooks/useDevices';
import { useParticipantData } from '../../hooks/useParticipantData';
import { useSampleLease } from '../../hooks/useSamples';
import { useDisplayFormat } from '../../hooks/useSettings';
import { listAssignedRecordings } from '../../lib/segments';
import { joinDetails } from '../../lib/text';
import { BuzzButton } from '../devices/BuzzButton';
import { AssignmentMenu, type AssignmentMenuStep } from '../live/AssignmentMenu';
import { LimitAlertBanners } from '../live/LimitAlertBanner';
import { buildQuantityStat } from '../metrics/quantityStat';
import { SampleGate } from '../metrics/SampleGate';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { StatStrip } from '../ui/StatStrip';
import { PlayerBanner } from './PlayerBanner';
import { PlayerChartCard, type PlayerSectionProps } from './PlayerChartCard';
import { PlayerPeriods } from './PlayerPeriods';
import { PlayerTargets } from './PlayerTargets';

export function PlayerPage({ activity, participant }: Omit<PlayerSectionProps, 'data'>) {
  const format = useDisplayFormat();
  const load = useSampleLease(listAssignedRecordings(activity.recordings, participant.assignments));
  const data = useParticipantData(activity, participant);
  const { lastAssignment } = participant;
  const isActive = lastAssignment.endAt === null;
  const device = useDevicesBySerial()[lastAssignment.serial];
  const [selectedRange, setSelectedRange] = useState('recent');
  const range = selectedRange === 'recent' && !isActive ? 'activity' : selectedRange;
  const [menuStep, setMenuStep] = useState<AssignmentMenuStep | null>(null);
  const section = { activity, participant, data };
  const batteryPct = data.link?.batteryPct ?? null;
  const { distanceM, maxSpeedMs, metresPerMinute } = data.activityTotals;

  return (
    <Page
      header={{
        overline: joinDetails([
          data.jerseyNumber !== null && `No. ${data.jerseyNumber}`,
          lastAssignment.deviceName,
          batteryPct !== null && `${batteryPct}%`,
        ]),
        title: data.name,
        actions: (
          <>
            {device && <BuzzButton device={device} variant={isActive ? 'outlined' : 'labelled'} />}
            {isActive && (
              <IconButton
                icon="more-horizontal"
                label="Device options"
                onPress={() => setMenuStep('menu')}
              />
            )}
          </>
        ),
      }}
      banner={
        <>
          <LimitAlertBanners />
          <PlayerBanner {...section} onOpenMenu={setMenuStep} />
        </>
      }
    >
      <SampleGate load={load}>
        <StatStrip
          stats={[
            buildQuantityStat('Distance', 'distance', distanceM, format),
            buildQuantityStat('Top speed', 'speed', maxSpeedMs, format),
            buildQuantityStat('Work rate', 'workRate', metresPerMinute, format),
          ]}
        />
        <PlayerChartCard {...section} range={range} onRangeChange={setSelectedRange} />
        <PlayerTargets {...section} />
        <PlayerPeriods {...section} onSelect={setSelectedRange} />
      </SampleGate>
      {menuStep && (
        <AssignmentMenu
          activityId={activity.id}
          assignment={lastAssignment}
          initialStep={menuStep}
          onClose={() => setMenuStep(null)}
        />
      )}
    </Page>
  );
}
