import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import {
  completeOnboarding,
  confirmAlert,
  pressControl,
  startWorkout,
} from "./actions";
import { phone } from "./phone";

test("index.ts runs from onboarding to a saved and synced workout", async () => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../../index");
  const Root = registerComponent.mock.lastCall[1]();
  render(<Root />);

  await completeOnboarding();
  await startWorkout();
  await pressControl("Complete Set");
  await pressControl("End");
  await confirmAlert();
  await pressControl("Save");
  await pressControl("Journal", "tab");

  expect(await screen.findAllByTestId("journal-row")).toHaveLength(1);
  expect(await phone.sql.all("SELECT healthSyncState FROM workouts")).toEqual([
    { healthSyncState: "synced" },
  ]);
  expect(
    Platform.select({
      ios: phone.healthKit.samples,
      android: phone.healthConnect.records,
    }),
  ).not.toEqual([]);
  expect(await AsyncStorage.getItem("errorLog")).toBeNull();
});
