import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  Header,
  OfflineBanner,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
  Text,
  TextLink,
} from '../../components';
import {useDeclarations, useIsConfirming} from '../../hooks/useProposals';
import {useClientName, useRole} from '../../hooks/useSession';
import DeclarationCard from './DeclarationCard';

export default function DeclarationsScreen({navigation, route}) {
  const {t} = useTranslation('documents');
  const {opportunityId} = route.params;
  const {canEdit} = useRole();
  const query = useDeclarations(opportunityId);
  const isConfirming = useIsConfirming(opportunityId);

  function renderCards(declarations) {
    return declarations.map(declaration => (
      <DeclarationCard
        key={declaration.kind}
        opportunityId={opportunityId}
        declaration={declaration}
      />
    ));
  }

  function renderContent({declarations, file_stem: fileStem}) {
    const count = declarations.filter(entry => entry.confirmed_at).length;
    const openFile = () =>
      navigation.navigate('GeneratedFile', {
        opportunityId,
        kind: 'declarations',
        fileName: `${fileStem}.pdf`,
      });
    return (
      <>
        <ScreenScroll onRefresh={query.refetch}>
          <Banner
            tone={canEdit ? 'warning' : 'neutral'}
            message={t(canEdit ? 'declarations.warning' : 'common:readOnly')}
          />
          {renderCards(declarations.filter(entry => !entry.is_on_request))}
          <SectionTitle title={t('declarations.onRequest')} />
          {renderCards(declarations.filter(entry => entry.is_on_request))}
          <Text variant="caption" color="textSecondary">
            {t('declarations.basis')}
          </Text>
          <TextLink
            label={t('profile.title')}
            icon="business-outline"
            onPress={() => navigation.navigate('CompanyProfile')}
          />
        </ScreenScroll>
        <ActionBar>
          <Button
            isExpanded
            icon="document-text-outline"
            label={
              count > 0
                ? t('declarations.generate', {count})
                : t('proposal.pdf')
            }
            disabled={count === 0 || isConfirming}
            onPress={openFile}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <Header
        hasBack
        title={t('declarations.title')}
        eyebrow={useClientName()}
      />
      <OfflineBanner query={query} />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
