import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {listActiveLines} from '../../utils/pricing/sheetCalculation';
import RatesSheet from './RatesSheet';

/** Asks for the tax and the margin before pricing starts: without them the minimum is the cost. */
export default function RatesBanner({card, sheet}) {
  const {t} = useTranslation('priceSheet');
  const form = useDisclosure();
  const isNeeded =
    sheet.totals.priced_line_count === 0 &&
    !sheet.lines.some(line => line.tax_percent || line.margin_percent);
  return (
    <>
      {isNeeded && (
        <Banner
          icon="calculator-outline"
          message={t('rates.invitation')}
          actionLabel={t('rates.enter')}
          onAction={form.open}
        />
      )}
      {form.isOpen && (
        <RatesSheet
          card={card}
          sheet={sheet}
          lines={listActiveLines(sheet.lines)}
          onSaved={form.close}
          onClose={form.close}
        />
      )}
    </>
  );
}
