import { dismissAlert } from '../../actions/live/dismissAlert';
import { useAccount } from '../../hooks/useAccount';
import { useLiveActivities } from '../../hooks/useActivities';
import { useAthletesById } from '../../hooks/useAthletes';
import { useSeries } from '../../hooks/useSamples';
import { useDisplayFormat } from '../../hooks/useSettings';
import { listLimitAlerts } from '../../lib/limitAlerts';
import { METRIC_DEFINITIONS } from '../../lib/metrics';
import { getWearerLabel } from '../../lib/participants';
import type { Activity } from '../../types/activity';
import { describeTargetOutcome } from '../targets/targetText';
import { Banner } from '../ui/Banner';
import { useAnnouncement } from '../ui/useAnnouncement';

function LimitAlertBanner({ activity }: { activity: Activity }) {
  const account = useAccount();
  const format = useDisplayFormat();
  const athletesById = useAthletesById();
  const [alert, ...otherAlerts] = listLimitAlerts(activity, useSeries(activity.recordings));
  const name = alert && getWearerLabel(alert.participant.lastAssignment, athletesById).name;
  useAnnouncement(name && `${name} is over a limit`);
  if (!alert) return null;

  const { participant, target } = alert;
  const metricLabel = METRIC_DEFINITIONS[target.metric].label.toLowerCase();
  const suffix = otherAlerts.length > 0 ? ` (+${otherAlerts.length} more)` : '';
  return (
    <Banner
      tone="danger"
      icon="alert-triangle"
      message={`${name} went ${describeTargetOutcome(alert, format)} the ${metricLabel} limit${suffix}`}
      action={{
        label: 'Dismiss',
        onPress: () =>
          dismissAlert(account, activity.id, {
            participantKey: participant.key,
            targetId: target.id,
          }),
      }}
    />
  );
}

/** The first undismissed limit alert of each live activity. */
export function LimitAlertBanners() {
  return useLiveActivities().map((activity) => (
    <LimitAlertBanner key={activity.id} activity={activity} />
  ));
}
