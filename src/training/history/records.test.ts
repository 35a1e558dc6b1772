import { omitImpliedRecords } from "./records";

const BEST_SET = { kind: "max_volume", setId: "first" };

test("a rep record implies the best set that it also is", () => {
  const repRecord = { kind: "max_reps_at_weight", setId: "first" };
  expect(omitImpliedRecords([BEST_SET, repRecord])).toEqual([repRecord]);
});

test("a best set stays beside another set's rep record", () => {
  const records = [BEST_SET, { kind: "max_reps_at_weight", setId: "second" }];
  expect(omitImpliedRecords(records)).toEqual(records);
});
