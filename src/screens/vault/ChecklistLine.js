import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, ListRow, Text} from '../../components';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatCnpj} from '../../utils/cnpj';
import {formatDate, formatDay} from '../../utils/dates';
import {joinParts} from '../../utils/text';
import {describeExpiry, STATE_STYLES} from './documentStates';
import {buildFormParams, getLineName, getLineState} from './lineStates';
import {StateBadge} from './StateRow';

function describeValidity(t, line, proposalDeadline) {
  const {document, valid_until, max_age_days: count} = line;
  const state = getLineState(line);
  const date = formatDate(document.issued_at);
  switch (state) {
    case 'positive':
      return t('checklist.positive');
    case 'other_company':
      return t('checklist.other_company', {
        cnpj: formatCnpj(document.other_cnpj),
      });
    case 'unknown_validity':
      return t('checklist.undated', {date});
    case 'expires_before_deadline':
      return t('checklist.beforeDeadline', {
        expiry: formatDay(valid_until),
        deadline: formatDay(proposalDeadline),
      });
    case 'expired':
      return count
        ? t('checklist.tooOld', {date, count})
        : describeExpiry(t, document);
    default:
      return count
        ? t('checklist.acceptedUntil', {date: formatDate(valid_until)})
        : describeExpiry(t, document);
  }
}

export default function ChecklistLine({
  line,
  upload,
  proposalDeadline,
  onOpenActions,
}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const {requirement, document, source} = line;
  const name = getLineName(t, line);
  const state = getLineState(line);
  const isQueued = Boolean(upload) && !upload.error;
  const needsChoice = requirement === 'other';

  function describeLine() {
    if (upload) {
      return t(isQueued ? 'checklist.queued' : 'checklist.refused', {
        title: upload.fields.title,
      });
    }
    if (document) {
      return joinParts(
        describeValidity(t, line, proposalDeadline),
        document.title !== name && document.title,
      );
    }
    if (!canEdit) {
      return t('checklist.missing');
    }
    return t(needsChoice ? 'checklist.choose' : 'checklist.add');
  }

  function openLine() {
    if (document) {
      navigation.navigate('DocumentDetail', {documentId: document.id});
    } else if (needsChoice || isQueued) {
      onOpenActions();
    } else {
      navigation.navigate('DocumentForm', buildFormParams(line));
    }
  }

  return (
    <View style={styles.line}>
      <ListRow
        {...STATE_STYLES[isQueued ? 'queued' : state]}
        title={name}
        titleLines={3}
        subtitle={describeLine()}
        hasChevron={false}
        onPress={document || canEdit ? openLine : undefined}
        style={styles.row}>
        <View style={styles.badges}>
          {(document || !isQueued) && (
            <StateBadge kind={requirement} state={state} />
          )}
          {isQueued && <StateBadge state="queued" />}
          {source && (
            <Text variant="caption" color="textSecondary">
              {t('checklist.source', {page: source.pages[0].page})}
            </Text>
          )}
        </View>
      </ListRow>
      {(canEdit || source) && (
        <IconButton
          icon="ellipsis-vertical"
          label={t('checklist.actions')}
          accessibilityHint={name}
          onPress={onOpenActions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1, paddingRight: 0},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
