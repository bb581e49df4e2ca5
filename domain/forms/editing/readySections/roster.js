import { referenceTo } from '../../../formulas/references.js';
import { calculation, choices, oneSection } from './parts.js';

/** The usual members of a household, after the household schedule of the DHS and MICS surveys. */
export default (say) => {
  const { sections, fields } = oneSection(
    {
      key: 'members',
      title: say('Household members', 'Membres du ménage'),
      hint: say(
        'List everyone who usually lives and eats here. Start with the head of the household.',
        'Listez toutes les personnes qui vivent et mangent ici d’habitude. Commencez par le chef de ménage.',
      ),
      repeat: { min: 1 },
      rowTitle: referenceTo('member_name'),
    },
    [
      {
        key: 'member_name',
        label: say('Name', 'Nom'),
        type: 'text',
        required: true,
        personal: true,
      },
      {
        key: 'member_relation',
        label: say('Relationship to the head of the household', 'Lien avec le chef de ménage'),
        type: 'select',
        required: true,
        ...choices({
          head: say('Head', 'Chef de ménage'),
          spouse: say('Spouse or partner', 'Conjoint ou conjointe'),
          child: say('Son or daughter', 'Fils ou fille'),
          grandchild: say('Grandchild', 'Petit-fils ou petite-fille'),
          parent: say('Parent or parent-in-law', 'Parent ou beau-parent'),
          sibling: say('Brother or sister', 'Frère ou sœur'),
          relative: say('Other relative', 'Autre parent'),
          unrelated: say('Not related', 'Sans lien de parenté'),
        }),
      },
      {
        key: 'member_sex',
        label: say('Sex', 'Sexe'),
        type: 'select',
        required: true,
        ...choices({ female: say('Female', 'Féminin'), male: say('Male', 'Masculin') }),
      },
      {
        key: 'member_age',
        label: say('Age in completed years', 'Âge en années révolues'),
        hint: say(
          'Enter 0 for a child under one year.',
          'Saisissez 0 pour un enfant de moins d’un an.',
        ),
        ...{ type: 'number', required: true, integer: true, min: 0, max: 120 },
        specialValues: [{ value: 999, label: say('Don’t know', 'Ne sait pas') }],
      },
    ],
  );
  const size = calculation('household_size', say('Household size', 'Taille du ménage'), 'number', {
    kind: 'rows',
    rows: 'members',
    measure: 'count',
  });
  return { sections, fields: [...fields, size] };
};
