import { createStandInMusic } from "../../../dev/standIns/music";
import { createAudioDouble } from "../../../dev/testing/doubles/audio";
import { createMemoryLogger } from "../../../dev/testing/memoryLogger";
import { createAudioSession } from "./audioSession";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function setUp({ isSharedWithVideo = true } = {}) {
  const phone = createAudioDouble();
  const music = createStandInMusic();
  const session = createAudioSession({
    audio: music.listenTo(phone.audio),
    speech: phone.speech,
    sounds: { beep: "beep", silence: "silence" },
    isSharedWithVideo,
    logger: createMemoryLogger(),
  });
  const attach = () =>
    session.attachVideo({
      pause: () => phone.note("video pause"),
      resume: () => phone.note("video resume"),
    });
  return { phone, music, session, attach };
}

test("launch and video only ever mix with the music", async () => {
  const { phone, music, attach } = setUp();
  attach();
  await jest.runAllTimersAsync();
  expect(phone.calls).toEqual(["0 mode mixWithOthers"]);
  expect(music.history()).toEqual(["playing"]);
});

test("check 10: music mixing, as the exact calls on iOS", async () => {
  const { phone, music, session, attach } = setUp();
  attach();
  void session.beep();
  await jest.runAllTimersAsync();
  expect(phone.calls).toEqual([
    "0 mode mixWithOthers",
    "0 video pause",
    "100 mode duckOthers",
    "100 play beep",
    "850 pause beep",
    "1150 release beep",
    "1150 mode mixWithOthers",
    "1150 video resume",
  ]);
  expect(music.history()).toEqual(["playing", "ducked", "playing"]);
});

test("check 10: music mixing, as the exact calls on Android", async () => {
  const { phone, session, attach } = setUp({ isSharedWithVideo: false });
  attach();
  void session.beep();
  await jest.runAllTimersAsync();
  expect(phone.calls).toEqual([
    "0 mode duckOthers",
    "0 play beep",
    "750 pause beep",
    "1050 release beep",
  ]);
});

test("Android sets the audio mode once, since each change turns the speakerphone on", async () => {
  const { phone, session } = setUp({ isSharedWithVideo: false });
  await jest.advanceTimersByTimeAsync(500);
  void session.beep();
  void session.beep();
  await jest.runAllTimersAsync();
  expect(phone.calls.filter((call) => call.includes("mode"))).toEqual([
    "500 mode duckOthers",
  ]);
});

test.each([
  ["iOS", true, "1150 video allowed"],
  ["Android", false, "0 video allowed"],
])(
  "on %s, a video player that is requested during a beep waits only if it would end the ducking",
  async (_platform, isSharedWithVideo, expectedCall) => {
    const { phone, session } = setUp({ isSharedWithVideo });
    void session.beep();
    void session
      .waitUntilVideoAllowed()
      .then(() => phone.note("video allowed"));
    await jest.runAllTimersAsync();
    expect(phone.calls).toContain(expectedCall);
  },
);

test("the music comes back when the end of a sound is never reported", async () => {
  const { phone, music, session } = setUp();
  phone.faults.neverFinishes = true;
  void session.beep();
  void session.speak("Curl", "en");
  await jest.runAllTimersAsync();
  expect(music.history()).toEqual([
    "playing",
    "ducked",
    "playing",
    "ducked",
    "playing",
  ]);
});

test("a beep refused during a call restores everything, and the next one plays", async () => {
  const { phone, music, session, attach } = setUp();
  attach();
  phone.faults.refusesToPlay = true;
  const refused = session.beep();
  await jest.runAllTimersAsync();
  await expect(refused).resolves.toBeUndefined();
  expect(phone.calls.slice(-2)).toEqual([
    "400 mode mixWithOthers",
    "400 video resume",
  ]);

  phone.faults.refusesToPlay = false;
  void session.beep();
  await jest.runAllTimersAsync();
  expect(music.history()).toEqual(["playing", "ducked", "playing"]);
});

test("a video that appears during a sound is held, and one that leaves is not resumed", async () => {
  const { phone, session, attach } = setUp();
  void session.beep();
  await jest.advanceTimersByTimeAsync(200);
  attach()();
  await jest.runAllTimersAsync();
  expect(phone.calls.filter((call) => call.includes("video"))).toEqual([
    "200 video pause",
  ]);
});

test("speech ducks the music for as long as it lasts", async () => {
  const { phone, music, session } = setUp({ isSharedWithVideo: false });
  void session.speak("Bizepscurl", "de");
  await jest.advanceTimersByTimeAsync(2000);
  expect(phone.calls.slice(-2)).toEqual([
    "0 loop silence",
    "250 speak de Bizepscurl",
  ]);
  expect(music.state.get()).toBe("ducked");
  await jest.runAllTimersAsync();
  expect(music.state.get()).toBe("playing");
});

test("stopping ends the current speech and drops the waiting one", async () => {
  const { phone, music, session } = setUp({ isSharedWithVideo: false });
  void session.speak("first", "en");
  await jest.advanceTimersByTimeAsync(500);
  void session.speak("second", "en");
  session.stopSpeaking();
  await jest.runAllTimersAsync();
  expect(phone.calls).toContain("500 pause silence");
  expect(phone.calls.join()).not.toContain("second");
  expect(music.history()).toEqual(["playing", "ducked", "playing"]);
});

test("of several announcements, only the latest is spoken", async () => {
  const { phone, session } = setUp();
  void session.beep();
  for (const text of ["first", "second", "third"])
    void session.speak(text, "en");
  await jest.runAllTimersAsync();
  expect(phone.calls.filter((call) => call.includes("speak"))).toEqual([
    "1500 speak en third",
  ]);
});

test("an announcement holds the video while it ducks, as the exact calls on iOS", async () => {
  const { phone, session, attach } = setUp();
  attach();
  void session.speak("Rest.", "en");
  await jest.runAllTimersAsync();
  expect(phone.calls).toEqual([
    "0 mode mixWithOthers",
    "0 video pause",
    "100 mode duckOthers",
    "100 loop silence",
    "350 speak en Rest.",
    "4350 pause silence",
    "4650 release silence",
    "4650 mode mixWithOthers",
    "4650 video resume",
  ]);
});

test("a count mixes with the music and leaves the video running", async () => {
  const { phone, music, session, attach } = setUp();
  attach();
  await jest.advanceTimersByTimeAsync(100);
  session.speakCount("7", "fr");
  await jest.runAllTimersAsync();
  expect(phone.calls).toEqual(["0 mode mixWithOthers", "100 speak fr 7"]);
  expect(music.history()).toEqual(["playing"]);
});

test("a count during an announcement is dropped, not delayed", async () => {
  const { phone, session } = setUp();
  void session.speak("Switch sides", "en");
  await jest.advanceTimersByTimeAsync(1000);
  session.speakCount("3", "en");
  await jest.runAllTimersAsync();
  expect(phone.calls.filter((call) => call.includes("speak"))).toEqual([
    "350 speak en Switch sides",
  ]);
});

test("a count does not cancel an announcement that is about to start", async () => {
  const { phone, session } = setUp();
  void session.speak("Check the reps", "en");
  session.speakCount("1", "en");
  await jest.runAllTimersAsync();
  expect(phone.calls.filter((call) => call.includes("speak"))).toEqual([
    "350 speak en Check the reps",
  ]);
});

test("a count right after an announcement is stopped is spoken", async () => {
  const { phone, session } = setUp();
  void session.speak("Floor Press", "en");
  await jest.advanceTimersByTimeAsync(1000);
  session.stopSpeaking();
  session.speakCount("1", "en");
  expect(phone.calls).toContain("1000 speak en 1");
});

test("stopped speech gives the music back even if the library reports no stop", async () => {
  const { phone, music, session } = setUp();
  phone.faults.neverFinishes = true;
  phone.speech.stop = async () => undefined;
  void session.speak("Rest.", "en");
  await jest.advanceTimersByTimeAsync(400);
  session.stopSpeaking();
  await jest.advanceTimersByTimeAsync(500);
  expect(music.history()).toEqual(["playing", "ducked", "playing"]);
});
