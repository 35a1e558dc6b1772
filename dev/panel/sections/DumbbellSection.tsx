import { useState, type ReactElement } from "react";
import { getStandardSteps } from "../../../src/catalog/dials";
import { UNITS, type Units } from "../../../src/catalog/types";
import {
  fromKg,
  snapToDial,
  getStepAbove,
  getStepBelow,
  toKg,
} from "../../../src/training/equipment/weights";
import { standIns } from "../../standIns";
import { Action, Actions, Note, Section, useObserved } from "../parts";

const BLUETOOTH_STATES = [
  { state: "on", label: "Bluetooth on" },
  { state: "bluetoothOff", label: "Bluetooth off" },
  { state: "denied", label: "Deny permission" },
] as const;
const SCRIPT_MS_PER_REP = 500;
const DRAINED_PCT = 9;

function dialIn(units: Units): number[] {
  return getStandardSteps("connected", units).map((step) => toKg(step, units));
}

export function DumbbellSection(): ReactElement {
  const { dumbbell } = standIns;
  const { weightKg, awake, batteryPct, bluetooth, otherNearby } = useObserved(
    dumbbell.world,
  );
  const [units, setUnits] = useState<Units>("kg");
  const isDrained = batteryPct <= DRAINED_PCT;

  function turn(step: typeof getStepAbove): void {
    dumbbell.dial(step(weightKg, dialIn(units)) ?? weightKg);
  }

  return (
    <Section title="Connected dumbbell">
      <Note>
        Dial at {Number(fromKg(weightKg, units).toFixed(1))} {units}, battery{" "}
        {batteryPct}%. Pair it in the app’s settings.
      </Note>
      <Actions>
        <Action label="Dial down" onPress={() => turn(getStepBelow)} />
        <Action label="Dial up" onPress={() => turn(getStepAbove)} />
        {UNITS.map((option) => (
          <Action
            key={option}
            label={option}
            selected={option === units}
            onPress={() => {
              setUnits(option);
              dumbbell.dial(snapToDial(weightKg, dialIn(option)));
            }}
          />
        ))}
      </Actions>
      <Actions>
        <Action label="Do a rep" onPress={dumbbell.rep} />
        <Action
          label="Play 15 kg, 8 reps"
          onPress={() => void dumbbell.playScript(SCRIPT_MS_PER_REP)}
        />
        <Action
          label={awake ? "Drop connection" : "Restore connection"}
          onPress={awake ? dumbbell.stop : dumbbell.start}
        />
        <Action
          label={isDrained ? "Charge battery" : "Drain battery"}
          onPress={() => dumbbell.setBattery(isDrained ? 100 : DRAINED_PCT)}
        />
      </Actions>
      <Actions>
        {BLUETOOTH_STATES.map(({ state, label }) => (
          <Action
            key={state}
            label={label}
            selected={state === bluetooth}
            onPress={() => dumbbell.setBluetooth(state)}
          />
        ))}
        <Action
          label="Other brand nearby"
          selected={otherNearby}
          onPress={() => dumbbell.setOtherNearby(!otherNearby)}
        />
      </Actions>
    </Section>
  );
}
