import Ruler from "lucide-react-native/icons/ruler";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getStandardSteps } from "../../../catalog/dials";
import type { DumbbellModel, Units } from "../../../catalog/types";
import {
  Button,
  Chip,
  ChipRow,
  FooterTray,
  SectionHeading,
  Sheet,
  Text,
  TextField,
  useAttempt,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useModelName } from "../../../hooks/useModelName";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectModelSteps } from "../../../store/profile/selectors";
import { saveCustomDial } from "../../../store/profile/thunks";
import { space } from "../../../theme";
import {
  addTypedSteps,
  areSameSteps,
  STEP_COUNT,
  STEP_WEIGHT,
  type StepErrorCode,
} from "../../../training/equipment/customDial";
import { DialBuilder } from "./DialBuilder";
import { DialRuler } from "./DialRuler";

interface DialEditorProps {
  model: DumbbellModel;
  units: Units;
  onClose: () => void;
}

export function DialEditor({
  model,
  units,
  onClose,
}: DialEditorProps): ReactElement {
  const { t } = useTranslation(["settings", "common", "dials"]);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const modelName = useModelName(model);
  const standard = getStandardSteps(model, units);
  const saved = useAppSelector((state) =>
    selectModelSteps(state, model, units),
  );
  const [steps, setSteps] = useState(saved);
  const [isBuilding, setIsBuilding] = useState(false);
  const [typed, setTyped] = useState("");
  const [errorCode, setErrorCode] = useState<StepErrorCode | "tooFew" | null>(
    null,
  );

  function updateForm(nextSteps: number[], nextTyped = typed): void {
    setSteps(nextSteps);
    setTyped(nextTyped);
    setErrorCode(null);
  }

  function addSteps(): void {
    const result = addTypedSteps(steps, typed, units);
    if (typeof result === "string") setErrorCode(result);
    else updateForm(result, "");
  }

  async function saveSteps(): Promise<void> {
    // A weight that is still in the field is meant to be on the dial too.
    const result = addTypedSteps(steps, typed, units);
    if (typeof result === "string") return setErrorCode(result);
    if (result.length < STEP_COUNT.min) return setErrorCode("tooFew");
    if (await attempt(dispatch(saveCustomDial(model, units, result))))
      onClose();
  }

  const error =
    errorCode === "outOfRange"
      ? t("outOfRange", { ...STEP_WEIGHT[units], units })
      : errorCode && t(`dial.error.${errorCode}`, { ...STEP_COUNT });

  return (
    <Sheet
      title={t("dial.label")}
      subtitle={modelName}
      unsaved={typed !== "" || !areSameSteps(steps, saved)}
      onClose={onClose}
      footer={
        <FooterTray
          secondary={{
            label: t("dial.reset"),
            disabled: areSameSteps(steps, standard),
            onPress: () => updateForm(standard, ""),
          }}
          primary={{ label: t("common:save"), onPress: () => void saveSteps() }}
        />
      }
    >
      <Text variant="bodySmall" tone="muted">
        {t("dial.explanation")}
      </Text>
      <TextField
        label={t("dial.add", { units })}
        error={error}
        inputMode="decimal"
        maxLength={500}
        blurOnSubmit={false}
        value={typed}
        onChangeText={(text) => updateForm(steps, text)}
        onSubmitEditing={addSteps}
        trailing={
          <Button
            label={t("common:add")}
            variant="outlined"
            size="medium"
            disabled={typed === ""}
            onPress={addSteps}
          />
        }
      />
      <View>
        <SectionHeading title={t("dial.count", { count: steps.length })}>
          <Button
            label={t("dial.clear")}
            variant="plain"
            size="small"
            disabled={steps.length === 0}
            style={styles.clearButton}
            onPress={() => updateForm([])}
          />
        </SectionHeading>
        <ChipRow wrap>
          {steps.map((step) => (
            <Chip
              key={step}
              role="button"
              trailingIcon={X}
              label={format.number(step, 2)}
              aria-label={t("dial.remove", {
                weight: `${format.number(step, 2)} ${units}`,
              })}
              onPress={() =>
                updateForm(steps.filter((other) => other !== step))
              }
            />
          ))}
        </ChipRow>
      </View>
      <DialRuler steps={steps} tone="muted" />
      <Button
        label={t("dials:builder.title")}
        icon={Ruler}
        variant="outlined"
        size="medium"
        onPress={() => setIsBuilding(true)}
      />
      {isBuilding && (
        <DialBuilder
          units={units}
          onBuild={(builtSteps) => {
            setIsBuilding(false);
            updateForm(builtSteps);
          }}
          onClose={() => setIsBuilding(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Offsets the button's padding, so that its label ends at the gutter.
  clearButton: { marginRight: -space.lg },
});
