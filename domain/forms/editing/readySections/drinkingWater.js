import { calculation, choices, oneSection } from './parts.js';

const sourceIs = (...values) => ({
  any: values.map((value) => ({ field: 'water_source', op: 'eq', value })),
});
const is = (field, value) => ({ field, op: 'eq', value });
const trip = (op) => ({ field: 'water_minutes', op, value: 30 });

/** The drinking water ladder of the WHO/UNICEF Joint Monitoring Programme. */
export default (say) => {
  const level = (when, english, french) => ({ when, result: { text: say(english, french) } });
  return oneSection({ key: 'drinking_water', title: say('Drinking water', 'Eau de boisson') }, [
    {
      key: 'water_source',
      label: say(
        'Where does the household get most of its drinking water?',
        'D’où vient l’essentiel de l’eau que boit le ménage ?',
      ),
      type: 'select',
      required: true,
      ...choices({
        piped: say('Piped water or public tap', 'Robinet ou borne-fontaine'),
        borehole: say('Borehole or tube well', 'Forage ou puits tubé'),
        protected: say('Protected well or spring', 'Puits ou source protégés'),
        rain: say('Rainwater', 'Eau de pluie'),
        delivered: say('Tanker, cart or kiosk', 'Camion-citerne, charrette ou kiosque'),
        packaged: say('Bottles or sachets', 'Bouteilles ou sachets'),
        unprotected: say('Unprotected well or spring', 'Puits ou source non protégés'),
        surface: say('River, lake, pond, dam or canal', 'Rivière, lac, mare, barrage ou canal'),
      }),
    },
    {
      key: 'water_on_premises',
      label: say(
        'Is that water collected in the home, yard or plot?',
        'Cette eau est-elle prise dans le logement, la cour ou la parcelle ?',
      ),
      type: 'yesno',
      required: true,
    },
    {
      key: 'water_minutes',
      label: say(
        'Minutes to go there, wait, and come back',
        'Minutes pour y aller, attendre et revenir',
      ),
      ...{ type: 'number', required: true, integer: true, min: 0, max: 720 },
      specialValues: [{ value: 999, label: say('Don’t know', 'Ne sait pas') }],
      showIf: is('water_on_premises', false),
    },
    {
      key: 'water_available',
      label: say(
        'In the past month, was there always enough to drink when it was needed?',
        'Le mois dernier, y a-t-il toujours eu assez d’eau à boire quand il en fallait ?',
      ),
      type: 'yesno',
      required: true,
    },
    {
      key: 'water_test',
      label: say('Result of a test of the water', 'Résultat de l’analyse de l’eau'),
      hint: say(
        'For E. coli, and for arsenic and fluoride where they are a risk',
        'E. coli, ainsi qu’arsenic et fluorure là où ils sont un risque',
      ),
      type: 'select',
      required: true,
      ...choices({
        clean: say('No contamination', 'Aucune contamination'),
        contaminated: say('Contaminated', 'Contaminée'),
        untested: say('Not tested', 'Non analysée'),
      }),
    },
    calculation(
      'water_service',
      say('Drinking water service level', 'Niveau de service en eau de boisson'),
      'text',
      {
        kind: 'cases',
        cases: [
          level(is('water_source', 'surface'), 'Surface water', 'Eau de surface'),
          level(is('water_source', 'unprotected'), 'Unimproved', 'Non amélioré'),
          // Until the source is known, nothing can be said.
          {
            when: {
              not: sourceIs('piped', 'borehole', 'protected', 'rain', 'delivered', 'packaged'),
            },
            result: { text: '' },
          },
          level(
            {
              all: [
                is('water_on_premises', true),
                is('water_available', true),
                is('water_test', 'clean'),
              ],
            },
            'Safely managed',
            'Géré en toute sécurité',
          ),
          level({ any: [is('water_on_premises', true), trip('lte')] }, 'Basic', 'Élémentaire'),
          level(trip('gt'), 'Limited', 'Limité'),
        ],
        otherwise: { text: '' },
      },
    ),
  ]);
};
