import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { Home } from "./screens/home/Home";
import { Journal } from "./screens/journal/Journal";
import { ExerciseLibrary } from "./screens/library/ExerciseLibrary";
import { MiniPlayer } from "./screens/player/MiniPlayer";
import { Settings } from "./screens/settings/Settings";
import { TabBar } from "./TabBar";

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => (
    <View>
      {/* Home has its own resume button. */}
      <MiniPlayer
        isHidden={props.state.routeNames[props.state.index] === "Home"}
      />
      <TabBar {...props} />
    </View>
  ),
  screens: { Home, Exercises: ExerciseLibrary, Journal, Settings },
});
