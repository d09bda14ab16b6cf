import {screen} from '@testing-library/react-native';
import {CLIENT} from '../agenda/fixtures';
import {apiMock, buildPage, ORGANIZATION} from '../support';
import {renderApp} from '../support/renderApp';

export const AS_OF = '2027-01-11T11:00:00Z';

export function buildMatch(title, organization) {
  const notice = {id: title, title, status: 'open', proposal_deadline: null};
  return {
    id: `${organization.id}-${title}`,
    org_id: organization.id,
    notice_id: title,
    score: 80,
    state: 'new',
    reason_line: 'Seu CNAE',
    notice,
  };
}

/** Stubs the overview. A test changes `matches` to change the later responses. */
export function stubOverview(matches, {entries = [], laterCount = 0} = {}) {
  const buildCounts = () =>
    [ORGANIZATION, CLIENT].map(({id}) => ({
      org_id: id,
      match_count: matches.filter(({org_id}) => org_id === id).length,
      later_count: id === CLIENT.id ? laterCount : 0,
    }));
  apiMock.onPost(/views$/).reply(204);
  apiMock.onGet('/agenda/today').reply(200, buildPage(entries));
  apiMock.onGet('/overview/counts').reply(() => [200, {items: buildCounts()}]);
  apiMock.onGet('/overview/matches').reply(({params}) => {
    const items = matches.filter(
      ({org_id}) => org_id === (params.org_id ?? org_id),
    );
    return [200, {...buildPage(items), as_of: AS_OF, counts: buildCounts()}];
  });
}

export async function renderOverview(
  matches,
  {client = CLIENT, ...options} = {},
) {
  stubOverview(matches, options);
  await renderApp({route: 'Overview', organizations: [ORGANIZATION, client]});
  await screen.findByRole('button', {name: 'Marcar como vistas'});
}

export function listRequests(method, path) {
  return apiMock.history[method].filter(({url}) => url === path);
}

export function listOrganizationIds(method, path) {
  return listRequests(method, path).map(
    ({headers}) => headers['X-Organization-Id'],
  );
}

export function getLastListParams() {
  return listRequests('get', '/overview/matches').at(-1).params;
}
