import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Group,
  Screen,
  SwitchRow,
  useToast,
} from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectDueDay } from "../../../store/programs/selectors";
import type { RoutineOffer } from "../../../store/routines/selectors";
import { saveRoutines } from "../../../store/routines/thunks";
import { getUsualDaysPerWeek } from "../../../training/routines/findRoutines";
import { toggleElement } from "../../../utils/collections";
import { ReadFailure } from "../progress/ReadFailure";
import { RoutineCard } from "./RoutineCard";
import { useRoutineOffers } from "./useRoutineOffers";

export function Routines(): ReactElement {
  const read = useRoutineOffers();
  // The first result stays, since saving removes the offers before the screen closes.
  const [offers, setOffers] = useState(read.offers);
  if (!offers && read.offers) setOffers(read.offers);
  return offers ? (
    <RoutinesForm offers={offers} />
  ) : (
    <Screen>
      <ReadFailure of={read} />
    </Screen>
  );
}

function RoutinesForm({ offers }: { offers: RoutineOffer[] }): ReactElement {
  const { t } = useTranslation(["routines", "customWorkouts"]);
  const navigation = useNavigation();
  const write = useWrite();
  const toast = useToast();
  const hasProgram = useAppSelector((state) => selectDueDay(state) !== null);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const [startsRotation, setStartsRotation] = useState(false);
  const selectedOffers = offers.filter(({ id }) => !skippedIds.includes(id));
  const convertibleIds = offers.flatMap((offer) => [
    ...offer.dumbbellItems.keys(),
  ]);

  async function saveAndOpenFirst(): Promise<void> {
    if (
      !(await write(saveRoutines(selectedOffers, { keptIds, startsRotation })))
    )
      return;
    toast(t("customWorkouts:saved"));
    const source = { kind: "template", templateId: selectedOffers[0]?.id };
    // Back from the Preview leads to the saved workouts, and not through the import.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 2,
        routes: [
          ...state.routes.slice(0, 1),
          { key: "MyWorkouts", name: "MyWorkouts" },
          { key: "Preview", name: "Preview", params: { source } },
        ],
      }),
    );
  }

  if (offers.length === 0)
    return (
      <Screen>
        <EmptyState title={t("empty.title")} message={t("empty.message")} />
      </Screen>
    );
  return (
    <Screen
      testID="routines"
      title={t("found", { count: offers.length })}
      subtitle={t("intro")}
      footer={
        <Button
          testID="save-routines"
          label={t("save", { count: selectedOffers.length })}
          disabled={selectedOffers.length === 0}
          onPress={() => void saveAndOpenFirst()}
        />
      }
    >
      <Group>
        {convertibleIds.length > 0 && (
          <SwitchRow
            label={t("dumbbells.label")}
            hint={t("dumbbells.hint")}
            value={convertibleIds.some((id) => !keptIds.includes(id))}
            onChange={(isOn) => setKeptIds(isOn ? [] : convertibleIds)}
          />
        )}
        <SwitchRow
          label={t("rotation.label")}
          hint={[
            t("rotation.hint", { count: getUsualDaysPerWeek(selectedOffers) }),
            ...(hasProgram ? [t("rotation.pausesProgram")] : []),
          ].join(" ")}
          value={startsRotation}
          onChange={setStartsRotation}
        />
      </Group>
      {offers.map((offer) => (
        <RoutineCard
          key={offer.id}
          offer={offer}
          isSelected={selectedOffers.includes(offer)}
          keptIds={keptIds}
          onToggle={() => setSkippedIds(toggleElement(skippedIds, offer.id))}
          onToggleVersion={(id) => setKeptIds(toggleElement(keptIds, id))}
        />
      ))}
    </Screen>
  );
}
