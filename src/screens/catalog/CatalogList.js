import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  FloatingButton,
  ListSkeleton,
  OfflineBanner,
  PagedList,
  PremiumBanner,
  SectionTitle,
  TextLink,
} from '../../components';
import {useCatalogItems} from '../../hooks/useCatalog';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import PastAwardsBanner from '../market/PastAwardsBanner';
import CatalogItemCard from './CatalogItemCard';

function CatalogList({searchText}) {
  const {t} = useTranslation('catalog');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  const query = useCatalogItems(searchText);
  const count = query.data?.pages[0].total_count ?? 0;
  const hasFloatingButton = canEdit && count > 0;
  const openForm = item => navigation.navigate('CatalogItemForm', {item});

  const importLink = canEdit && (
    <TextLink
      icon="document-attach-outline"
      label={t('import.title')}
      onPress={() => navigation.navigate('CatalogImport')}
    />
  );
  const header = count > 0 && !searchText && (
    <>
      <PremiumBanner feature="matchmaking" />
      <SectionTitle
        title={t('itemCount', {count, total: formatCount(count)})}
        trailing={importLink}
        style={canEdit && styles.countRow}
      />
    </>
  );
  const empty =
    count > 0 ? (
      <EmptyState
        illustration="search"
        title={t('noResults.title')}
        message={t('noResults.message')}
      />
    ) : (
      <EmptyState
        illustration="catalog"
        title={t(canEdit ? 'empty.title' : 'empty.readOnlyTitle')}
        message={t(canEdit ? 'empty.message' : 'empty.readOnly')}
        actionLabel={canEdit ? t('add') : undefined}
        actionIcon="add"
        onAction={() => openForm()}>
        <View>{importLink}</View>
        <PastAwardsBanner target="catalog" />
      </EmptyState>
    );

  return (
    <>
      <OfflineBanner query={query} />
      <PagedList
        query={query}
        gap={spacing.sm}
        hasFloatingButton={hasFloatingButton}
        keyboardDismissMode="on-drag"
        header={header}
        empty={empty}
        skeleton={<ListSkeleton variant="row" count={6} />}
        renderItem={({item}) => (
          <CatalogItemCard
            item={item}
            onPress={canEdit ? () => openForm(item) : undefined}
          />
        )}
      />
      {hasFloatingButton && (
        <FloatingButton
          icon="add"
          label={t('add')}
          onPress={() => openForm()}
        />
      )}
    </>
  );
}

export default memo(CatalogList);

// The negative margin offsets the invisible part of the link's touch target.
const styles = StyleSheet.create({countRow: {marginVertical: -spacing.sm}});
