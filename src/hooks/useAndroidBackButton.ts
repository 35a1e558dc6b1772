import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** `onPress` returns whether it handled the press. The latest mounted caller is asked first. */
export function useAndroidBackButton(onPress: () => boolean): void {
  const handlePress = useEffectEvent(onPress);
  // Subscribing again would move this listener ahead of those mounted later, such as a sheet's.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, []);
}
