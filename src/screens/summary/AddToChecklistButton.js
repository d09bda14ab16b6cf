import {useTranslation} from 'react-i18next';
import {Button, IconText} from '../../components';
import {useAddRequirements} from '../../hooks/useChecklist';
import {
  useCreateOpportunity,
  useNoticeOpportunity,
} from '../../hooks/useOpportunities';
import {useRole} from '../../hooks/useSession';
import {showErrorToast, showToast} from '../../stores/toastStore';

/** Adds `requirements` to the notice's checklist, creating its card if needed. */
export default function AddToChecklistButton({noticeId, requirements}) {
  const {t} = useTranslation('summary');
  const {canEdit} = useRole();
  const {data: opportunity, isLoading} = useNoticeOpportunity(noticeId);
  const createOpportunity = useCreateOpportunity();
  const addRequirements = useAddRequirements();

  async function addToChecklist() {
    try {
      const card =
        opportunity ?? (await createOpportunity.mutateAsync(noticeId));
      await addRequirements.mutateAsync({opportunityId: card.id, requirements});
      showToast({message: t(opportunity ? 'added' : 'addedWithCard')});
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (!canEdit || requirements.length === 0) {
    return null;
  }
  if (
    requirements.every(kind => opportunity?.required_doc_types.includes(kind))
  ) {
    return (
      <IconText icon="checkmark-circle" color="success">
        {t('inChecklist')}
      </IconText>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="checkbox-outline"
      label={t('addToChecklist')}
      disabled={isLoading}
      isBusy={createOpportunity.isPending || addRequirements.isPending}
      onPress={addToChecklist}
    />
  );
}
