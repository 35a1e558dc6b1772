import DateTimePicker from "@react-native-community/datetimepicker";
import { render, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { useAndroidBackButton } from "../../../src/hooks/useAndroidBackButton";
import { systemUi } from "../../../src/services/systemUi/systemUi";

test("Android's back button asks the latest mounted handler, also after an earlier one changes", () => {
  const callerNames = [];
  const createHandler = (name) => () => callerNames.push(name) > 0;
  const { rerender } = renderHook(useAndroidBackButton, {
    initialProps: createHandler("screen"),
  });
  renderHook(useAndroidBackButton, { initialProps: createHandler("sheet") });
  rerender(createHandler("screen"));
  DeviceEventEmitter.emit("hardwareBackPress");
  expect(callerNames).toEqual(Platform.select({ ios: [], android: ["sheet"] }));
});

test("the system picker keeps its callbacks across renders, and calls the latest handler", () => {
  const createPicker = (onChange) => (
    <systemUi.Picker
      mode="date"
      locale="en"
      value={new Date(0)}
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
  render(createPicker(jest.fn()));
  const { onValueChange, onDismiss } =
    screen.UNSAFE_getByType(DateTimePicker).props;
  const onChange = jest.fn();
  screen.rerender(createPicker(onChange));
  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    onValueChange,
    onDismiss,
  });
  onValueChange({}, new Date(1));
  expect(onChange).toHaveBeenCalledWith(new Date(1));
});
