import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { Home } from "./screens/home/Home";
import { Journal } from "./screens/journal/Journal";
import { ExerciseLibrary } from "./screens/library/ExerciseLibrary";
import { MiniPlayer } from "./screens/player/MiniPlayer";
import { Settings } from "./screens/settings/Settings";
import { TabBar } from "./TabBar";
import { TabLocale } from "./TabLocale";

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <TabLocale>{children}</TabLocale>,
  tabBar: (props) => (
    <View>
      <MiniPlayer />
      <TabBar {...props} />
    </View>
  ),
  screens: { Home, Exercises: ExerciseLibrary, Journal, Settings },
});
