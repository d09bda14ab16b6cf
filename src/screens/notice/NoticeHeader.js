import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Header, IconText, StatusBadge, Text} from '../../components';
import {spacing} from '../../styles';
import {formatModality, joinParts} from './noticeText';
import ShareButton from './ShareButton';

// Below this window height, or its equivalent with large text, the full header would leave
// too little room for the tabs' content.
const MIN_FULL_HEADER_HEIGHT = 700;

export default function NoticeHeader({notice}) {
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_HEADER_HEIGHT;
  const agency = joinParts(notice.agency, notice.uf);
  const title = (
    <Text
      role="heading"
      variant={isCompact ? 'heading' : 'title'}
      color="onHeader"
      numberOfLines={isCompact ? 2 : 3}
      maxFontSizeMultiplier={1.4}>
      {notice.title}
    </Text>
  );

  return (
    <Header
      hasBack
      eyebrow={isCompact && title}
      actions={<ShareButton notice={notice} />}>
      <View style={[styles.statusRow, !isCompact && styles.fullStatusRow]}>
        <StatusBadge status={notice.status} />
        <Text
          variant="caption"
          color="onHeaderMuted"
          numberOfLines={1}
          style={styles.statusText}>
          {isCompact
            ? agency
            : joinParts(formatModality(notice), notice.portal)}
        </Text>
      </View>
      {!isCompact && (
        <>
          {title}
          <IconText
            icon="business-outline"
            color="onHeaderMuted"
            numberOfLines={2}>
            {agency}
          </IconText>
        </>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fullStatusRow: {marginTop: -spacing.sm},
  statusText: {flex: 1},
});
