import { useState } from 'react';
import { findConditionProblems } from '../../../domain/forms/conditionProblems';
import Button from '../../components/Button';
import ChoiceSheet from '../../components/ChoiceSheet';
import { t } from '../../i18n';
import { conditionIn } from './useDataFilters';

const titleOf = ({ key, title }) => (key ? t('data.rowsOf', { title }) : t('data.wholeRecords'));

/** Chooses between the table of records and that of a repeat's rows. */
const TableButton = ({ form, tables, table, filters, setFilters }) => {
  const [open, setOpen] = useState(false);
  if (tables.length < 2) return null;

  const choose = (repeat) => {
    const condition = conditionIn(filters.where);
    const stillFits = condition && findConditionProblems(form, condition, repeat).length === 0;
    setFilters({
      repeat,
      sort: undefined,
      record: undefined,
      ...(!stillFits && { where: undefined }),
    });
  };
  return (
    <>
      <Button
        kind='plain'
        compact
        icon='layers'
        title={titleOf(table)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={t('data.chooseTable')}
          options={tables.map((one) => ({ value: one.key, label: titleOf(one) }))}
          value={table.key}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default TableButton;
