import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundsAround } from './bounds.js';
import { cameraOn, dragged, pixelOf, scaleBarOf, zoomed } from './camera.js';

const SIZE = { width: 800, height: 500 };
const METRES_PER_DEGREE = 111_320;

const pixelsBetween = (one, other) => Math.hypot(one.left - other.left, one.top - other.top);

test('the scale bar measures a kilometre north and a kilometre east, at any latitude', () => {
  for (const lat of [0, -34, 60]) {
    const start = { lat, lng: 20 };
    const north = { ...start, lat: lat + 1000 / METRES_PER_DEGREE };
    const east = { lat, lng: 20 + 1000 / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180) };
    const camera = cameraOn(boundsAround([start, north, east]), SIZE);
    const { metres, length } = scaleBarOf(camera);
    for (const end of [north, east]) {
      const pixels = pixelsBetween(pixelOf(camera, start), pixelOf(camera, end));
      assert.equal(Math.round((pixels * metres) / length), 1000);
    }
    assert.ok(pixelOf(camera, north).top < pixelOf(camera, start).top);
  }
});

test('a place follows a drag, and stays under the pointer in a zoom', () => {
  const place = { lat: 1, lng: 35 };
  const camera = cameraOn(boundsAround([place, { lat: 2, lng: 36 }]), SIZE);
  const { left, top } = pixelOf(camera, place);
  const moved = pixelOf(dragged(camera, 30, -40), place);
  assert.ok(pixelsBetween(moved, { left: left + 30, top: top - 40 }) < 1e-6);
  assert.ok(
    pixelsBetween(pixelOf(zoomed(camera, 2.5, { left, top }), place), { left, top }) < 1e-6,
  );
});
