import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {getKind, getKindIcon} from './documentKinds';
import {describeExpiry, getDocumentState} from './documentStates';
import StateRow from './StateRow';

function DocumentRow({document, affectedCount}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const kind = getKind(document);
  const state = getDocumentState(document);
  const isBlocking = affectedCount > 0 && state === 'expired';
  const rowProps = {
    title: document.title,
    subtitle: isBlocking
      ? t('affects', {count: affectedCount})
      : describeExpiry(t, document),
    onPress: () =>
      navigation.navigate('DocumentDetail', {documentId: document.id}),
    // Only a document that needs attention takes the icon of its status.
    ...(state === 'valid' && {
      icon: getKindIcon(kind),
      tone: 'primary',
    }),
  };
  return document.expires_at || state !== 'valid' ? (
    <StateRow kind={kind} state={state} {...rowProps} />
  ) : (
    <ListRow {...rowProps} />
  );
}

export default memo(DocumentRow);
