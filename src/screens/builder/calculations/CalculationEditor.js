import { changeItem } from '../../../../domain/forms/editing/items';
import { newRecipe, resultTypeOfRecipe } from '../../../../domain/forms/editing/newRecipes';
import { formulaOf, RECIPE_KINDS } from '../../../../domain/forms/editing/recipes';
import { chainOf, moveTo, placeAfter } from '../../../../domain/forms/editing/structure';
import { RESULT_TYPES } from '../../../../domain/forms/fieldTypes';
import { outlineOf } from '../../../../domain/forms/outline';
import { resultTypeOf } from '../../../../domain/forms/resultType';
import { referenceTo } from '../../../../domain/formulas/references';
import Card from '../../../components/Card';
import Choice from '../../../components/Choice';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import FlagInput from '../editor/FlagInput';
import FormulaSetting from '../editor/FormulaSetting';
import Part from '../editor/Part';
import LiveValue from '../preview/LiveValue';
import { change } from '../state/commands';
import { useEditor, useScope, useSetting } from '../state/editorHooks';
import { wordedOptions } from '../wording';
import ArithmeticInputs from './ArithmeticInputs';
import BandsInputs from './BandsInputs';
import CasesInputs from './CasesInputs';
import DatesInputs from './DatesInputs';
import { describeRecipe } from './describeRecipe';
import JoinInputs from './JoinInputs';
import LookupInputs from './LookupInputs';
import PointsInputs from './PointsInputs';
import RowsInputs from './RowsInputs';
import SumInputs from './SumInputs';

// Each takes the `recipe`, its `scope` and `update(changes, input)`, where an input is named for typing.
const INPUTS = {
  sum: SumInputs,
  points: PointsInputs,
  arithmetic: ArithmeticInputs,
  dates: DatesInputs,
  bands: BandsInputs,
  cases: CasesInputs,
  rows: RowsInputs,
  join: JoinInputs,
  lookup: LookupInputs,
};
const KINDS = [...RECIPE_KINDS, 'formula'];

/** A count of a repeat's rows belongs after the repeat, and not in each of its rows. */
const outsideItsRows = (draft, id, repeat) =>
  repeat && chainOf(draft, id).includes(repeat.id)
    ? moveTo(draft, id, placeAfter(draft, repeat.id))
    : draft;

/** How a calculation is worked out: by one of the recipes, or by a formula. */
const CalculationEditor = ({ id }) => {
  const editor = useEditor();
  const scope = useScope(id);
  const [recipe, resultType] = [useSetting(id, 'recipe'), useSetting(id, 'resultType')];
  const { form, place } = scope;
  const kind = recipe ? recipe.kind : 'formula';
  const Inputs = INPUTS[kind];
  const field = outlineOf(form).nodeOf(place.owner)?.field;

  const setRecipe = (next, input) => {
    // The result's type follows the recipe, until its author chooses another.
    const follows = next.kind !== kind || resultType === resultTypeOfRecipe(recipe, form);
    const changes = {
      recipe: next,
      formula: undefined,
      ...(follows && { resultType: resultTypeOfRecipe(next, form) }),
    };
    const { names } = editor.getState().named;
    const edit = (draft) =>
      outsideItsRows(changeItem(draft, id, changes, names), id, names.itemWithKey(next.rows));
    if (input) editor.type(`recipe ${input}`, edit);
    else editor.edit(edit);
  };
  const choose = (chosen) => {
    if (chosen !== 'formula') setRecipe(newRecipe(chosen, scope));
    else
      change(editor, id, {
        recipe: undefined,
        resultType: undefined,
        formula: formulaOf(recipe, form) ?? '',
      });
  };

  if (!Inputs && recipe) {
    return (
      <Part
        id={id}
        part='formula'
        title={t('builder.recipes.choose')}
        ignoredCode='recipeUnfinished'
      >
        {wordedOptions('recipes.kinds', KINDS).map(({ value, label }) => (
          <Choice
            key={value}
            role='radio'
            label={label}
            hint={t(`builder.recipes.examples.${value}`)}
            onChange={() => choose(value)}
          />
        ))}
      </Part>
    );
  }
  const shownType = resultType ?? (field && resultTypeOf(form, field));
  return (
    <Part id={id} part='formula'>
      <Stack gap='md'>
        <SelectField
          label={t('builder.recipes.title')}
          options={wordedOptions('recipes.kinds', KINDS)}
          value={kind}
          onChange={choose}
        />
        {Inputs ? (
          <>
            <Card>
              <Text>{describeRecipe(recipe, form)}</Text>
              {field?.formula && (
                <LiveValue formula={referenceTo(place.owner)} owner={place.owner} />
              )}
            </Card>
            <Inputs
              recipe={recipe}
              scope={scope}
              update={(changes, input) => setRecipe({ ...recipe, ...changes }, input)}
            />
          </>
        ) : (
          <FormulaSetting id={id} name='formula' />
        )}
        <SelectField
          label={t('builder.recipes.resultType')}
          options={wordedOptions('types', RESULT_TYPES)}
          value={shownType}
          onChange={(chosen) => change(editor, id, { resultType: chosen })}
        />
        {shownType === 'number' && (!recipe || field?.integer) && (
          <FlagInput id={id} name='integer' hint={t('builder.recipes.truncates')} />
        )}
      </Stack>
    </Part>
  );
};

export default CalculationEditor;
