import { useNavigation, type NavigationProp } from "@react-navigation/native";

/** Navigates inside the workout stack. Going through the root would render both navigators twice. */
export function useOpenSummary(): () => void {
  const navigation = useNavigation<NavigationProp<{ Summary: undefined }>>();
  return () => navigation.navigate("Summary");
}
