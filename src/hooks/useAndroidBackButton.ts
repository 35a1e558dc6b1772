import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused, calls `onBack` instead of popping the route. */
export function useAndroidBackButton(onBack: (() => void) | undefined): void {
  // Undefined on the error screens, which render outside the navigator.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (Platform.OS !== "android" || !onBack) return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        if (!navigation?.isFocused()) return false;
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [navigation, onBack]);
}
