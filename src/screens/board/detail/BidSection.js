import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EditConflictSheet,
  Icon,
  ListCard,
  ListRow,
  OptionSheet,
  Text,
  Touchable,
} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useRole} from '../../../hooks/useSession';
import {NO_ASSIGNEE} from '../../../offline/boardProjection';
import {spacing} from '../../../styles';
import {formatMoney} from '../../../utils/money';
import {
  STAGES_BEFORE_SUBMISSION,
  STAGES_WITH_REASON,
} from '../../../utils/stages';
import {useAssigneeOptions} from '../useAssigneeOptions';
import FieldSheet from './FieldSheet';
import {useAssignment} from './useAssignment';

function getFieldNames(stage) {
  if (STAGES_BEFORE_SUBMISSION.includes(stage)) {
    return ['bid_value'];
  }
  return [
    'bid_value',
    STAGES_WITH_REASON.includes(stage) ? 'reason' : 'awarded_value',
  ];
}

function ValueRow({label, value, emptyText, actionText, onPress}) {
  const Container = onPress ? Touchable : View;
  const emptyColor = onPress ? 'primary' : 'textSecondary';
  return (
    <Container onPress={onPress} style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={value || onPress ? 'bodyStrong' : 'body'}
        color={value ? 'text' : emptyColor}
        align="right"
        style={styles.value}>
        {value ?? (onPress ? actionText : emptyText)}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

export default function BidSection({card}) {
  const {t} = useTranslation('board');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {assignCard, conflict} = useAssignment(card);
  const assignees = useAssigneeOptions();
  const assigneeSheet = useDisclosure();
  const [editedField, setEditedField] = useState(null);

  const formatAssignee = id =>
    assignees.options.find(option => option.value === id)?.label;

  const openSheet = () => navigation.setParams({tab: 'items'});
  const offersSheet =
    canEdit &&
    !card.is_bid_from_sheet &&
    STAGES_BEFORE_SUBMISSION.includes(card.stage);
  const offersSession =
    card.is_bid_from_sheet &&
    card.stage === 'submitted' &&
    card.notice.status !== 'awarded';

  function getFieldAction(name) {
    if (name === 'bid_value' && card.is_bid_from_sheet) {
      return openSheet;
    }
    return canEdit ? () => setEditedField(name) : undefined;
  }

  return (
    <>
      <ListCard>
        <ValueRow
          label={t('assignee.label')}
          value={card.assignee_name}
          emptyText={t('assignee.none')}
          actionText={t('fields.choose')}
          onPress={canEdit ? assigneeSheet.open : undefined}
        />
        {getFieldNames(card.stage).map(name => (
          <ValueRow
            key={name}
            label={t(`fields.${name}`)}
            value={
              name === 'reason'
                ? card.reason
                : card[name] && formatMoney(card[name])
            }
            emptyText={t('common:notInformed')}
            actionText={t('fields.enter')}
            onPress={getFieldAction(name)}
          />
        ))}
        {offersSheet && (
          <ListRow
            icon="calculator-outline"
            title={t('priceSheet:overview.build')}
            subtitle={t('priceSheet:overview.buildHint')}
            onPress={openSheet}
          />
        )}
        {offersSession && (
          <ListRow
            icon="hammer-outline"
            title={t('priceSheet:menu.session')}
            subtitle={t('priceSheet:menuHints.session')}
            onPress={() =>
              navigation.navigate('BidSession', {opportunityId: card.id})
            }
          />
        )}
      </ListCard>
      <OptionSheet
        isOpen={assigneeSheet.isOpen}
        title={t('assignee.label')}
        options={assignees.options}
        query={assignees.query}
        value={card.assignee_id ?? NO_ASSIGNEE}
        onSelect={assignCard}
        onClose={assigneeSheet.close}
      />
      <EditConflictSheet
        conflict={conflict}
        fields={{
          assignee_id: {label: t('assignee.label'), format: formatAssignee},
        }}
      />
      {editedField && (
        <FieldSheet
          card={card}
          name={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: {maxWidth: '60%', marginRight: 'auto'},
  value: {flexShrink: 1},
});
