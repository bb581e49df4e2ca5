import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../themes';
import { formProblemText } from '../../i18n/formProblemText';
import Notice from '../Notice';
import Text from '../Text';

const CHARACTERS_AROUND = 24;
const FIRST_WORD = /^(?:\$\{[^{}]*\}|[\p{L}\p{N}_:-]+|\S)/u;

/** What is wrong with a formula, with the place marked in an excerpt of it. */
const FormulaProblem = ({ formula, problem }) => {
  const { at } = problem.params ?? {};
  const [marked = '\u00a0?\u00a0'] = FIRST_WORD.exec(formula.slice(at)) ?? [];
  const [start, end] = [
    Math.max(0, at - CHARACTERS_AROUND),
    at + marked.length + CHARACTERS_AROUND,
  ];
  return (
    <Notice tone='error' text={formProblemText(problem)}>
      {at !== undefined && (
        <Text variant='small' style={styles.excerpt}>
          {(start > 0 ? '…' : '') + formula.slice(start, at)}
          <Text variant='small' color='page' style={[styles.excerpt, styles.marked]}>
            {marked}
          </Text>
          {formula.slice(at + marked.length, end) + (end < formula.length ? '…' : '')}
        </Text>
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  excerpt: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  marked: { backgroundColor: colors.error, fontWeight: '700' },
});

export default FormulaProblem;
