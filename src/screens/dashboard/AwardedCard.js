import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, ListCard, ListRow, Text, Touchable} from '../../components';
import {spacing} from '../../styles';
import {formatCompactMoney, formatWholeMoney} from '../../utils/money';
import {formatCount} from '../../utils/numbers';
import AwardedChart from './AwardedChart';

function ChangeBadge({ratio}) {
  const percent = formatCount(Math.abs(Math.round((ratio - 1) * 100)));
  return ratio < 1 ? (
    <Badge tone="error" label={`−${percent}%`} />
  ) : (
    <Badge tone="success" label={`+${percent}%`} />
  );
}

export default function AwardedCard({dashboard, isMonth, onOpenFigure}) {
  const {t} = useTranslation('dashboard');
  const value = Number(dashboard.awarded_value);
  const previousValue = Number(dashboard.previous_awarded_value);
  const registeredValue = Number(dashboard.price_registration_value);
  return (
    <ListCard>
      <Touchable onPress={() => onOpenFigure('awarded')} style={styles.figure}>
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary">
            {t('awarded.title')}
          </Text>
          {previousValue > 0 && (
            <Text variant="caption" color="textSecondary">
              {t(isMonth ? 'awarded.monthChange' : 'awarded.change')}
            </Text>
          )}
        </View>
        <View style={styles.row}>
          <Text variant="figureLarge">{formatWholeMoney(value)}</Text>
          {previousValue > 0 && <ChangeBadge ratio={value / previousValue} />}
        </View>
        {value > 0 ? (
          <AwardedChart dashboard={dashboard} />
        ) : (
          <Text color="textSecondary">{t('awarded.none')}</Text>
        )}
      </Touchable>
      {registeredValue > 0 && (
        <ListRow
          title={t('awarded.priceRegistration', {
            value: formatCompactMoney(registeredValue),
          })}
          subtitle={t('awarded.priceRegistrationHint', {
            percent: Math.round((registeredValue / value) * 100),
          })}
          onPress={() => onOpenFigure('price_registration')}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figure: {padding: spacing.lg, paddingBottom: 14, gap: 2},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
