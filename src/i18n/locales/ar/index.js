// Model-written, and not checked by a native speaker.
import common from './common';
import errors from './errors';
import fill from './fill';
import project from './project';
import registers from './registers';
import signIn from './signIn';
import sync from './sync';

export default { common, errors, fill, registers, sync, ...project, ...signIn };
