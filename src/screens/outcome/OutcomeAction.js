import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ErrorBanner, Text} from '../../components';
import {useUpdateOpportunity} from '../../hooks/useOpportunities';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {FINAL_STAGES} from '../../utils/stages';
import {formatCardValue} from '../board/cardValues';

/** Returns what would make `card` agree with the portal, or null if it does. */
export function getActionName(outcome, card) {
  const isFinal = FINAL_STAGES.includes(card.stage);
  // A move that is still queued has changed only `card`.
  if (outcome.suggested_stage && outcome.suggested_stage !== card.stage) {
    return isFinal ? 'reopen' : 'confirm';
  }
  if (outcome.is_withdrawn && isFinal) {
    return 'reopen';
  }
  const hasOtherValue =
    outcome.awarded_value &&
    Number(outcome.awarded_value) !== Number(card.awarded_value);
  return card.stage === 'awarded' && hasOtherValue ? 'updateValue' : null;
}

function Confirmation({card, outcome, move}) {
  const {t} = useTranslation('outcome');
  const stage = outcome.suggested_stage;
  return useRole().canEdit ? (
    <Button
      icon="checkmark"
      label={t('confirm', {stage: t(`board:stages.${stage}`)})}
      onPress={() => move.requestMove(card, stage)}
    />
  ) : (
    <Text color="textSecondary">{t('awaitsConfirmation')}</Text>
  );
}

function ReopenAction({card, move}) {
  const {t} = useTranslation('outcome');
  const {isOwner} = useRole();
  return (
    <>
      <Text color="textSecondary">
        {t(isOwner ? 'disagrees' : 'disagreesAskOwner', {
          stage: t(`board:stages.${card.stage}`),
        })}
      </Text>
      {isOwner && (
        <Button
          variant="secondary"
          label={t('reopen')}
          disabled={card.isPending}
          onPress={() => move.confirmReopen(card)}
        />
      )}
    </>
  );
}

function ValueUpdate({card, outcome}) {
  const {t} = useTranslation('outcome');
  const {canEdit} = useRole();
  const update = useUpdateOpportunity(card.id);
  const updateValue = () =>
    update.mutate({
      awarded_value: outcome.awarded_value,
      previous: {awarded_value: card.awarded_value},
    });
  return (
    <>
      <Text color="textSecondary">
        {t('otherValue', {
          value: formatCardValue('awarded_value', card.awarded_value),
        })}
      </Text>
      <ErrorBanner error={update.error} namespace="board" />
      {canEdit && (
        <Button
          variant="secondary"
          label={t('usePortalValue')}
          isBusy={update.isPending}
          disabled={card.isPending}
          onPress={updateValue}
        />
      )}
    </>
  );
}

const COMPONENTS = {
  confirm: Confirmation,
  reopen: ReopenAction,
  updateValue: ValueUpdate,
};

export default function OutcomeAction({name, ...props}) {
  const Component = COMPONENTS[name];
  return (
    <View style={styles.container}>
      <Component {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md, padding: spacing.lg},
});
