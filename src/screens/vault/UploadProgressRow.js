import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import ProgressBar from './ProgressBar';

export default function UploadProgressRow({title, progress}) {
  const {t} = useTranslation('vault');
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={title}
      subtitle={t('uploads.progress', {
        percentage: Math.round(progress * 100),
      })}>
      <ProgressBar label={title} fraction={progress} />
    </ListRow>
  );
}
