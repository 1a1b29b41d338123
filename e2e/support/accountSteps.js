export async function signInWithForm(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens Settings and taps the row named `rowName`. */
export async function openSetting(page, rowName) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: rowName }).click();
}

export async function submitAccountDeletion(page, password) {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
}
