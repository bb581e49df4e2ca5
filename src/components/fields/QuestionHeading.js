import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { sizes, space } from '../../themes';
import Text from '../Text';
import Touchable from '../Touchable';
import { inFlow } from '../webLayout';
import FormPicture from './FormPicture';
import Guidance from './Guidance';
import RichText from './RichText';

/** A question's label, with a star if it must be answered, and its hint. */
export const Wording = ({ wording: { label, hint, isRequired }, variant }) => (
  <>
    <RichText spans={label} variant={variant}>
      {isRequired && (
        <Text variant={variant} color='error'>
          {'\u00a0*'}
        </Text>
      )}
    </RichText>
    {hint && <RichText spans={hint} variant='small' color='muted' />}
  </>
);

/** What follows the wording, where the question has them: its guidance and its picture. */
export const Aids = ({ wording: { name, guidance, picture } }) => (
  <>
    {guidance && <Guidance spans={guidance} name={name} />}
    {picture ? <FormPicture name={picture} label={name} /> : null}
  </>
);

/** Its place is kept while there is nothing to clear, so that no label moves under the user's thumb. */
export const ClearButton = ({ name, onClear, style }) => (
  <View style={[inFlow, styles.clear]}>
    {onClear && (
      <Touchable
        label={t('fill.clearAnswer', { label: name })}
        onPress={onClear}
        style={[inFlow, styles.clearButton, style]}
      >
        <Text variant='small' color='muted' numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t('common.clear')}
        </Text>
      </Touchable>
    )}
  </View>
);

/** Wording of more characters than this is a passage to read out. It takes the whole width, unbolded. */
const PASSAGE_FROM = 200;

const QuestionHeading = ({ wording, isCompact, onClear }) => {
  const { name, plainHint = '' } = wording;
  const isPassage = name.length + plainHint.length > PASSAGE_FROM;
  return (
    <>
      <View style={[inFlow, !isPassage && styles.top]}>
        <View
          style={[inFlow, styles.words, !isPassage && styles.beside, isCompact && styles.close]}
        >
          <Wording
            wording={wording}
            variant={isCompact || name.length > PASSAGE_FROM ? 'strong' : 'heading'}
          />
        </View>
        <ClearButton name={name} onClear={onClear} style={styles.onLastLine} />
      </View>
      <Aids wording={wording} />
    </>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-end' },
  words: { gap: 2, paddingTop: space.lg },
  beside: { flex: 1, paddingBottom: space.sm },
  close: { paddingTop: space.sm },
  clear: { alignSelf: 'flex-end', minWidth: 60, height: sizes.target },
  clearButton: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  onLastLine: { justifyContent: 'flex-end', paddingBottom: 10 },
});

export default memo(QuestionHeading);
