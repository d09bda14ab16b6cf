import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Text, Touchable} from '../../components';
import {createStyles} from '../../styles';
import {joinParts} from '../../utils/text';
import AddToChecklistButton from './AddToChecklistButton';
import FactSheet from './FactSheet';
import {FACT_FIELDS, findFact, formatFactValue} from './facts';
import {getFileName, isSameFile} from './tenderFiles';

function FactRow({fact, mainFile, onPress}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  const {previous} = fact;
  const [source] = fact.pages;
  const note = joinParts(
    previous && t('amended.previous', {value: formatFactValue(t, previous)}),
    source.is_ocr && t('ocr'),
    !previous &&
      mainFile &&
      !isSameFile(source, mainFile) &&
      getFileName(source),
  );
  return (
    <Touchable onPress={onPress}>
      <View style={styles.row}>
        <Text color="textSecondary" style={styles.label}>
          {t(`fields.${fact.field}`)}
        </Text>
        <Text variant="bodyStrong">{formatFactValue(t, fact)}</Text>
        <View>
          <Badge
            isUppercase={false}
            tone={source.is_ocr || previous ? 'warning' : 'primary'}
            label={t('pageShort', {page: source.page})}
          />
        </View>
      </View>
      {Boolean(note) && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.note}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

export default function FactList({noticeId, summary}) {
  const {t} = useTranslation('summary');
  const styles = useStyles();
  const [openField, setOpenField] = useState(null);
  const openFact = findFact(summary, openField);

  function renderField(field) {
    const fact = findFact(summary, field);
    if (fact) {
      return (
        <FactRow
          key={field}
          fact={fact}
          mainFile={summary.files?.[0]}
          onPress={() => setOpenField(field)}
        />
      );
    }
    return (
      <View key={field} style={styles.row}>
        <Text color="textSecondary" style={styles.label}>
          {t(`fields.${field}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(summary.is_edital_read ? 'notFound' : 'notChecked')}
        </Text>
      </View>
    );
  }

  return (
    <>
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
          onClose={() => setOpenField(null)}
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
  note: {marginTop: -spacing.sm, marginBottom: spacing.xs},
}));
