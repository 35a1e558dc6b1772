import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  PixelRatio,
  Platform,
  StyleSheet,
  TextInput,
} from "react-native";
import {
  advanceTime,
  launchOnboardedApp,
  pressControl,
  startWorkout,
} from "./actions";
import { phone } from "./phone";

const IS_ANDROID = Platform.OS === "android";

let getFontScale;
beforeEach(async () => {
  getFontScale = jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(1);
  await launchOnboardedApp();
});

async function openPastWorkoutForm() {
  await pressControl("Journal", "tab");
  await pressControl("Log a past workout");
}

test("only iOS draws glass", () => {
  expect(screen.UNSAFE_queryAllByType("GlassView").length > 0).toBe(
    !IS_ANDROID,
  );
});

test("a pressed control dims on iOS, and ripples on Android", () => {
  const button = screen.getByRole("button", { name: /Muscle Group Workouts/ });
  fireEvent(button, "responderGrant", {
    persist: jest.fn(),
    nativeEvent: {},
    currentTarget: { measure: jest.fn() },
  });
  expect({
    isDimmed: StyleSheet.flatten(button.props.style).opacity < 1,
    hasRipple: "nativeForegroundAndroid" in button.props,
  }).toEqual({ isDimmed: !IS_ANDROID, hasRipple: IS_ANDROID });
});

test("the back button closes a sheet on Android", async () => {
  await openPastWorkoutForm();
  await pressControl("Fill in from a workout");
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await advanceTime(1000);
  expect(
    screen.queryAllByRole("button", { name: /Chest Express/ }),
  ).toHaveLength(IS_ANDROID ? 0 : 1);
});

test("a date is picked in a sheet on iOS, and in a dialog on Android", async () => {
  await openPastWorkoutForm();
  await pressControl(/^Date/);
  const { props } = screen.UNSAFE_getByType(DateTimePicker);
  expect(props.display).toBe(IS_ANDROID ? "default" : "inline");
  await act(async () => props.onValueChange({}, new Date(2025, 2, 14, 12)));
  if (!IS_ANDROID) await pressControl("Done");
  expect(screen.getByText(/Mar 14, 2025/)).toBeOnTheScreen();
});

test("text past its maximum scale is sized by the app on Android only", async () => {
  getFontScale.mockReturnValue(3);
  await pressControl("Settings", "tab");
  expect(screen.getByText("Units").props.allowFontScaling).toBe(
    IS_ANDROID ? false : undefined,
  );
});

test("a focused number is selected by the app on iOS only", async () => {
  const setSelection = jest.fn();
  TextInput.prototype.setSelection = setSelection;
  await startWorkout();
  const input = screen.getByLabelText("Reps");
  fireEvent(input, "focus");
  expect(setSelection.mock.calls).toEqual(
    IS_ANDROID ? [] : [[0, input.props.value.length]],
  );
});

test("a cached clip plays although no status event reaches the app", async () => {
  await startWorkout();
  await advanceTime(1000);
  expect(phone.videoPlayers.at(-1)).toMatchObject({
    source: {
      uri: expect.stringMatching(/^https:\/\/clips\.invalid\/light\//),
      useCaching: true,
    },
    audioMixingMode: "mixWithOthers",
    playing: true,
  });
});
