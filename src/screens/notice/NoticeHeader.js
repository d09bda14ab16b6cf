import {StyleSheet, View} from 'react-native';
import {CollapsingHeader, StatusBadge, Text} from '../../components';
import {spacing} from '../../styles';
import {joinParts} from '../../utils/text';
import DismissButton from '../feed/DismissButton';
import {formatBuyer, formatModality} from './noticeText';
import ShareButton from './ShareButton';

export default function NoticeHeader({notice, ...headerProps}) {
  return (
    <CollapsingHeader
      eyebrow={joinParts(formatModality(notice), notice.portal)}
      title={notice.title}
      details={
        <View style={styles.row}>
          <StatusBadge status={notice.status} />
          <Text
            variant="caption"
            color="onHeaderMuted"
            numberOfLines={2}
            style={styles.buyer}>
            {joinParts(formatBuyer(notice), notice.uf)}
          </Text>
        </View>
      }
      actions={
        <>
          <DismissButton noticeId={notice.id} variant="header" />
          <ShareButton notice={notice} />
        </>
      }
      {...headerProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  buyer: {flex: 1},
});
