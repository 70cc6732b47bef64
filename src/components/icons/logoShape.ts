export const LOGO_VIEW_SIZE = 100;
export const LOGO_CORNER_RADIUS = 29;

const BUBBLE_PATH =
  'M37 25h26a16 16 0 0 1 16 16v10.5a16 16 0 0 1-16 16H44.5L31 79V66.3A16 16 0 0 1 21 51.5V41a16 16 0 0 1 16-16z';
const BAR_PATHS = [
  'M35.5 48a3 3 0 0 1 6 0v6a3 3 0 0 1-6 0z',
  'M47 42.5a3 3 0 0 1 6 0V54a3 3 0 0 1-6 0z',
  'M58.5 36.5a3 3 0 0 1 6 0V54a3 3 0 0 1-6 0z',
];

/** A message bubble. The `evenodd` fill rule cuts three rising bars out of it. */
export const LOGO_PATH = [BUBBLE_PATH, ...BAR_PATHS].join('');
