import { act, addQuestion, backToQuestions, closeSettings } from './building.js';

const PLACES = `Region, District, Village
Kayes, Kita, Sébékoro
Kayes, Kita, Badinko
Kayes, Nioro, Badinko
Mopti, Koro, Bondo`;

const FOODS = ['staples', 'pulses', 'dairy', 'protein', 'vegetables', 'fruit', 'fat', 'sugar'];

/** Answers to the survey that `buildHouseholdSurvey` makes, from its members' ages and the days of each food. */
export const householdAnswers = (ages, days) => ({
  ...{ region: 'kayes', district: 'nioro', village: 'nioro_badinko' },
  members: ages.map((age, at) => ({ name: `Person ${at + 1}`, age })),
  who_is_the_respondent: 'Person 1',
  ...Object.fromEntries(days.map((count, at) => [`fcs_${FOODS[at]}`, count])),
});

/**
 * In an empty builder, makes a survey in English and French with three levels of place, a roster, a
 * count of children under five, and a food consumption score with its bands. No formula is typed.
 */
export const buildHouseholdSurvey = async (app) => {
  const insert = async (name) => {
    await app.press('Insert…');
    await app.screenshot('survey-insert');
    await app.press(name);
  };

  await insert('Linked lists');
  await app.type('Rows to add', PLACES);
  await app.see('District · 3 rows');
  await app.screenshot('survey-sheet');
  await app.press('Add 3 questions');

  await app.press('Add section');
  await app.type('Section title', 'Members');
  await app.press('Ask this section for each…');
  await addQuestion(app, 'Name', 'Text');
  await addQuestion(app, 'Age', 'Number');
  await app.type('Minimum', '0');
  await app.type('Maximum', '120');
  await app.press('Add special value');
  await app.type('Code 1', '-1');
  await app.type('Meaning 1', 'Don’t know');

  await addQuestion(app, 'Children under five', 'Calculation');
  await app.screenshot('survey-recipes');
  await app.press('A count or total over rows');
  await app.press('Only rows where…');
  await app.choose('Question', '5. Age');
  await app.choose('Comparison', 'is less than');
  await app.type('Value', '5');
  await app.see('Count the rows of “Members” where “Age” is less than 5');
  await app.screenshot('survey-count');

  await addQuestion(app, 'Who is the respondent?', 'Select one');
  await app.press('Use a list or rows');
  await app.press('The rows of Members, by “Name”');
  await closeSettings(app);
  await insert('Food consumption score');

  await app.type('Search questions', 'members');
  await app.press(/^Members, 2 questions/);
  await app.press('Insert an answer into the title of each row');
  await app.press('4. Name');
  await app.screenshot('survey-repeat');
  await closeSettings(app);
  await app.press('Clear search');
  await app.screenshot('survey-outline');

  await act(app, 'This form', 'Form settings');
  await app.press('Name each submission after');
  await app.press('7. Who is the respondent?');
  await app.press('Done');
  await app.screenshot('survey-settings');
  await backToQuestions(app);

  await app.press('Languages');
  await app.press('Add a language');
  await app.choose('Translate into', 'Français (fr)');
  await app.press('Add');
  await app.press(/^Missing/);
  for (const [english, french] of [
    ['Region', 'Région'],
    ['Members', 'Membres'],
    ['Age', 'Âge'],
    ['Who is the respondent?', 'Qui répond ?'],
  ]) {
    await app.type(`Translation of ${english}`, french);
  }
  // What is left are names, and words that French spells as English does.
  await app.see('Missing (12)');
  await app.screenshot('survey-languages');
  await backToQuestions(app);
};
