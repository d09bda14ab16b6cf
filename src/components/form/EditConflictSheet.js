import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../../styles';
import Button from '../Button';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

function ValueOption({source, text, isChecked, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const value = text || t('editConflict.empty');
  return (
    <Touchable
      role="radio"
      aria-label={`${source}: ${value}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, isChecked && styles.checkedOption]}>
      <View style={styles.optionText}>
        <Text variant="caption" color="textSecondary">
          {source}
        </Text>
        <Text variant="bodyStrong" color={text ? 'text' : 'textSecondary'}>
          {value}
        </Text>
      </View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

function OpenEditConflictSheet({conflict, fields}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isAdoptedByName, setIsAdoptedByName] = useState({});
  const {names, values, savedValues} = conflict;

  function renderOption(name, isAdopted) {
    const {format = String} = fields[name];
    const [value, otherValue] = isAdopted
      ? [savedValues[name], values[name]]
      : [values[name], savedValues[name]];
    return (
      <ValueOption
        source={t(isAdopted ? 'editConflict.saved' : 'editConflict.yours')}
        text={value ? format(value, otherValue) : ''}
        isChecked={isAdoptedByName[name] === isAdopted}
        onPress={() =>
          setIsAdoptedByName(current => ({...current, [name]: isAdopted}))
        }
      />
    );
  }

  return (
    <Sheet
      isOpen
      title={t('editConflict.title')}
      onClose={conflict.dismiss}
      footer={
        <Button
          isExpanded
          label={t('editConflict.submit')}
          disabled={!names.every(name => name in isAdoptedByName)}
          onPress={() =>
            conflict.resolve(names.filter(name => isAdoptedByName[name]))
          }
        />
      }>
      <Text color="textSecondary">
        {t('editConflict.message', {count: names.length})}
      </Text>
      {names.map(name => (
        <FieldFrame key={name} label={fields[name].label}>
          <View role="radiogroup" style={styles.options}>
            {renderOption(name, false)}
            {renderOption(name, true)}
          </View>
        </FieldFrame>
      ))}
    </Sheet>
  );
}

/**
 * Lets the user choose between the two values of each field in `conflict`, which
 * comes from `useEditForm`. `fields` has `{label, format(value, otherValue)}` for
 * each form field that can conflict.
 */
export default function EditConflictSheet({conflict, fields}) {
  return conflict ? (
    <OpenEditConflictSheet conflict={conflict} fields={fields} />
  ) : null;
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  options: {gap: spacing.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  checkedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  optionText: {flex: 1, gap: spacing.xs},
}));
