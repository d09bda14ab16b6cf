import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ConfirmDialog} from '../../components';
import {
  useChooseCoveredOrganizations,
  useOwnedOrganizations,
} from '../../hooks/useBilling';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOrganization} from '../../hooks/useSession';
import {showToast} from '../../stores/toastStore';
import OrganizationChoiceSheet from './OrganizationChoiceSheet';

function MoveDialog({covered, source, target, onClose}) {
  const {t} = useTranslation('subscription');
  const choice = useChooseCoveredOrganizations();
  const names = {source: source.legal_name, target: target.legal_name};

  function movePlan() {
    const ids = covered.map(({id}) => (id === source.id ? target.id : id));
    choice.mutate(ids, {
      onSuccess: () => {
        onClose();
        showToast({message: t('move.done', names)});
      },
    });
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('move.title')}
      message={t('move.message', names)}
      confirmLabel={t('move.confirm')}
      isBusy={choice.isPending}
      error={choice.error}
      errorNamespace="subscription"
      onConfirm={movePlan}
      onCancel={onClose}
    />
  );
}

/** Swaps a covered organization for an uncovered one. The open one is either. */
export default function MovePlanButton({subscription}) {
  const {t} = useTranslation('subscription');
  const organization = useOrganization();
  const sheet = useDisclosure();
  const [move, setMove] = useState(null);
  const {covered_organizations: covered, covers_organization: isCovered} =
    subscription;
  const uncovered = useOwnedOrganizations().filter(
    ({id}) => !covered.some(other => other.id === id),
  );
  const candidates = isCovered ? uncovered : covered;
  const direction = isCovered ? 'out' : 'in';

  function prepareMove(other) {
    setMove(
      isCovered
        ? {source: organization, target: other}
        : {source: other, target: organization},
    );
  }

  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="swap-horizontal-outline"
        label={t(`move.${direction}.action`)}
        onPress={
          candidates.length === 1
            ? () => prepareMove(candidates[0])
            : sheet.open
        }
      />
      {sheet.isOpen && (
        <OrganizationChoiceSheet
          title={t(`move.${direction}.title`)}
          message={t(`move.${direction}.message`)}
          organizations={candidates}
          onSelect={prepareMove}
          onClose={sheet.close}
        />
      )}
      {move && (
        <MoveDialog covered={covered} {...move} onClose={() => setMove(null)} />
      )}
    </>
  );
}
