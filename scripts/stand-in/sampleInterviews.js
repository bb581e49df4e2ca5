import { addDays } from '../../domain/calendar.js';
import { SITES, VILLAGES } from './samplePlaces.js';
import { createDraws, recordOf } from './sampleRecords.js';
import { FOODS, LANGUAGES } from './surveyForm.js';

const DAYS_OF_A_ROUND = 5;
const NAMES = {
  female: ['Amina', 'Neema', 'Rehema', 'Zawadi', 'Imani', 'Subira', 'Pendo'],
  male: ['Juma', 'Baraka', 'Daudi', 'Musa', 'Hamisi', 'Amani', 'Faraji'],
};
// The most days in a week on which the best-fed households eat each group.
const MOST_DAYS = { dairy: 4, protein: 3, fruit: 3, pulses: 5 };

const makeMembers = ({ chance, between, pick }, round) => {
  const firstName = between(0, 6);
  return Array.from({ length: between(2, 6) }, (_, at) => {
    const sex = ['female', 'male'][at] ?? pick(['female', 'male']);
    const age = at < 2 ? between(26, 62) : between(0, 17);
    const trained = chance(0.25 + 0.13 * round + (sex === 'female' ? 0.12 : 0));
    return { first_name: NAMES[sex][(firstName + at) % 7], sex, age, ...(age >= 5 && { trained }) };
  });
};

/** From one round to the next, water gets safer and diets a little better. */
const makeAnswers = (draws, area, round) => {
  const { chance, between, pick, pointNear } = draws;
  const members = makeMembers(draws, round);
  const means = Math.min(between(35, 110) / 100 + 0.08 * round, 1);
  const daysOf = (food) =>
    food === 'staples' ? between(6, 7) : between(1, means * (MOST_DAYS[food] ?? 7));
  const site = SITES.find(({ name }) => name === area);
  return {
    area,
    village: pick(VILLAGES[area]),
    home: { ...pointNear(site, 0.12), accuracyM: between(4, 20) },
    members,
    source: chance(0.48 - 0.1 * round) ? 'river' : pick(['borehole', 'borehole', 'tap', 'rain']),
    litres: chance(0.04) ? 9999 : 10 * between(members.length, 2.5 * members.length),
    ...Object.fromEntries(FOODS.map(([food]) => [food, daysOf(food)])),
  };
};

/** Gives the last day a code typed twice, a slip of the finger, and three rushed at one spot. */
const addFaults = (interviews) => {
  const ofLastDay = interviews.filter(({ day }) => day === interviews.at(-1).day);
  const [first, second, third] = ofLastDay;
  second.answers.code = first.answers.code;
  third.answers.litres = 1200;
  const rushed = ofLastDay.slice(-3);
  rushed.forEach((interview, at) => {
    Object.assign(interview, { hour: 16 + at / 20, openSeconds: 95 + 10 * at });
    interview.answers.home = rushed[0].answers.home;
  });
};

/** The survey's rounds, oldest first: one in each of two past quarters, and one under way. */
export const makeInterviews = ({ collectors, project, forms, today, quarter }) => {
  const draws = createDraws(1990);
  const starts = [
    addDays(quarter(-2), 40),
    addDays(quarter(-1), 40),
    addDays(today, -DAYS_OF_A_ROUND),
  ];
  const interviews = [];
  starts.forEach((start, round) => {
    for (let days = 0; days < DAYS_OF_A_ROUND; days += 1) {
      const isLastDay = addDays(start, days + 1) === today;
      for (const [area, author] of Object.entries(collectors)) {
        for (const hour of [9, 11, 14].slice(0, isLastDay ? 3 : draws.between(1, 3))) {
          interviews.push({
            author,
            day: addDays(start, days),
            hour: hour + draws.between(0, 50) / 60,
            openSeconds: draws.between(900, 1700),
            language: LANGUAGES[draws.chance(0.8) ? 1 : 0],
            answers: { code: `HH-${101 + interviews.length}`, ...makeAnswers(draws, area, round) },
          });
        }
      }
    }
  });
  addFaults(interviews);
  return interviews.map((interview) => recordOf(project, forms.survey, interview));
};
