import { View } from 'react-native';
import { asAmount } from '../../../../domain/xlsform/report';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import { t } from '../../../i18n';
import { change } from '../state/commands';
import { useEditor, useKey, useSetting } from '../state/editorHooks';

/** For each of the `values` that an import took for codes, the tap that makes it an amount. */
const SpecialValueChoice = ({ id, values, style }) => {
  const editor = useEditor();
  const key = useKey(id);
  const specialValues = useSetting(id, 'specialValues') ?? [];
  const makeAmount = (value) => {
    const field = editor.formNow().fields.find((one) => one.key === key);
    change(editor, id, asAmount(field, value));
  };
  return (
    <Inline wrap style={style}>
      {values.map((value) =>
        specialValues.some((special) => special.value === value) ? (
          <Button
            key={value}
            kind='tinted'
            compact
            title={t('xlsform.amount.make', { value })}
            onPress={() => makeAmount(value)}
          />
        ) : (
          <View key={value}>
            <Badge tone='good' text={t('xlsform.amount.made', { value })} />
          </View>
        ),
      )}
    </Inline>
  );
};

export default SpecialValueChoice;
