import ConfirmHost from './ConfirmHost';
import SheetFrame from './SheetFrame';

/**
 * Shown for as long as it is mounted. `footer` stays in view below the scrolling children;
 * `scroll={false}` is for a child that scrolls itself, and `tall` stops it from resizing.
 */
const Sheet = (props) => <SheetFrame {...props} above={<ConfirmHost />} />;

export default Sheet;
