import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { advanceTime } from '../../../../tests/support/renderApp';
import { getActivity, startSquadActivity } from '../../../../tests/support/squad';
import { launchTestAccount } from '../../../../tests/support/testAccount';
import { AccountContext } from '../../../hooks/useAccount';
import { useActivity } from '../../../hooks/useActivities';
import { listParticipants } from '../../../lib/participants';
import { LiveCard } from '../LiveCard';

function ProfiledCards({ activityId, onRender }) {
  const activity = useActivity(activityId);
  return listParticipants(activity.assignments).map((participant) => (
    <Profiler key={participant.key} id={participant.key} onRender={onRender}>
      <LiveCard activity={activity} participant={participant} metric="distance" shape="compact" />
    </Profiler>
  ));
}

it('re-renders no other card for the packet of one device', async () => {
  const account = await launchTestAccount();
  const activityId = startSquadActivity(account, 8);
  const renderedKeys = new Set();
  render(
    <AccountContext value={account}>
      <ProfiledCards activityId={activityId} onRender={(key) => renderedKeys.add(key)} />
    </AccountContext>,
  );
  await advanceTime(3_500);
  for (const serial of getActivity(account).deviceSerials.slice(1))
    account.services.bluetooth.getDevice(serial).setSilent(true);
  renderedKeys.clear();

  await advanceTime(2_000);

  expect([...renderedKeys]).toEqual(['amara']);
});
