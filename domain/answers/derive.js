import { knownAccuracy } from './accuracy.js';
import { listAnswers } from './paths.js';

const answersOfType = (type, form, answers) =>
  listAnswers(form, answers, type).flatMap(({ value }) => value || []);

/** Where validated answers were collected: their first GPS point, or nulls when there is none. */
export const locationOf = (form, answers) => {
  const [point] = answersOfType('gps', form, answers);
  if (!point) return { lat: null, lng: null, accuracyM: null };
  return { lat: point.lat, lng: point.lng, accuracyM: knownAccuracy(point) };
};

/** Whether any point in validated answers came from a mock-location app. */
export const hasMockedPoint = (form, answers) =>
  answersOfType('gps', form, answers).some(({ mocked }) => mocked === true);

/** Every photo in validated answers, in the form's order. */
export const photosOf = (form, answers) => answersOfType('photo', form, answers);
