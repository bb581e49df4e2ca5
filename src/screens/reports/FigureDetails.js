import { StyleSheet } from 'react-native';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import { formatFacts } from '../../i18n/format';
import { leftOutText, originOf, sizeOf } from './explain';
import { labels } from './labels';
import Parts from './Parts';

/** One figure in full: its value, what is behind it, what was left out, and its parts. */
const FigureDetails = ({ indicator, form, figure, span, period, onOpenPart }) => {
  const leftOut = leftOutText({ ...indicator, form }, figure);
  return (
    <>
      <Inline wrap style={styles.top}>
        <Text variant='display'>{labels().value(indicator, figure.value)}</Text>
        <Text color='muted'>{formatFacts(sizeOf(indicator, figure), period)}</Text>
      </Inline>
      {figure.value !== null && <Text variant='small'>{originOf(indicator, figure, span)}</Text>}
      {leftOut && (
        <Text variant='small' color='muted'>
          {leftOut}
        </Text>
      )}
      <Parts {...{ indicator, form, figure }} onOpen={onOpenPart} />
    </>
  );
};

const styles = StyleSheet.create({ top: { alignItems: 'baseline' } });

export default FigureDetails;
