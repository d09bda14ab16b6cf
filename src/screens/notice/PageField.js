import {useTranslation} from 'react-i18next';
import {MaskedField} from '../../components';

const MAX_PAGE_DIGIT_COUNT = 5;

function maskPageNumber(text) {
  return text
    .replace(/\D/g, '')
    .replace(/^0+/, '')
    .slice(0, MAX_PAGE_DIGIT_COUNT);
}

/** The form's `page` field, whose value is blank or a positive integer as text. */
export default function PageField(fieldProps) {
  const {t} = useTranslation('notice');
  return (
    <MaskedField
      name="page"
      label={t('form.page')}
      inputMode="numeric"
      mask={maskPageNumber}
      {...fieldProps}
    />
  );
}
