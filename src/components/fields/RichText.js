import { Linking, Platform, StyleSheet, Text as NativeText } from 'react-native';
import { hasRightToLeftLetters } from '../../i18n/format';
import { colors } from '../../themes';
import { useIsRightToLeft } from '../Direction';
import Text from '../Text';
import { toastError } from '../toast';

/** The colours that authors name most, in shades that can be read in sunlight. */
const SHADES = new Map([
  ['red', colors.error],
  ['green', colors.good],
  ['orange', colors.warning],
  ['yellow', colors.warning],
  ['gray', colors.muted],
  ['grey', colors.muted],
]);

export const textOfSpans = (spans) =>
  (spans ?? [])
    .map(({ text }) => text)
    .join('')
    .trim();

const linkTo = (href) =>
  Platform.select({
    web: { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } },
    default: { role: 'link', onPress: () => Linking.openURL(href).catch(toastError) },
  });

const isPlain = (span) => Object.keys(span).length === 1;

const Span = ({ text, bold, italic, heading, color, href }) => (
  <NativeText
    {...(href && linkTo(href))}
    style={[
      (bold || heading) && styles.bold,
      italic && styles.italic,
      heading <= 3 && styles.heading,
      href && styles.link,
      color && { color: SHADES.get(color) ?? color },
    ]}
  >
    {text}
  </NativeText>
);

/** Blank lines around a text are an author's way to space ODK's screens, and only waste ours. */
const trimmed = (spans) => {
  const shows = spans.map(({ text }) => text.trim() !== '');
  const [first, last] = [shows.indexOf(true), shows.lastIndexOf(true)];
  return spans.slice(first, last + 1).map((span, at) => {
    const text = at === 0 ? span.text.trimStart() : span.text;
    return { ...span, text: at === last - first ? text.trimEnd() : text };
  });
};

/** A form's text, from the engine's `spans`, followed by any children. It takes Text's props. */
const RichText = ({ spans, children, style, ...rest }) => {
  const isTurned = useIsRightToLeft();
  const whole = textOfSpans(spans);
  if (!whole) return null;
  // A label such as "Q1. ما اسمك؟" would take its direction from its first letter.
  const direction = isTurned && hasRightToLeftLetters(whole) && styles.rightToLeft;
  // Bold words must stand out in a label, which is otherwise bold throughout.
  const weight = spans.some(({ bold, heading }) => bold || heading) && styles.regular;
  return (
    <Text {...rest} style={[direction, weight, style]}>
      {spans.every(isPlain)
        ? whole
        : // eslint-disable-next-line react/no-array-index-key -- Spans have no identity, nor state.
          trimmed(spans).map((span, at) => <Span key={at} {...span} />)}
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  regular: { fontWeight: '400' },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  heading: { fontSize: 20, lineHeight: 28 },
  link: { textDecorationLine: 'underline' },
  rightToLeft: { writingDirection: 'rtl' },
});

export default RichText;
