import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildNotice} from '../notice/factories';
import {apiMock, buildPage} from '../support';

const LITERAL_EXPLANATION = {
  corrected_text: null,
  completions: [],
  synonyms: [],
  ignored_words: [],
  is_reference: false,
};

export function stubResults(results, {count, explanation} = {}) {
  apiMock.onGet('/notices').reply(200, {
    ...buildPage(results),
    explanation: {...LITERAL_EXPLANATION, ...explanation},
  });
  apiMock
    .onGet('/notices/count')
    .reply(200, count ?? {count: results.length, is_capped: false});
}

export function stubSearchRoutes() {
  stubResults([buildNotice()]);
  apiMock.onGet('/notices/completions').reply(200, buildPage([]));
  apiMock
    .onGet('/notices/filter-options')
    .reply(200, {modalities: [{code: 8, label: 'Dispensa'}], portals: ['BNC']});
}

export function listSearchParams() {
  return apiMock.history.get
    .filter(({url}) => url === '/notices')
    .map(({params}) => params);
}

export function waitForSearch(params) {
  return waitFor(() => expect(listSearchParams().at(-1)).toMatchObject(params));
}

export function submitSearch(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}
