import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Banner, Text, Touchable} from '../../components';
import {createStyles} from '../../styles';
import AddToChecklistButton from './AddToChecklistButton';
import FactSheet from './FactSheet';
import {FACT_FIELDS, formatFactValue} from './facts';

function FactRow({fact, onPress}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Text color="textSecondary" style={styles.label}>
        {t(`fields.${fact.field}`)}
      </Text>
      <Text variant="bodyStrong">{formatFactValue(t, fact)}</Text>
      <View>
        <Badge
          isUppercase={false}
          label={t('pageShort', {page: fact.pages[0].page})}
        />
      </View>
    </Touchable>
  );
}

function CoverageBanner({summary}) {
  const {t} = useTranslation('summary');
  const {unreadable_page_count: count, page_count: total} = summary;
  const warnings = [
    summary.is_partial && t('partial'),
    count > 0 && t('unreadablePages', {count, total}),
  ].filter(Boolean);
  return (
    warnings.length > 0 && (
      <Banner tone="warning" message={warnings.join(' ')} />
    )
  );
}

export default function FactList({noticeId, summary}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  const [openFact, setOpenFact] = useState(null);

  function renderField(field) {
    const fact = summary.facts.find(candidate => candidate.field === field);
    if (fact) {
      return (
        <FactRow key={field} fact={fact} onPress={() => setOpenFact(fact)} />
      );
    }
    return (
      <View key={field} style={styles.row}>
        <Text color="textSecondary" style={styles.label}>
          {t(`fields.${field}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('notFound')}
        </Text>
      </View>
    );
  }

  return (
    <>
      <CoverageBanner summary={summary} />
      <View>{FACT_FIELDS.map(renderField)}</View>
      <AddToChecklistButton
        noticeId={noticeId}
        requirements={summary.required_doc_types}
      />
      <Text variant="caption" color="textSecondary">
        {t('disclaimer')}
      </Text>
      {openFact && (
        <FactSheet
          noticeId={noticeId}
          fact={openFact}
          onClose={() => setOpenFact(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing, touchTarget}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget,
  },
  label: {flex: 1},
}));
