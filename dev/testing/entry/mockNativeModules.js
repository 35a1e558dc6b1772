// Jest lets a mock factory refer only to variables whose names start with "mock".
const { phone: mockPhone } = require("./phone");

/** A module that forwards each property access to the current test's double. */
function mockModule(getLibrary) {
  return new Proxy(
    {},
    { get: (_target, name) => name === "__esModule" || getLibrary()[name] },
  );
}

process.env.EXPO_PUBLIC_VIDEO_BASE_URL = "https://clips.invalid";

jest.mock("@kingstinct/react-native-healthkit", () =>
  mockModule(() => mockPhone.healthKit.library),
);
jest.mock("react-native-health-connect", () =>
  mockModule(() => mockPhone.healthConnect.library),
);
jest.mock("expo-notifications", () =>
  mockModule(() => mockPhone.notifications.library),
);
jest.mock("expo-audio", () => mockModule(() => mockPhone.audio.audio));
jest.mock("expo-speech", () => mockModule(() => mockPhone.audio.speech));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("react-native-ble-plx", () => ({
  BleManager: function BleManager() {
    return mockPhone.ble;
  },
}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () =>
    require("../doubles/sqlite").createSqliteDatabaseDouble(mockPhone.sql),
}));
jest.mock("expo-video", () => ({
  VideoView: "VideoView",
  useVideoPlayer: (source, setUp) =>
    require("react").useState(() => {
      const player =
        require("../doubles/video").createVideoPlayerDouble(source);
      setUp(player);
      mockPhone.videoPlayers.push(player);
      return player;
    })[0],
}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-glass-effect", () => ({
  GlassView: "GlassView",
  isLiquidGlassAvailable: () => require("react-native").Platform.OS === "ios",
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The package's "react-native" entry, which Metro resolves. The worklets of its CommonJS build capture whole modules.
jest.mock("@gorhom/bottom-sheet", () =>
  jest.requireActual("@gorhom/bottom-sheet/src"),
);

// The preset's View lacks this method of the New Architecture.
require("react-native").View.prototype.getBoundingClientRect = () => ({
  width: 390,
  height: 844,
});

// The preset's native view lacks the commands that draw Android's ripple.
jest.mock("react-native/Libraries/Components/View/ViewNativeComponent", () => ({
  __esModule: true,
  default: "View",
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));
