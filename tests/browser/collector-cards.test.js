import assert from 'node:assert/strict';
import jsQR from 'jsqr';
import { journey } from '#journey';
import { seedProject, signInWithCode } from '../support/serverSeed.js';

const SIDE = 200;

/** Runs in the page: each printed card's words, and the pixels of its QR code. */
const readCards = (cards, side) =>
  cards.map((card) => {
    const context = new OffscreenCanvas(side, side).getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, side, side);
    const scale = side / card.querySelector('svg').viewBox.baseVal.width;
    context.scale(scale, scale);
    context.fillStyle = 'black';
    context.fill(new Path2D(card.querySelector('path').getAttribute('d')));
    return {
      name: card.querySelector('.name').textContent,
      code: card.querySelector('.code').textContent,
      fits: card.scrollHeight <= card.clientHeight,
      pixels: context.getImageData(0, 0, side, side).data,
    };
  });

journey(
  'from an empty team, 25 collectors have printed cards in five actions',
  async ({ app, server }) => {
    const { admin, project } = await seedProject(server);
    const names = Array.from({ length: 23 }, (_, index) => `Collector ${index + 1}`);
    names.push('<b>Bold</b> & "quoted"', 'جامع البيانات');
    await app.page.addInitScript(() => {
      window.print = () => Object.assign(window, { wasPrinted: true });
    });
    await app.signIn(admin, `projects/${project.id}/forms`);

    await app.press('Team');
    await app.press('Add collectors');
    await app.type('Names', `Name\n${names.join('\n')}\n`);
    await app.see('25 names');
    await app.screenshot('add-collectors');
    await app.press('Make cards');
    await app.see('which phones cannot reach');
    await app.screenshot('cards');
    await app.press('Print cards');
    await app.page.waitForFunction(() => window.wasPrinted);

    await app.page.emulateMedia({ media: 'print' });
    assert.equal(await app.page.locator('#root').isVisible(), false);
    const cards = await app.page.locator('.card:visible').evaluateAll(readCards, SIDE);
    assert.deepEqual(
      cards.map(({ name }) => name),
      names,
    );
    for (const { name, code, fits, pixels } of cards) {
      const link = jsQR(pixels, SIDE, SIDE).data;
      assert.deepEqual([link, fits], [`${server.url}/app/code/${code}`, true]);
      assert.equal((await signInWithCode(server, link)).name, name);
    }
    for (const format of ['A4', 'Letter']) {
      const path = process.env.SCREENSHOTS && `screenshots/cards-${format}.pdf`;
      const pdf = await app.page.pdf({ format, path });
      assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, 3);
    }

    await app.page.emulateMedia({ media: 'screen' });
    await app.press('Close');
    await app.see('Show 25 unused cards');
    assert.equal(await app.page.locator('.card').count(), 0);
    await app.screenshot('team-25');
  },
  { width: 'desktop' },
);
