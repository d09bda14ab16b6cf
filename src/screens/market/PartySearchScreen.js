import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  EmptyState,
  Header,
  HeaderChoices,
  ListRow,
  ListSkeleton,
  OfflineBanner,
  PagedList,
  PremiumGate,
  Screen,
  SearchInput,
  Text,
} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useParties} from '../../hooks/useMarket';
import {useClientName} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatCompactMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {createPartyOpener, PARTY_ICONS} from '../prices/PartyLinkRow';
import {formatPartyName} from '../prices/priceText';
import {formatCountOf} from './marketText';
import RankTile from './RankTile';

const KINDS = ['supplier', 'buyer'];
const MAX_QUERY_LENGTH = 100;

function PartyCard({kind, party, rank}) {
  return (
    <Card isPadded={false}>
      <ListRow
        icon={rank ? undefined : PARTY_ICONS[kind]}
        leading={<RankTile rank={rank} />}
        title={formatPartyName(party)}
        subtitle={joinParts(party.uf, party.trade_name)}
        onPress={createPartyOpener(useNavigation(), kind, party)}>
        <Text variant="captionStrong" color="primary">
          {joinParts(
            formatCountOf('purchases', party.purchase_count),
            formatCompactMoney(party.total_value),
          )}
        </Text>
      </ListRow>
    </Card>
  );
}

function PartyList({kind, q}) {
  const {t} = useTranslation('market');
  const query = useParties(kind, q);
  const emptyKey = q ? 'parties.noResults' : 'parties.noLeaders';
  return (
    <>
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        gap={spacing.sm}
        keyExtractor={party => party.cnpj ?? party.name}
        keyboardDismissMode="on-drag"
        renderItem={({item, index}) => (
          <PartyCard kind={kind} party={item} rank={!q && index + 1} />
        )}
        skeleton={<ListSkeleton variant="row" count={6} />}
        header={
          !q &&
          query.items.length > 0 && (
            <Text variant="label" color="textSecondary">
              {t(`${kind}.leaders`)}
            </Text>
          )
        }
        empty={
          <EmptyState
            illustration="search"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </>
  );
}

export default function PartySearchScreen() {
  const {t} = useTranslation('market');
  const {isPremium} = useEntitlement();
  const [kind, setKind] = useState(KINDS[0]);
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  return (
    <Screen>
      <Header hasBack title={t('parties.title')} eyebrow={useClientName()}>
        {isPremium && (
          <>
            <SearchInput
              isOnHeader
              value={text}
              placeholder={t('parties.placeholder')}
              maxLength={MAX_QUERY_LENGTH}
              onChangeText={setText}
            />
            <HeaderChoices
              role="tablist"
              chipRole="tab"
              values={KINDS}
              value={kind}
              getLabel={value => t(`${value}.plural`)}
              onChange={setKind}
            />
          </>
        )}
      </Header>
      <PremiumGate feature="market">
        <PartyList key={`${kind}/${q}`} kind={kind} q={q} />
      </PremiumGate>
    </Screen>
  );
}
