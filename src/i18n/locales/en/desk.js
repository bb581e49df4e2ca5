import content from './builderContent';
import editing from './builderEditing';
import logic from './builderLogic';
import recipes from './builderRecipes';
import data from './data';
import indicators from './indicators';
import map from './map';
import quality from './quality';
import rescue from './rescue';
import summary from './summary';
import tables from './tables';
import xlsform from './xlsform';

/** The English that comes with the screens that load on demand. */
export default {
  builder: { ...content, ...editing, ...logic, ...recipes },
  data,
  indicators,
  map,
  quality,
  rescue,
  summary,
  tables,
  xlsform,
};
