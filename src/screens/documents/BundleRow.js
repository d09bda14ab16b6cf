import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow} from '../../components';
import {useRole} from '../../hooks/useSession';

export default function BundleRow({opportunityId}) {
  const {t} = useTranslation('documents');
  const navigation = useNavigation();
  const {canEdit} = useRole();
  return (
    <ListCard>
      <ListRow
        icon="archive-outline"
        title={t('bundle.title')}
        subtitle={t(canEdit ? 'bundle.summary' : 'bundle.viewerSummary')}
        onPress={() => navigation.navigate('Bundle', {opportunityId})}
      />
    </ListCard>
  );
}
