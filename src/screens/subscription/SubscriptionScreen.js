import {useTranslation} from 'react-i18next';

import {
  Banner,
  Header,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
} from '../../components';
import {useBilling} from '../../hooks/useBilling';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useOrganization, useRole} from '../../hooks/useSession';
import BenefitList from './BenefitList';
import OwnerSubscription from './OwnerSubscription';
import StatusCard from './StatusCard';

function OwnerContent({requestedFeature}) {
  const query = useBilling();
  return (
    <>
      <OfflineBanner query={query} />
      <QueryView query={query}>
        {billing => (
          <OwnerSubscription
            billing={billing}
            requestedFeature={requestedFeature}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}

function MemberContent({requestedFeature}) {
  const {t} = useTranslation();
  const query = useEntitlement();
  return (
    <>
      <OfflineBanner query={query} />
      <QueryView query={query}>
        {entitlement => (
          <ScreenScroll onRefresh={query.refetch}>
            <StatusCard entitlement={entitlement} subscription={null} />
            <Banner
              icon="lock-closed-outline"
              message={t('subscription:ownerOnly')}
            />
            <BenefitList requestedFeature={requestedFeature} />
          </ScreenScroll>
        )}
      </QueryView>
    </>
  );
}

export default function SubscriptionScreen({route}) {
  const {t} = useTranslation('subscription');
  const organization = useOrganization();
  const Content = useRole().isOwner ? OwnerContent : MemberContent;
  return (
    <Screen>
      <Header title={t('title')} eyebrow={organization?.legal_name} hasBack />
      <Content requestedFeature={route.params?.feature} />
    </Screen>
  );
}
