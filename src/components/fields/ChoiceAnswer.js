import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeRange } from '../../../domain/answers/answerTypes';
import { shortened } from '../../../domain/answers/overview';
import { hasAppearance } from '../../../domain/answers/pages';
import useLastingActions from '../../hooks/useLastingActions';
import { t } from '../../i18n';
import { answerProblemText } from '../../i18n/answerProblemText';
import { formatNumber } from '../../i18n/format';
import Button from '../Button';
import ChoiceSheet from '../ChoiceSheet';
import Stack from '../Stack';
import Text from '../Text';
import { afterChoosing, roleOfChoices } from './choices';
import { usePictureFinder } from './FormPicture';
import OptionButton from './OptionButton';
import OptionTile, { tileWidthFor } from './OptionTile';
import ProblemLine from './ProblemLine';

/** About what fits on a phone's screen. Longer lists are searched, and only their chosen options show. */
const MAX_LISTED = 12;
/** The same where the author asked for a drop-down list, and for options that stand side by side. */
const MAX_LISTED_IF_MINIMAL = 5;
const MAX_TILES = 40;

const PICTURE_WIDTH = 140;
/** Two options no longer than this, such as Oui and Non, share a line. */
const MAX_PAIRED_LENGTH = 6;

/** Options are `searched`, stand side by side as tiles of a `width`, or else form a column. */
const layoutOf = (field, choices, isCompact, findPicture) => {
  if (choices.length <= MAX_TILES) {
    if (choices.some(({ picture }) => findPicture(picture))) return { width: PICTURE_WIDTH };
    const sideBySide = isCompact || hasAppearance(field, /^(likert|columns|horizontal)|compact/);
    if (sideBySide) return { width: tileWidthFor(choices) };
  }
  const isMinimal = hasAppearance(field, /^(minimal|autocomplete|search)/);
  return { searched: choices.length > (isMinimal ? MAX_LISTED_IF_MINIMAL : MAX_LISTED) };
};

/** A workbook may list one choice twice. */
const withoutTwins = (choices) =>
  choices.filter(({ value }, at) => choices.findIndex((other) => other.value === value) === at);

const remarkFor = (field, choices) => {
  if (choices.length === 0) return t('fill.choice.noneYet');
  if (field.type !== 'multiselect') return undefined;
  const range = describeRange('choices', field);
  return range ? answerProblemText(range) : t('fill.choice.allThatApply');
};

/** The input of a select or a multi-select, among the `choices` that its filter leaves. */
const ChoiceAnswer = ({
  field,
  name,
  title,
  choices,
  value,
  error,
  isCompact,
  onChange,
  onLeave,
}) => {
  const [searching, setSearching] = useState(false);
  const { searched, width } = layoutOf(field, choices, isCompact, usePictureFinder());
  const { role, groupRole } = roleOfChoices(field);
  const multiple = role === 'checkbox';
  const chosen = [value ?? []].flat();
  const listed = searched
    ? chosen.flatMap((one) => choices.find((choice) => choice.value === one) ?? [])
    : withoutTwins(choices);
  const remark = remarkFor(field, choices);
  const isPair =
    !width &&
    choices.length === 2 &&
    choices.every(({ label }) => label.length <= MAX_PAIRED_LENGTH);
  const Option = width ? OptionTile : OptionButton;

  const { choose, search } = useLastingActions({
    choose: (choice) => {
      onChange(afterChoosing(field, choices, chosen, choice));
      if (!multiple) onLeave();
    },
    search: () => setSearching(true),
  });

  return (
    <Stack gap='sm'>
      {remark && (
        <Text variant='small' color='muted'>
          {remark}
        </Text>
      )}
      {listed.length > 0 && (
        <Stack
          gap={width ? 'xs' : 'sm'}
          role={groupRole}
          aria-label={name}
          style={(width || isPair) && styles.tiles}
        >
          {listed.map((choice) => (
            <Option
              key={choice.value}
              {...{ ...choice, role, width }}
              style={isPair && styles.half}
              checked={chosen.includes(choice.value)}
              onChoose={searched && !multiple ? search : choose}
            />
          ))}
        </Stack>
      )}
      {searched && (
        <Button
          kind='tinted'
          icon='search'
          title={t('fill.choice.searchAmong', { total: formatNumber(choices.length) })}
          onPress={search}
        />
      )}
      <ProblemLine text={error} />
      {searching && (
        <ChoiceSheet
          title={shortened(title, 80)}
          options={choices}
          multiple={multiple}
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

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, minWidth: '47%' },
});

export default ChoiceAnswer;
