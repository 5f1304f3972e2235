import { useState, type ReactNode } from 'react';

import type { Athlete } from '../../types/athlete';
import { BottomSheet, type BottomSheetProps } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { AthleteFormSheet } from './AthleteFormSheet';
import { AthleteList } from './AthleteList';

interface AthletePickerSheetProps extends Pick<BottomSheetProps, 'title' | 'subtitle' | 'onClose'> {
  athletes: Athlete[];
  showsDevices?: boolean;
  /** Rows shown above the athletes. */
  children?: ReactNode;
  /** Also called for an athlete added from the sheet. */
  onSelect: (athleteId: string) => void;
}

export function AthletePickerSheet({
  athletes,
  showsDevices = false,
  children,
  onSelect,
  ...sheetProps
}: AthletePickerSheetProps) {
  const [newAthleteName, setNewAthleteName] = useState<string | null>(null);
  return (
    <>
      <BottomSheet {...sheetProps} isScrollable={false}>
        <AthleteList
          athletes={athletes}
          showsDevices={showsDevices}
          onSelect={onSelect}
          renderHeader={(query) => (
            <>
              {children}
              <ListRow
                title="Add athlete"
                titleColor="accent"
                leading={<IconTile icon="plus" />}
                onPress={() => setNewAthleteName(query)}
              />
            </>
          )}
        />
      </BottomSheet>
      {newAthleteName !== null && (
        <AthleteFormSheet
          initialName={newAthleteName}
          onAdd={onSelect}
          onClose={() => setNewAthleteName(null)}
        />
      )}
    </>
  );
}
