import { StyleSheet, View } from 'react-native';
import Inline from '../../components/Inline';
import MenuButton from '../../components/MenuButton';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import { formatValue } from '../reports/formatValue';
import Standing from '../reports/Standing';

/** An indicator as its log frame entry lists it. */
const IndicatorLine = ({ indicator, plan, open }) => {
  const { allows } = useProject();
  const { name, unit, baseline, target, source, progress } = indicator;
  const editable = allows('editIndicators');
  const actions = [
    source === 'manual' &&
      allows('enterIndicatorValue') && {
        icon: 'edit-note',
        label: t('reports.enterValue'),
        onPress: () => open.value(indicator),
      },
    editable && { icon: 'edit', label: t('common.edit'), onPress: () => open.indicator(indicator) },
    editable && {
      icon: 'delete',
      label: t('common.delete'),
      danger: true,
      onPress: () => plan.deleteIndicator(indicator),
    },
  ];

  return (
    <Inline style={styles.line}>
      <View style={styles.words}>
        <Text>{name}</Text>
        <Inline wrap>
          <Text variant='small' color='muted'>
            {t('logframe.indicator.span', {
              baseline: formatValue(baseline),
              target: formatValue(target),
              unit,
            }).trim()}
          </Text>
          {progress && <Standing progress={progress} />}
        </Inline>
      </View>
      <MenuButton name={name} items={actions} />
    </Inline>
  );
};

const styles = StyleSheet.create({
  line: {
    marginTop: space.xs,
    marginRight: -space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.band,
  },
  words: { flex: 1 },
});

export default IndicatorLine;
