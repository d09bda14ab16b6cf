export async function openSearch(app, account) {
  await app.open(account);
  await app.navigate('Home', {screen: 'Search'});
}

export async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}
