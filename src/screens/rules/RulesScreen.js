import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  FloatingButton,
  Header,
  OfflineBanner,
  PagedList,
  PremiumBanner,
  Screen,
  Text,
} from '../../components';
import {useRules} from '../../hooks/useRules';
import {useClientName, useRole} from '../../hooks/useSession';
import RuleCard from './RuleCard';

export default function RulesScreen({navigation}) {
  const {t} = useTranslation('rules');
  const clientName = useClientName();
  const {canEdit} = useRole();
  const query = useRules();
  const hasRules = query.items.length > 0;
  const openNewRule = () => navigation.navigate('RuleForm');

  return (
    <Screen>
      <Header hasBack title={t('title')} eyebrow={clientName} />
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        hasFloatingButton={canEdit && hasRules}
        header={
          hasRules && (
            <>
              <Text color="textSecondary">
                {t(canEdit ? 'introduction' : 'common:readOnly')}
              </Text>
              {query.items.some(rule => rule.is_paused) && (
                <PremiumBanner
                  feature="rules"
                  tone="warning"
                  title={t('paused.title')}
                  message={t('paused.message')}
                />
              )}
            </>
          )
        }
        renderItem={({item}) => (
          <RuleCard
            rule={item}
            onPress={
              canEdit
                ? () => navigation.navigate('RuleForm', {ruleId: item.id})
                : undefined
            }
          />
        )}
        empty={
          <EmptyState
            illustration="rules"
            title={t('empty.title')}
            message={t(canEdit ? 'empty.message' : 'empty.readOnly')}
            actionLabel={canEdit ? t('empty.action') : undefined}
            actionIcon="add"
            onAction={openNewRule}
          />
        }
      />
      {canEdit && hasRules && (
        <FloatingButton
          icon="add"
          label={t('form.newTitle')}
          onPress={openNewRule}
        />
      )}
    </Screen>
  );
}
