import { useState } from "react";
import type { Exercise, MuscleGroup } from "../../../catalog/types";
import { useServices } from "../../../hooks/useServices";
import { useAppSelector } from "../../../store/hooks";
import {
  selectDial,
  selectExerciseGetter,
  selectCustomTemplates,
} from "../../../store/profile/selectors";
import { normalizeSupersets } from "../../../training/templates/supersets";
import {
  getLeadingGroup,
  type TemplateDraft,
} from "../../../training/templates/templateDraft";
import {
  constrainItemWeights,
  createDefaultItem,
} from "../../../training/templates/templates";
import type { StoredTemplate, TemplateItem } from "../../../training/types";
import { normalizeName } from "../../../utils/text";

/** With neither, the editor starts empty. */
export type TemplateEditorParams = {
  templateId?: string;
  /** What a new template starts as. */
  draft?: Partial<TemplateDraft>;
};

/** The id follows an item through reordering, even if its exercise comes twice. */
export interface FormItem extends TemplateItem {
  id: string;
}

interface Fields {
  name: string;
  /** Until the user chooses, the group follows the exercises. */
  chosenGroup: MuscleGroup | null;
  items: FormItem[];
}

interface TemplateForm extends Fields {
  /** What Save would write. */
  template: StoredTemplate;
  hasChanges: boolean;
  change: (patch: Partial<Fields>) => void;
  insertItem: (index: number, item: FormItem) => void;
  addExercises: (exercises: readonly Exercise[]) => void;
}

export function useTemplateForm({
  templateId,
  draft,
}: TemplateEditorParams = {}): TemplateForm {
  const services = useServices();
  const getExercise = useAppSelector(selectExerciseGetter);
  const saved = useAppSelector(selectCustomTemplates).find(
    ({ id }) => id === templateId,
  );
  const dial = useAppSelector(selectDial);
  const createFormItem = (item: TemplateItem): FormItem => ({
    // The dial or the units may have changed since the weights were entered.
    ...constrainItemWeights(item, getExercise(item.exerciseId), dial),
    id: services.newId(),
  });

  const [id] = useState(() => saved?.id ?? services.newId());
  const [initial] = useState((): Fields => {
    const start = saved ?? draft;
    return {
      name: start?.name ?? "",
      chosenGroup: start?.muscleGroup ?? null,
      items: start?.items?.map(createFormItem) ?? [],
    };
  });
  const [fields, setFields] = useState(initial);
  const change = (patch: Partial<Fields>): void =>
    setFields((earlier) => ({ ...earlier, ...patch }));
  const { items } = fields;

  return {
    ...fields,
    template: {
      id,
      name: normalizeName(fields.name),
      muscleGroup:
        fields.chosenGroup ??
        getLeadingGroup(
          items.map((item) => getExercise(item.exerciseId).muscleGroup),
        ),
      // Once edited it is the user's work, which a later "Plan next" must not replace.
      plannedFrom: null,
      items: normalizeSupersets(items),
    },
    hasChanges: JSON.stringify(fields) !== JSON.stringify(initial),
    change,
    insertItem: (index, item) =>
      setFields((current) => ({
        ...current,
        items: current.items.toSpliced(index, 0, item),
      })),
    addExercises: (exercises) =>
      change({
        items: [
          ...items,
          ...exercises.map(createDefaultItem).map(createFormItem),
        ],
      }),
  };
}
