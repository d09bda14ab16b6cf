import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components';
import {openTenderPage} from '../../navigation/openTenderPage';
import {joinParts} from '../../utils/text';
import {getFileName} from '../summary/tenderFiles';

/** @param {{citation: import('../../api/schema').Citation}} props */
export default function CitationChip({citation}) {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const {title, page, notice_id: noticeId, document_id: documentId} = citation;

  if (page) {
    return (
      <Chip
        icon="document-outline"
        label={joinParts(
          t('summary:pageShort', {page: page.page}),
          getFileName(page),
        )}
        onPress={() => openTenderPage(navigation, noticeId, page)}
      />
    );
  }
  const {item_number: itemNumber, price_query: q} = citation;
  if (Number.isInteger(itemNumber) || q) {
    const openPrice = () =>
      q
        ? navigation.navigate('PriceSearch', {q, isUnfiltered: true})
        : navigation.navigate('ItemPrice', {noticeId, itemNumber});
    return <Chip icon="pricetags-outline" label={title} onPress={openPrice} />;
  }
  if (documentId) {
    return (
      <Chip
        icon="shield-checkmark-outline"
        label={title}
        onPress={() => navigation.navigate('DocumentDetail', {documentId})}
      />
    );
  }
  return (
    <Chip
      icon="open-outline"
      label={title}
      onPress={() => navigation.navigate('NoticeDetail', {noticeId})}
    />
  );
}
