import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '../../components';
import {useIsNarrowWindow} from '../../hooks/useWindowSize';
import {createStyles} from '../../styles';
import {formatDateTime} from '../../utils/dates';
import {formatWholeMoney} from '../../utils/money';
import {getUpcomingStart} from './noticeText';

function Figure({label, value, caption}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="figure"
        color={value ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
        style={(isNarrow || !value) && styles.smallValue}>
        {value ?? t('notInformed')}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

export default function KeyFiguresCard({notice}) {
  const {t} = useTranslation('notice');
  const styles = useStyles();
  const {estimated_value: value, proposal_deadline: deadline} = notice;
  const start = getUpcomingStart(notice);
  return (
    <Card isPadded={false}>
      <View style={styles.figures}>
        <Figure
          label={t('figures.value')}
          value={value && formatWholeMoney(value)}
          caption={
            notice.is_price_registration && t('figures.priceRegistration')
          }
        />
        <Figure
          label={t('figures.deadline')}
          value={deadline && formatDateTime(deadline)}
          caption={
            deadline && t('figures.deadlineNote', {context: notice.status})
          }
        />
        {start && (
          <Figure label={t('figures.start')} value={formatDateTime(start)} />
        )}
      </View>
    </Card>
  );
}

// The card clips the outer borders, which leaves one divider whether the figures wrap or not.
const useStyles = createStyles(({colors, spacing}) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -1,
    marginLeft: -1,
  },
  figure: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  smallValue: {fontSize: 20},
}));
