import { createContext, useContext, useEffect, useRef } from 'react';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useEditor, useEditorState, useProblemText } from '../state/editorHooks';

/** Gives `reveal(view)`, which scrolls the settings to that view. */
export const RevealContext = createContext(null);

/**
 * A group of an item's settings. The problems of its `part` lead to it. They stand last, so that
 * the control in use does not move when one appears.
 */
const Part = ({ id, part, title, ignoredCode, children }) => {
  const editor = useEditor();
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  const problems = useProblemText(id, part, ignoredCode);
  const isWanted = useEditorState(({ focus }) => focus?.part === part && !focus.option);
  useEffect(() => {
    if (!isWanted) return;
    reveal(view.current);
    editor.requestFocus(null);
  }, [editor, reveal, isWanted]);

  return (
    <Stack
      ref={view}
      gap='sm'
      collapsable={false}
      {...(title && { role: 'group', 'aria-label': title })}
    >
      {title ? (
        <Text variant='heading' role='heading' aria-level={3}>
          {title}
        </Text>
      ) : null}
      {children}
      {problems ? <Notice tone='error' text={problems} /> : null}
    </Stack>
  );
};

export default Part;
