import { createNotificationsDouble } from "../../../dev/testing/doubles/notifications";
import { createRestAlerts } from "./restAlerts";

const ALERT = {
  at: 60_000,
  title: "Rest is over",
  body: "Curl",
  channelName: "Rest timer",
};

let phone, now, alerts;
beforeEach(() => {
  phone = createNotificationsDouble();
  now = 0;
  alerts = createRestAlerts(phone.library, () => now);
});

test("permission is asked at the first rest, not at launch", async () => {
  await alerts.cancel();
  expect(phone.promptCount).toBe(0);
  await alerts.schedule(ALERT);
  expect(phone.promptCount).toBe(1);
  expect(phone.pending).toEqual([
    {
      identifier: "rest",
      content: { title: "Rest is over", body: "Curl", sound: true },
      trigger: { type: "date", date: 60_000, channelId: phone.channels[0] },
    },
  ]);
});

test("a new alert replaces the old, and a later launch can cancel it", async () => {
  await Promise.all([
    alerts.schedule(ALERT),
    alerts.schedule({ ...ALERT, at: 75_000 }),
  ]);
  expect(phone.pending.map(({ trigger }) => trigger.date)).toEqual([75_000]);
  await createRestAlerts(phone.library, () => now).cancel();
  expect(phone.pending).toEqual([]);
});

test("a refusal is no error, and is not asked about at every rest", async () => {
  phone.answer = async () => false;
  await alerts.schedule(ALERT);
  await alerts.schedule(ALERT);
  expect(phone).toMatchObject({ promptCount: 1, pending: [] });
});

test("permission is requested after a prompt was dismissed in an earlier launch", async () => {
  phone.canAskAgain = false;
  await alerts.schedule(ALERT);
  expect(phone.pending).toHaveLength(1);
});

test("a rest skipped while the prompt is open leaves no alert", async () => {
  let cancelling;
  phone.answer = async () => {
    cancelling = alerts.cancel();
    return true;
  };
  await alerts.schedule(ALERT);
  await cancelling;
  expect(phone.pending).toEqual([]);
});

test("a rest that runs out while the prompt is open leaves no alert", async () => {
  phone.answer = async () => {
    now = ALERT.at;
    return true;
  };
  await alerts.schedule(ALERT);
  expect(phone.pending).toEqual([]);
});

test("in the foreground the notification is silent and unseen", async () => {
  expect(await phone.handler.handleNotification()).toMatchObject({
    shouldPlaySound: false,
    shouldShowBanner: false,
    shouldShowList: false,
  });
});
