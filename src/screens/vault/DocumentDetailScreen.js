import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  Header,
  HeaderDeleteButton,
  IconText,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenScroll,
} from '../../components';
import {useExpiryImpact} from '../../hooks/useChecklist';
import {useDeleteDocument, useDocumentVersions} from '../../hooks/useDocuments';
import {useLeaveOnSuccess} from '../../hooks/useLeaveOnSuccess';
import {useOrganization, useRole} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import {openWebPage} from '../../navigation/openWebPage';
import DocumentFileCard from './DocumentFileCard';
import {ISSUER_URLS} from './documentKinds';
import DocumentLoader from './DocumentLoader';
import {getExpiryStatus} from './documentStates';
import EarlierVersions from './EarlierVersions';
import FlagBanners from './FlagBanners';
import ValidityCard from './ValidityCard';

function DeleteButton({document}) {
  const {t} = useTranslation('vault');
  const deletion = useDeleteDocument(document.id);
  useLeaveOnSuccess(deletion, t('deletion.success'));

  return (
    <HeaderDeleteButton
      label={t('deletion.action')}
      title={t('deletion.title')}
      message={t('deletion.message', {title: document.title})}
      mutation={deletion}
    />
  );
}

function ImpactBanner({document}) {
  const {t} = useTranslation('vault');
  const navigation = useNavigation();
  const count = useExpiryImpact().data?.[document.id];
  const isExpired = getExpiryStatus(document) === 'expired';
  return count > 0 ? (
    <Banner
      tone={isExpired ? 'error' : 'warning'}
      title={t('affects', {count})}
      message={t(isExpired ? 'detail.expiredImpact' : 'detail.expiringImpact')}
      actionLabel={t('detail.openBoard')}
      onAction={() => openTab(navigation, 'Board')}
    />
  ) : null;
}

function IssuerLink({subtype}) {
  const {t} = useTranslation('vault');
  const url = ISSUER_URLS[subtype];
  return url ? (
    <ListCard>
      <ListRow
        role="link"
        icon="open-outline"
        title={t('detail.issueNew')}
        subtitle={t(`issuers.${subtype}`)}
        onPress={() => openWebPage(url)}
      />
    </ListCard>
  ) : null;
}

export default function DocumentDetailScreen({navigation, route}) {
  const {t} = useTranslation('vault');
  const {canEdit} = useRole();
  const organization = useOrganization();
  const {documentId} = route.params;
  const versions = useDocumentVersions(documentId);
  return (
    <DocumentLoader documentId={documentId}>
      {(document, query) => (
        <Screen>
          <Header
            hasBack
            eyebrow={organization.legal_name}
            title={t('detail.title')}
            actions={canEdit && <DeleteButton document={document} />}
          />
          <OfflineBanner query={query} />
          <ScreenScroll
            onRefresh={() =>
              Promise.all([query.refetch(), versions.refetch()])
            }>
            <ValidityCard document={document} />
            <FlagBanners certificate={document} />
            {document.is_superseded && (
              <Banner message={t('detail.superseded')} />
            )}
            <ImpactBanner document={document} />
            <DocumentFileCard document={document} />
            {canEdit && <IssuerLink subtype={document.subtype} />}
            <EarlierVersions document={document} query={versions} />
            <IconText icon="lock-closed-outline">
              {t('detail.privacy')}
            </IconText>
          </ScreenScroll>
          {canEdit && (
            <ActionBar>
              <Button
                variant="secondary"
                icon="create-outline"
                label={t('common:actions.edit')}
                onPress={() =>
                  navigation.navigate('DocumentEdit', {documentId})
                }
              />
              <Button
                isExpanded
                icon="refresh"
                label={t(
                  document.expires_at ? 'detail.renew' : 'detail.replace',
                )}
                onPress={() =>
                  navigation.navigate('DocumentForm', {documentId})
                }
              />
            </ActionBar>
          )}
        </Screen>
      )}
    </DocumentLoader>
  );
}
