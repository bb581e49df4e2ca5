export default {
  empty: 'There is nothing to sum up yet. Charts appear once submissions match these filters.',
  splitBy: 'Split by',
  noSplit: 'Do not split',
  print: 'Print',
  download: 'Download summary',
  fact: '%{label}: %{value}',
  bar: '%{name}: %{value} (%{share})',
  more: 'Show more (%{number})',
  range: 'Range',
  perRow: 'Counted once for each row',
  several: 'Several answers allowed',
};
