import { createContext, useContext } from 'react';

export const ProjectContext = createContext(null);

/** The project of the screen in view, as `{ project, projectId, allows(action) }`. */
const useProject = () => useContext(ProjectContext);

export default useProject;
