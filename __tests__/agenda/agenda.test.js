import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {ISO_DATE_FORMAT, toBrasiliaTime} from '../../src/utils/dates';
import {apiMock, buildPage, ORGANIZATION} from '../support';
import {renderApp} from '../support/renderApp';

const CLIENT = {...ORGANIZATION, id: 'client', legal_name: 'Boa Vista Ltda'};

function buildEntry(title, {dayOffset = 0, organization = ORGANIZATION} = {}) {
  return {
    id: title,
    kind: 'document_expiry',
    org_id: organization.id,
    legal_name: organization.legal_name,
    title,
    due_date: toBrasiliaTime().add(dayOffset, 'days').format(ISO_DATE_FORMAT),
    document_id: 'document',
  };
}

function renderAgenda(entries, organizations = [ORGANIZATION, CLIENT]) {
  apiMock.onGet('/agenda').reply(200, buildPage(entries));
  return renderApp({route: 'Agenda', organizations});
}

test('entries of one day share a heading', async () => {
  await renderAgenda([
    buildEntry('CNDT'),
    buildEntry('FGTS'),
    buildEntry('SICAF', {dayOffset: 1}),
  ]);

  expect(await screen.findAllByRole('heading', {name: /^Hoje/})).toHaveLength(
    1,
  );
  expect(screen.getAllByRole('heading', {name: /^Amanhã/})).toHaveLength(1);
});

test('an entry names its client', async () => {
  await renderAgenda([buildEntry('CNDT', {organization: CLIENT})]);

  expect(await screen.findByRole('button', {name: /CNDT/})).toHaveTextContent(
    /Boa Vista Ltda/,
  );
});

test('an entry opens in the organization that owns it', async () => {
  await renderAgenda([buildEntry('CNDT', {organization: CLIENT})]);

  fireEvent.press(await screen.findByText('CNDT'));

  await waitFor(() => {
    const request = apiMock.history.get.find(
      ({url}) => url === '/documents/document',
    );
    expect(request?.headers['X-Organization-Id']).toBe('client');
  });
});

test('entries of an organization that the user has left are hidden', async () => {
  await renderAgenda(
    [buildEntry('CNDT', {organization: CLIENT})],
    [ORGANIZATION],
  );

  expect(await screen.findByText('Nenhum prazo à vista')).toBeOnTheScreen();
});
