/** An account whose uid starts with this prefix gets the squad's devices and past activities. */
export const SQUAD_UID_PREFIX = 'squad';

export const SQUAD = [
  {
    id: 'amara',
    name: 'Amara Okafor',
    jerseyNumber: 4,
    position: 'Centre back',
    serial: 'LL-1041',
  },
  { id: 'jonas', name: 'Jonas Weber', jerseyNumber: 7, position: 'Winger', serial: 'LL-1042' },
  { id: 'lucia', name: 'Lucía Ferrer', jerseyNumber: 8, position: 'Midfielder', serial: 'LL-1043' },
  { id: 'tom', name: 'Tom Hale', jerseyNumber: 9, position: 'Striker', serial: 'LL-1044' },
  { id: 'mei', name: 'Mei Tanaka', jerseyNumber: 10, position: 'Midfielder', serial: 'LL-1045' },
  { id: 'sam', name: 'Sam Reid', jerseyNumber: 14, position: 'Full back', serial: 'LL-1046' },
  { id: 'noor', name: 'Noor Haddad', jerseyNumber: 17, position: 'Winger', serial: 'LL-1047' },
  { id: 'eli', name: 'Eli Novak', jerseyNumber: 21, position: 'Full back', serial: 'LL-1048' },
];

export type SquadMember = (typeof SQUAD)[number];
