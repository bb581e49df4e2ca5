import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { journey } from '#journey';
import { openForm, photoFile, reviewAndSubmit } from '../support/filling.js';

/** How the four quarters of one stored picture must show under each EXIF orientation. */
const SHOWN_QUARTERS = {
  1: 'red lime blue yellow',
  2: 'lime red yellow blue',
  3: 'yellow blue lime red',
  4: 'blue yellow red lime',
  5: 'red blue lime yellow',
  6: 'blue red yellow lime',
  7: 'yellow lime blue red',
  8: 'lime yellow red blue',
};

/** Runs in the page. Noise over the four colours makes the file large and hard to compress. */
const drawJpeg = async ({ quarters, width, height }) => {
  const grain = new ImageData(128, 128);
  crypto.getRandomValues(grain.data);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  quarters.split(' ').forEach((colour, index) => {
    context.fillStyle = colour;
    context.fillRect(
      (index % 2) * (width / 2),
      Math.floor(index / 2) * (height / 2),
      width / 2,
      height / 2,
    );
  });
  context.globalAlpha = 0.7;
  context.fillStyle = context.createPattern(await createImageBitmap(grain), 'repeat');
  context.fillRect(0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 });
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.readAsDataURL(blob);
  });
};

/** Runs in the page. Gives a JPEG's size and the colour of each quarter. */
const describeJpeg = async (base64) => {
  const NAMES = { 100: 'red', '010': 'lime', '001': 'blue', 110: 'yellow' };
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const picture = await createImageBitmap(new Blob([bytes]));
  const context = new OffscreenCanvas(8, 8).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, 8, 8);
  const { data } = context.getImageData(0, 0, 8, 8);
  const colourAt = (pixel) =>
    NAMES[[0, 1, 2].map((channel) => Number(data[pixel * 4 + channel] > 128)).join('')];
  return {
    shape: (picture.width / picture.height).toFixed(2),
    quarters: [9, 14, 49, 54].map(colourAt).join(' '),
  };
};

const withOrientation = (jpeg, orientation) => {
  const exif = `ffe1 0022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);
};

journey('an 8 MB photo in any orientation is sent upright, small and bare', async (context) => {
  const { app, server } = context;
  const fields = [{ key: 'photos', label: 'Photos', type: 'photo' }];
  const { field, received } = await openForm(context, { fields });
  const picture = { quarters: SHOWN_QUARTERS[1], width: 2400, height: 1800 };
  const jpeg = Buffer.from(await app.page.evaluate(drawJpeg, picture), 'base64');
  assert(jpeg.length >= 8_000_000, `The test photo has only ${jpeg.length} bytes`);

  for (const [round, orientations] of [
    [1, 2, 3, 4],
    [5, 6, 7, 8],
  ].entries()) {
    for (const [index, orientation] of orientations.entries()) {
      await app.supplyPhotos(photoFile(server, withOrientation(jpeg, orientation)));
      await app.press(/^Take (another )?photo$/);
      await app.see(`Photo ${index + 1}`);
    }
    await reviewAndSubmit(app);
    const { photoUrls } = await received(round + 1);
    assert.equal(photoUrls.length, 4);

    for (const [index, url] of photoUrls.entries()) {
      const headers = { authorization: `Bearer ${field.token}` };
      const sent = Buffer.from(await (await fetch(server.url + url, { headers })).arrayBuffer());
      assert(sent.length <= 1_000_000);
      assert.equal(sent.toString('hex', 0, 3), 'ffd8ff');
      assert.equal(sent.includes('Exif\0\0'), false);
      const seen = await app.page.evaluate(describeJpeg, sent.toString('base64'));
      assert.deepEqual(seen, {
        shape: ['1.33', '0.75'][round],
        quarters: SHOWN_QUARTERS[orientations[index]],
      });
    }
    await app.press('Fill another');
  }
});
