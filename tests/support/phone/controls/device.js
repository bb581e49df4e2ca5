import assert from 'node:assert/strict';
import { eventually } from '../../journey/eventually';
import { phone } from '../phone';

export default ({ app, running }) => ({
  allow: async (name) => {
    phone.permissions[name] = 'granted';
  },
  deny: async (name) => {
    phone.permissions[name] = 'denied';
  },
  setLocation: async (position) => {
    phone.position = position;
    phone.receiver?.(position);
  },
  supplyPhotos: async (...files) => {
    phone.photos.push(...files);
  },
  /** Opens the system's date dialog and confirms local noon of that day. */
  pickDate: async (label, date, where) => {
    await app.press(new RegExp(`^(Calendar|Calendrier) ?: ${label.replace(/\W/g, '\\$&')}`), where);
    (await eventually(async () => phone.dateDialog.confirm))(new Date(`${date}T12:00`));
    // The dialog answers by an event, which React draws a moment later.
    const [year, , day] = date.split('-').map(Number);
    await eventually(async () =>
      assert.match(await app.valueOf(label, where), new RegExp(`^${day} .* ${year}$`)),
    );
  },
  /** Sends the app to the 'background', or makes it 'active' again. */
  setAppState: async (state) => running().emit('appStateDidChange', { app_state: state }),
});
