import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatPeriod, ROLLING_PERIODS} from './periods';
import PeriodSheet from './PeriodSheet';

export default function PeriodChoices({period, onChange}) {
  const {t} = useTranslation('dashboard');
  const sheet = useDisclosure();
  const isRolling = Boolean(period.period);
  return (
    <>
      <ChipRow role="tablist">
        <Chip
          isOnHeader
          role="tab"
          icon="calendar-outline"
          label={isRolling ? t('periodSheet.open') : formatPeriod(period)}
          isSelected={!isRolling}
          onPress={sheet.open}
        />
        {ROLLING_PERIODS.map(value => (
          <Chip
            key={value}
            isOnHeader
            role="tab"
            label={t(`periods.${value}`)}
            isSelected={value === period.period}
            onPress={() => onChange({period: value})}
          />
        ))}
      </ChipRow>
      {sheet.isOpen && (
        <PeriodSheet
          period={period}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
