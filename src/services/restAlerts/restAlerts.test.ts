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
  phone.isGranted = true;
  now = 0;
  alerts = createRestAlerts(phone.library, () => now);
});

test("the alert is time-sensitive and due at the end of the rest", async () => {
  await alerts.schedule(ALERT);
  expect(phone.pending).toEqual([
    {
      identifier: "rest",
      content: {
        title: "Rest is over",
        body: "Curl",
        sound: true,
        interruptionLevel: "timeSensitive",
      },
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

test("without permission, a rest neither prompts nor schedules", async () => {
  phone.isGranted = false;
  await alerts.schedule(ALERT);
  expect(phone).toMatchObject({ promptCount: 0, pending: [] });
});

test("a rest skipped while its alert is being scheduled leaves no alert", async () => {
  await Promise.all([alerts.schedule(ALERT), alerts.cancel()]);
  expect(phone.pending).toEqual([]);
});

test("a rest that has run out leaves no alert", async () => {
  now = ALERT.at;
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
