import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  CardSkeleton,
  ErrorBanner,
  IconText,
  ListCard,
  ListRow,
  MultiOptionSheet,
  SectionTitle,
  Text,
  TextLink,
} from '../../components';
import {useChecklist, useEditRequirements} from '../../hooks/useChecklist';
import {useRole} from '../../hooks/useSession';
import {usePendingUploads} from '../../offline/uploadList';
import {spacing} from '../../styles';
import ChecklistLine from './ChecklistLine';
import {buildKindOptions} from './documentKinds';
import LineActions from './LineActions';
import {countPendingLines, findLineUpload} from './lineStates';
import NamedLineSheet from './NamedLineSheet';
import StateRow from './StateRow';

function UnclassifiedRow({document}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  return (
    <StateRow
      kind={document.type}
      state={document.status}
      icon="help-circle-outline"
      tone="neutral"
      title={document.title}
      subtitle={t('checklist.unclassified')}
      onPress={() =>
        navigation.navigate(canEdit ? 'DocumentEdit' : 'DocumentDetail', {
          documentId: document.id,
        })
      }
    />
  );
}

function ChecklistSummary({checklist}) {
  const {t} = useTranslation('vault');
  const count = countPendingLines(checklist);
  let summary = {
    icon: 'shield-checkmark-outline',
    color: 'success',
    key: 'complete',
  };
  if (checklist.is_closed) {
    summary = {icon: 'archive-outline', key: 'closed'};
  } else if (count > 0) {
    summary = {icon: 'document-text-outline', color: 'error', key: 'pending'};
  } else if (!checklist.is_tender_read) {
    summary = {icon: 'document-text-outline', key: 'listComplete'};
  }
  return (
    <View style={styles.summary}>
      <IconText icon={summary.icon} color={summary.color} variant="label">
        {t(`checklist.${summary.key}`, {count, total: checklist.lines.length})}
      </IconText>
      {!checklist.is_closed && (
        <Text variant="caption" color="textSecondary">
          {t(
            checklist.is_tender_read
              ? 'checklist.fromTender'
              : 'checklist.unverified',
          )}
        </Text>
      )}
    </View>
  );
}

function ChecklistContent({query, onOpenActions, onAddLine}) {
  const {t} = useTranslation('vault');
  const {canEdit} = useRole();
  const uploads = usePendingUploads();
  if (!query.data && query.isPaused) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('common:offline.message')}
      />
    );
  }
  if (!query.data) {
    return query.isError ? (
      <Banner
        tone="neutral"
        message={t('checklist.unavailable')}
        actionLabel={t('common:actions.retry')}
        onAction={() => query.refetch()}
      />
    ) : (
      <CardSkeleton />
    );
  }
  const {lines, proposal_deadline, unclassified_documents} = query.data;
  return (
    <ListCard>
      {lines.length > 0 ? (
        <ChecklistSummary checklist={query.data} />
      ) : (
        <Text color="textSecondary" style={styles.summary}>
          {t('checklist.empty')}
        </Text>
      )}
      {lines.map(line => (
        <ChecklistLine
          key={line.id}
          line={line}
          upload={findLineUpload(line, uploads)}
          proposalDeadline={proposal_deadline}
          onOpenActions={() => onOpenActions(line)}
        />
      ))}
      {unclassified_documents.map(document => (
        <UnclassifiedRow key={document.id} document={document} />
      ))}
      {canEdit && (
        <ListRow
          icon="add"
          title={t('checklist.addLine')}
          hasChevron={false}
          onPress={onAddLine}
        />
      )}
    </ListCard>
  );
}

/** The documents that an opportunity requires, each linked to the vault. */
export default function Checklist({opportunityId}) {
  const {t} = useTranslation('vault');
  const {canEdit} = useRole();
  const query = useChecklist(opportunityId);
  const mutation = useEditRequirements();
  const [openEdit, setOpenEdit] = useState(null);
  const [selectedLine, setSelectedLine] = useState(null);
  const [isAddingLine, setIsAddingLine] = useState(false);

  function openSheet() {
    const requirements = query.data.lines
      .filter(line => !line.name)
      .map(line => line.requirement);
    // After a failed save, the sheet reopens with the unsaved choice.
    setOpenEdit(
      mutation.isError
        ? mutation.variables.edit
        : {requirements, previous: {requirements}},
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('checklist.title')}
        trailing={
          canEdit &&
          query.data && (
            <TextLink
              label={t('common:actions.edit')}
              aria-label={t('checklist.edit')}
              disabled={mutation.isPending}
              onPress={openSheet}
              style={styles.editLink}
            />
          )
        }
      />
      <ErrorBanner error={mutation.error} />
      <ChecklistContent
        query={query}
        onOpenActions={setSelectedLine}
        onAddLine={() => setIsAddingLine(true)}
      />
      <LineActions
        opportunityId={opportunityId}
        noticeId={query.data?.notice_id}
        line={selectedLine}
        onClose={() => setSelectedLine(null)}
      />
      {isAddingLine && (
        <NamedLineSheet
          opportunityId={opportunityId}
          onClose={() => setIsAddingLine(false)}
        />
      )}
      <MultiOptionSheet
        isOpen={openEdit !== null}
        title={t('checklist.sheetTitle')}
        options={buildKindOptions(t)}
        values={openEdit?.requirements}
        onApply={requirements =>
          mutation.mutate({opportunityId, edit: {...openEdit, requirements}})
        }
        onClose={() => setOpenEdit(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  editLink: {justifyContent: 'flex-end', marginVertical: -spacing.md},
  summary: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
