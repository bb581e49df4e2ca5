import { useMemo } from 'react';
import { answerTo } from '../../../domain/answers/values';
import { visibleKeys } from '../../../domain/answers/visibility';
import ListDivider from '../ListDivider';
import Stack from '../Stack';
import Answer from './Answer';
import { answerRows } from './answerRows';

/** A submission's answers, to read, by section. Questions that were not asked are left out. */
const AnswerList = ({ form, answers }) => {
  const rows = useMemo(() => answerRows(form, visibleKeys(form, answers)), [form, answers]);
  return (
    <Stack>
      {rows.map(({ key, title, field }) =>
        field ? (
          <Answer key={key} field={field} value={answerTo(answers, key)} />
        ) : (
          <ListDivider key={key} title={title} />
        ),
      )}
    </Stack>
  );
};

export default AnswerList;
