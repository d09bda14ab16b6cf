import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet, SearchInput} from '../../components';
import {useDocuments} from '../../hooks/useDocuments';
import {joinParts} from '../../utils/text';
import {getKind} from './documentKinds';
import {
  describeExpiry,
  getDocumentState,
  getStateLabel,
} from './documentStates';
import {filterDocuments} from './filterDocuments';
import {getLineName} from './lineStates';

// The sheet does not recycle its rows. The search reaches the other documents.
const MAX_OPTION_COUNT = 30;

function buildAutomaticOption(t, {name, requirement}) {
  if (requirement === 'other' && !name) {
    return {value: null, label: t('checklist.noDocument')};
  }
  return {
    value: null,
    label: t('checklist.automatic'),
    description: t(
      name ? 'checklist.automaticNamedHint' : 'checklist.automaticHint',
    ),
  };
}

function buildDocumentOption(t, document) {
  return {
    value: document.id,
    label: document.title,
    description: joinParts(
      getStateLabel(t, getDocumentState(document), getKind(document)),
      describeExpiry(t, document),
    ),
  };
}

/** Chooses the vault document of `line`. Those of its kind come first. */
export default function DocumentChoiceSheet({line, onSelect, onClose}) {
  const {t} = useTranslation('vault');
  const query = useDocuments();
  const [searchText, setSearchText] = useState('');
  const isOfKind = document => getKind(document) === line.requirement;
  const documents = filterDocuments(t, query.items, {searchText})
    .sort((first, second) => isOfKind(second) - isOfKind(first))
    .slice(0, MAX_OPTION_COUNT);
  return (
    <OptionSheet
      isOpen
      title={getLineName(t, line)}
      query={query}
      options={[
        buildAutomaticOption(t, line),
        ...documents.map(document => buildDocumentOption(t, document)),
      ]}
      value={line.is_document_chosen ? line.document.id : null}
      footer={
        query.items.length > MAX_OPTION_COUNT && (
          <SearchInput
            value={searchText}
            placeholder={t('search')}
            onChangeText={setSearchText}
          />
        )
      }
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
