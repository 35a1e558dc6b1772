import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Units } from "../../../catalog/types";
import {
  Banner,
  Button,
  Field,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
  type TextFieldProps,
} from "../../../components";
import { space } from "../../../theme";
import {
  STEP_COUNT,
  STEP_WEIGHT,
} from "../../../training/equipment/customDial";
import {
  ADD_ON_COUNTS,
  buildDialSteps,
  type DialRangeError,
  type DialRangeInput,
} from "../../../training/equipment/dialBuilder";
import { DialRuler } from "./DialRuler";
import { useDialFormat } from "./useDialFormat";

const RANGE_FIELDS = ["from", "to", "by"] as const;
const EMPTY_INPUT: DialRangeInput = {
  from: "",
  to: "",
  by: "",
  addOn: "",
  addOnCount: 1,
};

interface DialBuilderProps {
  units: Units;
  onBuild: (steps: number[]) => void;
  onClose: () => void;
}

export function DialBuilder({
  units,
  onBuild,
  onClose,
}: DialBuilderProps): ReactElement {
  const { t } = useTranslation(["dials", "settings"]);
  const { listSteps } = useDialFormat(units);
  const [input, setInput] = useState(EMPTY_INPUT);
  const [error, setError] = useState<DialRangeError | null>(null);
  const result = buildDialSteps(input, units);

  function updateInput(patch: Partial<DialRangeInput>): void {
    setInput({ ...input, ...patch });
    setError(null);
  }

  function getFieldProps(
    name: Exclude<keyof DialRangeInput, "addOnCount">,
  ): TextFieldProps {
    return {
      label: t(`builder.${name}`, { units }),
      inputMode: "decimal",
      maxLength: 6,
      value: input[name],
      onChangeText: (text) => updateInput({ [name]: text }),
    };
  }

  function formatError(code: DialRangeError): string {
    if (code === "outOfRange")
      return t("settings:outOfRange", { ...STEP_WEIGHT[units], units });
    if (code === "tooMany")
      return t("settings:dial.error.tooMany", { ...STEP_COUNT });
    return t(`builder.error.${code}`);
  }

  return (
    <Sheet
      title={t("builder.title")}
      unsaved={input !== EMPTY_INPUT}
      onClose={onClose}
      footer={
        <Button
          label={t("builder.use")}
          onPress={() =>
            typeof result === "string" ? setError(result) : onBuild(result)
          }
        />
      }
    >
      <View style={styles.range}>
        {RANGE_FIELDS.map((name) => (
          <View key={name} style={styles.rangeField}>
            <TextField {...getFieldProps(name)} />
          </View>
        ))}
      </View>
      {error && error !== "addOn" && (
        <Banner isAlert tone="danger" message={formatError(error)} />
      )}
      <TextField
        hint={t("builder.addOnHint")}
        error={error === "addOn" ? formatError(error) : null}
        {...getFieldProps("addOn")}
      />
      {input.addOn !== "" && (
        <Field label={t("builder.addOnCount")}>
          <SegmentedControl
            label={t("builder.addOnCount")}
            options={ADD_ON_COUNTS.map((value) => ({
              value,
              label: String(value),
            }))}
            value={input.addOnCount}
            onChange={(addOnCount) => updateInput({ addOnCount })}
          />
        </Field>
      )}
      {typeof result !== "string" && (
        <Field label={t("settings:dial.count", { count: result.length })}>
          <DialRuler steps={result} tone="muted" />
          <Text variant="bodySmall" tone="muted">
            {listSteps(result)}
          </Text>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  rangeField: { flex: 1 },
});
