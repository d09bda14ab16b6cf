import {useTranslation} from 'react-i18next';
import {useDashboardReport} from '../../hooks/useDashboard';
import {useOrganization} from '../../hooks/useSession';
import {foldText} from '../../utils/text';
import FilePreview from '../documents/FilePreview';
import {formatFilePeriod} from './periods';

const MAX_NAME_WORD_COUNT = 4;

function createSlug(name) {
  const words = foldText(name).match(/[a-z0-9]{1,20}/g) ?? [];
  return words.slice(0, MAX_NAME_WORD_COUNT).join('-');
}

export default function DashboardReportScreen({route}) {
  const {t} = useTranslation('dashboard');
  const {period} = route.params;
  const fileName = t('report.fileName', {
    name: createSlug(useOrganization()?.legal_name ?? ''),
    period: formatFilePeriod(period),
  });
  const query = useDashboardReport(route.key, {period, fileName});
  return <FilePreview title={t('report.title')} query={query} />;
}
