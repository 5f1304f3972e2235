import { router } from 'expo-router';
import { useState } from 'react';

import { AthleteFormSheet } from '../../components/athletes/AthleteFormSheet';
import { AthleteList } from '../../components/athletes/AthleteList';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Page } from '../../components/ui/Page';
import { StatePanel } from '../../components/ui/StatePanel';
import { useRoster } from '../../hooks/useAthletes';
import { formatCount } from '../../lib/text';

export default function AthletesRoute() {
  const roster = useRoster();
  const [isAdding, setIsAdding] = useState(false);
  const isEmpty = roster.length === 0;
  const addAction: ButtonProps = {
    label: 'Add athlete',
    icon: 'plus',
    onPress: () => setIsAdding(true),
  };

  return (
    <Page
      header={{
        isTab: true,
        overline: isEmpty ? 'Your squad' : formatCount(roster.length, 'athlete'),
        title: 'Athletes',
        actions: !isEmpty && <Button {...addAction} isCompact />,
      }}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <StatePanel
          icon="users"
          title="No athletes yet"
          message="Add the people you coach, then give each of them a device."
          action={addAction}
        />
      ) : (
        <AthleteList
          athletes={roster}
          onSelect={(athleteId) => router.navigate(`/athlete/${athleteId}`)}
        />
      )}
      {isAdding && <AthleteFormSheet onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
