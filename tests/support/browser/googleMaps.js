/**
 * Runs in the page, and stands in for the few classes of the Maps JavaScript API that the app
 * uses. Markers become buttons. It shows that the app handles Google's events, not that Google
 * accepts the app's calls.
 */
export const installGoogleMapsStandIn = () => {
  const event = {
    addListener: (target, name, handler) => {
      const listener = { name, handler };
      target.listeners.add(listener);
      return { remove: () => target.listeners.delete(listener) };
    },
    clearInstanceListeners: (target) => target.listeners.clear(),
  };
  const fire = (target, fired) =>
    [...target.listeners].filter(({ name }) => name === fired).forEach(({ handler }) => handler());
  const plain = (value) => ({ toJSON: () => value });

  function GoogleMap(element) {
    let camera;
    const degreesAcross = (pixels) => (pixels * 360) / (256 * 2 ** camera.zoom);
    const map = {
      element,
      listeners: new Set(),
      addListener: (name, handler) => event.addListener(map, name, handler),
      setOptions: () => {},
      getDiv: () => element,
      getHeading: () => 0,
      getTilt: () => 0,
      getZoom: () => camera.zoom,
      getCenter: () => plain(camera.center),
      getBounds: () => {
        const { lat, lng } = camera.center;
        const [x, y] = [element.clientWidth / 2, element.clientHeight / 2].map(degreesAcross);
        return plain({ west: lng - x, south: lat - y, east: lng + x, north: lat + y });
      },
      moveCamera: (to) => {
        camera = { ...camera, ...to };
        setTimeout(() => ['idle', 'tilesloaded'].forEach((name) => fire(map, name)), 50);
      },
      fitBounds: ({ west, south, east, north }) => {
        const pixelsPerDegree = element.clientWidth / Math.max(east - west, north - south);
        map.moveCamera({
          center: { lat: (south + north) / 2, lng: (west + east) / 2 },
          zoom: Math.floor(Math.log2((pixelsPerDegree * 360) / 256)),
        });
      },
    };
    return map;
  }

  function Marker() {
    const button = document.createElement('button');
    const marker = {
      listeners: new Set(),
      setMap: (map) => (map ? map.element.append(button) : button.remove()),
      setOptions: ({ title }) => Object.assign(button, { textContent: title }),
      setDraggable: () => {},
      setPosition: () => {},
    };
    button.addEventListener('click', () => fire(marker, 'click'));
    return marker;
  }

  function Point(x, y) {
    return { x, y };
  }

  const Settings = { getInstance: () => ({}) };
  const maps = { event, Settings, Map: GoogleMap, Marker, Point, importLibrary: async () => maps };
  window.google = { maps };
};
