import {createStyles} from '../../styles';

/** The box that text inputs and selects have in common. */
export const useControlStyles = createStyles(
  ({colors, radius, spacing, typography}) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 48,
      paddingLeft: 14,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 3px ${colors.primaryTint}`,
    },
    invalid: {borderColor: colors.error},
    disabled: {backgroundColor: colors.surfaceMuted},
    input: {
      ...typography.input,
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingLeft: 0,
      paddingRight: spacing.md,
      paddingVertical: spacing.md,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {minHeight: 96, maxHeight: 200, textAlignVertical: 'top'},
  }),
);
