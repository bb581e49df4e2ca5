import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { t } from '../i18n';
import { colors, space } from '../themes';
import ChoiceSheet from './ChoiceSheet';
import Icon from './Icon';
import InputFrame from './InputFrame';
import Text from './Text';
import Touchable from './Touchable';

const SEARCH_FROM = 25;

// Without a key the library uses the label, which two people or forms can share.
const toPickerItem = ({ label }, index) => ({ label, value: String(index), key: `#${index}` });

/**
 * Picks one of `options`, each `{ value, label }` with a value of any type. Short lists open the
 * platform's own picker, laid unseen over our outline; long ones open a sheet with a search box.
 */
const SelectField = ({ label, hideLabel, options, value, onChange, placeholder, ...frame }) => {
  const [focused, setFocused] = useState(false);
  const [searching, setSearching] = useState(false);
  const chosen = options.findIndex((option) => option.value === value);
  const prompt = placeholder ?? t('common.choose');
  const shown = options[chosen]?.label ?? prompt;
  const focusEvents = { onFocus: () => setFocused(true), onBlur: () => setFocused(false) };
  const isLong = options.length >= SEARCH_FROM;

  return (
    <InputFrame label={hideLabel ? undefined : label} focused={focused} {...frame}>
      <Text color={chosen < 0 ? 'muted' : 'ink'} numberOfLines={2} style={styles.shown}>
        {shown}
      </Text>
      <Icon name='arrow-drop-down' color={colors.muted} style={styles.arrow} />
      {isLong ? (
        <Touchable
          label={label}
          accessibilityHint={shown}
          disabled={frame.disabled}
          onPress={() => setSearching(true)}
          style={StyleSheet.absoluteFill}
          {...focusEvents}
        />
      ) : (
        <PickerSelect
          items={options.map(toPickerItem)}
          value={chosen < 0 ? '' : String(chosen)}
          placeholder={chosen < 0 ? { label: prompt, value: '' } : {}}
          onValueChange={(index) => {
            if (index !== '' && Number(index) !== chosen) onChange(options[index].value);
          }}
          disabled={frame.disabled}
          doneText={t('common.done')}
          useNativeAndroidPickerStyle={false}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: label, ...focusEvents }}
          touchableWrapperProps={{ style: StyleSheet.absoluteFill, accessibilityLabel: label }}
          style={pickerStyles}
        >
          <View />
        </PickerSelect>
      )}
      {searching && (
        <ChoiceSheet
          title={label}
          {...{ options, value, onChange }}
          onClose={() => setSearching(false)}
        />
      )}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1, paddingStart: space.md, marginVertical: space.sm },
  arrow: { marginHorizontal: space.xs },
});

const cover = { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' };
const pickerStyles = {
  viewContainer: cover,
  headlessAndroidContainer: cover,
  inputWeb: { ...cover, opacity: 0, fontSize: 16 },
};

export default SelectField;
