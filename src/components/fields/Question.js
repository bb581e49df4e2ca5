import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '../../../domain/answers/values';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import Card from '../Card';
import { confirm } from '../confirm';
import Text from '../Text';
import Touchable from '../Touchable';
import { inFlow, plainColumn } from '../webLayout';
import ChoiceAnswer from './ChoiceAnswer';
import DateAnswer from './DateAnswer';
import GpsAnswer, { clearPointQuestion } from './GpsAnswer';
import NumberAnswer from './NumberAnswer';
import PhotoAnswer, { removePhotosQuestion } from './PhotoAnswer';
import TextAnswer from './TextAnswer';
import YesNoAnswer from './YesNoAnswer';

const INPUTS = {
  text: TextAnswer,
  number: NumberAnswer,
  select: ChoiceAnswer,
  multiselect: ChoiceAnswer,
  date: DateAnswer,
  yesno: YesNoAnswer,
  gps: GpsAnswer,
  photo: PhotoAnswer,
};

/** These answers cannot be given again from memory, so clearing them asks first. */
const BEFORE_CLEARING = { gps: clearPointQuestion, photo: removePhotosQuestion };

const Hint = ({ text }) =>
  text ? (
    <Text variant='small' color='muted'>
      {text}
    </Text>
  ) : null;

/** It gets an answer only where that is `atStake` in clearing, so typing does not draw it again. */
const Heading = memo(({ field, actions, isAnswered, atStake }) => {
  const { key, label, hint, type, required } = field;
  const clear = async () => {
    const question = BEFORE_CLEARING[type]?.(atStake);
    if (!question || (await confirm(question))) actions.answer(key, null);
  };

  return (
    <View style={[inFlow, styles.top]}>
      <View style={[inFlow, styles.words]}>
        <Text variant='heading'>
          {label}
          {required && (
            <Text variant='heading' color='error'>
              {'\u00a0*'}
            </Text>
          )}
        </Text>
        <Hint text={hint} />
      </View>
      {/* Its place is kept, so that the label does not move under the user's thumb. */}
      <View style={[inFlow, styles.clear]}>
        {isAnswered && (
          <Touchable
            label={t('fill.clearAnswer', { label })}
            onPress={clear}
            style={[inFlow, styles.clearButton]}
          >
            <Text variant='small' color='muted' numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t('common.clear')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
});

/**
 * A field's label, input and problem. It draws again only when its own props change, so `actions`
 * (`answer`, `leave`, `register`, `takePhoto`) must be the same object every time.
 */
const Question = ({ field, value, error, actions, ...extra }) => {
  const { key, label, hint, type, required } = field;
  const Input = INPUTS[type];
  // Clear can wait until the answer has been shown.
  const wasAnswered = useDeferredValue(!isBlank(value));
  const name = required ? `${label} (${t('fill.required')})` : label;

  return (
    <View
      ref={(view) => actions.register(key, view)}
      role='group'
      aria-label={label}
      tabIndex={-1}
      style={[plainColumn, styles.question, error && styles.wrong]}
    >
      {Input ? (
        <>
          <Heading
            {...{ field, actions }}
            isAnswered={wasAnswered && !isBlank(value)}
            atStake={BEFORE_CLEARING[type] && value}
          />
          <Input
            {...{ field, name, value, error, ...extra }}
            onChange={(next) => actions.answer(key, next)}
            onLeave={() => actions.leave(key)}
            takePhoto={(index) => actions.takePhoto(key, index)}
          />
        </>
      ) : (
        <Card style={styles.note}>
          <Text variant='strong'>{label}</Text>
          <Hint text={hint} />
        </Card>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  question: {
    marginBottom: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderLeftWidth: space.xs,
    borderLeftColor: 'transparent',
    // It takes focus only so that screen readers and the Tab key go on from here.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A browser can then move it without painting it again. The padding keeps focus rings whole.
    contain: 'content',
  },
  note: { marginTop: space.sm },
  wrong: { borderLeftColor: colors.error },
  top: { flexDirection: 'row', alignItems: 'flex-end' },
  words: { flex: 1, gap: 2, paddingTop: space.lg, paddingBottom: space.sm },
  clear: { minWidth: 60, height: sizes.target },
  clearButton: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 10,
  },
});

export default memo(Question);
