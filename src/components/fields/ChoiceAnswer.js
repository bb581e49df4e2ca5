import { useMemo, useState } from 'react';
import { describeRange } from '../../../domain/answers/answerTypes';
import { optionLabel, withOptionToggled } from '../../../domain/answers/values';
import useLastingActions from '../../hooks/useLastingActions';
import { t } from '../../i18n';
import { answerProblemText } from '../../i18n/answerProblemText';
import { formatNumber } from '../../i18n/format';
import Button from '../Button';
import ChoiceSheet from '../ChoiceSheet';
import Stack from '../Stack';
import Text from '../Text';
import OptionButton from './OptionButton';
import ProblemLine from './ProblemLine';

/** About what fits on a phone's screen. Longer lists are searched, and only their chosen options show. */
const MAX_LISTED = 12;

const howMany = (field) => {
  const range = describeRange('choices', field);
  return range ? answerProblemText(range) : t('fill.choice.allThatApply');
};

const OptionSheet = ({ field, ...sheet }) => {
  const options = useMemo(
    () => field.options.map((value) => ({ value, label: optionLabel(field, value) })),
    [field],
  );
  return <ChoiceSheet title={field.label} options={options} {...sheet} />;
};

/** The input of a select or a multi-select. */
const ChoiceAnswer = ({ field, name, value, error, onChange, onLeave }) => {
  const [searching, setSearching] = useState(false);
  const options = field.options ?? [];
  const multiple = field.type === 'multiselect';
  const isLong = options.length > MAX_LISTED;
  const chosen = [value ?? []].flat();

  const { choose, search } = useLastingActions({
    choose: (option) => {
      onChange(multiple ? withOptionToggled(field, chosen, option) : option);
      if (!multiple) onLeave();
    },
    search: () => setSearching(true),
  });

  return (
    <Stack gap='sm'>
      {multiple && (
        <Text variant='small' color='muted'>
          {howMany(field)}
        </Text>
      )}
      {(!isLong || chosen.length > 0) && (
        <Stack gap='sm' role={multiple ? 'group' : 'radiogroup'} aria-label={name}>
          {(isLong ? chosen : options).map((option) => (
            <OptionButton
              key={option}
              role={multiple ? 'checkbox' : 'radio'}
              label={optionLabel(field, option)}
              checked={chosen.includes(option)}
              value={option}
              onChoose={isLong && !multiple ? search : choose}
            />
          ))}
        </Stack>
      )}
      {isLong && (
        <Button
          kind='tinted'
          icon='search'
          title={t('fill.choice.searchAmong', { total: formatNumber(options.length) })}
          onPress={search}
        />
      )}
      <ProblemLine text={error} />
      {searching && (
        <OptionSheet
          {...{ field, multiple }}
          value={multiple ? chosen : value}
          onChange={choose}
          onClose={() => {
            setSearching(false);
            onLeave();
          }}
        />
      )}
    </Stack>
  );
};

export default ChoiceAnswer;
