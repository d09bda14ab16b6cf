import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, IconText, Text} from '../../../components';
import {spacing} from '../../../styles';
import {formatMoney} from '../../../utils/money';
import {joinParts} from '../../../utils/text';
import {formatBuyer} from '../../notice/noticeText';

export default function NoticeSection({card: {notice}}) {
  const {t} = useTranslation('board');
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" color="textSecondary">
          {t('fields.estimated_value')}
        </Text>
        <Text variant={notice.estimated_value ? 'figure' : 'bodyStrong'}>
          {formatMoney(notice.estimated_value)}
        </Text>
      </View>
      <IconText icon="business-outline">
        {joinParts(formatBuyer(notice), notice.uf)}
      </IconText>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.sm}});
