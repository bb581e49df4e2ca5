import { fireEvent, render, screen } from '@testing-library/react-native';
import FormPreview from './FormPreview';

const previewOf = (...fields) => <FormPreview form={{ fields, sections: [] }} />;
const crop = { key: 'crop', label: 'Crop', type: 'text' };

test('answers outlast edits to the form, except one that changes a type', () => {
  render(previewOf(crop));
  fireEvent.changeText(screen.getByDisplayValue(''), 'millet');
  screen.rerender(previewOf({ ...crop, label: 'Main crop' }));
  expect(screen.getByDisplayValue('millet')).toBeTruthy();

  screen.rerender(previewOf({ ...crop, type: 'multiselect', options: ['rice'] }));
  fireEvent.press(screen.getByText('Review answers'), { nativeEvent: {} });
  expect(screen.getByText('No answer')).toBeTruthy();
});

test('a half-built form still shows each of its questions', () => {
  render(
    previewOf(
      { key: '', label: '', type: 'select' },
      { key: '', label: 'Day', type: 'date', min: 'soo', checks: [{ message: '' }] },
      { ...crop, type: 'number', min: '1,', specialValues: [{ label: 'Unknown' }] },
      { ...crop, label: 'Twin', showIf: { not: { field: '', op: 'eq' } } },
    ),
  );
  ['…', 'Day', 'Crop', 'Twin'].forEach((label) => expect(screen.getByText(label)).toBeTruthy());
});
