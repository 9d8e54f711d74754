import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { AudiobookProvider } from "@/components/chapter/AudiobookProvider";
import { ToastHost } from "@/components/ui/ToastHost";
import { WordSheetProvider } from "@/components/word-sheet/WordSheetProvider";
import { useDirection } from "@/i18n/useDirection";
import { useTheme } from "@/theme/ThemeContext";

import type { RootStackParamList } from "./routes";

type Props = ComponentProps<typeof NavigationContainer<RootStackParamList>>;

/** The navigation container, with the overlays that navigate. */
export function AppNavigationContainer({ children, ...containerProps }: Props) {
  const { colors, scheme } = useTheme();
  const direction = useDirection();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      {...containerProps}
      direction={direction}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <AudiobookProvider>
        <BottomSheetModalProvider>
          <WordSheetProvider>{children}</WordSheetProvider>
        </BottomSheetModalProvider>
      </AudiobookProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
