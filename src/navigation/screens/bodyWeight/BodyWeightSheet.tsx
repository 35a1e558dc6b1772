import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  DatePicker,
  FooterTray,
  Group,
  Row,
  Sheet,
  TextField,
  useAttempt,
  useToast,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useBodyWeightsQuery } from "../../../store/history/progressReads";
import { useAppDispatch } from "../../../store/hooks";
import {
  deleteBodyWeight,
  saveBodyWeight,
} from "../../../store/profile/bodyWeight";
import type { BodyWeightEntry } from "../../../training/profile/bodyWeight";
import { useBodyWeightField } from "../settings/useBodyWeightField";

interface BodyWeightSheetProps {
  /** The entry to correct or delete. Without one, the sheet adds an entry. */
  entry?: BodyWeightEntry;
  onClose: () => void;
}

export function BodyWeightSheet({
  entry,
  onClose,
}: BodyWeightSheetProps): ReactElement {
  const { t } = useTranslation(["bodyWeight", "common"]);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const today = useToday();
  const [day, setDay] = useState(entry?.day ?? today);
  const [isPickingDay, setIsPickingDay] = useState(false);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const [sameDayEntry] =
    useBodyWeightsQuery({ from: day, to: day }).currentData ?? [];
  const savedKg = entry?.weightKg ?? null;
  const { field, reading, submit } = useBodyWeightField(savedKg, saveEntry);

  async function saveEntry(weightKg: number | null): Promise<void> {
    if (weightKg === null) setWasSubmittedEmpty(true);
    else if (await attempt(dispatch(saveBodyWeight({ day, weightKg }))))
      onClose();
  }

  async function deleteEntry(deleted: BodyWeightEntry): Promise<void> {
    if (!(await attempt(dispatch(deleteBodyWeight(deleted.day))))) return;
    onClose();
    toast(t("deleted"), {
      onUndo: () => void attempt(dispatch(saveBodyWeight(deleted))),
    });
  }

  const saveAction = { label: t("common:save"), onPress: submit };
  return (
    <>
      <Sheet
        title={entry ? format.day(entry.day, "long") : t("add")}
        unsaved={reading !== savedKg}
        onClose={onClose}
        footer={
          entry ? (
            <FooterTray
              secondary={{
                label: t("common:delete"),
                variant: "dangerPlain",
                onPress: () => void deleteEntry(entry),
              }}
              primary={saveAction}
            />
          ) : (
            <Button {...saveAction} />
          )
        }
      >
        <TextField
          autoFocus
          onSubmitEditing={submit}
          {...field}
          hint={undefined}
          error={
            wasSubmittedEmpty && reading === null ? t("required") : field.error
          }
        />
        {!entry && (
          <Group>
            <Row
              label={t("date")}
              value={format.day(day)}
              hint={
                sameDayEntry &&
                t("replaces", { weight: format.weight(sameDayEntry.weightKg) })
              }
              onPress={() => setIsPickingDay(true)}
            />
          </Group>
        )}
      </Sheet>
      {isPickingDay && (
        <DatePicker
          title={t("date")}
          maxDay={today}
          value={day}
          onPick={setDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </>
  );
}
