import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Shimmer} from '../../components';
import {spacing} from '../../styles';

const BAR_WIDTHS = ['40%', '85%', '60%', '45%', '70%', '95%'];

export default function DashboardSkeleton() {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.container}>
      <Card style={styles.card}>
        <Shimmer width={80} height={10} />
        <Shimmer width={170} height={30} />
        <Shimmer width="100%" height={96} />
      </Card>
      <View style={styles.row}>
        {[0, 1].map(index => (
          <Card key={index} style={[styles.card, styles.half]}>
            <Shimmer width="75%" height={10} />
            <Shimmer width="45%" height={36} />
          </Card>
        ))}
      </View>
      <Card style={styles.bars}>
        {BAR_WIDTHS.map(width => (
          <Shimmer key={width} width={width} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  card: {gap: spacing.md},
  half: {flex: 1},
  bars: {gap: spacing.xl},
});
