import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { searchAthletes } from '../../lib/roster';
import type { Athlete } from '../../types/athlete';
import { SCROLL_PROPS } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { StatePanel } from '../ui/StatePanel';
import { AthleteRow } from './AthleteRow';

interface AthleteListProps {
  athletes: Athlete[];
  showsDevices?: boolean;
  renderHeader?: (query: string) => ReactElement;
  onSelect: (athleteId: string) => void;
}

/** A searchable, virtualized list. */
export function AthleteList({
  athletes,
  showsDevices = true,
  renderHeader,
  onSelect,
}: AthleteListProps) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <>
      <SearchField placeholder="Search name or number" value={query} onChangeText={setQuery} />
      <FlatList
        {...SCROLL_PROPS}
        keyboardDismissMode="on-drag"
        data={searchAthletes(athletes, deferredQuery)}
        keyExtractor={(athlete) => athlete.id}
        renderItem={({ item }) => (
          <AthleteRow athlete={item} showsDevice={showsDevices} onSelect={onSelect} />
        )}
        ListHeaderComponent={renderHeader?.(deferredQuery)}
        ListEmptyComponent={
          deferredQuery === '' ? null : (
            <StatePanel
              icon="search"
              title="No match"
              message={`No athlete matches “${deferredQuery}”. Try part of a name or a jersey number.`}
            />
          )
        }
      />
    </>
  );
}
