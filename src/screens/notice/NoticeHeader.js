import {StyleSheet, View} from 'react-native';
import {Header, IconText, StatusBadge, Text} from '../../components';
import {useIsShortWindow} from '../../hooks/useWindowSize';
import {spacing} from '../../styles';
import {joinParts} from '../../utils/text';
import DismissButton from '../feed/DismissButton';
import {formatBuyer, formatModality} from './noticeText';
import ShareButton from './ShareButton';

function NoticeTitle({notice, ...textProps}) {
  return (
    <Text
      role="heading"
      color="onHeader"
      maxFontSizeMultiplier={1.4}
      {...textProps}>
      {notice.title}
    </Text>
  );
}

/** The status, modality and agency, with `children` between the two lines. */
function NoticeOrigin({notice, color, style, children}) {
  return (
    <View style={[styles.origin, style]}>
      <View style={styles.row}>
        <StatusBadge status={notice.status} />
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          style={styles.expanded}>
          {joinParts(formatModality(notice), notice.portal)}
        </Text>
      </View>
      {children}
      <IconText icon="business-outline" color={color} numberOfLines={3}>
        {joinParts(formatBuyer(notice), notice.uf)}
      </IconText>
    </View>
  );
}

/** What the header omits in a short window, for the top of the scrolling content. */
export function NoticeSubheader({notice}) {
  const isCompact = useIsShortWindow();
  return (
    isCompact && (
      <View style={styles.row}>
        <NoticeOrigin
          notice={notice}
          color="textSecondary"
          style={styles.expanded}
        />
        <DismissButton noticeId={notice.id} variant="tinted" />
      </View>
    )
  );
}

export default function NoticeHeader({notice}) {
  const isCompact = useIsShortWindow();
  return (
    <Header
      hasBack
      eyebrow={
        isCompact && (
          <NoticeTitle notice={notice} variant="heading" numberOfLines={2} />
        )
      }
      actions={
        <>
          {!isCompact && (
            <DismissButton noticeId={notice.id} variant="header" />
          )}
          <ShareButton notice={notice} />
        </>
      }>
      {!isCompact && (
        <NoticeOrigin
          notice={notice}
          color="onHeaderMuted"
          style={styles.headerOrigin}>
          <NoticeTitle notice={notice} variant="title" numberOfLines={3} />
        </NoticeOrigin>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  origin: {gap: spacing.sm},
  headerOrigin: {marginTop: -spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  expanded: {flex: 1},
});
