import type { StaticScreenProps } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AddCard,
  Button,
  Card,
  CountStepper,
  Group,
  Row,
  Screen,
  useAttempt,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import { draftTemplateSets } from "../../../store/progress/draftSets";
import { logPastWorkout } from "../../../store/progress/journalThunks";
import { radius, space } from "../../../theme";
import { addDays } from "../../../training/dates";
import {
  BY_HAND,
  DURATION_MIN,
  type TypedSet,
} from "../../../training/pastWorkouts";
import type { Template } from "../../../training/types";
import { DateSheet } from "./DateSheet";
import { SetsEditor } from "./SetsEditor";
import { StartHourRow } from "./StartHourRow";
import { TemplateSheet } from "./TemplateSheet";

/** Enters a workout after the fact. Nothing is stored until Save. */
export function LogWorkout({
  route,
}: StaticScreenProps<{ day?: string }>): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const format = useFormat();
  const services = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const write = useWrite();
  const yesterday = addDays(useToday(), -1);
  const [when, setWhen] = useState({
    day: route.params.day ?? yesterday,
    hour: 18,
    minutes: 45,
  });
  const [template, setTemplate] = useState<Template>();
  const [sets, setSets] = useState<TypedSet[]>([]);
  const [sheet, setSheet] = useState<"date" | "template" | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const leave = useLeaveGuard(sets.length > 0);

  async function fillFrom(chosen: Template): Promise<void> {
    setSets(await dispatch(draftTemplateSets(chosen)));
    setTemplate(chosen);
    setSheet(null);
  }

  function deleteSet(setId: string): void {
    const remainingSets = sets.filter((set) => set.id !== setId);
    setSets(remainingSets);
    if (remainingSets.length === 0) setTemplate(undefined);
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
          disabled={sets.length === 0 || isSaving}
          onPress={() => void save()}
        />
      }
    >
      <Group>
        <Row
          icon={CalendarDays}
          label={t("date")}
          value={format.day(when.day, "full")}
          onPress={() => setSheet("date")}
        />
        <StartHourRow
          value={when.hour}
          onChange={(hour) => setWhen({ ...when, hour })}
        />
      </Group>
      <Card style={styles.duration}>
        <CountStepper
          label={t("past.minutes")}
          range={DURATION_MIN}
          value={when.minutes}
          onChange={(minutes) => setWhen({ ...when, minutes })}
        />
      </Card>
      {sets.length === 0 && (
        <AddCard
          icon={ListPlus}
          label={t("past.fromTemplate")}
          onPress={() => setSheet("template")}
        />
      )}
      <SetsEditor
        sets={sets.map((set) => ({ ...set, ...BY_HAND }))}
        onAdd={(exerciseId, lift) =>
          setSets([...sets, { ...lift, exerciseId, id: services.newId() }])
        }
        onEdit={({ id }, lift) =>
          setSets(
            sets.map((set) => (set.id === id ? { ...set, ...lift } : set)),
          )
        }
        onDelete={({ id }) => deleteSet(id)}
      />
      {sheet === "date" && (
        <DateSheet
          day={when.day}
          onPick={(day) => setWhen({ ...when, day })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "template" && (
        <TemplateSheet
          onPick={(chosen) => void attempt(fillFrom(chosen))}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  duration: { paddingVertical: space.sm, borderRadius: radius.tray },
});
