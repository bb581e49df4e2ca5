import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOutdated, setTranslations } from '../../../../domain/forms/editing/translations';
import { keysIn, referenceTo } from '../../../../domain/formulas/references';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import { useEditor } from '../state/editorHooks';

const words = (name, params) => t(`builder.languages.${name}`, params);

/** One text and its translation: side by side at a desk, one below the other on a phone. */
const TranslationRow = ({ text, place, language }) => {
  const editor = useEditor();
  const wide = useIsWide();
  // The list of texts is made again only when typing pauses.
  const [typed, setTyped] = useState({});
  const value = typed.over === text ? typed.value : text.translation;
  const storing = (translation) => (draft) =>
    setTranslations(draft, language, [{ ...text, translation }]);
  const unquoted = value ? keysIn(text.source).filter((key) => !keysIn(value).includes(key)) : [];

  return (
    <Stack gap='sm' style={styles.row}>
      <View style={[styles.pair, wide && styles.sideBySide]}>
        <View style={wide && styles.half}>
          <Text variant='caption' color='muted'>
            {`${place} · ${words(`kinds.${text.kind}`)}`}
          </Text>
          <Text selectable>{text.source}</Text>
        </View>
        <TextField
          label={words('translationOf', { text: text.source })}
          hideLabel
          placeholder={language}
          hint={
            unquoted.length > 0 &&
            words('keepQuotes', { names: unquoted.map(referenceTo).join(' ') })
          }
          grows
          value={value}
          onChangeText={(translation) => {
            setTyped({ over: text, value: translation });
            editor.type(`${language} ${text.home} ${text.position}`, storing(translation));
          }}
          style={wide && styles.half}
        />
      </View>
      {isOutdated(text) && (
        <Notice tone='warning' text={words('changedFrom', { text: text.translatedFrom })}>
          <Button
            kind='tinted'
            compact
            icon='check'
            title={words('stillRight')}
            onPress={() => editor.edit(storing(value))}
          />
        </Notice>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  pair: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  half: { flex: 1 },
});

export default memo(TranslationRow);
