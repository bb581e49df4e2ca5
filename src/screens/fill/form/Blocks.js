import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import { captionAt } from '../../../components/answers/wording';
import RichText from '../../../components/fields/RichText';
import Stack from '../../../components/Stack';
import { colors, space } from '../../../themes';
import Grid from './Grid';
import LiveQuestion from './LiveQuestion';
import useWatched from './useWatched';

/** Enough to fill a phone's screen. */
const FIRST_DRAWN = 5;
const NONE = [];

const headingTexts = ({ filling }, section, row) => ({
  title: filling.textOf(section, 'title', parsePath(row)),
  hint: filling.textOf(section, 'hint', parsePath(row)),
});

const Heading = memo(({ interview, section, row }) => {
  const { title, hint } = useWatched(headingTexts, interview, section, row);
  return (
    <Stack gap='xs' style={styles.heading}>
      <RichText spans={title} variant='strong' role='heading' aria-level={3} />
      <RichText spans={hint} variant='small' color='muted' />
    </Stack>
  );
});

const captionOf = (interview, nodes, row) => captionAt(interview.source(), nodes, parsePath(row));

const Caption = memo(({ interview, nodes, row }) => {
  const text = useWatched(captionOf, interview, nodes, row);
  return (
    <Stack style={styles.heading}>
      <RichText spans={[{ text }]} variant='strong' />
    </Stack>
  );
});

const shownIds = ({ places }, page, row) =>
  page.blocks.filter((block) => places.showsAny(block, parsePath(row))).map(({ id }) => id);

/**
 * What stands on a page. A new question is slow to draw, so only those that a visit lands on are
 * drawn at once. The rest, and those that an answer calls up, follow as soon as the tap has been shown.
 */
const Blocks = ({ interview, page, row, visit, actions, isWide }) => {
  const ids = useWatched(shownIds, interview, page, row);
  const known = useDeferredValue(ids, NONE);
  const isArriving = useDeferredValue(visit, null) !== visit;
  const shown = page.blocks.filter(({ id }) => ids.includes(id));
  const isVisited = ({ key }) => key === visit.path.at(-1);
  const visited = shown.findIndex(({ kind, nodes }) => kind !== 'heading' && nodes.some(isVisited));
  const urgent = isArriving ? Math.max(visited, 0) + FIRST_DRAWN : 0;

  return shown
    .filter(({ id }, index) => index < urgent || known.includes(id))
    .map(({ kind, id, node, nodes }) => {
      const shared = { interview, row };
      if (kind === 'heading') return <Heading key={id} section={node.section} {...shared} />;
      if (kind === 'caption') return <Caption key={id} nodes={nodes} {...shared} />;
      if (kind === 'grid') return <Grid key={id} {...{ nodes, actions, isWide }} {...shared} />;
      return <LiveQuestion key={id} field={node.field} actions={actions} {...shared} />;
    });
};

const styles = StyleSheet.create({
  heading: {
    marginTop: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
});

export default Blocks;
