import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRole} from '../../hooks/useSession';
import {usePublishedContracts} from '../../hooks/useTasks';
import {formatDate, getDaysUntil} from '../../utils/dates';
import ContractEndSheet from './ContractEndSheet';

/** The end of a won card's contract or price register. */
export default function ContractEndRow({card}) {
  const {t} = useTranslation('tasks');
  const {canEdit} = useRole();
  const sheet = useDisclosure();
  const contracts = usePublishedContracts(card.id);
  const endDate = card.contract_end_date;
  const context = card.notice.is_price_registration ? 'register' : undefined;
  const hasEnded = Boolean(endDate) && getDaysUntil(endDate) < 0;
  const emptyTitleKey = canEdit ? 'contract.set' : 'contract.unknown';

  function describeState() {
    // The portal's date is shown while it differs from the card's, as after an extension.
    const isPublishedDate = contracts.some(
      ({end_date}) => end_date === endDate,
    );
    if (contracts.length > 0 && !isPublishedDate) {
      return t('contract.published', {
        count: contracts.length,
        date: formatDate(contracts[0].end_date),
      });
    }
    return t(hasEnded ? 'contract.ended' : 'contract.reminders');
  }

  return (
    <>
      <ListRow
        icon="ribbon-outline"
        tone={endDate && !hasEnded ? 'success' : 'neutral'}
        title={
          endDate
            ? t('contract.until', {context, date: formatDate(endDate)})
            : t(emptyTitleKey, {context})
        }
        subtitle={describeState()}
        onPress={canEdit ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <ContractEndSheet
          card={card}
          contracts={contracts}
          title={t('contract.title', {context})}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
