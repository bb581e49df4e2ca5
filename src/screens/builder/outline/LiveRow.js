import { useDeferredValue } from 'react';
import { itemOf } from '../../../../domain/forms/editing/items';
import { useEditorState } from '../state/editorHooks';
import OutlineRow from './OutlineRow';

/** A row that follows its item as it is typed, a moment behind the input itself. */
const LiveRow = ({ id, ...row }) => {
  const item = useDeferredValue(useEditorState(({ draft }) => itemOf(draft, id)));
  // The list lets go of a deleted row a moment after the draft does.
  return item ? <OutlineRow item={item} {...row} /> : null;
};

export default LiveRow;
