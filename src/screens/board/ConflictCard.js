import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {useUpdateOpportunity} from '../../hooks/useOpportunities';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {createStyles} from '../../styles';
import {getLostStage, getLostValues} from '../../utils/conflicts';
import {formatRelativeTime} from '../../utils/dates';
import {buildEdit} from '../../utils/edits';
import {joinParts} from '../../utils/text';
import {formatCardValue} from './cardValues';
import UnsentCardFrame from './UnsentCardFrame';

/** Shows the stage, if given, and the fields in `names` of one side of a conflict. */
function ConflictSide({label, stage, names, values, isOwn}) {
  const {t} = useTranslation('board');
  const styles = useStyles();
  const lines = names.map(name =>
    t('log.valueSet', {
      field: t(`fields.${name}`),
      value: values[name]
        ? formatCardValue(name, values[name])
        : t('conflict.noValue'),
    }),
  );
  return (
    <View accessible style={[styles.side, isOwn && styles.ownSide]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {stage && <Text variant="bodyStrong">{t(`stages.${stage}`)}</Text>}
      {lines.map(line => (
        <Text key={line} selectable>
          {line}
        </Text>
      ))}
    </View>
  );
}

/** @param {{move: ReturnType<typeof import('./useCardMove').useCardMove>}} props */
export default function ConflictCard({conflict, move, onDiscard}) {
  const {t} = useTranslation('board');
  const navigation = useNavigation();
  const card = conflict.opportunity;
  const update = useUpdateOpportunity(card.id);
  const lostStage = getLostStage(conflict, card);
  const lostValues = getLostValues(conflict, card);
  const names = Object.keys(lostValues);

  function reapplyMove() {
    if (lostStage) {
      move.requestMove(card, lostStage, lostValues);
    } else {
      update
        .mutateAsync(buildEdit(card, lostValues))
        .then(() => showToast({message: t('conflict.applied')}))
        .catch(error => showErrorToast(error, 'board'));
    }
  }

  return (
    <UnsentCardFrame
      badgeLabel={t('unsent.kinds.conflict')}
      badgeTone="warning"
      title={card.notice.title}
      subtitle={joinParts(
        t('conflict.replacedBy', {
          name: conflict.winning_user_name ?? t('conflict.anotherMember'),
        }),
        formatRelativeTime(conflict.created_at),
      )}
      applyLabel={t('conflict.apply')}
      isBusy={update.isPending}
      onOpen={() =>
        navigation.navigate('OpportunityDetail', {opportunityId: card.id})
      }
      onApply={reapplyMove}
      onDiscard={onDiscard}>
      <ConflictSide
        isOwn
        label={t('conflict.yours')}
        stage={lostStage}
        names={names}
        values={lostValues}
      />
      <ConflictSide
        label={t('conflict.current')}
        stage={lostStage && card.stage}
        names={names}
        values={card}
      />
    </UnsentCardFrame>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  side: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  ownSide: {backgroundColor: colors.primaryTint},
}));
