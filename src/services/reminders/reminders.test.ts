import { createNotificationsDouble } from "../../../dev/testing/doubles/notifications";
import { createRestAlerts } from "../restAlerts/restAlerts";
import { createReminders } from "./reminders";

const REMINDER = {
  times: [1000, 2000],
  title: "Title",
  body: "Body",
  channelName: "Reminders",
};

let phone, reminders;
beforeEach(() => {
  phone = createNotificationsDouble();
  reminders = createReminders(phone.library, () => 500);
});

function getPendingIds() {
  return phone.pending.map(({ identifier }) => identifier);
}

test("reading the permission and scheduling show no prompt", async () => {
  expect(await reminders.hasPermission()).toBe(false);
  await reminders.schedule("training", REMINDER);
  expect(phone.promptCount).toBe(0);
});

test("a request creates the channel that Android needs for its prompt", async () => {
  expect(await reminders.requestPermission("Reminders")).toBe(true);
  expect(await reminders.hasPermission()).toBe(true);
});

test("permission is requested after a prompt was dismissed in an earlier launch", async () => {
  phone.canAskAgain = false;
  expect(await reminders.requestPermission("Reminders")).toBe(true);
});

test("a refusal resolves to false", async () => {
  phone.answer = async () => false;
  expect(await reminders.requestPermission("Reminders")).toBe(false);
});

test("each future time gets a dated notification", async () => {
  await reminders.schedule("training", { ...REMINDER, times: [500, 1000] });
  expect(phone.pending).toEqual([
    {
      identifier: "training-1000",
      content: { title: "Title", body: "Body", sound: true },
      trigger: { type: "date", date: 1000, channelId: phone.channels[0] },
    },
  ]);
});

test("of two overlapping calls, the later one stays", async () => {
  await Promise.all([
    reminders.schedule("training", REMINDER),
    reminders.schedule("training", { ...REMINDER, times: [3000] }),
  ]);
  expect(getPendingIds()).toEqual(["training-3000"]);
});

test("a later launch cancels one kind, and leaves the other and the rest alert", async () => {
  phone.isGranted = true;
  await reminders.schedule("training", REMINDER);
  await reminders.schedule("unsaved", { ...REMINDER, times: [4000] });
  await createRestAlerts(phone.library, () => 0).schedule({
    ...REMINDER,
    at: 5000,
  });
  await createReminders(phone.library, () => 0).schedule("training", null);
  expect(getPendingIds()).toEqual(["unsaved-4000", "rest"]);
});
