import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { findFormProblems } from '../../../domain/forms/findFormProblems';
import { editedForm } from '../../../tests/support/randomEdits';
import FormPreview from '../fill/FormPreview';
import ItemEditor from './editor/ItemEditor';
import { createEditor } from './state/createEditor';
import { EditorContext } from './state/editorHooks';
import QuestionSummaries from './versions/QuestionSummaries';
import { ImportReportContext } from './xlsform/useImportReport';

const NO_IMPORT = { rows: [] };

const settle = () => act(async () => {});
const expectAllWorded = () => expect(screen.queryByText(/\[missing|undefined|NaN/)).toBeNull();

test('any form that passes the publish checks can be filled and read', async () => {
  await fc.assert(
    fc.asyncProperty(editedForm, async ({ form }) => {
      fc.pre(findFormProblems(form).length === 0);
      render(<QuestionSummaries form={form} />);
      expectAllWorded();
      screen.unmount();
      render(<FormPreview form={form} />);
      for (const { key } of form.fields)
        screen.rerender(<FormPreview form={form} focusKey={key} />);
      await settle();
      expect(screen.getByRole('button', { name: /^(Next|Review answers)$/ })).toBeTruthy();
      expectAllWorded();
      screen.unmount();
    }),
    { seed: 3, numRuns: 20 },
  );
});

test('every item of any edited form, finished or not, opens in the editor', async () => {
  await fc.assert(
    fc.asyncProperty(editedForm, async ({ form }) => {
      const editor = createEditor(form, {});
      for (const { id, label } of editor.getState().layout) {
        render(
          <EditorContext value={editor}>
            <ImportReportContext value={NO_IMPORT}>
              <ItemEditor id={id} />
            </ImportReportContext>
          </EditorContext>,
        );
        await settle();
        expect(screen.getByLabelText(/^(Label|Section title)$/).props.value).toBe(label);
        expectAllWorded();
        screen.unmount();
      }
    }),
    { seed: 3, numRuns: 10 },
  );
});
