import { useState } from "react";
import type { MuscleGroup } from "../../../catalog/types";
import { useServices } from "../../../hooks/useServices";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseOf,
  selectOwnTemplates,
} from "../../../store/setup/selectors";
import {
  leadingGroup,
  type TemplateDraft,
} from "../../../training/templateDraft";
import { trainerItem } from "../../../training/templates";
import type { Template, TemplateItem } from "../../../training/types";
import { tidyName } from "../../../utils/text";

/** With neither, the editor starts empty. */
export type TemplateEditorParams = {
  templateId?: string;
  /** What a new template starts as. */
  draft?: TemplateDraft;
};

/** The id follows an item through reordering, even if its exercise comes twice. */
export interface Slot {
  id: string;
  item: TemplateItem;
}

interface Fields {
  name: string;
  /** Until the user chooses, the group follows the exercises. */
  chosenGroup: MuscleGroup | null;
  slots: Slot[];
}

interface TemplateForm extends Fields {
  /** What Save would write. */
  template: Omit<Template, "source">;
  hasChanges: boolean;
  change: (patch: Partial<Fields>) => void;
  add: (exerciseId: string) => void;
}

export function useTemplateForm({
  templateId,
  draft,
}: TemplateEditorParams = {}): TemplateForm {
  const services = useServices();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const saved = useAppSelector(selectOwnTemplates).find(
    ({ id }) => id === templateId,
  );
  const slotFor = (item: TemplateItem): Slot => ({
    id: services.newId(),
    item,
  });

  const [id] = useState(() => saved?.id ?? services.newId());
  const [initial] = useState((): Fields => {
    const start = saved ?? draft;
    return {
      name: start?.name ?? "",
      chosenGroup: start?.muscleGroup ?? null,
      slots: start?.items.map(slotFor) ?? [],
    };
  });
  const [fields, setFields] = useState(initial);
  const change = (patch: Partial<Fields>): void =>
    setFields((earlier) => ({ ...earlier, ...patch }));
  const items = fields.slots.map(({ item }) => item);

  return {
    ...fields,
    template: {
      id,
      name: tidyName(fields.name),
      muscleGroup:
        fields.chosenGroup ??
        leadingGroup(
          items.map((item) => exerciseOf(item.exerciseId).muscleGroup),
        ),
      // Once edited it is the user's work, which a later "Plan next" must not replace.
      plannedFrom: null,
      items,
    },
    hasChanges: JSON.stringify(fields) !== JSON.stringify(initial),
    change,
    add: (exerciseId) =>
      change({ slots: [...fields.slots, slotFor(trainerItem(exerciseId))] }),
  };
}
