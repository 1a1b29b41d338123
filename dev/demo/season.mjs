// The demo's people, teams and calendar. All people and teams are fictional.

export const PEOPLE = {
  freelancer: { displayName: 'Jonas Weber', homeTz: 'Europe/Berlin' },
  manager: { displayName: 'Maren Lindqvist', homeTz: 'Europe/Berlin' },
  newcomer: { displayName: 'Robin Hale', homeTz: 'Europe/London' },
  aiko: { displayName: 'Aiko Tanaka', homeTz: 'Europe/London' },
  callum: { displayName: 'Callum Reid', homeTz: 'Europe/London' },
  giulia: { displayName: 'Giulia Ferraro', homeTz: 'Europe/Rome' },
  ines: { displayName: 'Inês Carvalho', homeTz: 'Europe/Lisbon' },
  pieter: { displayName: 'Pieter de Vries', homeTz: 'Europe/Amsterdam' },
  sophie: { displayName: 'Sophie Laurent', homeTz: 'Europe/Paris' },
  tomasz: { displayName: 'Tomasz Zieliński', homeTz: 'Europe/Warsaw' },
};

/** `jobTitles` lists the active crew and `invites` the pending invites, by key of PEOPLE. */
export const TEAMS = {
  nordlicht: {
    name: 'Nordlicht Racing',
    colour: '#F2610C',
    managerKey: 'manager',
    jobTitles: {
      freelancer: 'Race engineer',
      aiko: 'Data engineer',
      callum: 'Number one mechanic',
      ines: 'Tyre technician',
      pieter: 'Truck driver',
      sophie: 'Driver coach',
      tomasz: 'Mechanic',
    },
    invites: { giulia: 'Strategist' },
  },
  corsaVela: {
    name: 'Corsa Vela',
    colour: '#0E9F9A',
    managerKey: 'giulia',
    jobTitles: { freelancer: 'Performance engineer', ines: 'Tyre technician', tomasz: 'Mechanic' },
    invites: {},
  },
  harrier: {
    name: 'Harrier Motorsport',
    colour: '#7C4DDB',
    managerKey: 'callum',
    jobTitles: { freelancer: 'Data engineer', sophie: 'Driver coach' },
    invites: {},
  },
  kestrel: {
    name: 'Kestrel Junior Team',
    colour: '#D6246E',
    managerKey: 'sophie',
    jobTitles: {},
    invites: { freelancer: 'Race engineer' },
  },
};

/**
 * Three-day weekends; `weekOffset` counts from the live one. The whole team is assigned except
 * `unassignedKeys`.
 */
// prettier-ignore
export const EVENTS = {
  algarve: { teamKey: 'nordlicht', name: 'Pre-season test', weekOffset: -7 },
  paulRicard: { teamKey: 'nordlicht', name: 'Paul Ricard 1000 km', weekOffset: -4 },
  brandsHatch: { teamKey: 'corsaVela', name: 'GT Sprint, round 1', weekOffset: -2 },
  spa: { teamKey: 'nordlicht', name: '6 Hours of Spa', weekOffset: 0 },
  misano: { teamKey: 'corsaVela', name: 'GT Sprint, round 2', weekOffset: 1 },
  monza: { teamKey: 'nordlicht', name: 'Endurance Cup', weekOffset: 3, unassignedKeys: ['sophie'] },
  hockenheim: { teamKey: 'nordlicht', name: 'Tyre test', weekOffset: 4, status: 'cancelled' },
  silverstone: { teamKey: 'harrier', name: 'Silverstone 500', weekOffset: 6 },
  nurburgring: { teamKey: 'nordlicht', name: 'Eifel 6 Hours', weekOffset: 8, unassignedKeys: ['ines'] },
  zandvoort: { teamKey: 'corsaVela', name: 'GT Sprint, round 3', weekOffset: 10 },
  clientDay: { teamKey: 'nordlicht', name: 'Customer track days', weekOffset: 11, venueKey: 'hockenheim', unassignedKeys: ['freelancer', 'aiko'] },
  brandsTrophy: { teamKey: 'harrier', name: 'Kent GT Trophy', weekOffset: 14, venueKey: 'brandsHatch' },
  austin: { teamKey: 'nordlicht', name: 'Texas 8 Hours', weekOffset: 17 },
  sprintFinal: { teamKey: 'corsaVela', name: 'GT Sprint final', weekOffset: 19, venueKey: 'barcelona' },
  fuji: { teamKey: 'nordlicht', name: 'Fuji 1000 km', weekOffset: 21 },
  barcelona: { teamKey: 'nordlicht', name: 'Season finale', weekOffset: 24, status: 'draft' },
};

/**
 * Blocks as [person, type, weekOffset, first day, last day, reason], with days counted from that
 * week's Friday. The freelancer's second workshop overlaps Monza: the demo's one conflict.
 */
export const BLOCKS = [
  ['freelancer', 'timeoff', -1, 0, 2, 'Family'],
  ['freelancer', 'workshop', 2, -3, -2, 'Damper rebuild'],
  ['freelancer', 'workshop', 3, -1, 0, 'Gearbox service'],
  ['freelancer', 'timeoff', 12, 1, 9, 'Sailing in Croatia'],
  ['freelancer', 'travel', 21, -3, -1, null],
  ['manager', 'timeoff', 5, 0, 3, 'Wedding'],
  ['aiko', 'other', 1, -1, 2, 'University lectures'],
  ['callum', 'workshop', 2, -4, 0, 'Chassis build'],
  ['ines', 'timeoff', 8, -2, 4, null],
  ['pieter', 'travel', 2, 1, 4, null],
  ['sophie', 'other', 3, 0, 2, 'Private coaching'],
  ['tomasz', 'timeoff', 2, 0, 2, 'Moving house'],
];
