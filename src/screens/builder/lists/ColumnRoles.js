/* eslint-disable react/no-array-index-key -- two columns may share a heading */
import { levelsIn, levelTitle, withRole } from '../../../../domain/forms/editing/columnRoles';
import { countOrphans } from '../../../../domain/forms/editing/linkedLists';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import { t } from '../../../i18n';

const words = (name, params) => t(`builder.sheet.${name}`, params);
const textOf = ({ use, depth, of, language }) => [use, depth, of, language].join(' ');

/** Chooses what each column of a sheet is used for. */
const ColumnRoles = ({ table, roles, languages = [], onChange }) => {
  const rolesFor = (column) => [
    ...[undefined, ...levelsIn(roles).filter((at) => at !== column)].map((within, depth) => ({
      use: 'level',
      depth,
      within,
    })),
    ...roles.flatMap(({ use }, of) =>
      use === 'level' && of !== column
        ? [
            { use: 'code', of },
            ...languages.slice(1).map((language) => ({ use: 'translation', of, language })),
          ]
        : [],
    ),
    { use: 'detail' },
    { use: 'skip' },
  ];
  const orphans = countOrphans(table, roles);

  return (
    <>
      {table.columns.map((heading, column) => {
        const options = rolesFor(column).map((role) => ({
          value: role,
          label: words(`roles.${role.depth > 0 ? 'within' : role.use}`, {
            name: levelTitle(table.columns[role.of ?? role.within] ?? ''),
            language: role.language,
          }),
        }));
        const { value } =
          options.find((option) => textOf(option.value) === textOf(roles[column])) ?? {};
        return (
          <SelectField
            key={column}
            label={words('column', { heading })}
            {...{ options, value }}
            onChange={(role) => onChange(withRole(roles, column, role))}
          />
        );
      })}
      {orphans > 0 && <Notice tone='warning' text={words('orphans', { count: orphans })} />}
    </>
  );
};

export default ColumnRoles;
