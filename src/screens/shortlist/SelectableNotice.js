import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from '../../components';
import {
  toggleShortlistNotice,
  useShortlistStore,
} from '../../stores/shortlistStore';
import {createStyles} from '../../styles';

/** While a shortlist is being chosen, turns the card in `children` into a checkbox. */
export default function SelectableNotice({notice, children}) {
  const styles = useStyles();
  const isSelecting = useShortlistStore(state => state.isSelecting);
  const isSelected = useShortlistStore(({notices}) =>
    notices.some(({id}) => id === notice.id),
  );
  return (
    <View>
      <View aria-hidden={isSelecting} style={isSelecting && styles.inert}>
        {children}
      </View>
      {isSelecting && (
        <Touchable
          role="checkbox"
          aria-label={notice.title}
          aria-checked={isSelected}
          onPress={() => toggleShortlistNotice(notice)}
          style={StyleSheet.absoluteFill}>
          {isSelected && <View style={styles.outline} />}
          <View style={[styles.indicator, isSelected && styles.checked]}>
            {isSelected && (
              <Icon name="checkmark" size={18} color="onPrimary" />
            )}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radius}) => ({
  // Otherwise the gestures of the card, which a native handler reads, would still start.
  inert: {pointerEvents: 'none'},
  outline: {
    flex: 1,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.primary,
  },
  indicator: {
    position: 'absolute',
    // A board column clips what is above its first card.
    top: 0,
    right: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  checked: {backgroundColor: colors.primary},
}));
