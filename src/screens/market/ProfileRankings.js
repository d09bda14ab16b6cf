import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getStateName} from '../../utils/states';
import {createPartyOpener} from '../prices/PartyLinkRow';
import {formatPartyName} from '../prices/priceText';
import RankingCard from './RankingCard';

const COUNTERPART_KINDS = {supplier: 'buyer', buyer: 'supplier'};

export default function ProfileRankings({kind, profile}) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const {trades, states} = profile;
  const createPriceOpener =
    ({name}) =>
    () =>
      navigation.navigate('PriceSearch', {q: name, isUnfiltered: true});
  return (
    <>
      <RankingCard
        title={t(`${kind}.products`)}
        shares={profile.products}
        getLabel={({name}) => name}
        createOpener={createPriceOpener}
      />
      <RankingCard
        title={t(`${kind}.counterparts`)}
        shares={profile.buyers ?? profile.suppliers}
        getLabel={party => formatPartyName(party) ?? t('common:notInformed')}
        createOpener={party =>
          createPartyOpener(navigation, COUNTERPART_KINDS[kind], party)
        }
      />
      {(kind === 'supplier' || states.length > 1) && (
        <RankingCard
          title={t(`${kind}.states`)}
          shares={states}
          getLabel={({uf}) => getStateName(uf)}
        />
      )}
      <RankingCard
        title={t('profile.trades')}
        shares={trades}
        getLabel={({name}) => name}
      />
    </>
  );
}
