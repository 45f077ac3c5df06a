import { goOffline, pressControl, type Scene, searchFor, selectOption } from '../scene';

const BOOKED = '/tour/{upcoming tour for Jordan}';
const UNBOOKED = '/tour/{upcoming tour for Maya}';
const startTour = pressControl(/New tour|Plan a tour/);

export const TOUR_SCENES: Scene[] = [
  { name: 'list', path: '/tours' },
  { name: 'list-past', path: '/tours', steps: [selectOption('Past')] },
  { name: 'list-empty', path: '/tours', username: 'noah' },
  { name: 'new', path: '/tours', steps: [startTour] },
  { name: 'date-sheet', path: '/tours', steps: [startTour, pressControl(/^Date/)] },
  { name: 'departure-sheet', path: '/tours', steps: [startTour, pressControl(/^Leave at/)] },
  {
    name: 'origin-sheet',
    path: '/tours',
    steps: [startTour, pressControl(/^Start point/), searchFor('Start address', 'Cambridge')],
  },
  { name: 'booked', path: BOOKED, isTall: true },
  { name: 'booked-offline', path: BOOKED, steps: [goOffline] },
  { name: 'unbooked', path: UNBOOKED },
  { name: 'optimized', path: UNBOOKED, steps: [pressControl('Optimize')] },
  {
    name: 'discard-sheet',
    path: UNBOOKED,
    steps: [pressControl('Optimize'), pressControl('Discard')],
  },
  {
    name: 'conflict',
    path: BOOKED,
    steps: [
      pressControl('Reorder'),
      pressControl('Move 18 Fayerweather St later'),
      pressControl('Done'),
    ],
    isTall: true,
  },
  { name: 'reorder', path: UNBOOKED, steps: [pressControl('Reorder')] },
  { name: 'stop-sheet', path: UNBOOKED, steps: [pressControl(/160 Warren St.+/)] },
  { name: 'delete-sheet', path: UNBOOKED, steps: [pressControl('Delete tour')] },
  { name: 'past', path: '/tour/{past tour for Jordan}' },
  { name: 'map', path: `${BOOKED}/map` },
  { name: 'stops', path: `${BOOKED}/stops` },
];
