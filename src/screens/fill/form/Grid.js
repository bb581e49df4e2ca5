import { memo } from 'react';
import { View } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import { yesNoChoices } from '../../../components/fields/choices';
import GridRow, { GridHead } from '../../../components/fields/GridRow';
import { plainColumn } from '../../../components/webLayout';
import LiveQuestion from './LiveQuestion';
import useWatched from './useWatched';

const MAX_COLUMNS = 8;

const gridOf = ({ filling, places }, nodes, row) => {
  const rowPath = parsePath(row);
  const shown = nodes.filter((node) => places.shows(node, rowPath));
  const { key, type } = (shown[0] ?? nodes[0]).field;
  return {
    keys: shown.map((node) => node.key),
    scale: type === 'yesno' ? yesNoChoices() : filling.choicesAt([...rowPath, key]),
  };
};

/**
 * Questions that share a short scale. With room, they are a table under one line of labels. On a
 * phone each has its scale in a line below it, so that no label scrolls out of sight.
 */
const Grid = ({ interview, nodes, row, actions, isWide }) => {
  const { keys, scale } = useWatched(gridOf, interview, nodes, row);
  const isShort = scale.length <= MAX_COLUMNS && !scale.some(({ picture }) => picture);
  const isTable = isShort && isWide;
  return (
    <View style={plainColumn}>
      {isTable && <GridHead choices={scale} />}
      {nodes
        .filter(({ key }) => keys.includes(key))
        .map(({ key, field }) => (
          <LiveQuestion
            key={key}
            {...{ interview, field, row, actions }}
            {...(isTable ? { as: GridRow } : { isCompact: isShort })}
          />
        ))}
    </View>
  );
};

export default memo(Grid);
