import { StyleSheet, View } from 'react-native';
import { LEVELS, levelUnder } from '../../../domain/logframe/tree';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import MenuButton from '../../components/MenuButton';
import Text from '../../components/Text';
import UnsentMark from '../../components/UnsentMark';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { space } from '../../themes';
import IndicatorLine from '../indicators/IndicatorLine';
import { nodeTitle } from './nodeTitle';

const actionsFor = (node, plan, open) => {
  const move = (icon, label, step) => ({
    icon,
    label: t(label),
    onPress: () => plan.moveNode(node, node.position + step),
  });
  return [
    { icon: 'edit', label: t('common.edit'), onPress: () => open.node(node) },
    node.position > 0 && move('arrow-upward', 'logframe.moveUp', -1),
    !node.isLast && move('arrow-downward', 'logframe.moveDown', 1),
    {
      icon: 'delete',
      label: t('common.delete'),
      danger: true,
      onPress: () => plan.deleteNode(node),
    },
  ];
};

/** One entry of the log frame, indented by its level. `handle` is what it is dragged by. */
const NodeCard = ({ node, plan, open, handle }) => {
  const editable = useProject().allows('editLogframe');
  const indent = LEVELS.indexOf(node.level) * (useIsWide() ? space.xxl : space.sm);
  const title = nodeTitle(node);
  const childLevel = levelUnder(node);
  const addButton = (what, onPress) => (
    <Button
      kind='plain'
      compact
      icon='add'
      title={t(what === 'indicator' ? 'indicators.one' : `logframe.levels.${what}`)}
      label={t('logframe.addTo', { add: t(`logframe.add.${what}`), title })}
      onPress={onPress}
      style={styles.add}
    />
  );

  return (
    <Card
      outlined={node.level !== 'goal'}
      style={[styles.card, { marginStart: space.lg + indent }]}
    >
      <Inline>
        <View style={styles.words}>
          <Text variant='small' color='muted' role='heading' aria-level={2}>
            {title}
          </Text>
          <Text variant='strong'>{node.narrative}</Text>
        </View>
        <Inline style={styles.controls}>
          {!(node.position === 0 && node.isLast) && handle}
          {editable && <MenuButton name={title} items={actionsFor(node, plan, open)} />}
        </Inline>
      </Inline>
      {node.unsent && (
        <Inline>
          <UnsentMark />
        </Inline>
      )}
      {node.assumptions ? (
        <Text variant='small' color='muted'>
          {t('logframe.assuming', { assumptions: node.assumptions })}
        </Text>
      ) : null}
      {plan.indicatorsOf(node).map((indicator) => (
        <IndicatorLine key={indicator.id} {...{ indicator, open }} />
      ))}
      {editable && (
        <Inline wrap>
          {childLevel && addButton(childLevel, () => open.childOf(node))}
          {addButton('indicator', () => open.indicator({ nodeId: node.id }))}
        </Inline>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: space.md, marginEnd: space.lg, padding: space.md, gap: space.xs },
  words: { flex: 1 },
  controls: { gap: 0, alignSelf: 'flex-start', marginEnd: -space.sm },
  add: { paddingHorizontal: space.xs },
});

export default NodeCard;
