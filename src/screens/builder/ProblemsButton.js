import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { sizes } from '../../themes';
import ProblemList from './ProblemList';
import { useEditorState } from './state/editorHooks';

/** Counts what stops the form from being published, and opens the list. */
const ProblemsButton = () => {
  const wide = useIsWide();
  const [open, setOpen] = useState(false);
  const count = useEditorState(({ review }) => review.problems.length);
  const label = t('builder.problemCount', { count });
  if (count === 0) return null;
  return (
    <>
      <Touchable label={label} onPress={() => setOpen(true)} style={styles.button}>
        <Badge tone='error' text={wide ? label : String(count)} />
      </Touchable>
      {open && (
        <Sheet title={label} scroll={false} onClose={() => setOpen(false)}>
          <ProblemList onLeave={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
});

export default ProblemsButton;
