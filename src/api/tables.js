/** The table of a form's records, and one for each repeat; see domain/tables/describeTables.js. */
export const formTables = {
  name: 'forms.tables',
  follows: ['forms'],
  request: ({ formId, language }) => ({ url: `/forms/${formId}/tables`, params: { language } }),
};
