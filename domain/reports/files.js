const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** The files that a project's report comes as. Each `name` ends its route. */
export const REPORT_FILES = {
  document: { name: 'report.docx', type: `${OFFICE}.wordprocessingml.document` },
  workbook: { name: 'tracking.xlsx', type: `${OFFICE}.spreadsheetml.sheet` },
};
