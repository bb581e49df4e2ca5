import { StyleSheet, View } from 'react-native';
import { titleOf } from '../../../domain/reports/order';
import { deleteIndicator } from '../../api/indicators';
import { confirm } from '../../components/confirm';
import Inline from '../../components/Inline';
import MenuButton from '../../components/MenuButton';
import Text from '../../components/Text';
import { toastError } from '../../components/toast';
import UnsentMark from '../../components/UnsentMark';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useWrite from '../../redux/useWrite';
import { colors, space } from '../../themes';
import { labels } from '../reports/labels';
import Standing from '../reports/Standing';

/** An indicator as its log frame entry lists it. */
const IndicatorLine = ({ indicator, open }) => {
  const { projectId, allows } = useProject();
  const { id, name, baseline, target, source, progress, recount, unsent } = indicator;
  const remove = useWrite(deleteIndicator);
  const askToDelete = async () => {
    const question = {
      title: t('indicators.confirmDelete'),
      message: t('indicators.deleteTakesValues', { name }),
      action: t('common.delete'),
    };
    if (await confirm(question)) await remove({ projectId, id, name }).catch(toastError);
  };
  const editable = allows('editIndicators');
  const actions = [
    source === 'manual' &&
      allows('enterIndicatorValue') && {
        icon: 'edit-note',
        label: t('reports.enterValue'),
        onPress: () => open.value(indicator),
      },
    editable && { icon: 'edit', label: t('common.edit'), onPress: () => open.indicator(indicator) },
    editable && { icon: 'delete', label: t('common.delete'), danger: true, onPress: askToDelete },
  ];
  const aim = t(baseline === null ? 'indicators.aim' : 'indicators.span', {
    baseline: labels().value(indicator, baseline),
    target: labels().value(indicator, target),
    unit: labels().unit(indicator),
  });

  return (
    <Inline style={styles.line}>
      <View style={styles.words}>
        <Text>{titleOf(indicator)}</Text>
        <Inline wrap>
          <Text variant='small' color='muted'>
            {aim.trim()}
          </Text>
          {progress && <Standing {...{ progress, recount }} />}
          {unsent && <UnsentMark />}
        </Inline>
      </View>
      <MenuButton name={name} items={actions} />
    </Inline>
  );
};

const styles = StyleSheet.create({
  line: {
    marginTop: space.xs,
    marginEnd: -space.sm,
    paddingStart: space.md,
    borderStartWidth: 3,
    borderStartColor: colors.band,
  },
  words: { flex: 1 },
});

export default IndicatorLine;
