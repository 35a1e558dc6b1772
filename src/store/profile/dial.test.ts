import { launchTestApp } from "../../../dev/testing";
import { toWeightKey } from "../../training/equipment/weights";
import { selectDial } from "./selectors";
import { saveCustomDial, updateProfile } from "./thunks";

test.each([
  ["lb", "kg", [5, 10, 15, 20, 25]],
  ["lb", "kg", [5, 10, 15, 20, 25, 30, 35, 40, 45, 50]],
  ["kg", "lb", [2, 4, 8, 12, 16, 20, 24, 28, 32]],
])(
  "another dumbbell keeps its weights from %s to %s: %j",
  async (fromUnits, toUnits, steps) => {
    const app = await launchTestApp({
      dumbbellModel: "other",
      units: fromUnits,
    });
    await app.dispatch(saveCustomDial("other", fromUnits, steps));
    const expectedKeys = app.select(selectDial).map(toWeightKey);
    await app.dispatch(updateProfile({ units: toUnits }));
    expect(app.select(selectDial).map(toWeightKey)).toEqual(expectedKeys);
  },
);
