export default {
  notRejected: 'Not rejected',
  showMap: 'Show the map',
  showList: 'Show as a list',
  point: 'Open this submission',
  pointCount: '%{count} submissions',
  empty: 'No submission with a GPS point matches these filters',
  noKey: 'No map is set up, so the points are listed with their coordinates.',
  howToAddKey:
    'No map is set up, so the points are listed. To draw them, ask whoever runs Fieldframe to set GOOGLE_MAPS_API_KEY, on the server and in the phone app’s build.',
  noTiles: 'The map could not be loaded, so the points are listed with their coordinates.',
};
