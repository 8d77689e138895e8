export const map = {
  ofRoute: 'Map of the route',
  enlarge: 'Open the map full screen',
  start: 'Start',
  finish: 'Finish',
};
