const touchAt = (x, y) => ({
  nativeEvent: { pageX: x + 16, pageY: y + 300, locationX: x, locationY: y },
});

/** `draw(label)` moves a finger across the pad of that name. */
export default ({ app, running }) => ({
  draw: (label) =>
    app.withControl(['group'], label, undefined, async ({ node }) => {
      await running().fire(node, 'responderGrant', touchAt(40, 100));
      await running().fire(node, 'responderMove', touchAt(200, 60));
    }),
});
