import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, Chip, ChipRow, Sheet, Text} from '../../components';
import {openTenderPage} from '../../navigation/openTenderPage';
import {createStyles} from '../../styles';
import {joinParts} from '../../utils/text';
import {formatFactValue} from './facts';
import {getFileName, isSameFile} from './tenderFiles';

function Quote({fact}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  const [source] = fact.pages;
  return (
    <View style={styles.quote}>
      <Text selectable>{fact.passage}</Text>
      <Text variant="caption" color="textSecondary">
        {t('source', {title: getFileName(source), page: source.page})}
      </Text>
    </View>
  );
}

export default function FactSheet({noticeId, fact, onClose}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  const navigation = useNavigation();
  const {previous} = fact;
  const [source, ...otherSources] = fact.pages;

  function openPage(reference) {
    onClose();
    openTenderPage(navigation, noticeId, reference);
  }

  return (
    <Sheet
      isOpen
      title={t(`fields.${fact.field}`)}
      onClose={onClose}
      footer={
        <Button
          isExpanded
          icon="document-text-outline"
          label={t('openPage', {page: source.page})}
          onPress={() => openPage(source)}
        />
      }>
      <Text variant="figure">{formatFactValue(t, fact)}</Text>
      {previous && (
        <Banner
          tone="warning"
          icon="create-outline"
          message={t(
            fact.value === null ? 'amended.unread' : 'amended.changed',
          )}
        />
      )}
      <Quote fact={fact} />
      {source.is_ocr && (
        <Banner tone="warning" icon="scan-outline" message={t('ocrWarning')} />
      )}
      {otherSources.length > 0 && (
        <View>
          <Text variant="label">{t('otherPages')}</Text>
          <ChipRow isWrapped>
            {otherSources.map((reference, index) => (
              <Chip
                key={index}
                icon="document-outline"
                label={joinParts(
                  t('pageShort', {page: reference.page}),
                  !isSameFile(reference, source) && getFileName(reference),
                )}
                onPress={() => openPage(reference)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {previous && (
        <View style={styles.previous}>
          <Text variant="label">
            {t('amended.previous', {value: formatFactValue(t, previous)})}
          </Text>
          <Quote fact={previous} />
          <Button
            variant="secondary"
            label={t('amended.openPrevious')}
            onPress={() => openPage(previous.pages[0])}
          />
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  previous: {gap: spacing.sm},
  quote: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
