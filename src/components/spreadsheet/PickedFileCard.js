import {useTranslation} from 'react-i18next';
import {formatFileSize} from '../../utils/numbers';
import Card from '../Card';
import ListRow from '../ListRow';
import TextLink from '../TextLink';

export default function PickedFileCard({file, canReplace, onReplace}) {
  const {t} = useTranslation('spreadsheet');
  return (
    <Card isPadded={false}>
      <ListRow
        icon="document-text-outline"
        title={file.name}
        subtitle={formatFileSize(file.sizeBytes)}
        trailing={
          canReplace && <TextLink label={t('replace')} onPress={onReplace} />
        }
      />
    </Card>
  );
}
