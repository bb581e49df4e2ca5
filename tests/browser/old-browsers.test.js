import assert from 'node:assert/strict';
import { journey } from '#journey';
import { openForm, reviewAndSubmit } from '../support/filling.js';

/** Runs in the page. It takes away what came after Chrome 93 or Safari 15.4. */
const removeNewerFeatures = () => {
  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const features = [
    [Array.prototype, 'findLast findLastIndex toReversed toSorted toSpliced with'],
    [Array, 'fromAsync'],
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Promise, 'withResolvers try'],
    [Set.prototype, 'union intersection difference symmetricDifference isSubsetOf isSupersetOf'],
    [String.prototype, 'isWellFormed toWellFormed'],
    [iterators, 'map filter flatMap find some every reduce take drop toArray forEach'],
    [AbortSignal, 'any timeout'],
    [AbortSignal.prototype, 'throwIfAborted reason'],
    [URL, 'canParse parse'],
    [HTMLInputElement.prototype, 'showPicker'],
    [window, 'structuredClone OffscreenCanvas navigation requestIdleCallback scheduler'],
    [window, 'CompressionStream DecompressionStream'],
  ];
  for (const [owner, names] of features) names.split(' ').forEach((name) => delete owner[name]);
};

journey('collecting works with only what the oldest supported browsers have', async (context) => {
  const { app } = context;
  await app.page.addInitScript(removeNewerFeatures);
  const { received } = await openForm(context);
  await app.type('Village', 'Kibera');
  await app.press(/^Calendar/);
  await reviewAndSubmit(app);
  await app.press('Done');
  await app.press('Activities');
  await app.press('Back');
  await app.see('1', { within: 'Collected today' });
  await received();
});

journey('a browser that is too old is told so', async ({ app }) => {
  await app.open();
  await app.see('Welcome');
  const notice = app.page.getByText('This browser is too old');
  assert.equal(await notice.isVisible(), false);

  await app.page.route('**/app/sign-in', async (route) => {
    const page = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/html',
      body: page.replace('accent-color', 'unknown'),
    });
  });
  await app.open('sign-in');
  await notice.waitFor();
});
