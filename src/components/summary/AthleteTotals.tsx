import { useAthletesById } from '../../hooks/useAthletes';
import { useDisplayFormat } from '../../hooks/useSettings';
import { getWearerLabel } from '../../lib/participants';
import type { SummaryRow } from '../../lib/summary';
import type { TargetProgress } from '../../lib/targets';
import { joinDetails } from '../../lib/text';
import type { Activity } from '../../types/activity';
import { TotalsTable } from '../metrics/TotalsTable';
import { openPlayerDetail } from '../player/openPlayerDetail';
import { describeTargetOutcome, TARGET_STATUS_STYLES } from '../targets/targetText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';

interface RowStatusProps {
  target: TargetProgress | null;
  hasGaps: boolean;
}

function RowStatus({ target, hasGaps }: RowStatusProps) {
  // A limit that held for the whole activity counts as met.
  const style =
    target && TARGET_STATUS_STYLES[target.status === 'withinLimit' ? 'met' : target.status];
  return (
    <Row gap="xs">
      {target && style && (
        <>
          <ProgressBar progressPct={target.progressPct} color={style.color} />
          <Icon name={style.icon ?? 'minus'} size={13} color={style.color} />
        </>
      )}
      {hasGaps && (
        <>
          <Icon name="wifi-off" size={12} color="warning" />
          <AppText variant="badge" color="warning">
            Gaps
          </AppText>
        </>
      )}
    </Row>
  );
}

interface AthleteTotalsProps {
  activity: Activity;
  rows: SummaryRow[];
}

export function AthleteTotals({ activity, rows }: AthleteTotalsProps) {
  const format = useDisplayFormat();
  const athletesById = useAthletesById();
  const tableRows = rows.map(({ participant, totals, worstTarget: target, hasGaps }) => ({
    key: participant.key,
    name: getWearerLabel(participant.lastAssignment, athletesById).name,
    detail: <RowStatus target={target} hasGaps={hasGaps} />,
    detailText: joinDetails([
      target && `Target: ${describeTargetOutcome(target, format) ?? `${target.progressPct}%`}`,
      hasGaps && 'has gaps',
    ]),
    totals,
    onPress: () => openPlayerDetail(activity, participant),
  }));

  return <TotalsTable nameHeader="Athlete" rows={tableRows} />;
}
