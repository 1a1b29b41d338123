import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import '../../i18n/i18n';
import { EditorFooter } from './EditorFooter';

function Editor({ durationMs }) {
  const form = useForm();
  const saveValues = () => new Promise(resolve => setTimeout(resolve, durationMs));
  return (
    <FormProvider {...form}>
      <EditorFooter onSave={form.handleSubmit(saveValues)} />
    </FormProvider>
  );
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startSave(durationMs) {
  render(<Editor durationMs={durationMs} />);
  fireEvent.press(getSaveButton());
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows no spinner during a quick save', async () => {
  await startSave(100);

  await advanceTime(99);

  expect(getSaveButton()).not.toBeBusy();
});

it('shows a spinner during a slow save', async () => {
  await startSave(1000);

  await advanceTime(300);

  expect(getSaveButton()).toBeBusy();
});

it('removes the spinner when a slow save ends', async () => {
  await startSave(1000);
  await advanceTime(300);

  await advanceTime(700);

  expect(getSaveButton()).not.toBeBusy();
});
