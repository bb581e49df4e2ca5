import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dependantsOf } from '../../../../domain/forms/editing/items';
import { moveOption, removeOption, updateOption } from '../../../../domain/forms/editing/options';
import ChoiceSheet from '../../../components/ChoiceSheet';
import MenuButton from '../../../components/MenuButton';
import { t } from '../../../i18n';
import { deleteAfterAsking } from '../state/commands';
import { useEditor } from '../state/editorHooks';
import { optionName } from '../wording';

/** The places that an option can go, each with the position it would get as its value. */
const placesAmong = (others) => [
  { value: 0, label: t('builder.place.start') },
  ...others.map((other, index) => ({
    value: index + 1,
    label: t('builder.place.after', { name: optionName(other) }),
  })),
];

const OptionMenu = ({ id, row, number, mayExclude }) => {
  const editor = useEditor();
  const [places, setPlaces] = useState(null);
  const apply = (edit, ...rest) => editor.edit((draft) => edit(draft, id, row.id, ...rest));
  const choosePlace = () =>
    setPlaces(placesAmong(editor.item(id).options.filter((other) => other.id !== row.id)));

  const items = [
    {
      icon: 'arrow-upward',
      label: t('builder.moveUp'),
      onPress: () => apply(moveOption, number - 2),
    },
    {
      icon: 'arrow-downward',
      label: t('builder.moveDown'),
      onPress: () => apply(moveOption, number),
    },
    { icon: 'low-priority', label: t('builder.moveTo'), onPress: choosePlace },
    mayExclude && {
      icon: 'do-not-disturb-on',
      label: t(row.exclusive ? 'builder.options.allowWithOthers' : 'builder.options.makeExclusive'),
      onPress: () => apply(updateOption, { exclusive: !row.exclusive }),
    },
    {
      icon: 'delete',
      label: t('builder.options.delete'),
      danger: true,
      onPress: () =>
        deleteAfterAsking(
          editor,
          optionName(row),
          dependantsOf(editor.getState().draft, [id], row.id),
          () => apply(removeOption),
        ),
    },
  ];

  return (
    <View style={styles.level}>
      <MenuButton name={optionName(row)} items={items} />
      {places && (
        <ChoiceSheet
          title={t('builder.moveTo')}
          options={places}
          onChange={(position) => apply(moveOption, position)}
          onClose={() => setPlaces(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ level: { marginTop: 7 } });

export default OptionMenu;
