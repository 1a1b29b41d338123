import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../dev/api/account.mjs';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

/** Opens a time-off block, and types a reason without saving it. */
async function startEditingBlock() {
  const account = await createAccount(createMemoryServer());
  const block = await account.create('personalBlock');
  const { setConnected } = await renderApp({ account, now: '2027-05-01T09:00:00Z' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Planner' }));
  await pressButton('Time off, 3–5 May');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Family');

  const syncUntil = async assertState => {
    await setConnected(false);
    await setConnected(true);
    await waitFor(assertState);
  };
  return { account, block, syncUntil };
}

const queryBar = label => screen.queryByLabelText(label, { includeHiddenElements: true });

test('saving a reason keeps the dates that another device changed meanwhile', async () => {
  const { account, block, syncUntil } = await startEditingBlock();
  await account.update('personalBlock', block.id, { endDate: '2027-05-06' });
  await syncUntil(() => expect(queryBar('Time off, 3–6 May')).not.toBeNull());

  await pressButton('Save');

  await waitFor(async () =>
    expect((await account.pullScope('user')).personalBlocks).toMatchObject([
      { endDate: '2027-05-06', reason: 'Family' },
    ]),
  );
});

test('saving a block that another device deleted explains it and keeps the input', async () => {
  const { account, block, syncUntil } = await startEditingBlock();
  await account.delete('personalBlock', block.id);
  await syncUntil(() => expect(queryBar('Time off, 3–5 May')).toBeNull());

  await pressButton('Save');

  expect(await screen.findByText(/^This was deleted while you were editing it/)).toBeTruthy();
  expect(screen.getByDisplayValue('Family')).toBeTruthy();
});
