/** `monthsAgo` is 0 for the current month. */
export async function chooseMonth(page, monthsAgo) {
  await page.getByRole('tab', {name: 'Mês'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^[a-z]{3} \d{4}$/})
    .nth(monthsAgo)
    .click();
}
