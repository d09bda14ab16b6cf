import {useTranslation} from 'react-i18next';
import {Banner, IconText, Text} from '../../components';
import {useOrganizations} from '../../hooks/useSession';
import {useSubmit} from '../../hooks/useSubmit';
import {openRoute} from '../../navigation/openRoute';
import {
  describeRefusal,
  MUTATION_HANDLERS,
} from '../../offline/mutationHandlers';
import {findOrganization} from '../../stores/sessionStore';
import {showErrorToast} from '../../stores/toastStore';
import {formatRelativeTime} from '../../utils/dates';
import {joinParts} from '../../utils/text';
import UnsentCardFrame from './UnsentCardFrame';

export default function UnsentChangeCard({entry, onDiscard, onEnterValue}) {
  const {t} = useTranslation('board');
  const {kind, organizationId, createdAt, error} = entry;
  const organization = findOrganization(useOrganizations(), organizationId);
  const handler = MUTATION_HANDLERS[kind];
  const {title, text, route} = handler.describe(entry);
  const resend = useSubmit({
    mutationFn: () => handler.resend(entry),
    onError: resendError => showErrorToast(resendError),
  });

  return (
    <UnsentCardFrame
      badgeLabel={t(`unsent.kinds.${kind}`)}
      title={title}
      subtitle={joinParts(
        organization?.legal_name,
        formatRelativeTime(createdAt),
      )}
      applyLabel={t(onEnterValue ? 'move.enterValue' : 'unsent.resend')}
      isBusy={resend.isPending}
      onOpen={organization && (() => openRoute({...route, organizationId}))}
      onApply={error && (onEnterValue ?? resend.mutate)}
      onDiscard={onDiscard}>
      <Text selectable>{text}</Text>
      {error ? (
        <Banner tone="error" message={describeRefusal(entry, error)} />
      ) : (
        <IconText icon="sync-outline">{t('card.pending')}</IconText>
      )}
    </UnsentCardFrame>
  );
}
