import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import type { FileWorkout } from "../../../transfer/csv/types";
import type { Duplicate, Resolution } from "../../../transfer/import/types";
import { DuplicateSheet } from "./DuplicateSheet";
import { ExpandableRows } from "./ExpandableRows";

const INITIAL_ROW_COUNT = 3;

interface DuplicatesProps {
  duplicates: readonly Duplicate[];
  onResolve: (duplicates: readonly Duplicate[], resolution: Resolution) => void;
}

function DuplicateGroup({
  kind,
  duplicates,
  onResolve,
}: DuplicatesProps & { kind: "same" | "different" }): ReactElement | null {
  const { t } = useTranslation(["importQuestions", "common"]);
  const format = useFormat();
  const [openWorkout, setOpenWorkout] = useState<FileWorkout | null>(null);
  const open = duplicates.find(({ read }) => read === openWorkout);
  if (duplicates.length === 0) return null;

  return (
    <>
      <Group
        title={`${t(`duplicates.${kind}`)} · ${format.number(duplicates.length)}`}
        footnote={t(`duplicates.${kind}Hint`)}
      >
        <ExpandableRows
          items={[...duplicates].reverse()}
          initialCount={INITIAL_ROW_COUNT}
          renderRow={({ read, day, resolution }, index) => (
            <Row
              key={index}
              testID="import-duplicate"
              label={read.name || t("common:workout")}
              hint={`${format.day(day)} · ${t(`duplicates.${resolution}`)}`}
              onPress={() => setOpenWorkout(read)}
            />
          )}
        />
      </Group>
      {open && (
        <DuplicateSheet
          duplicate={open}
          groupSize={duplicates.length}
          onResolve={(resolution) => onResolve([open], resolution)}
          onApplyToGroup={() => {
            onResolve(duplicates, open.resolution);
            setOpenWorkout(null);
          }}
          onClose={() => setOpenWorkout(null)}
        />
      )}
    </>
  );
}

export function Duplicates({
  duplicates,
  onResolve,
}: DuplicatesProps): ReactElement {
  return (
    <>
      <DuplicateGroup
        kind="different"
        duplicates={duplicates.filter(({ hasSameSets }) => !hasSameSets)}
        onResolve={onResolve}
      />
      <DuplicateGroup
        kind="same"
        duplicates={duplicates.filter(({ hasSameSets }) => hasSameSets)}
        onResolve={onResolve}
      />
    </>
  );
}
