import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Icon, Row } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type { ExercisePreview } from "../../../transfer/import/types";
import { groupBy } from "../../../utils/collections";
import { preventLineBreaks } from "../../../utils/text";
import { ExpandableRows } from "./ExpandableRows";

const KINDS = ["unsure", "matched", "custom"] as const;
type Kind = (typeof KINDS)[number];

/** Years of training come to hundreds of names, so the rarest wait behind a tap. */
const SHOWN_AT_FIRST = 8;

interface MatchGroupsProps {
  exercises: readonly ExercisePreview[];
  onOpen: (key: string) => void;
}

function getMatchKind({ choice }: ExercisePreview): Kind {
  if (choice.exerciseId) return "matched";
  return choice.unsure ? "unsure" : "custom";
}

function MatchGroup({
  kind,
  exercises,
  onOpen,
}: MatchGroupsProps & { kind: Kind }): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);

  function formatHint({
    choice,
    pairRule,
    setCount,
    heaviestKg,
  }: ExercisePreview): string {
    const details = [
      !choice.exerciseId && t(`common:muscleGroup.${choice.muscleGroup}`),
      t("common:setCount", { count: setCount }),
      heaviestKg > 0 &&
        t("preview.upTo", {
          weight: preventLineBreaks(format.weight(heaviestKg)),
        }),
      pairRule.changedOn
        ? t("preview.partlyHalved")
        : pairRule.halved && t("preview.halved"),
    ]
      .filter(Boolean)
      .join(" · ");
    return choice.exerciseId
      ? `→ ${getExercise(choice.exerciseId).name}\n${details}`
      : details;
  }

  return (
    <Group title={t(`preview.${kind}`)} footnote={t(`preview.${kind}Hint`)}>
      <ExpandableRows
        items={exercises}
        initialCount={SHOWN_AT_FIRST}
        renderRow={(preview) => {
          const { exercise, exerciseId } = preview.choice;
          return (
            <Row
              key={exercise.key}
              testID={`import-${kind}`}
              label={exercise.name}
              hint={formatHint(preview)}
              trailing={
                exerciseId && (
                  <>
                    <ExerciseThumbnail
                      exercise={{ id: exerciseId }}
                      size={52}
                    />
                    <Icon icon={ChevronRight} tone="faint" size={18} />
                  </>
                )
              }
              onPress={() => onOpen(exercise.key)}
            />
          );
        }}
      />
    </Group>
  );
}

export function MatchGroups({
  exercises,
  onOpen,
}: MatchGroupsProps): ReactElement {
  const groups = groupBy(exercises, getMatchKind);
  return (
    <>
      {KINDS.map((kind) => {
        const some = groups.get(kind);
        return (
          some && (
            <MatchGroup
              key={kind}
              kind={kind}
              exercises={some}
              onOpen={onOpen}
            />
          )
        );
      })}
    </>
  );
}
