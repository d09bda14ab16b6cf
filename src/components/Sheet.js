import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAndroidBackButton} from '../hooks/useAndroidBackButton';
import {useScrollToFocusedInput} from '../hooks/useScrollToFocusedInput';
import {createStyles, spacing} from '../styles';
import ActionBar from './ActionBar';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SectionTitle from './SectionTitle';
import {SheetContext} from './SheetContext';

const EXIT_ANIMATION = FadeOut.duration(150);

function Backdrop({style, ...backdropProps}) {
  const {isDismissible} = useContext(SheetContext);
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior={isDismissible ? 'close' : 'collapse'}
      onPress={() => Keyboard.dismiss()}
      style={[style, styles.backdrop]}
    />
  );
}

// The footer comes from context because a new `footerComponent` would remount it.
function Footer(footerProps) {
  const {footer, onFooterLayout} = useContext(SheetContext);
  return (
    <BottomSheetFooter {...footerProps}>
      <View onLayout={onFooterLayout}>
        <ActionBar>{footer}</ActionBar>
      </View>
    </BottomSheetFooter>
  );
}

function OpenSheet({title, footer, isDismissible = true, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useScrollToFocusedInput(footer ? footerHeight : 0);
  const paddingBottom = (footer ? footerHeight : insets.bottom) + spacing.lg;
  const onFooterLayout = event =>
    setFooterHeight(event.nativeEvent.layout.height);

  useAndroidBackButton(onClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}>
      <SheetContext value={{footer, isDismissible, onFooterLayout}}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={isDismissible}
          topInset={insets.top}
          maxDynamicContentSize={height - insets.top - spacing.xl}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          footerComponent={footer ? Footer : undefined}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}>
          <BottomSheetScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}>
            <View style={styles.titleBar}>
              <SectionTitle
                title={title}
                trailing={
                  <IconButton
                    icon="close"
                    label={t('actions.close')}
                    onPress={() => onClose()}
                  />
                }
              />
            </View>
            <View style={[styles.content, {paddingBottom}]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext>
    </Animated.View>
  );
}

/**
 * Set `isDismissible` to false to protect typed text: a drag or a tap on the
 * backdrop then leaves the sheet open.
 */
export default function Sheet({isOpen, ...sheetProps}) {
  // A push or a link can open another screen above the one that owns the sheet.
  const isVisible = useIsFocused() && isOpen;

  return isVisible ? (
    <Overlay>
      <OpenSheet {...sheetProps} />
    </Overlay>
  ) : null;
}

const useStyles = createStyles(({colors, radius}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  background: {borderRadius: radius.sheet, backgroundColor: colors.surface},
  handle: {width: 40, backgroundColor: colors.borderStrong},
  titleBar: {
    paddingLeft: spacing.lg,
    paddingRight: 6,
    backgroundColor: colors.surface,
  },
  content: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    gap: spacing.lg,
  },
}));
