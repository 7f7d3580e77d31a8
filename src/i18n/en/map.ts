export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  resetView: 'Reset map view',
  expand: 'Open full-screen map',
  chooseCenter: 'Choose the centre of the map',
  scale: 'Map scale: {{distance}}',
  start: 'Start',
  end: 'Finish',
  eventMarker: 'Map marker: {{description}}',
  streetMap: {
    show: 'Show street map',
    disclosure: 'Google sees this area',
    hide: 'Hide street map',
    loading: 'Loading street map',
    offline: 'No street map offline',
    failed: 'Street map did not load',
  },
};
