// The geometry of the map that needs no key. It is Web Mercator, as Google's is, so shapes are true.

/**
 * @typedef {object} Camera
 * @property {number} x The middle of the view, from 0 in the west to 1 in the east.
 * @property {number} y The same, from 0 in the north to 1 in the south.
 * @property {number} zoom At 0 the world is one tile wide, and each step doubles that.
 * @property {number} width The view's size in pixels, as is `height`.
 */

export const TILE = 256;
export const MAX_ZOOM = 21;
const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;
const SCALE_BAR_PIXELS = 110;
const GRID_PIXELS = 240;

const within = (value, least, most) => Math.min(Math.max(value, least), most);
const worldSize = ({ zoom }) => TILE * 2 ** zoom;

const project = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(within(lat, -85, 85) * RADIANS)) / (2 * Math.PI),
});

/** Where a place is in the view, as `{ left, top }`. */
export const pixelOf = (camera, place) => {
  const { x, y } = project(place);
  return {
    left: camera.width / 2 + (x - camera.x) * worldSize(camera),
    top: camera.height / 2 + (y - camera.y) * worldSize(camera),
  };
};

const placeAt = (camera, left, top) => {
  const x = camera.x + (left - camera.width / 2) / worldSize(camera);
  const y = camera.y + (top - camera.height / 2) / worldSize(camera);
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
    lng: within((x - 0.5) * 360, -180, 180),
  };
};

/** What is in view, and so many pixels beyond it. */
export const boundsOf = (camera, margin = 0) => {
  const { lat: north, lng: west } = placeAt(camera, -margin, -margin);
  const { lat: south, lng: east } = placeAt(camera, camera.width + margin, camera.height + margin);
  return { west, south, east, north };
};

/** The camera that just shows these bounds. */
export const cameraOn = ({ west, south, east, north }, { width, height }) => {
  const [from, to] = [project({ lat: north, lng: west }), project({ lat: south, lng: east })];
  const size = Math.min(width / (to.x - from.x), height / (to.y - from.y));
  const zoom = within(Math.log2(size / TILE), 0, MAX_ZOOM);
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, zoom, width, height };
};

export const centredOn = (camera, place, zoom) => ({
  ...camera,
  ...project(place),
  zoom: Math.min(zoom, MAX_ZOOM),
});

/** The camera after the map has been dragged so many pixels. */
export const dragged = (camera, right, down) => ({
  ...camera,
  x: within(camera.x - right / worldSize(camera), 0, 1),
  y: within(camera.y - down / worldSize(camera), 0, 1),
});

/** The camera so many steps closer. What is at the pixel `about` stays there. */
export const zoomed = (camera, steps, about) => {
  const right = about ? about.left - camera.width / 2 : 0;
  const down = about ? about.top - camera.height / 2 : 0;
  const zoom = within(camera.zoom + steps, 0, MAX_ZOOM);
  return dragged({ ...dragged(camera, -right, -down), zoom }, right, down);
};

const roundBelow = (most) => {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((times) => times * power <= most) ?? 1);
};

/** A round distance in `metres`, and its `length` in pixels at the middle of the view. */
export const scaleBarOf = (camera) => {
  const { lat } = placeAt(camera, camera.width / 2, camera.height / 2);
  const perPixel = (EQUATOR_M * Math.cos(lat * RADIANS)) / worldSize(camera);
  const metres = roundBelow(SCALE_BAR_PIXELS * perPixel);
  return { metres, length: metres / perPixel };
};

/** The round `latitudes` and `longitudes` that are in view. */
export const gridOf = (camera) => {
  const step = roundBelow(Math.min((GRID_PIXELS * 360) / worldSize(camera), 50));
  const { west, south, east, north } = boundsOf(camera);
  const between = (low, high) => {
    const first = Math.ceil(low / step);
    return Array.from(
      { length: Math.floor(high / step) - first + 1 },
      (_, n) => (first + n) * step,
    );
  };
  return { latitudes: between(south, north), longitudes: between(west, east) };
};
