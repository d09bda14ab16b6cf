import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {getKind} from './documentKinds';
import {getFlag} from './documentStates';
import FlagBanners from './FlagBanners';

/** Reports what the server read in the chosen file. */
export default function ReadingBanners({mutation, expectedKind}) {
  const {t} = useTranslation('vault');
  if (mutation.isPending) {
    return <Banner icon="scan-outline" message={t('reading.pending')} />;
  }
  const reading = mutation.data ?? {};
  const kind = getKind(reading);
  if (!kind) {
    return <Banner tone="neutral" message={t('reading.manual')} />;
  }

  const isOtherKind =
    Boolean(expectedKind) && ![kind, reading.type].includes(expectedKind);
  // Most bankruptcy certificates print no expiry date.
  const isComplete =
    reading.issued_at && (reading.expires_at || kind === 'bankruptcy');
  const renderBanner = (name, tone) => (
    <Banner
      tone={tone}
      title={t(`reading.${name}.title`)}
      message={t(`reading.${name}.message`, {
        kind: t(`kinds.${kind}`),
        expectedKind: t(`kinds.${expectedKind ?? kind}`),
      })}
    />
  );
  return (
    <>
      <FlagBanners certificate={reading} />
      {isOtherKind && renderBanner('otherKind', 'warning')}
      {!isOtherKind &&
        !getFlag(reading) &&
        (isComplete
          ? renderBanner('success', 'success')
          : renderBanner('partial', 'neutral'))}
    </>
  );
}
