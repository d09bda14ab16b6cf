import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';
import {useRules} from '../../hooks/useRules';
import {useRole} from '../../hooks/useSession';
import PastAwardsBanner from '../market/PastAwardsBanner';
import FeedSkeleton from './FeedSkeleton';

function findEmptyCause(rules, canEdit) {
  const stoppedRules = rules.filter(rule => !rule.active || rule.is_paused);
  if (rules.length === 0) {
    return canEdit ? 'noRule' : 'noResults';
  }
  if (stoppedRules.length === 0) {
    return 'noResults';
  }
  return stoppedRules.length === rules.length ? 'allRulesOff' : 'someRulesOff';
}

function NoMatchesState() {
  const {t} = useTranslation('feed');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const rules = useRules();

  // Both the message and the button's destination depend on the rules.
  if (rules.isLoading) {
    return <FeedSkeleton />;
  }
  const cause = rules.data ? findEmptyCause(rules.items, canEdit) : 'noResults';
  const areAllRulesInactive = cause === 'allRulesOff';
  return (
    <EmptyState
      illustration={areAllRulesInactive ? 'rules' : 'feed'}
      title={t(areAllRulesInactive ? 'empty.all.offTitle' : 'empty.all.title')}
      message={t(`empty.all.${cause}`, {count: rules.items.length})}
      actionLabel={t('empty.all.action')}
      actionIcon="options-outline"
      onAction={() =>
        navigation.navigate(cause === 'noRule' ? 'RuleForm' : 'Rules')
      }>
      {cause === 'noRule' && <PastAwardsBanner target="rule" />}
    </EmptyState>
  );
}

export default function FeedEmptyState({filter, onClearFilter}) {
  const {t} = useTranslation('feed');
  if (filter === 'all') {
    return <NoMatchesState />;
  }
  return (
    <EmptyState
      illustration={filter === 'closing_soon' ? 'calendar' : 'feed'}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      actionLabel={t('empty.showAll')}
      onAction={onClearFilter}
    />
  );
}
