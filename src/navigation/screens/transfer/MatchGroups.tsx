import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Icon, Row } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import type { ExercisePreview } from "../../../transfer/import/plan";
import { groupBy } from "../../../utils/collections";
import { preventLineBreaks } from "../../../utils/text";

const KINDS = ["unsure", "matched", "own"] as const;
type Kind = (typeof KINDS)[number];

/** Years of training come to hundreds of names, so the rarest wait behind a tap. */
const SHOWN_AT_FIRST = 8;

interface MatchGroupsProps {
  exercises: readonly ExercisePreview[];
  onOpen: (key: string) => void;
}

function kindOf({ choice }: ExercisePreview): Kind {
  if (choice.exerciseId) return "matched";
  return choice.unsure ? "unsure" : "own";
}

function MatchGroup({
  kind,
  exercises,
  onOpen,
}: MatchGroupsProps & { kind: Kind }): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? exercises : exercises.slice(0, SHOWN_AT_FIRST);

  function formatHint({
    choice,
    setCount,
    heaviestKg,
  }: ExercisePreview): string {
    const facts = [
      !choice.exerciseId && t(`common:muscleGroup.${choice.muscleGroup}`),
      t("common:setCount", { count: setCount }),
      heaviestKg > 0 &&
        t("preview.upTo", {
          weight: preventLineBreaks(format.weight(heaviestKg)),
        }),
      choice.halved && t("preview.halved"),
    ]
      .filter(Boolean)
      .join(" · ");
    return choice.exerciseId
      ? `→ ${exerciseOf(choice.exerciseId).name}\n${facts}`
      : facts;
  }

  return (
    <Group title={t(`preview.${kind}`)} footnote={t(`preview.${kind}Hint`)}>
      {shown.map((preview) => {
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
                  <ExerciseThumbnail exercise={{ id: exerciseId }} size={52} />
                  <Icon icon={ChevronRight} tone="faint" size={18} />
                </>
              )
            }
            onPress={() => onOpen(exercise.key)}
          />
        );
      })}
      {shown.length < exercises.length && (
        <Row
          label={t("preview.showAll", { total: exercises.length })}
          trailing={<Icon icon={ChevronDown} tone="faint" size={18} />}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}

export function MatchGroups({
  exercises,
  onOpen,
}: MatchGroupsProps): ReactElement {
  const groups = groupBy(exercises, kindOf);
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
