import { referenceTo } from '../../../formulas/references.js';
import { calculation, oneSection } from './parts.js';

const HAS_OEDEMA = { field: 'oedema', op: 'eq', value: true };
const NO_OEDEMA = { ...HAS_OEDEMA, value: false };
const arm = (op, value) => ({ field: 'muac_mm', op, value });

/** Screening of children of 6 to 59 months, with WHO's limits of 115 and 125 mm. */
export default (say) =>
  oneSection(
    {
      key: 'muac_screening',
      title: say('Nutrition screening', 'Dépistage nutritionnel'),
      hint: say(
        'One row for each child aged 6 to 59 months.',
        'Une ligne par enfant de 6 à 59 mois.',
      ),
      repeat: {},
      rowTitle: referenceTo('child_name'),
    },
    [
      {
        key: 'child_name',
        label: say('Child’s name', 'Nom de l’enfant'),
        type: 'text',
        required: true,
      },
      {
        key: 'child_months',
        label: say('Age in completed months', 'Âge en mois révolus'),
        ...{ type: 'number', required: true, integer: true, min: 6, max: 59 },
      },
      {
        key: 'muac_mm',
        label: say('Mid-upper arm circumference, in mm', 'Périmètre brachial, en mm'),
        hint: say(
          'Measure the left arm, hanging loose. 12.5 cm is 125 mm.',
          'Mesurez le bras gauche, relâché. 12,5 cm font 125 mm.',
        ),
        ...{ type: 'number', required: true, integer: true, min: 60, max: 260 },
      },
      {
        key: 'oedema',
        label: say('Are both feet swollen (oedema)?', 'Les deux pieds sont-ils enflés (œdèmes) ?'),
        hint: say(
          'Press the top of each foot for three seconds. Answer Yes if a dent stays in both.',
          'Appuyez trois secondes sur le dessus de chaque pied. Répondez Oui si un creux reste sur les deux.',
        ),
        type: 'yesno',
        required: true,
      },
      calculation('muac_status', say('Acute malnutrition', 'Malnutrition aiguë'), 'text', {
        kind: 'cases',
        cases: [
          {
            when: { any: [HAS_OEDEMA, arm('lt', 115)] },
            result: { text: say('Severe', 'Sévère') },
          },
          {
            when: { all: [NO_OEDEMA, arm('lt', 125)] },
            result: { text: say('Moderate', 'Modérée') },
          },
        ],
        otherwise: { text: say('Not malnourished', 'Pas de malnutrition') },
      }),
      {
        key: 'muac_referral',
        label: say(
          'This child is acutely malnourished. Refer them for treatment today.',
          'Cet enfant souffre de malnutrition aiguë. Orientez-le aujourd’hui vers une prise en charge.',
        ),
        type: 'note',
        showIf: { any: [HAS_OEDEMA, arm('lt', 125)] },
      },
    ],
  );
