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
  MultiOptionSheet,
  SectionTitle,
  TextLink,
} from '../../components';
import {useChecklist, useEditRequirements} from '../../hooks/useChecklist';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import ChecklistLine from './ChecklistLine';
import {buildKindOptions} from './documentKinds';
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

function ChecklistContent({query}) {
  const {t} = useTranslation('vault');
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
  const {
    lines,
    proposal_deadline,
    unclassified_documents,
    pending_count: count,
  } = query.data;
  if (lines.length === 0) {
    return <Banner tone="neutral" message={t('checklist.empty')} />;
  }
  return (
    <ListCard>
      <IconText
        icon={count > 0 ? 'document-text-outline' : 'shield-checkmark-outline'}
        color={count > 0 ? 'error' : 'success'}
        variant="label"
        style={styles.summary}>
        {count > 0
          ? t('checklist.pending', {count, total: lines.length})
          : t('checklist.complete')}
      </IconText>
      {lines.map(line => (
        <ChecklistLine
          key={line.requirement}
          line={line}
          proposalDeadline={proposal_deadline}
        />
      ))}
      {unclassified_documents.map(document => (
        <UnclassifiedRow key={document.id} document={document} />
      ))}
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

  function openSheet() {
    const requirements = query.data.lines.map(line => line.requirement);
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
      <ChecklistContent query={query} />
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
  summary: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg},
});
