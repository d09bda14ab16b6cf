import {act, screen, waitFor} from '@testing-library/react-native';

import {readPreference} from '../../src/offline/preferences';
import {
  clearSession,
  selectOrganization,
  setAccount,
} from '../../src/stores/sessionStore';
import {openRoute} from '../../src/navigation/openRoute';
import {apiMock, buildPage, ORGANIZATION, USER} from '../support';
import {renderApp} from '../support/renderApp';
import {buildEntry, CLIENT} from './fixtures';

async function readStoredTitles() {
  const agenda = await readPreference('agenda');
  return agenda?.data.pages.flatMap(page => page.items.map(({title}) => title));
}

/** The server answers once, and cannot be reached afterwards. */
async function storeAgenda() {
  const entries = [
    buildEntry('FGTS'),
    buildEntry('CNDT', {organization: CLIENT}),
  ];
  apiMock.onGet('/agenda').reply(200, buildPage(entries));
  await renderApp({organizations: [ORGANIZATION, CLIENT]});
  await waitFor(async () =>
    expect(await readStoredTitles()).toEqual(['FGTS', 'CNDT']),
  );
  apiMock.onGet('/agenda').networkError();
}

test('the stored agenda is shown in every organization', async () => {
  await storeAgenda();

  act(() => {
    selectOrganization(CLIENT.id);
    openRoute({name: 'Agenda'});
  });

  expect(await screen.findByText('FGTS')).toBeOnTheScreen();
  expect(screen.getByText('CNDT')).toBeOnTheScreen();
});

test('a lost membership removes its entries from the phone', async () => {
  await storeAgenda();

  act(() => setAccount({user: USER, organizations: [ORGANIZATION]}));

  await waitFor(async () => expect(await readStoredTitles()).toEqual(['FGTS']));
});

test('a sign-out removes the agenda from the phone', async () => {
  await storeAgenda();

  act(() => clearSession());

  await waitFor(async () => expect(await readPreference('agenda')).toBeNull());
});

test('later pages are stored before the user scrolls to them', async () => {
  apiMock
    .onGet('/agenda')
    .reply(({params}) => [
      200,
      params.cursor
        ? buildPage([buildEntry('CNDT')])
        : buildPage([buildEntry('FGTS')], 'next'),
    ]);

  await renderApp();

  await waitFor(async () =>
    expect(await readStoredTitles()).toEqual(['FGTS', 'CNDT']),
  );
});
