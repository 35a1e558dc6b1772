import { createFakeDumbbellSensor } from "../../../dev/standIns/dumbbell";
import {
  createDumbbellWorld,
  OTHER_DUMBBELL,
  OUR_DUMBBELL,
} from "../../../dev/standIns/dumbbellWorld";
import { createBleDouble } from "../../../dev/testing/doubles/ble";
import { createMemoryLogger } from "../../../dev/testing/memoryLogger";
import { createBleDumbbellSensor } from "./bleDumbbellSensor";

function fake() {
  const sensor = createFakeDumbbellSensor(Date.now);
  return { sensor, controls: sensor, world: sensor.world };
}

function real() {
  const { world, controls, notePermissionRequest } = createDumbbellWorld();
  const sensor = createBleDumbbellSensor({
    createManager: () => createBleDouble(world),
    permission: {
      isGranted: async () => true,
      request: async () => notePermissionRequest(),
    },
    now: Date.now,
    logger: createMemoryLogger(),
  });
  return { sensor, controls, world };
}

const aMinute = () => jest.advanceTimersByTimeAsync(60_000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ["the fake sensor", fake],
  ["the Bluetooth adapter", real],
])("%s", (_name, create) => {
  function setUp() {
    const { sensor, controls, world } = create();
    const events = [];
    const connections = [];
    sensor.onEvent((event) => events.push(event));
    sensor.onConnectionChange((connection) => connections.push(connection));
    return {
      sensor,
      controls,
      world,
      events,
      connection: () => connections.at(-1),
    };
  }

  async function connected() {
    const rig = setUp();
    await rig.sensor.connect(OUR_DUMBBELL.id);
    rig.events.length = 0;
    return rig;
  }

  test("lists nearby dumbbells until the scan is stopped", async () => {
    const { sensor, controls } = setUp();
    const found = [];
    const controller = new AbortController();
    const scan = sensor.scan(
      (dumbbell) => found.push(dumbbell),
      controller.signal,
    );
    await aMinute();
    controller.abort();
    await scan;
    controls.setOtherNearby(true);
    expect(found).toEqual([OUR_DUMBBELL]);
  });

  test.each(["bluetoothOff", "denied"])(
    "reports the error kind when it is %s",
    async (errorKind) => {
      const { sensor, controls } = setUp();
      const onReady = jest.fn();
      sensor.onBluetoothReady(onReady);
      controls.setBluetooth(errorKind);
      await expect(
        sensor.scan(jest.fn(), new AbortController().signal),
      ).rejects.toMatchObject({ errorKind });
      await expect(sensor.connect(OUR_DUMBBELL.id)).rejects.toMatchObject({
        errorKind,
      });
      controls.setBluetooth("on");
      expect(onReady).toHaveBeenCalledTimes(1);
    },
  );

  test("ends a scan when Bluetooth goes off", async () => {
    const { sensor, controls } = setUp();
    const scan = sensor.scan(jest.fn(), new AbortController().signal);
    await aMinute();
    controls.setBluetooth("bluetoothOff");
    await expect(scan).rejects.toMatchObject({ errorKind: "bluetoothOff" });
  });

  test("opens with the dial's weight, then reports turns and reps", async () => {
    const { sensor, controls, events, connection } = setUp();
    controls.dial(12.5);
    await sensor.connect(OUR_DUMBBELL.id);
    controls.dial(15);
    controls.rep();
    controls.rep();
    const ts = Date.now();
    expect(connection()).toEqual({ status: "connected" });
    expect(events).toEqual([
      { type: "weight", weightKg: 12.5, ts },
      { type: "weight", weightKg: 15, ts },
      { type: "rep", repCount: 1, ts },
      { type: "rep", repCount: 2, ts },
    ]);
  });

  test("tells the battery level only while connected", async () => {
    const { sensor, controls } = await connected();
    const onChange = jest.fn();
    sensor.onBatteryChange(onChange);
    controls.setBattery(9);
    expect(await sensor.battery()).toBe(9);
    await sensor.disconnect();
    controls.setBattery(8);
    expect(await sensor.battery()).toBeNull();
    expect(onChange.mock.calls).toEqual([[9]]);
  });

  test("refuses a device without the profile, and invents no reading", async () => {
    const { sensor, controls, events, connection } = setUp();
    controls.setOtherNearby(true);
    await expect(sensor.connect(OTHER_DUMBBELL.id)).rejects.toMatchObject({
      errorKind: "unsupported",
    });
    controls.rep();
    await aMinute();
    expect(events).toEqual([]);
    expect(connection()).toEqual({ status: "disconnected" });
  });

  test("does not keep trying after a first connection fails", async () => {
    const { sensor, controls, connection } = setUp();
    controls.stop();
    const outcome = sensor
      .connect(OUR_DUMBBELL.id)
      .catch((error) => error.errorKind);
    await aMinute();
    expect(await outcome).toBe("unreachable");
    controls.start();
    await aMinute();
    expect(connection()).toEqual({ status: "disconnected" });
  });

  test("heals a flapping connection, reports each rep once and never prompts", async () => {
    const { controls, world, events, connection } = await connected();
    for (let flap = 0; flap < 5; flap++) {
      controls.stop();
      await aMinute();
      expect(connection()).toEqual({
        status: "reconnecting",
        errorKind: "unreachable",
      });
      controls.rep();
      controls.start();
      await aMinute();
      expect(connection()).toEqual({ status: "connected" });
      controls.rep();
    }
    expect(events.map((event) => event.repCount ?? "dial").join()).toBe(
      "dial,2,dial,4,dial,6,dial,8,dial,10",
    );
    expect(world.get().permissionRequests).toBe(0);
  });

  test("reconnects a dumbbell paired earlier once Bluetooth is on", async () => {
    const { sensor, controls, world, events, connection } = setUp();
    controls.setBluetooth("bluetoothOff");
    sensor.reconnect(OUR_DUMBBELL.id);
    await aMinute();
    expect(connection()).toEqual({
      status: "reconnecting",
      errorKind: "bluetoothOff",
    });
    controls.setBluetooth("on");
    await jest.advanceTimersByTimeAsync(0);
    sensor.reconnect(OUR_DUMBBELL.id);
    expect(connection()).toEqual({ status: "connected" });
    expect(events).toHaveLength(1);
    expect(world.get().permissionRequests).toBe(0);
  });

  test.each(["connected", "reconnecting"])(
    "stays away after a disconnect while %s",
    async (status) => {
      const { sensor, controls, events, connection } = await connected();
      if (status === "reconnecting") controls.stop();
      await aMinute();
      await sensor.disconnect();
      controls.start();
      await aMinute();
      controls.rep();
      expect(connection()).toEqual({ status: "disconnected" });
      expect(events).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
    },
  );
});
