import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AddCard,
  Button,
  CountStepper,
  Field,
  Screen,
  TextField,
} from "../../../components";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useServices } from "../../../hooks/useServices";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectRotation } from "../../../store/programs/selectors";
import { saveRotation } from "../../../store/programs/thunks";
import { space } from "../../../theme";
import { MAX_NAME_LENGTH } from "../../../training/profile/customExercises";
import { ROTATION_DAYS_PER_WEEK } from "../../../training/programs/rotation";
import type { Rotation } from "../../../training/programs/types";
import { normalizeName } from "../../../utils/text";
import { RotationOrder } from "./RotationOrder";
import { RotationWorkoutsSheet } from "./RotationWorkoutsSheet";

const DEFAULT_DAYS_PER_WEEK = 3;

export function RotationEditor({
  route,
}: StaticScreenProps<{ rotationId?: string } | undefined>): ReactElement {
  const { t } = useTranslation([
    "programList",
    "programs",
    "library",
    "common",
  ]);
  const navigation = useNavigation();
  const services = useServices();
  const write = useWrite();
  const saved = useAppSelector((state) =>
    selectRotation(state, route.params?.rotationId),
  );
  const [initial] = useState(
    (): Rotation =>
      saved ?? {
        id: services.newId(),
        name: t("defaultName"),
        daysPerWeek: DEFAULT_DAYS_PER_WEEK,
        templateIds: [],
      },
  );
  const [rotation, setRotation] = useState(initial);
  const [isPicking, setIsPicking] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const leave = useLeaveGuard(
    JSON.stringify(rotation) !== JSON.stringify(initial),
  );
  const name = normalizeName(rotation.name);
  const isEmpty = rotation.templateIds.length === 0;

  function updateRotation(patch: Partial<Rotation>): void {
    setRotation((current) => ({ ...current, ...patch }));
  }

  async function submitForm(): Promise<void> {
    setShowsErrors(true);
    if (!name || isEmpty) return;
    if (!(await write(saveRotation({ ...rotation, name })))) return;
    leave();
    if (!saved) navigation.navigate("Program", { programId: rotation.id });
  }

  return (
    <Screen
      title={t(saved ? "editRotation" : "newRotation")}
      subtitle={t("aboutRotations")}
      footer={
        <Button label={t("common:save")} onPress={() => void submitForm()} />
      }
    >
      <TextField
        label={t("library:name")}
        value={rotation.name}
        selectTextOnFocus
        maxLength={Math.max(MAX_NAME_LENGTH, initial.name.length)}
        error={showsErrors && !name ? t("library:nameError.missing") : null}
        onChangeText={(text) => updateRotation({ name: text })}
      />
      <Field
        label={t("programs:workouts")}
        error={showsErrors && isEmpty ? t("noWorkouts") : null}
      >
        <View style={styles.workouts}>
          <RotationOrder
            templateIds={rotation.templateIds}
            onChange={(templateIds) => updateRotation({ templateIds })}
          />
          <AddCard
            label={t("addWorkouts")}
            onPress={() => setIsPicking(true)}
          />
        </View>
      </Field>
      <CountStepper
        label={t("daysPerWeekLabel")}
        range={ROTATION_DAYS_PER_WEEK}
        value={rotation.daysPerWeek}
        onChange={(daysPerWeek) => updateRotation({ daysPerWeek })}
      />
      {isPicking && (
        <RotationWorkoutsSheet
          templateIds={rotation.templateIds}
          onChange={(templateIds) => updateRotation({ templateIds })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ workouts: { gap: space.sm } });
