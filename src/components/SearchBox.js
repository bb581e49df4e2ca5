import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../i18n';
import { colors, sizes, space, type } from '../themes';
import { useIsRightToLeft } from './Direction';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchBox = ({ label = t('common.search'), value, onChangeText, style, ...input }) => (
  <View style={[styles.box, style]}>
    <Icon name='search' color={colors.muted} style={styles.icon} />
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      autoCapitalize='none'
      autoCorrect={false}
      enterKeyHint='search'
      value={value}
      onChangeText={onChangeText}
      style={[styles.input, useIsRightToLeft() && styles.fromRight]}
      {...input}
    />
    {value ? (
      <IconButton icon='close' label={t('common.clearSearch')} onPress={() => onChangeText('')} />
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.corner,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  icon: { marginStart: space.md, marginEnd: space.xs },
  fromRight: { textAlign: 'right' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.xs,
    fontSize: type.body.fontSize,
    color: colors.ink,
  },
});

export default SearchBox;
