import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SPACING } from '../../theme/dimensions';
import type { Assignment, Participant } from '../../types/assignment';
import { LiveCard } from './LiveCard';
import type { LiveViewProps } from './metricReading';

interface LiveGridProps extends Omit<LiveViewProps, 'participant'> {
  participants: Participant[];
  onOpenMenu: (assignment: Assignment) => void;
}

export function LiveGrid({ participants, onOpenMenu, ...view }: LiveGridProps) {
  const width = participants.length > 3 ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {participants.map((participant) => (
        <Animated.View
          key={participant.key}
          layout={LinearTransition}
          style={[styles.cell, { width }]}
        >
          <LiveCard
            {...view}
            participant={participant}
            isCompact={participants.length > 4 || participants.length === 3}
            onLongPress={() => onOpenMenu(participant.lastAssignment)}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    margin: -SPACING.xs,
  },
  cell: { padding: SPACING.xs },
});
