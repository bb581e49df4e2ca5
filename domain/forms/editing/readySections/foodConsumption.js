import { calculation, daysOfWeek, oneSection, weightedSum } from './parts.js';

/** WFP's food consumption score, with its standard weights and its thresholds of 21 and 35. */
export default (say) => {
  const groups = [
    [
      'staples',
      2,
      say('Cereals, roots and tubers', 'Céréales, racines et tubercules'),
      say(
        'Such as rice, maize, bread, cassava or potato',
        'Par exemple riz, maïs, pain, manioc ou pomme de terre',
      ),
    ],
    [
      'pulses',
      3,
      say('Pulses and nuts', 'Légumineuses et noix'),
      say('Such as beans, lentils or groundnuts', 'Par exemple haricots, lentilles ou arachides'),
    ],
    [
      'dairy',
      4,
      say('Milk and dairy', 'Lait et produits laitiers'),
      say('Not butter, or a little milk in tea', 'Sauf le beurre ou un peu de lait dans le thé'),
    ],
    [
      'protein',
      4,
      say('Meat, fish and eggs', 'Viande, poisson et œufs'),
      say(
        'Not small amounts used for flavour',
        'Sauf les petites quantités servant d’assaisonnement',
      ),
    ],
    ['vegetables', 1, say('Vegetables and leaves', 'Légumes et feuilles')],
    ['fruit', 1, say('Fruit', 'Fruits')],
    ['fat', 0.5, say('Oil, fat and butter', 'Huile, graisse et beurre')],
    ['sugar', 0.5, say('Sugar, honey and sweets', 'Sucre, miel et sucreries')],
  ];
  const section = {
    key: 'food_consumption',
    title: say('Food consumption', 'Consommation alimentaire'),
    hint: say(
      'On how many of the past 7 days did most people in the household eat each of these?',
      'Pendant combien des 7 derniers jours la plupart des membres du ménage ont-ils mangé ces aliments ?',
    ),
  };
  const weights = Object.fromEntries(groups.map(([name, weight]) => [`fcs_${name}`, weight]));
  return oneSection(section, [
    ...groups.map(([name, , label, hint]) => daysOfWeek(`fcs_${name}`, label, hint)),
    calculation(
      'fcs',
      say('Food consumption score', 'Score de consommation alimentaire'),
      'number',
      weightedSum(weights),
    ),
    calculation(
      'fcs_group',
      say('Food consumption group', 'Groupe de consommation alimentaire'),
      'text',
      {
        kind: 'bands',
        field: 'fcs',
        bands: [
          { op: 'lte', limit: 21, result: say('Poor', 'Pauvre') },
          { op: 'lte', limit: 35, result: say('Borderline', 'Limite') },
        ],
        otherwise: say('Acceptable', 'Acceptable'),
      },
    ),
  ]);
};
