import { useState } from 'react';
import { isQuestion, itemOf, setRichText } from '../../../../domain/forms/editing/items';
import { hasOptions } from '../../../../domain/forms/fieldTypes';
import { isBlank, isSet } from '../../../../domain/forms/values';
import { UNIQUE_TYPES } from '../../../../domain/quality/interview';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import { t } from '../../../i18n';
import ConditionSetting from '../conditions/ConditionSetting';
import { useEditor, useEditorState, useSetting } from '../state/editorHooks';
import AppearanceInput from './AppearanceInput';
import DefaultEditor from './DefaultEditor';
import FlagInput from './FlagInput';
import FormulaSetting from './FormulaSetting';
import KeyInput from './KeyInput';
import Part from './Part';
import PersonalFlag from './PersonalFlag';
import PictureEditor from './PictureEditor';
import SectionPicker from './SectionPicker';
import TextSetting from './TextSetting';
import TriggerEditor from './TriggerEditor';

const OwnFormula = ({ id }) => (
  <Part id={id} part='formula'>
    <FormulaSetting id={id} name='formula' label={t('builder.ownFormula')} />
  </Part>
);

const RequiredIf = ({ id }) => (
  <ConditionSetting
    id={id}
    name='requiredIf'
    wording={useSetting(id, 'type') === 'note' ? 'stopIf' : 'requiredIf'}
  />
);

const RichTextFlag = ({ id }) => {
  const editor = useEditor();
  return (
    <Choice
      label={t('builder.richText')}
      hint={t('builder.richTextHint')}
      checked={useSetting(id, 'richText')}
      onChange={(checked) => editor.edit((draft) => setRichText(draft, id, checked))}
    />
  );
};

const UniqueFlag = (setting) => (
  <FlagInput {...setting} label={t('quality.unique')} hint={t('quality.uniqueHint')} />
);

const isSection = (item) => !isQuestion(item);
const isSeen = ({ type }) => type !== 'calculated';
const isSeenQuestion = (item) => isQuestion(item) && isSeen(item);
const isAsked = (item) => isSeenQuestion(item) && item.type !== 'note';
const canBeSet = (item) =>
  (isAsked(item) && item.type !== 'photo') || (!isSeen(item) && !item.recipe && !item.formula);

/** Each setting, with the items that it `fits`. Those that are `folded` stay so even when in use. */
const SETTINGS = {
  personal: { fits: (item) => isQuestion(item) && item.type !== 'note', Input: PersonalFlag },
  unique: { fits: ({ type }) => UNIQUE_TYPES.includes(type), Input: UniqueFlag },
  default: { fits: canBeSet, Input: DefaultEditor },
  requiredIf: { fits: isSeenQuestion, Input: RequiredIf },
  requiredMessage: {
    fits: (item) => isSeenQuestion(item) && (item.required || item.requiredIf),
    Input: TextSetting,
  },
  limitMessage: {
    fits: ({ min, max, limitMessage }) => isSet(min ?? max ?? limitMessage),
    Input: TextSetting,
  },
  readOnly: { fits: isAsked, Input: FlagInput },
  readOnlyIf: { fits: isAsked, Input: ConditionSetting },
  trigger: { fits: canBeSet, Input: TriggerEditor },
  formula: {
    fits: (item) =>
      (isAsked(item) && canBeSet(item)) || (isSeenQuestion(item) && isSet(item.formula)),
    Input: OwnFormula,
  },
  hint: { fits: isSection, Input: TextSetting },
  guidance: { fits: isSeen, Input: TextSetting },
  picture: { fits: isSeen, Input: PictureEditor },
  appearance: { fits: isSeen, Input: AppearanceInput, folded: true },
  shuffle: { fits: hasOptions, Input: FlagInput },
  orOther: { fits: (item) => hasOptions(item) && (item.list || item.orOther), Input: FlagInput },
  richText: { fits: isSeen, Input: RichTextFlag, folded: true },
  unlabelled: { fits: (item) => isSeen(item) && isBlank(item.label), Input: FlagInput },
  key: { fits: isSection, Input: KeyInput, folded: true },
  section: { fits: () => true, Input: SectionPicker, folded: true },
};

const isInUse = (item, name) =>
  name === 'default'
    ? isSet(item.default ?? item.defaultFormula)
    : Boolean(item[name]) && !SETTINGS[name].folded;

/** The settings that few items need. Until they are asked for, only those in use or at fault show. */
const MoreSettings = ({ id }) => {
  const [isOpen, setOpen] = useState(false);
  // A setting stays in view while it is being emptied.
  const [seen, setSeen] = useState('');
  const shown = useEditorState(({ draft, review }) => {
    const item = itemOf(draft, id);
    const isAtFault = (name) => review.problemsById.get(id)?.some(({ part }) => part === name);
    const isWanted = (name) =>
      isOpen || seen.split(' ').includes(name) || isInUse(item, name) || isAtFault(name);
    return Object.keys(SETTINGS)
      .filter((name) => item && SETTINGS[name].fits(item) && isWanted(name))
      .join(' ');
  });
  if (!isOpen && shown !== seen) setSeen(shown);

  return (
    <>
      <Button
        kind='plain'
        compact
        icon={isOpen ? 'expand-less' : 'expand-more'}
        title={t('builder.moreSettings')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {shown
        .split(' ')
        .filter(Boolean)
        .map((name) => {
          const { Input } = SETTINGS[name];
          return <Input key={name} id={id} name={name} />;
        })}
    </>
  );
};

export default MoreSettings;
