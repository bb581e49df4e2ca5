import { journey } from '#journey';
import { openForm } from '../support/filling.js';

journey("GPS works where Play Services' check of the settings fails", async (context) => {
  const { app } = context;
  app.phone.settingsCheckFails = true;
  await app.setLocation({ lat: 1, lng: 2, accuracyM: 18 });
  await openForm(context, { fields: [{ key: 'well', label: 'Well', type: 'gps' }] });
  await app.press('Get location');
  await app.see('18 m');
  await app.notSee('Location is switched off');
});
