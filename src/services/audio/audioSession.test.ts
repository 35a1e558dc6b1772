import { createStandInMusic } from "../../../dev/standIns/music";
import { createAudioDouble } from "../../../dev/testing/doubles/audio";
import { createAudioSession } from "./audioSession";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function setUp({ holdsVideo = true } = {}) {
  const phone = createAudioDouble();
  const music = createStandInMusic();
  const session = createAudioSession({
    audio: music.listenTo(phone.audio),
    speech: phone.speech,
    sounds: { beep: "beep", silence: "silence" },
    holdsVideo,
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
  const { phone, session, attach } = setUp({ holdsVideo: false });
  attach();
  void session.beep();
  await jest.runAllTimersAsync();
  expect(phone.calls).toEqual([
    "0 mode mixWithOthers",
    "0 mode duckOthers",
    "0 play beep",
    "750 pause beep",
    "1050 release beep",
    "1050 mode mixWithOthers",
  ]);
});

test.each([
  ["iOS", true, "1150 video allowed"],
  ["Android", false, "0 video allowed"],
])(
  "on %s, a video player that is requested during a beep waits only if it would end the ducking",
  async (_platform, holdsVideo, expectedCall) => {
    const { phone, session } = setUp({ holdsVideo });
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
  const { phone, music, session } = setUp({ holdsVideo: false });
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
  const { phone, music, session } = setUp({ holdsVideo: false });
  void session.speak("first", "en");
  void session.speak("second", "en");
  await jest.advanceTimersByTimeAsync(500);
  session.stopSpeaking();
  await jest.runAllTimersAsync();
  expect(phone.calls).toContain("500 pause silence");
  expect(phone.calls.join()).not.toContain("second");
  expect(music.history()).toEqual(["playing", "ducked", "playing"]);
});
