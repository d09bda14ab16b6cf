import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useBidFile} from '../../hooks/useProposals';
import FilePreview from './FilePreview';

/** Generates and shows a proposal or the declarations. Its params are those of `downloadBidFile`. */
export default function GeneratedFileScreen({route}) {
  const {t} = useTranslation('documents');
  const {kind, params} = route.params;
  const query = useBidFile(route.key, route.params);
  return (
    <FilePreview
      title={t(
        params?.prices === 'adjusted'
          ? 'proposal.adjustedTitle'
          : `${kind}.title`,
      )}
      query={query}
      banner={
        <Banner
          isStrip
          icon={params?.anonymous ? 'eye-off-outline' : 'create-outline'}
          message={t(params?.anonymous ? 'file.anonymous' : 'file.unsigned')}
        />
      }
    />
  );
}
