import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useEntitlement} from '../hooks/useEntitlement';
import {useRole} from '../hooks/useSession';
import EmptyState from './EmptyState';
import QueryView from './QueryView';
import ScreenScroll from './ScreenScroll';
import Text from './Text';

const FEATURE_ILLUSTRATIONS = {
  chat: 'chat',
  matchmaking: 'feed',
  vault: 'vault',
  rules: 'rules',
  prices: 'prices',
  market: 'people',
  expiring: 'calendar',
};

// The benefit that the plans' screen lists first, where it has another name.
const BENEFITS_BY_FEATURE = {expiring: 'market'};

function Gate({feature}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOwner} = useRole();
  return (
    <ScreenScroll>
      <EmptyState
        illustration={FEATURE_ILLUSTRATIONS[feature]}
        title={t(`premium.${feature}.title`)}
        message={t(`premium.${feature}.message`)}
        actionLabel={t('premium.seePlans')}
        actionIcon="diamond-outline"
        onAction={() =>
          navigation.navigate('Subscription', {
            feature: BENEFITS_BY_FEATURE[feature] ?? feature,
          })
        }>
        {!isOwner && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('premium.askOwner')}
          </Text>
        )}
      </EmptyState>
    </ScreenScroll>
  );
}

/** Renders `children` on a paid or trial plan, and otherwise the gate. */
export default function PremiumGate({feature, children}) {
  const query = useEntitlement();
  const gate = <Gate feature={feature} />;
  if (!children) {
    return gate;
  }
  return (
    <QueryView query={query}>
      {() => (query.isPremium ? children : gate)}
    </QueryView>
  );
}
