import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {createPartyOpener} from '../prices/PartyLinkRow';
import {formatPartyName} from '../prices/priceText';

/** @param {{winner: import('../../api/schema').OutcomeWinner}} props */
export default function WinnerRow({winner}) {
  const {t} = useTranslation('outcome');
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatPartyName(winner) ?? t('naturalPerson')}
      subtitle={joinParts(
        t('wonItems', {count: winner.item_count}),
        formatMoney(winner.total_value),
      )}
      onPress={createPartyOpener(navigation, 'supplier', winner)}
    />
  );
}
