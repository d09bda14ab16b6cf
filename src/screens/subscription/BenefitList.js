import {useTranslation} from 'react-i18next';

import {ListCard, ListRow, SectionTitle} from '../../components';

const FEATURE_ICONS = {
  prices: 'pricetags-outline',
  market: 'podium-outline',
  matchmaking: 'sparkles-outline',
  chat: 'chatbubble-ellipses-outline',
  rules: 'notifications-outline',
  vault: 'shield-checkmark-outline',
};

/** `requestedFeature`, whose gate led to this screen, is listed first. */
export default function BenefitList({requestedFeature}) {
  const {t} = useTranslation('subscription');
  const features = new Set(
    [requestedFeature, ...Object.keys(FEATURE_ICONS)].filter(Boolean),
  );
  return (
    <>
      <SectionTitle title={t('benefits.title')} />
      <ListCard>
        {[...features].map(feature => (
          <ListRow
            key={feature}
            icon={FEATURE_ICONS[feature]}
            tone={feature === requestedFeature ? 'warning' : 'primary'}
            title={t(`benefits.${feature}.title`)}
            subtitle={t(`benefits.${feature}.description`)}
          />
        ))}
      </ListCard>
    </>
  );
}
