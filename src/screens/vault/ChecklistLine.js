import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRole} from '../../hooks/useSession';
import {formatDate, formatDay} from '../../utils/dates';
import {splitKind} from './documentKinds';
import {describeExpiry} from './documentStates';
import StateRow from './StateRow';

function describeLine(t, {state, document}, proposalDeadline) {
  switch (state) {
    case 'missing':
      return t('checklist.missing');
    case 'unknown_validity':
      return t('checklist.undated', {date: formatDate(document.issued_at)});
    case 'expires_before_deadline':
      return t('checklist.beforeDeadline', {
        expiry: formatDay(document.expires_at),
        deadline: formatDay(proposalDeadline),
      });
    default:
      return describeExpiry(t, document);
  }
}

export default function ChecklistLine({line, proposalDeadline}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {requirement, state, document} = line;
  const canAdd = canEdit && !document;

  function openLine() {
    if (document) {
      navigation.navigate('DocumentDetail', {documentId: document.id});
    } else {
      navigation.navigate('DocumentForm', splitKind(requirement));
    }
  }

  return (
    <StateRow
      kind={requirement}
      state={state}
      title={t(`kinds.${requirement}`)}
      titleLines={3}
      subtitle={
        canAdd ? t('checklist.add') : describeLine(t, line, proposalDeadline)
      }
      onPress={document || canAdd ? openLine : undefined}
    />
  );
}
