import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { useRegisterOpenSheet } from "./openSheets";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type Props = {
  /** Names the sheet for screen readers, and is its heading unless hidden. */
  title: string;
  isTitleHidden?: boolean;
  /** Called when the user dismisses the sheet; the parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
};

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle carry untranslated labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.surfaceMuted }]} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, isTitleHidden = false, onClose, children }: Props) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  useRegisterOpenSheet();
  useAnnouncement(title);

  useEffect(() => {
    isMountedRef.current = true;
    modalRef.current?.present();
    const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      backSubscription.remove();
    };
  }, []);

  // The library also reports the closing animation that follows an unmount.
  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      // A strip of the backdrop stays visible, for a tap that closes the sheet.
      maxDynamicContentSize={windowHeight - insets.top - MIN_TOUCH_SIZE}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => modalRef.current?.dismiss()}
          style={[styles.content, { paddingBottom: insets.bottom + SCREEN_GUTTER }]}
        >
          {!isTitleHidden && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopStartRadius: 24, borderTopEndRadius: 24 },
  handle: { alignSelf: "center", width: 40, height: 5, marginVertical: 10, borderRadius: 3 },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
  },
});
