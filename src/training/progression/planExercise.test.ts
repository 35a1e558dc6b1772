import { getExercise } from "../../../dev/testing/catalogFixture";
import {
  createSession,
  printSets,
  TEST_LIFTER,
} from "../../../dev/testing/trainerFixture";
import { DAY } from "../dates";
import { toKg } from "../equipment/weights";
import { estimateOneRepMax } from "../history/totals";
import { createTemplateItem } from "../templates/templates";
import { planExercise } from "./planExercise";

const PRESS = getExercise("bench-press");
const RANGE = { metric: "reps", min: 8, max: 12 };
const HOLD = { metric: "duration", min: 30, max: 30 };

function plan({
  exercise = PRESS,
  range = RANGE,
  item = createTemplateItem(exercise.id, 3, range),
  history = [],
  lifter = {},
  isEasyDay = false,
}) {
  const { sets, reasonCode } = planExercise(item, {
    exercise,
    sessions: history.map((entry) =>
      typeof entry === "string" ? createSession(entry) : entry,
    ),
    lifter: { ...TEST_LIFTER, ...lifter },
    isEasyDay,
  });
  return `${printSets(sets)} ${reasonCode}`;
}

/** A session in which the trainer asked for `targetReps` of `range` at `plannedLb`. */
function createPlannedSession(
  sets,
  { targetReps, plannedLb = 20, range = RANGE, reasonCode = "add_reps" },
) {
  const session = createSession(sets, { reasonCode });
  const planned = {
    range,
    target: { metric: "reps", reps: targetReps },
    weightKg: toKg(plannedLb, "lb"),
  };
  return { ...session, sets: session.sets.map((set) => ({ ...set, planned })) };
}

/** Each entry is [kind, reps, pounds or null]. */
function createItem(weightMode, entries) {
  const sets = entries.map(([kind, reps, weightLb]) => ({
    kind,
    range: { metric: "reps", min: reps, max: reps },
    weightKg: weightLb === null ? null : toKg(weightLb, "lb"),
  }));
  return { ...createTemplateItem(PRESS.id), sets, weightMode };
}

describe("a first weight", () => {
  test("comes from the level", () => {
    expect(plan({ lifter: { experience: "intermediate" } })).toBe(
      "10x25 10x25 10x25 first_time",
    );
  });

  test("of other equipment is a whole number of plates", () => {
    const exercise = { ...PRESS, loadType: "external", startWeightKg: 10 };
    expect(plan({ exercise })).toBe("10x20 10x20 10x20 first_time");
  });

  test("comes from a related lift", () => {
    const knownLift = {
      exercise: getExercise("goblet-squat"),
      oneRepMaxKg: estimateOneRepMax({ reps: 10, weightKg: toKg(40, "lb") }),
      wasEasy: false,
    };
    expect(
      plan({
        exercise: getExercise("front-squat"),
        lifter: { knownLifts: [knownLift] },
      }),
    ).toBe("10x20 10x20 10x20 from_related");
  });

  test("below the dial becomes its first step with fewer reps", () => {
    expect(plan({ range: 10, lifter: { dial: [toKg(20, "lb")] } })).toBe(
      "6x20 6x20 6x20 heavy_start",
    );
  });

  test("that the lifter corrected is not kept as a pyramid", () => {
    const session = createPlannedSession("10x20 10x30 10x30", {
      targetReps: 10,
      reasonCode: "first_time",
    });
    expect(plan({ history: [session] })).toBe("11x30 11x30 11x30 add_reps");
  });

  test("that stayed easy rises by about 30% in the second workout", () => {
    const session = createSession("10x20@6 10x25@6 10x30@6", {
      reasonCode: "first_time",
    });
    expect(plan({ history: [session] })).toBe(
      "10x40 10x40 10x40 finding_weight",
    );
  });
});

describe("within the range", () => {
  test("equal sets each gain a rep", () => {
    expect(plan({ history: ["10x20 10x20 10x20"] })).toBe(
      "11x20 11x20 11x20 add_reps",
    );
  });

  test("falling reps keep their shape, and the last set gains a rep", () => {
    expect(plan({ history: ["12x20 10x20 8x20"] })).toBe(
      "12x20 10x20 9x20 add_reps",
    );
  });

  test("a pyramid keeps its weights", () => {
    expect(plan({ history: ["12x20 10x25 8x30"] })).toBe(
      "12x20 10x25 9x30 add_reps",
    );
  });

  test("an additional set expects the usual drop", () => {
    expect(plan({ history: ["12x20 10x20@9.5"] })).toBe(
      "12x20 10x20 8x20 felt_hard",
    );
  });

  test("Easy adds two reps", () => {
    expect(plan({ history: ["8x20 8x20 8x20@6"] })).toBe(
      "10x20 10x20 10x20 felt_easy",
    );
  });

  test("Easy adds them to every set, not only the one that lags", () => {
    expect(plan({ history: ["9x20 8x20 7x20@6"] })).toBe(
      "11x20 10x20 9x20 felt_easy",
    );
  });

  test("one set of three earns nothing", () => {
    expect(plan({ history: ["12x20"] })).toBe("12x20 12x20 12x20 hold");
  });
});

describe("at the top of the range", () => {
  test("the weight rises one step", () => {
    expect(plan({ history: ["12x20 12x20 12x20"] })).toBe(
      "9x22.5 9x22.5 9x22.5 step_up",
    );
  });

  test("Easy earns the step two reps early", () => {
    expect(plan({ history: ["10x20 10x20 10x20@6"] })).toBe(
      "9x22.5 9x22.5 9x22.5 step_up",
    );
  });

  test("Hard holds", () => {
    expect(plan({ history: ["12x20 12x20 12x20@9.5"] })).toBe(
      "12x20 12x20 12x20 felt_hard",
    );
  });

  test("a large step waits for more reps", () => {
    expect(plan({ history: ["12x5 12x5 12x5"] })).toBe(
      "13x5 13x5 13x5 reps_before_jump",
    );
  });

  test("a large step costs reps", () => {
    expect(plan({ history: ["15x5 15x5 15x5"] })).toBe(
      "6x7.5 6x7.5 6x7.5 big_step_up",
    );
  });

  test("reps stop rising at the top of the dial", () => {
    expect(plan({ history: ["18x52.5 18x52.5 18x52.5"] })).toBe(
      "18x52.5 18x52.5 18x52.5 at_top",
    );
  });
});

describe("after setbacks", () => {
  const missedSession = createPlannedSession("10x20 10x20 10x20", {
    targetReps: 11,
  });

  test("three failed attempts lower the weight", () => {
    expect(
      plan({ history: ["0x20 0x20 0x20", "12x17.5 12x17.5 12x17.5"] }),
    ).toBe("8x15 8x15 8x15 too_heavy");
  });

  test("failed attempts after one full set earn no step", () => {
    expect(plan({ history: ["12x20 0x20 0x20"] })).toBe(
      "12x20 12x20 12x20 hold",
    );
  });

  test("a failed attempt at a heavier weight does not hold the working weight", () => {
    expect(plan({ history: ["10x20 10x20 0x30"] })).toBe(
      "11x20 11x20 11x20 add_reps",
    );
  });

  test("the lightest step builds up from the reps done", () => {
    expect(plan({ history: ["3x5 3x5 3x5"] })).toBe("4x5 4x5 4x5 at_bottom");
  });

  test("two stalled workouts change nothing", () => {
    expect(plan({ history: [missedSession, missedSession] })).toBe(
      "11x20 11x20 11x20 add_reps",
    );
  });

  test("a hard first workout does not count toward a stall", () => {
    const hardSets = "10x20 10x20 10x20@9.5";
    const firstSession = createSession(hardSets, { reasonCode: "first_time" });
    expect(plan({ history: [hardSets, hardSets, firstSession] })).toBe(
      "10x20 10x20 10x20 felt_hard",
    );
  });

  test("a stall without a lighter step takes two reps off ten", () => {
    const history = Array(3).fill("10x0 10x0 10x0@9.5");
    expect(plan({ exercise: getExercise("push-up"), history })).toBe(
      "8x0 8x0 8x0 step_back",
    );
  });

  test("three stalled workouts bring a lighter one", () => {
    expect(plan({ history: Array(3).fill(missedSession) })).toBe(
      "10x17.5 10x17.5 10x17.5 step_back",
    );
  });
});

describe("after a break", () => {
  test.each([
    [28, "11x40 11x40 11x40 add_reps"],
    [29, "8x40 8x40 8x40 after_break"],
    [85, "10x35 10x35 10x35 after_break"],
    [366, "10x30 10x30 10x30 after_break"],
  ])("of %i days the plan is %s", (daysAgo, expected) => {
    expect(
      plan({ history: [createSession("10x40 10x40 10x40", { daysAgo })] }),
    ).toBe(expected);
  });

  test("from one exercise only, nothing is lost", () => {
    const recentStartTimes = [TEST_LIFTER.now - 20 * DAY];
    const history = [createSession("10x20 10x20 10x20", { daysAgo: 40 })];
    expect(plan({ history, lifter: { recentStartTimes } })).toBe(
      "11x20 11x20 11x20 add_reps",
    );
  });
});

describe("an easy day", () => {
  test("asks for less than last time", () => {
    expect(plan({ history: ["12x20 12x20 12x20"], isEasyDay: true })).toBe(
      "11x17.5 11x17.5 11x17.5 easy_day",
    );
  });

  test("is ignored by the next plan", () => {
    const easySession = createSession("8x15 8x15 8x15", {
      reasonCode: "easy_day",
    });
    expect(plan({ history: [easySession, "10x20 10x20 10x20"] })).toBe(
      "11x20 11x20 11x20 add_reps",
    );
  });
});

describe("other circumstances", () => {
  test("an added set that takes the whole increase is not called an added rep", () => {
    const history = ["8x20 8x20 8x20", "10x20 9x20 8x20", "10x20 8x20 6x20"];
    expect(
      plan({ item: createTemplateItem(PRESS.id, 4, RANGE), history }),
    ).toBe("8x20 8x20 8x20 8x20 new_rep_target");
  });

  test("another range gets an equivalent weight", () => {
    const session = createPlannedSession("12x20 12x20 12x20", {
      targetReps: 12,
    });
    expect(plan({ history: [session], range: 5 })).toBe(
      "6x25 6x25 6x25 new_rep_target",
    );
  });

  test("a lower range takes the step that keeps the reps inside it", () => {
    const session = createPlannedSession("12x22.5 12x22.5 12x22.5@6", {
      targetReps: 12,
    });
    const range = { metric: "reps", min: 6, max: 8 };
    expect(plan({ history: [session], range })).toBe(
      "8x25 8x25 8x25 new_rep_target",
    );
  });

  test("a higher range takes the step that brings the reps inside it", () => {
    const session = createPlannedSession("6x50 6x50 6x50", {
      targetReps: 6,
      plannedLb: 50,
      range: { metric: "reps", min: 6, max: 8 },
    });
    expect(plan({ history: [session] })).toBe(
      "11x45 11x45 11x45 new_rep_target",
    );
  });

  test("a lower range raises a light weight by at most two steps", () => {
    const session = createPlannedSession("15x15 15x15 15x15", {
      targetReps: 15,
    });
    const range = { metric: "reps", min: 6, max: 8 };
    expect(
      plan({ exercise: getExercise("front-squat"), history: [session], range }),
    ).toBe("8x20 8x20 8x20 new_rep_target");
  });

  test("a weight off the dial moves to the nearest step", () => {
    expect(plan({ history: ["10x26 10x26 10x26"] })).toBe(
      "11x25 11x25 11x25 nearest_step",
    );
  });
});

describe("on a coarse dial", () => {
  const lifter = { dial: [5, 10, 15, 20, 25].map((lb) => toKg(lb, "lb")) };
  const createRange = (reps) => ({ metric: "reps", min: reps, max: reps });

  test.each([
    ["17x5 17x5 17x5@6", "18x5 18x5 18x5 felt_easy"],
    ["18x5 18x5 18x5", "18x5 18x5 18x5 easy_before_jump"],
    ["18x5 18x5 18x5@6", "8x10 8x10 8x10 big_step_up"],
    ["25x5 25x5 25x5", "8x10 8x10 8x10 big_step_up"],
  ])("a step that doubles the weight: %s leads to %s", (sets, expected) => {
    const exercise = getExercise("lateral-raise");
    const history = [
      createPlannedSession(sets, {
        targetReps: 17,
        plannedLb: 5,
        range: createRange(12),
      }),
    ];
    expect(plan({ exercise, range: 12, history, lifter })).toBe(expected);
  });

  test("a higher target does not undo a large step", () => {
    const history = [
      createPlannedSession("6x20 6x20 6x20", {
        targetReps: 6,
        range: createRange(8),
      }),
    ];
    expect(plan({ range: 10, history, lifter })).toBe(
      "7x20 7x20 7x20 add_reps",
    );
  });

  test("a lower target takes no large step after Hard", () => {
    const history = [
      createPlannedSession("14x20 14x20 14x20@9.5", {
        targetReps: 14,
        range: createRange(10),
      }),
    ];
    expect(plan({ range: 8, history, lifter })).toBe(
      "14x20 14x20 14x20 felt_hard",
    );
  });
});

describe("other loads and metrics", () => {
  test("a lower range does not lower a bodyweight target", () => {
    const session = createPlannedSession("17x0 17x0 17x0", {
      targetReps: 17,
      plannedLb: 0,
    });
    expect(
      plan({ exercise: getExercise("push-up"), range: 8, history: [session] }),
    ).toBe("17x0 17x0 17x0 at_top");
  });

  test("a hold gains five seconds", () => {
    expect(
      plan({
        exercise: getExercise("plank"),
        range: HOLD,
        history: ["32sx0 31sx0 30sx0"],
      }),
    ).toBe("35sx0 35sx0 35sx0 add_time");
  });

  test("a bodyweight exercise gains reps, never weight", () => {
    expect(
      plan({ exercise: getExercise("push-up"), history: ["12x0 12x0 12x0"] }),
    ).toBe("13x0 13x0 13x0 add_reps");
  });

  test("assistance decreases", () => {
    const exercise = { ...getExercise("pull-up"), loadType: "assisted" };
    expect(plan({ exercise, history: ["12x40 12x40 12x40"] })).toBe(
      "12x35 12x35 12x35 less_assistance",
    );
  });

  test("assistance returns after failed attempts without any", () => {
    const exercise = { ...getExercise("pull-up"), loadType: "assisted" };
    expect(plan({ exercise, history: ["0x0 0x0 0x0"] })).toBe(
      "5x10 5x10 5x10 more_assistance",
    );
  });

  test("a first target of more reps gets more assistance", () => {
    const exercise = {
      ...getExercise("pull-up"),
      loadType: "assisted",
      startWeightKg: toKg(50, "lb"),
      startTarget: 10,
    };
    expect([5, 15].map((range) => plan({ exercise, range }))).toEqual([
      "5x45 5x45 5x45 first_time",
      "15x55 15x55 15x55 first_time",
    ]);
  });

  test("other equipment keeps weights that are no whole plate apart", () => {
    const exercise = { ...PRESS, loadType: "external" };
    expect(plan({ exercise, history: ["10x42 10x42 8x45"] })).toBe(
      "11x42 11x42 8x45 add_reps",
    );
  });

  test.each([100, 150])(
    "a target stays within the entry limit after %i reps",
    (reps) => {
      const exercise = getExercise("push-up");
      const item = createTemplateItem(exercise.id, 1, 100);
      const session = createPlannedSession(`${reps}x0`, {
        targetReps: 100,
        plannedLb: 0,
        range: item.sets[0].range,
      });
      expect(plan({ exercise, item, history: [session] })).toBe("100x0 at_top");
    },
  );

  test("a repeated stretch is still a stretch", () => {
    const exercise = getExercise("hamstring-stretch");
    const item = createTemplateItem(exercise.id, 1, HOLD, 0);
    expect(plan({ exercise, item })).toBe("30sx0 mobility");
  });

  test("other equipment rises by plates, past the dial", () => {
    const exercise = { ...PRESS, loadType: "external" };
    expect(plan({ exercise, history: ["12x135 12x135 12x135"] })).toBe(
      "12x140 12x140 12x140 step_up",
    );
  });

  test("a stretch does not progress", () => {
    expect(
      plan({
        exercise: getExercise("hamstring-stretch"),
        range: HOLD,
        history: ["30sx0 30sx0 30sx0"],
      }),
    ).toBe("30sx0 30sx0 30sx0 mobility");
  });
});

describe("a template's weights", () => {
  const PYRAMID = [
    ["working", 12, 20],
    ["working", 10, 25],
    ["working", 8, 30],
  ];
  const history = ["8x45 8x45 8x45"];

  test("apply every time if they are fixed", () => {
    expect(plan({ item: createItem("fixed", PYRAMID), history })).toBe(
      "12x20 10x25 8x30 custom_weight",
    );
  });

  test("give only the shape if they are relative", () => {
    expect(plan({ item: createItem("relative", PYRAMID), history })).toBe(
      "14x30 9x40 9x45 new_rep_target",
    );
  });

  test("default to lighter warm-up and drop sets", () => {
    const item = createItem("relative", [
      ["warmup", 8, null],
      ["working", 10, null],
      ["drop", 10, null],
    ]);
    expect(plan({ item, history: ["10x40"] })).toBe(
      "8x22.5 11x40 10x30 add_reps",
    );
  });
});
