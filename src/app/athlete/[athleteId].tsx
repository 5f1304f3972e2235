import { useLocalSearchParams } from 'expo-router';

import { AthleteDevice } from '../../components/athletes/AthleteDevice';
import { AthleteHistory } from '../../components/athletes/AthleteHistory';
import { AthleteMenu } from '../../components/athletes/AthleteMenu';
import { NotFoundPage } from '../../components/shell/NotFoundPage';
import { Page } from '../../components/ui/Page';
import { useAthlete } from '../../hooks/useAthletes';
import { joinDetails } from '../../lib/text';

export default function AthleteRoute() {
  const athlete = useAthlete(useLocalSearchParams<{ athleteId: string }>().athleteId);
  if (!athlete) return <NotFoundPage subject="athlete" />;

  const details = joinDetails([
    athlete.jerseyNumber !== null && `No. ${athlete.jerseyNumber}`,
    athlete.position,
  ]);
  return (
    <Page
      header={{
        overline: details || 'Athlete',
        title: athlete.name,
        actions: <AthleteMenu athlete={athlete} />,
      }}
    >
      <AthleteDevice athlete={athlete} />
      <AthleteHistory athleteId={athlete.id} />
    </Page>
  );
}
