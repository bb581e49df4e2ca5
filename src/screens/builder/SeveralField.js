import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ChoiceSheet from '../../components/ChoiceSheet';
import Icon from '../../components/Icon';
import InputFrame from '../../components/InputFrame';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { t } from '../../i18n';
import { colors, space } from '../../themes';

/** Picks any number of `{ value, label }` options. Values that are no longer offered go at the next change. */
const SeveralField = ({ label, options, value: given, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const chosen = [given ?? []]
    .flat()
    .flatMap((value) => options.find((option) => option.value === value) ?? []);
  const values = chosen.map(({ value }) => value);
  const toggle = (value) =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  const shown = chosen.map((option) => option.label).join(', ');
  return (
    <InputFrame label={label}>
      <Text color={shown ? 'ink' : 'muted'} numberOfLines={2} style={styles.shown}>
        {shown || t('common.choose')}
      </Text>
      <Icon name='checklist' color={colors.muted} style={styles.icon} />
      <Touchable
        label={label}
        accessibilityHint={shown}
        onPress={() => setOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          multiple
          value={values}
          onChange={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1, paddingLeft: space.md, marginVertical: space.sm },
  icon: { marginHorizontal: space.md },
});

export default SeveralField;
