import { pressControl, type View } from './View';

export const LOG_VIEWS: View[] = [
  { name: 'log', route: '/log', actions: [pressControl('tab', 'Log')], text: /^scan_.?stopped$/ },
  {
    name: 'sessions',
    dialog: 'SessionPickerButton',
    actions: [/^This session/],
    text: 'A session begins',
  },
  {
    name: 'type filter',
    dialog: 'TypeFilterButton',
    actions: ['Cancel', 'Filter'],
    text: 'Filter by type',
  },
  {
    name: 'clear log',
    dialog: 'LogScreen',
    actions: ['Done', 'Clear'],
    text: 'Clear this session’s log?',
  },
];
