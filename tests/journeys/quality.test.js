import assert from 'node:assert/strict';
import { journey } from '#journey';
import { seedSurvey } from '../support/simulatedSurvey.js';

const TAB = { role: 'tab' };

journey(
  'a manager reads results, progress and the map, and deals with flags',
  async ({ app, server }) => {
    const { manager, records, dataPath } = await seedSurvey(server, 36);
    await app.signIn(manager, dataPath);
    await app.press('Summary', TAB);
    await app.see('Submissions: 36');
    await app.screenshot('summary');
    await app.press('Lake: 12 (33.3%)');
    await app.see('12 submissions');
    await app.press(/^Remove.*District/);
    await app.press(/^Remove.*Not rejected/);

    await app.press('Map', TAB);
    await app.see('Submitted (36)');
    await app.press(/^Colour by/);
    await app.press('District');
    await app.see('Hills (12)');
    await app.see(/^\d+ km$/);
    await app.screenshot('plot');

    await app.press('Progress', TAB);
    await app.see('Nothing from: Silent collector');
    await app.press('Set a sample target');
    await app.choose('In parts, by', 'District');
    await app.type('North', '10');
    await app.type('Town', '2.5');
    await app.press('Save');
    await app.see('Enter a whole number');
    await app.type('Town', '30');
    await app.screenshot('target');
    await app.press('Save');
    await app.see('12 of 10 (120%)');
    await app.see('0 of 30 (0%)');
    await app.screenshot('progress');

    await app.press('See 3 flagged');
    await app.see('3 submissions');
    await app.see('Repeated answer');
    await app.press(/^HH-1002/);
    await app.see(/^“Litres fetched yesterday” is 8,000\. Most answers lie between/);
    await app.screenshot('flag');
    await app.press('Dismiss');
    await app.type('Reason', 'A water seller');
    await app.press('Dismiss');
    await app.see('Dismissed by Test manager: A water seller');
    await app.back();
    await app.see('2 submissions');
    await app.press(/^Remove.*Flagged/);
    await app.see('36 submissions');
    await app.press('Approve all that match');
    await app.see('2 of them are flagged.');
    await app.press('Approve the 34 with no flag');
    await app.see(/34 submissions approved/);
    assert.equal((await manager.get(`/submissions/${records[0].id}`)).status, 'submitted');
  },
);
