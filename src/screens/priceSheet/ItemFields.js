import {StyleSheet} from 'react-native';
import ValueField, {FieldRow} from './ValueField';

export const ITEM_FIELDS = [
  'description',
  'quantity',
  'unit',
  'estimated_unit_price',
  'lot',
];

/** The fields that say what the agency buys. */
export default function ItemFields({control}) {
  return (
    <>
      <ValueField
        isRequired
        multiline
        control={control}
        name="description"
        inputStyle={styles.description}
      />
      <FieldRow>
        <ValueField isInRow isRequired control={control} name="quantity" />
        <ValueField isInRow control={control} name="unit" />
      </FieldRow>
      <FieldRow>
        <ValueField isInRow control={control} name="estimated_unit_price" />
        <ValueField isInRow control={control} name="lot" />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({description: {minHeight: 72}});
