import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  CardSkeleton,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useDeclarations, useProposalOverview} from '../../hooks/useProposals';
import {useRole} from '../../hooks/useSession';
import {PROFILE_SECTIONS} from './profileFields';
import ProposalSheet, {
  describeMissingSections,
  describeVersion,
} from './ProposalSheet';
import TermsSheet from './TermsSheet';

function DeclarationsRow({opportunityId}) {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const declarations = useDeclarations(opportunityId).data?.declarations ?? [];
  const count = declarations.filter(entry => entry.confirmed_at).length;
  return (
    <ListRow
      icon="create-outline"
      title={t('declarations.title')}
      subtitle={
        count > 0
          ? t('declarations.progress', {count, total: declarations.length})
          : t('declarations.noneConfirmed')
      }
      onPress={() => navigation.navigate('Declarations', {opportunityId})}
    />
  );
}

function ProfileRow({missingSections}) {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const isEmpty =
    missingSections.length === Object.keys(PROFILE_SECTIONS).length;
  const isComplete = missingSections.length === 0;
  const missingText = isEmpty
    ? t('profile.empty')
    : describeMissingSections(t, missingSections);
  return (
    <ListRow
      icon="business-outline"
      tone={isComplete ? 'primary' : 'warning'}
      title={t('profile.title')}
      subtitle={isComplete ? t('profile.summary') : missingText}
      onPress={() => navigation.navigate('CompanyProfile')}
    />
  );
}

function ProposalRows({opportunityId, overview}) {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const proposalSheet = useDisclosure();
  const termsSheet = useDisclosure();
  const {versions, terms} = overview;
  const latest = versions.at(-1);
  return (
    <>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          tone={latest ? 'primary' : 'neutral'}
          title={t(
            latest?.prices === 'adjusted'
              ? 'proposal.adjustedTitle'
              : 'proposal.title',
          )}
          subtitle={
            latest
              ? describeVersion(t, latest)
              : t(canEdit ? 'proposal.unpriced' : 'proposal.unpricedViewer')
          }
          onPress={
            latest
              ? proposalSheet.open
              : () => navigation.setParams({tab: 'items'})
          }
        />
        <ListRow
          icon="calendar-outline"
          title={t('terms.title')}
          subtitle={t('terms.validitySummary', {count: terms.validity_days})}
          onPress={canEdit ? termsSheet.open : undefined}
        />
        <DeclarationsRow opportunityId={opportunityId} />
        <ProfileRow missingSections={overview.missing_profile_sections} />
      </ListCard>
      {proposalSheet.isOpen && latest && (
        <ProposalSheet
          opportunityId={opportunityId}
          overview={overview}
          onClose={proposalSheet.close}
        />
      )}
      {termsSheet.isOpen && (
        <TermsSheet
          opportunityId={opportunityId}
          terms={terms}
          onClose={termsSheet.close}
        />
      )}
    </>
  );
}

function ProposalContent({opportunityId}) {
  const {t} = useTranslation('documents');
  const query = useProposalOverview(opportunityId);
  if (query.data) {
    return <ProposalRows opportunityId={opportunityId} overview={query.data} />;
  }
  if (query.isPaused) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('proposal.offline')}
      />
    );
  }
  return query.isError ? (
    <Banner
      tone="neutral"
      message={t('proposal.unavailable')}
      actionLabel={t('common:actions.retry')}
      onAction={() => query.refetch()}
    />
  ) : (
    <CardSkeleton />
  );
}

/** The documents that the app writes for a card, and what goes into them. */
export default function ProposalSection({opportunityId}) {
  const {t} = useTranslation('documents');
  return (
    <>
      <SectionTitle title={t('proposal.section')} />
      <ProposalContent opportunityId={opportunityId} />
    </>
  );
}
