import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SPACING } from '../../theme/dimensions';
import type { Assignment, Participant } from '../../types/assignment';
import { LiveCard, type CardShape } from './LiveCard';
import type { LiveViewProps } from './metricReading';

interface LiveGridProps extends Omit<LiveViewProps, 'participant'> {
  participants: Participant[];
  onOpenMenu: (assignment: Assignment) => void;
}

function getCardShape(cardCount: number): CardShape {
  if (cardCount > 4) return 'compact';
  return cardCount === 3 ? 'wide' : 'tall';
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
            shape={getCardShape(participants.length)}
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
