/** The reason for each flag, by its code. The app's locales word them too. */
export default {
  duplicate: '“%{label}” should be unique, but %{value} was given %{count} times.',
  outlier: '“%{label}” is %{value}. Most answers lie between %{usualFrom} and %{usualTo}.',
  tooFast: 'It took %{took}. An interview with %{answered} answers usually takes %{usual}.',
  sameSpot:
    'This collector made at least %{count} interviews within %{metres} m of this spot and an hour of this one.',
};
