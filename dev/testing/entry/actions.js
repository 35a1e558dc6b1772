import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { createElement } from "react";
import { Alert } from "react-native";
import { App } from "../../../src/App";
import { createPhoneServices } from "../../../src/services/phone";

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Longer than any transition or tap guard. */
const SETTLE_MS = 700;

async function pressElement(element) {
  await userEvent.press(element);
  await advanceTime(SETTLE_MS);
}

/** Waits for an enabled control, and presses the topmost one named `name`. */
export async function pressControl(name, role = "button") {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await pressElement(controls.at(-1));
}

async function pressTestId(testId) {
  const [element] = await screen.findAllByTestId(testId);
  await pressElement(element);
}

/** Presses the confirming button of the system alert. */
export async function confirmAlert() {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [, , buttons] = Alert.alert.mock.lastCall;
  Alert.alert.mockClear();
  await act(async () => buttons.at(-1).onPress());
  await advanceTime(SETTLE_MS);
}

/** Accepts every default, and turns health sync on. */
export async function completeOnboarding() {
  await pressControl("Get started");
  await pressControl("Continue");
  await pressControl("Continue");
  await pressControl("Continue");
  await pressControl("Health sync", "switch");
  await pressControl("Continue");
  await pressControl("Finish");
}

/** Renders what index.ts registers, with new services, since a module runs only once. */
export async function launchOnboardedApp() {
  const services = createPhoneServices();
  render(createElement(App, { services }));
  await completeOnboarding();
}

export async function startWorkout() {
  await pressControl(/Muscle Group Workouts/);
  await pressTestId("workout-card");
  await pressControl("Start");
}
