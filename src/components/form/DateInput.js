import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useServices} from '../../services/ServicesContext';
import {formatDate, getToday, ISO_DATE_FORMAT} from '../../utils/dates';
import SelectInput from './SelectInput';

// The picker works in the device's time zone, not in Brasília time.
function toDeviceDate(value) {
  return value ? moment(value).toDate() : undefined;
}

/** `value`, `minimumDate` and `maximumDate` are `YYYY-MM-DD` strings. */
export default function DateInput({
  label,
  value,
  onChange,
  isClearable,
  minimumDate,
  maximumDate,
  ...selectProps
}) {
  const {t, i18n} = useTranslation();
  const {DatePicker} = useServices();
  const picker = useDisclosure();

  function confirmDate(date) {
    picker.close();
    onChange(moment(date).format(ISO_DATE_FORMAT));
  }

  return (
    <>
      <SelectInput
        icon="calendar-outline"
        label={label}
        valueLabel={value && formatDate(value)}
        onPress={picker.open}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...selectProps}
      />
      {picker.isOpen && (
        <DatePicker
          open
          title={label}
          date={toDeviceDate(value || getToday())}
          minimumDate={toDeviceDate(minimumDate)}
          maximumDate={toDeviceDate(maximumDate)}
          locale={i18n.language}
          confirmText={t('actions.confirm')}
          cancelText={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
