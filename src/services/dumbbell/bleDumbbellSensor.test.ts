import {
  createDumbbellWorld,
  OUR_DUMBBELL,
} from "../../../dev/standIns/dumbbellWorld";
import { createBleDouble } from "../../../dev/testing/doubles/ble";
import { createMemoryLogger } from "../../../dev/testing/memoryLogger";
import { createBleDumbbellSensor } from "./bleDumbbellSensor";
import { androidPermission, createIosPermission } from "./permission";
import { DIAL, REP } from "./profile";

const { id } = OUR_DUMBBELL;

function createMarkerFile({ exists }) {
  const file = { exists, create: () => void (file.exists = true) };
  return file;
}

function setUp(
  permission = createIosPermission(createMarkerFile({ exists: true })),
) {
  const { world, controls } = createDumbbellWorld();
  const manager = createBleDouble(world);
  const createManager = jest.fn(() => manager);
  const sensor = createBleDumbbellSensor({
    createManager,
    permission,
    now: Date.now,
    logger: createMemoryLogger(),
  });
  const events = [];
  sensor.onEvent((event) => events.push(event));
  return { sensor, controls, manager, createManager, events };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("leaves the manager, and so iOS's prompt, until pairing", async () => {
  const { sensor, createManager } = setUp();
  await sensor.battery();
  await sensor.disconnect();
  expect(createManager).not.toHaveBeenCalled();
  await sensor.requestPermission();
  await sensor.connect(id);
  expect(createManager).toHaveBeenCalledTimes(1);
});

describe("an iPhone restored from a device backup with a pairing", () => {
  test("shows no prompt when reconnecting", async () => {
    const markerFile = createMarkerFile({ exists: false });
    const { sensor, createManager } = setUp(createIosPermission(markerFile));
    sensor.reconnect(id);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(createManager).not.toHaveBeenCalled();
  });

  test("reconnects at the launch after a permission request", async () => {
    const markerFile = createMarkerFile({ exists: false });
    await createIosPermission(markerFile).request();
    const { sensor, events } = setUp(createIosPermission(markerFile));
    sensor.reconnect(id);
    await jest.advanceTimersByTimeAsync(0);
    expect(events).toMatchObject([{ type: "weight" }]);
  });

  test("connects although the marker file cannot be written", async () => {
    const markerFile = createMarkerFile({ exists: false });
    markerFile.create = () => {
      throw new Error("ENOSPC");
    };
    const { sensor, events } = setUp(createIosPermission(markerFile));
    await sensor.requestPermission();
    await sensor.connect(id);
    expect(events).toMatchObject([{ type: "weight" }]);
  });
});

test("requestPermission resolves only once iOS's prompt is answered", async () => {
  const { sensor, manager, controls } = setUp();
  controls.setBluetooth("denied");
  jest.spyOn(manager, "state").mockResolvedValue("Unknown");
  const onResolved = jest.fn();
  void sensor.requestPermission().then(onResolved);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onResolved).not.toHaveBeenCalled();
  controls.setBluetooth("on");
  await jest.advanceTimersByTimeAsync(0);
  expect(onResolved).toHaveBeenCalled();
});

test("scans only once iOS's prompt is answered", async () => {
  const { sensor, manager, controls } = setUp();
  controls.setBluetooth("denied");
  jest.spyOn(manager, "state").mockResolvedValue("Unknown");
  const onFound = jest.fn();
  void sensor.scan(onFound, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onFound).not.toHaveBeenCalled();
  controls.setBluetooth("on");
  await jest.advanceTimersByTimeAsync(0);
  expect(onFound).toHaveBeenCalledWith(OUR_DUMBBELL);
});

test.each([
  [30, ["ACCESS_FINE_LOCATION"]],
  [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
])(
  "on Android API %i asks for %j, and only when told to",
  async (level, names) => {
    const library = {
      check: async () => false,
      requestMultiple: jest.fn(async () => ({})),
    };
    const { sensor, createManager } = setUp(androidPermission(library, level));
    sensor.reconnect(id);
    await jest.advanceTimersByTimeAsync(60_000);
    await expect(sensor.connect(id)).rejects.toMatchObject({
      errorKind: "denied",
    });
    expect(library.requestMultiple).not.toHaveBeenCalled();
    expect(createManager).not.toHaveBeenCalled();

    await sensor.requestPermission();
    expect(library.requestMultiple).toHaveBeenCalledWith(
      names.map((name) => `android.permission.${name}`),
    );
  },
);

test("says so when a scan needs location services", async () => {
  const { sensor, manager } = setUp();
  manager.startDeviceScan = async (_services, _options, listener) =>
    listener({ errorCode: 601 }, null);
  await expect(
    sensor.scan(jest.fn(), new AbortController().signal),
  ).rejects.toMatchObject({ errorKind: "locationOff" });
});

test("backs off to 15 s, and starts afresh after a success", async () => {
  const { sensor, manager, controls } = setUp();
  await sensor.connect(id);
  const waits = [];
  let last = Date.now();
  const connect = jest
    .spyOn(manager, "connectToDevice")
    .mockImplementation(async () => {
      waits.push(Date.now() - last);
      last = Date.now();
      throw new Error("GATT 133");
    });
  controls.stop();
  await jest.advanceTimersByTimeAsync(50_000);
  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);

  connect.mockRestore();
  controls.start();
  sensor.reconnect(id);
  await jest.advanceTimersByTimeAsync(0);
  expect(await sensor.battery()).toBe(82);
  controls.stop();
  controls.start();
  await jest.advanceTimersByTimeAsync(500);
  expect(await sensor.battery()).toBe(82);
});

test("drops malformed packets, and dates a rep by its age", async () => {
  const { sensor, manager, events } = setUp();
  await sensor.connect(id);
  manager.notify(DIAL.uuid, [7, 220, 5]);
  manager.notify(REP.uuid, []);
  manager.notify(REP.uuid, [3, 0, 0x70, 0x17]);
  expect(events.slice(1)).toEqual([
    { type: "rep", repCount: 3, ts: Date.now() - 6000 },
  ]);
});

test.each([
  [
    "lacks a characteristic",
    "characteristicsForDevice",
    [{ uuid: DIAL.uuid, isNotifiable: true }],
  ],
  ["has an unreadable dial", "readCharacteristicForDevice", { value: null }],
])("lets go of a device that %s", async (_what, method, answer) => {
  const { sensor, manager, events } = setUp();
  jest.spyOn(manager, method).mockResolvedValue(answer);
  await expect(sensor.connect(id)).rejects.toMatchObject({
    errorKind: "unsupported",
  });
  expect(events).toEqual([]);
  expect(manager.openHandles()).toBe(0);
});

test("works without a battery level", async () => {
  const { sensor, manager, controls, events } = setUp();
  await sensor.connect(id);
  jest
    .spyOn(manager, "readCharacteristicForDevice")
    .mockRejectedValue({ errorCode: 302 });
  expect(await sensor.battery()).toBeNull();
  controls.rep();
  expect(events.at(-1).repCount).toBe(1);
});

test("takes over a connection that the system still holds", async () => {
  const { sensor, manager, events } = setUp();
  await manager.connectToDevice(id);
  await sensor.connect(id);
  expect(events).toHaveLength(1);
});

test("leaves nothing open, at whatever step it is stopped", async () => {
  for (let ticks = 0; ticks < 60; ticks++) {
    const { sensor, manager } = setUp();
    const controller = new AbortController();
    const scans = [1, 2].map(() => sensor.scan(jest.fn(), controller.signal));
    const connecting = sensor.connect(id).catch(() => undefined);
    for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
    controller.abort();
    await Promise.all([sensor.disconnect(), connecting, ...scans]);
    expect([ticks, manager.openHandles(), jest.getTimerCount()]).toEqual([
      ticks,
      0,
      0,
    ]);
  }
});

test("destroy closes the connection and releases the manager", async () => {
  const { sensor, manager } = setUp();
  const destroyManager = jest.spyOn(manager, "destroy");
  await sensor.connect(id);
  await sensor.destroy();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(destroyManager).toHaveBeenCalledTimes(1);
  expect(manager.openHandles()).toBe(0);
});

test("destroy creates no manager, which would prompt on iOS", async () => {
  const { sensor, createManager } = setUp();
  await sensor.destroy();
  expect(createManager).not.toHaveBeenCalled();
});
