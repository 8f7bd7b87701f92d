import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceClock,
  createHarness,
  listChipLabels,
  pressControl,
  renderScreen,
  typeText,
} from './testing/renderCompose';

const MAYA_LABEL = 'Maya Lindqvist <maya@example.test>';

async function renderWithText(text: string) {
  const { harness } = await createHarness([{ subject: 'From Maya' }]);
  await renderScreen(harness, '/compose');
  await typeText(harness, 'To', text);
  return harness;
}

it('turns a pasted list into chips and marks the invalid one', async () => {
  await renderWithText('a@a.test; Jonas <j@a.test>\nleo@');

  expect(listChipLabels('to')).toEqual(['a@a.test', 'Jonas <j@a.test>', 'leo@, invalid address']);
});

it('makes a chip when another field takes the focus', async () => {
  const harness = await renderWithText('a@a.test');

  await typeText(harness, 'Subject', 'Plan');

  expect(listChipLabels('to')).toEqual(['a@a.test']);
});

it('adds a pressed suggestion', async () => {
  const harness = await renderWithText('lind');

  await pressControl(harness, /^Maya Lindqvist/);

  expect(listChipLabels('to')).toEqual([MAYA_LABEL]);
});

it('takes the first suggestion on Return', async () => {
  const harness = await renderWithText('may');

  fireEvent(screen.getByLabelText('To'), 'submitEditing');
  await advanceClock(harness);

  expect(listChipLabels('to')).toEqual([MAYA_LABEL]);
});

it('removes the last chip on Backspace', async () => {
  const harness = await renderWithText('a@a.test, b@a.test');

  fireEvent(screen.getByLabelText('To'), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  await advanceClock(harness);

  expect(listChipLabels('to')).toEqual(['a@a.test']);
});

it('moves a chip to Bcc', async () => {
  const harness = await renderWithText('a@a.test,');

  await pressControl(harness, 'a@a.test');
  await pressControl(harness, 'Move to Bcc');

  expect([listChipLabels('to'), listChipLabels('bcc')]).toEqual([[], ['a@a.test']]);
});

it('turns a chip back into text for editing', async () => {
  const harness = await renderWithText('leo@a,');

  await pressControl(harness, /invalid address/);
  await pressControl(harness, 'Edit');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('leo@a');
});
