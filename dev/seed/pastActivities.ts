import type { ActivityType } from '../../src/types/activity';
import type { Target } from '../../src/types/target';
import { SQUAD, type SquadMember } from './squad';

export interface PastActivity {
  name: string;
  type: ActivityType;
  daysAgo: number;
  durationMin: number;
  members: SquadMember[];
  periods: [name: string, startMin: number, endMin: number][];
  targets: Partial<Target>[];
  /** If false, the phone has live samples, the first member's with a gap, and the devices hold the files. */
  isDownloaded: boolean;
}

export const PAST_ACTIVITIES: PastActivity[] = [
  {
    name: 'Top-up runs',
    type: 'training',
    daysAgo: 1,
    durationMin: 41.5,
    members: SQUAD,
    periods: [
      ['Warm-up', 0, 10],
      ['Strides', 12, 20],
      ['Box-to-box', 22, 33.5],
      ['Cool-down', 35.5, 41.5],
    ],
    targets: [
      { metric: 'distance', value: 3_500 },
      { athleteId: 'tom', metric: 'distance', value: 3_200, direction: 'max' },
    ],
    isDownloaded: false,
  },
  {
    name: 'Hamstring return, day 12',
    type: 'rehab',
    daysAgo: 2,
    durationMin: 38,
    members: SQUAD.filter(({ id }) => id === 'tom'),
    periods: [
      ['Warm-up', 0, 10],
      ['Tempo runs', 11, 24],
      ['Change of direction', 26, 33],
      ['Cool-down', 33, 38],
    ],
    targets: [
      { athleteId: 'tom', metric: 'speed', value: 8.5, direction: 'max' },
      { athleteId: 'tom', metric: 'distance', value: 2_000 },
    ],
    isDownloaded: true,
  },
  {
    name: 'Small-sided games',
    type: 'training',
    daysAgo: 3,
    durationMin: 64,
    members: SQUAD,
    periods: [
      ['Warm-up', 0, 12],
      ['4 v 4, first block', 15, 35],
      ['4 v 4, second block', 40, 60],
    ],
    targets: [{ metric: 'playerLoad', value: 550 }],
    isDownloaded: true,
  },
  {
    name: 'Reserves v Northfield',
    type: 'match',
    daysAgo: 5,
    durationMin: 106,
    members: SQUAD.slice(0, 6),
    periods: [
      ['First half', 0, 46],
      ['Second half', 60, 106],
    ],
    targets: [],
    isDownloaded: true,
  },
];
