import {foldText} from '../../utils/text';
import {getKind} from './documentKinds';
import {getDocumentState} from './documentStates';

/** Keeps the documents in `status` whose title, kind or section has every word of `searchText`. */
export function filterDocuments(t, documents, {status, searchText}) {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  const getSearchableText = document =>
    foldText(
      [
        document.title,
        t(`vault:kinds.${getKind(document)}`),
        t(`vault:sections.${document.type}`),
      ].join(' '),
    );
  return documents.filter(
    document =>
      (!status || getDocumentState(document) === status) &&
      words.every(word => getSearchableText(document).includes(word)),
  );
}
