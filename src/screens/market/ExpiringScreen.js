import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EmptyState,
  Header,
  HeaderChoices,
  OfflineBanner,
  PagedList,
  PremiumGate,
  Screen,
} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useExpiringContracts} from '../../hooks/useMarket';
import {useClientName} from '../../hooks/useSession';
import LeadCard from './LeadCard';
import LeadSheet from './LeadSheet';

const FILTERS = ['all', 'contract', 'price_register'];

function LeadList({filter}) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const query = useExpiringContracts(filter === 'all' ? null : filter);
  const [openLead, setOpenLead] = useState(null);
  const renderItem = useCallback(
    ({item}) => <LeadCard lead={item} onPress={setOpenLead} />,
    [],
  );
  const hasTrade = query.data?.pages[0].has_trade;
  const emptyKey = hasTrade ? 'expiring.empty' : 'expiring.noTrade';
  return (
    <>
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        renderItem={renderItem}
        header={
          query.items.length > 0 && (
            <Banner icon="bulb-outline" message={t('expiring.caveat')} />
          )
        }
        empty={
          <EmptyState
            illustration={hasTrade ? 'calendar' : 'rules'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            actionLabel={t('expiring.openRules')}
            actionIcon="options-outline"
            onAction={() => navigation.navigate('Rules')}
          />
        }
      />
      {openLead && (
        <LeadSheet lead={openLead} onClose={() => setOpenLead(null)} />
      )}
    </>
  );
}

export default function ExpiringScreen() {
  const {t} = useTranslation('market');
  const {isPremium} = useEntitlement();
  const [filter, setFilter] = useState('all');
  return (
    <Screen>
      <Header hasBack title={t('expiring.title')} eyebrow={useClientName()}>
        {isPremium && (
          <HeaderChoices
            role="tablist"
            chipRole="tab"
            values={FILTERS}
            value={filter}
            getLabel={value => t(`expiring.filters.${value}`)}
            onChange={setFilter}
          />
        )}
      </Header>
      <PremiumGate feature="expiring">
        <LeadList key={filter} filter={filter} />
      </PremiumGate>
    </Screen>
  );
}
