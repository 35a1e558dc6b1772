import type { StaticScreenProps } from "@react-navigation/native";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AddCard,
  Button,
  Screen,
  useAttempt,
  useUndoToast,
} from "../../../components";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import { draftTemplateSets } from "../../../store/history/draftSets";
import { logPastWorkout } from "../../../store/history/journalThunks";
import { addDays } from "../../../training/dates";
import type { TypedSet } from "../../../training/history/pastWorkouts";
import {
  completeWhen,
  getTiming,
  type EnteredWhen,
  type When,
} from "../../../training/history/timing";
import type { Template } from "../../../training/types";
import { SetsEditor } from "./SetsEditor";
import { TemplateSheet } from "./TemplateSheet";
import { useTimingError } from "./useTimingError";
import { WhenFields } from "./WhenFields";

/** Enters a workout after the fact. Nothing is stored until Save. */
export function LogWorkout({
  route,
}: StaticScreenProps<{ day?: string }>): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const services = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const write = useWrite();
  const showUndoToast = useUndoToast();
  const today = useToday();
  const [openedAt] = useState(services.now);
  const [enteredWhen, setEnteredWhen] = useState<EnteredWhen>({
    day: route.params.day ?? addDays(today, -1),
  });
  const [template, setTemplate] = useState<Template>();
  const [sets, setSets] = useState<TypedSet[]>([]);
  const [filledSets, setFilledSets] = useState<TypedSet[]>();
  const [isPickingTemplate, setIsPickingTemplate] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const leave = useLeaveGuard(sets.length > 0);
  const when = completeWhen(enteredWhen, openedAt);
  const timing = getTiming(when);
  const timingError = useTimingError(timing);

  async function fillFromTemplate(
    chosen: Template,
    chosenWhen: When,
  ): Promise<void> {
    const { startedAt } = getTiming(chosenWhen);
    const draftedSets = await dispatch(draftTemplateSets(chosen, startedAt));
    setSets(draftedSets);
    setFilledSets(draftedSets);
    setTemplate(chosen);
    setIsPickingTemplate(false);
  }

  /** Sets that the user has not changed follow the date. */
  function changeWhen(change: Partial<When>): void {
    const changedWhen = { ...enteredWhen, ...change };
    setEnteredWhen(changedWhen);
    if (template && sets === filledSets && change.minutes === undefined)
      void attempt(
        fillFromTemplate(template, completeWhen(changedWhen, openedAt)),
      );
  }

  function deleteSet(setId: string): void {
    const index = sets.findIndex((set) => set.id === setId);
    const deletedSet = sets[index];
    if (!deletedSet) return;
    setSets(sets.toSpliced(index, 1));
    if (sets.length === 1) setTemplate(undefined);
    showUndoToast(t("setDeleted"), () => {
      setSets((current) => current.toSpliced(index, 0, deletedSet));
      setTemplate((current) => current ?? template);
    });
  }

  async function save(): Promise<void> {
    setIsSaving(true);
    const past = { id: services.newId(), template, sets, ...when };
    if (await write(logPastWorkout(past))) leave();
    else setIsSaving(false);
  }

  return (
    <Screen
      testID="log-workout"
      title={t("past.title")}
      subtitle={template?.name}
      footer={
        <Button
          label={t("common:save")}
          disabled={sets.length === 0 || timingError !== null || isSaving}
          onPress={() => void save()}
        />
      }
    >
      <WhenFields when={when} error={timingError} onChange={changeWhen} />
      {sets.length === 0 && (
        <AddCard
          icon={ListPlus}
          label={t("past.fromTemplate")}
          onPress={() => setIsPickingTemplate(true)}
        />
      )}
      <SetsEditor
        startedAt={timing.startedAt}
        sets={sets.map((set) => ({
          ...set,
          source: "manual" as const,
          note: "",
        }))}
        onAdd={(exerciseId, lift) =>
          setSets([
            ...sets,
            { ...lift, exerciseId, id: services.newId(), supersetId: null },
          ])
        }
        onEdit={({ id }, lift) =>
          setSets(
            sets.map((set) => (set.id === id ? { ...set, ...lift } : set)),
          )
        }
        onDelete={({ id }) => deleteSet(id)}
      />
      {isPickingTemplate && (
        <TemplateSheet
          onPick={(chosen) => void attempt(fillFromTemplate(chosen, when))}
          onClose={() => setIsPickingTemplate(false)}
        />
      )}
    </Screen>
  );
}
