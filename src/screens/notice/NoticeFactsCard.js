import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, SectionTitle, Text} from '../../components';
import {spacing} from '../../styles';
import {formatCnpj} from '../../utils/cnpj';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {formatFullDateTime, formatModality} from './noticeText';

export default function NoticeFactsCard({notice}) {
  const {t} = useTranslation('notice');
  const benefit = notice.small_business_benefit;
  const facts = {
    agency: notice.agency,
    unit: notice.unit_name,
    unitCode: notice.unit_code,
    cnpj: notice.agency_cnpj && formatCnpj(notice.agency_cnpj),
    location: joinParts(notice.municipality, notice.uf),
    modality: formatModality(notice),
    processNumber: notice.process_number,
    value: notice.estimated_value && formatMoney(notice.estimated_value),
    benefit: benefit && t(`facts.benefits.${benefit}`),
    portal: notice.portal,
    publishedAt: formatFullDateTime(notice.published_at),
    controlNumber: notice.id,
  };
  return (
    <Card style={styles.card}>
      <SectionTitle title={t('facts.title')} />
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name} style={styles.row}>
            <Text color="textSecondary" style={styles.label}>
              {t(`facts.${name}`)}
            </Text>
            <Text selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
  value: {flex: 2},
});
