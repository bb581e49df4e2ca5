import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import Button from '../Button';
import { confirm } from '../confirm';
import ErrorNotice from '../ErrorNotice';
import Inline from '../Inline';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import Drawing from './Drawing';

const pointOf = ({ nativeEvent }, origin) =>
  `${(nativeEvent.pageX - origin.x).toFixed(1)} ${(nativeEvent.pageY - origin.y).toFixed(1)}`;

/** A pad to sign on. `onStored` gets the name of the photo that it becomes. */
const SignatureSheet = ({ onStored, onClose }) => {
  // The strokes so far, as the data of an SVG path.
  const [strokes, setStrokes] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const drawing = useRef();
  const origin = useRef();

  const startStroke = (event) => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    // Once a finger leaves the pad, a phone measures its location from another view.
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    const point = pointOf(event, origin.current);
    setStrokes((before) => `${before}M${point}l0.1 0`);
  };
  const extendStroke = (event) => {
    const point = pointOf(event, origin.current);
    setStrokes((before) => `${before}L${point}`);
  };

  const accept = useAttempt(async () => {
    const { name } = await drawing.current.store();
    if (name) onStored(name);
    else setHasFailed(true);
  });
  const close = async () => {
    const question = {
      title: t('fill.signature.discard'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
    };
    if (!strokes || (await confirm(question))) onClose();
  };

  const footer = (
    <>
      {hasFailed && <Notice tone='error' text={t('fill.signature.notSaved')} />}
      <ErrorNotice error={accept.error} />
      <Inline>
        <Button
          kind='outlined'
          title={t('common.clear')}
          disabled={!strokes}
          onPress={() => setStrokes('')}
        />
        <Button
          title={t('fill.signature.accept')}
          disabled={!strokes}
          busy={accept.busy}
          onPress={accept.run}
          style={styles.wide}
        />
      </Inline>
    </>
  );

  return (
    <Sheet title={t('fill.signature.title')} scroll={false} onClose={close} footer={footer}>
      <View
        role='img'
        aria-label={t('fill.signature.pad')}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        style={styles.pad}
      >
        <View style={[StyleSheet.absoluteFill, styles.untouched]}>
          <Drawing ref={drawing} strokes={strokes} />
        </View>
        <Text variant='small' color='muted' style={[styles.line, styles.untouched]}>
          {t('fill.signature.pad')}
        </Text>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pad: {
    height: 240,
    flexShrink: 1,
    justifyContent: 'flex-end',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' } }),
  },
  untouched: { pointerEvents: 'none' },
  line: {
    margin: space.lg,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.muted,
    textAlign: 'center',
  },
  wide: { flex: 1 },
});

export default SignatureSheet;
