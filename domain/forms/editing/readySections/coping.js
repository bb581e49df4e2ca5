import { calculation, daysOfWeek, oneSection, weightedSum } from './parts.js';

/** WFP's reduced coping strategies index, with its five standard weights. */
export default (say) => {
  const strategies = [
    [
      'rcsi_cheaper',
      1,
      say('Eat cheaper or less liked food', 'Manger des aliments moins chers ou moins appréciés'),
    ],
    [
      'rcsi_borrow',
      2,
      say(
        'Borrow food, or get it from friends or relatives',
        'Emprunter de la nourriture ou en recevoir de proches',
      ),
    ],
    ['rcsi_portions', 1, say('Eat smaller portions', 'Réduire les portions')],
    [
      'rcsi_adults',
      3,
      say(
        'Have adults eat less so that small children could eat',
        'Réduire la part des adultes pour nourrir les jeunes enfants',
      ),
    ],
    ['rcsi_meals', 1, say('Eat fewer meals in the day', 'Prendre moins de repas dans la journée')],
  ];
  const section = {
    key: 'coping',
    title: say('Coping with a lack of food', 'Face au manque de nourriture'),
    hint: say(
      'On how many of the past 7 days did a lack of food, or of money for it, make the household do each of these?',
      'Pendant combien des 7 derniers jours le ménage a-t-il dû faire ceci, faute de nourriture ou d’argent pour en acheter ?',
    ),
  };
  return oneSection(section, [
    ...strategies.map(([key, , label]) => daysOfWeek(key, label)),
    calculation(
      'rcsi',
      say('Reduced coping strategies index', 'Indice réduit des stratégies de survie'),
      'number',
      weightedSum(Object.fromEntries(strategies)),
    ),
  ]);
};
