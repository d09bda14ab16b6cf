import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CollapsingHeader,
  Icon,
  StatusBadge,
  Text,
  Touchable,
} from '../../components';
import {spacing} from '../../styles';
import {joinParts} from '../../utils/text';
import DismissButton from '../feed/DismissButton';
import {createPartyOpener} from '../prices/PartyLinkRow';
import {formatBuyer, formatModality} from './noticeText';
import ShareButton from './ShareButton';

function BuyerLink({notice}) {
  const {t} = useTranslation('market');
  const openBuyer = createPartyOpener(useNavigation(), 'buyer', {
    cnpj: notice.agency_cnpj,
    name: notice.agency,
  });
  const Container = openBuyer ? Touchable : View;
  return (
    <Container
      role={openBuyer && 'link'}
      accessibilityHint={openBuyer && t('buyer.open')}
      hitSlop={spacing.md}
      onPress={openBuyer}
      style={styles.buyer}>
      <Text
        variant="caption"
        color="onHeaderMuted"
        numberOfLines={2}
        style={styles.buyerName}>
        {joinParts(formatBuyer(notice), notice.uf)}
      </Text>
      {openBuyer && (
        <Icon name="chevron-forward" size={14} color="onHeaderMuted" />
      )}
    </Container>
  );
}

export default function NoticeHeader({notice, ...headerProps}) {
  return (
    <CollapsingHeader
      eyebrow={joinParts(formatModality(notice), notice.portal)}
      title={notice.title}
      details={
        <View style={styles.row}>
          <StatusBadge status={notice.status} />
          <BuyerLink notice={notice} />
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
  buyer: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2},
  buyerName: {flexShrink: 1},
});
