import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {useShortlistFile} from '../../hooks/useShortlistFile';
import {clearShortlist} from '../../stores/shortlistStore';
import FilePreview from '../documents/FilePreview';

/** Its params are those of `downloadShortlist`. Going back keeps the selection. */
export default function ShortlistScreen({navigation, route}) {
  const {t} = useTranslation('shortlist');
  const query = useShortlistFile(route.key, route.params);

  function finishShortlist() {
    clearShortlist();
    navigation.goBack();
  }

  return (
    <FilePreview
      query={query}
      title={t('title')}
      actions={
        query.isSuccess && (
          <IconButton
            variant="header"
            icon="checkmark"
            label={t('finish')}
            onPress={finishShortlist}
          />
        )
      }
    />
  );
}
