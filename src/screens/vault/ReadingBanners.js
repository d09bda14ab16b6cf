import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useOrganization} from '../../hooks/useSession';
import {formatCnpj} from '../../utils/cnpj';
import {getKind} from './documentKinds';

/** Reports what the server read in the chosen file. */
export default function ReadingBanners({mutation, expectedKind}) {
  const {t} = useTranslation('vault');
  const organization = useOrganization();
  if (mutation.isPending) {
    return <Banner icon="scan-outline" message={t('reading.pending')} />;
  }
  const reading = mutation.data ?? {};
  const kind = getKind(reading);
  if (!kind) {
    return <Banner tone="neutral" message={t('reading.manual')} />;
  }

  const warnings = Object.entries({
    otherCompany: reading.other_cnpj,
    positive: reading.is_positive,
    otherKind: expectedKind && ![kind, reading.type].includes(expectedKind),
  }).filter(([, isPresent]) => isPresent);
  if (warnings.length === 0) {
    return (
      <Banner
        tone="success"
        title={t('reading.success.title')}
        message={t('reading.success.message')}
      />
    );
  }
  const values = {
    cnpj: formatCnpj(reading.other_cnpj ?? ''),
    expectedCnpj: formatCnpj(organization.cnpj),
    kind: t(`kinds.${kind}`),
    expectedKind: t(`kinds.${expectedKind ?? kind}`),
  };
  return warnings.map(([name]) => (
    <Banner
      key={name}
      tone="warning"
      title={t(`reading.${name}.title`)}
      message={t(`reading.${name}.message`, values)}
    />
  ));
}
