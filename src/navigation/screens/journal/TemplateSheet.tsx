import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { List, Row, SectionHeading, Sheet } from "../../../components";
import { PlanBadge } from "../../../components/workout/PlanBadge";
import { useAppSelector } from "../../../store/hooks";
import {
  selectCustomTemplates,
  selectTemplates,
} from "../../../store/profile/selectors";
import { selectTemplateItemsGetter } from "../../../store/templates/fitting";
import { space } from "../../../theme";
import type { Template } from "../../../training/types";
import { groupBy } from "../../../utils/collections";

interface TemplateSheetProps {
  title?: string;
  isCustomOnly?: boolean;
  /** Goes above the list. */
  header?: ReactElement;
  onPick: (template: Template) => void;
  onClose: () => void;
}

export function TemplateSheet({
  title,
  isCustomOnly,
  header,
  onPick,
  onClose,
}: TemplateSheetProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const getItems = useAppSelector(selectTemplateItemsGetter);
  const templatesByGroup = groupBy(
    useAppSelector(isCustomOnly ? selectCustomTemplates : selectTemplates),
    ({ muscleGroup }) => muscleGroup,
  );

  function renderTemplate(template: Template): ReactElement {
    const { name, muscleGroup, plannedFrom } = template;
    return (
      <>
        {template === templatesByGroup.get(muscleGroup)?.[0] && (
          <SectionHeading
            title={t(`common:muscleGroup.${muscleGroup}`)}
            style={styles.heading}
          />
        )}
        <Row
          label={name}
          hint={t("common:exerciseCount", { count: getItems(template).length })}
          trailing={plannedFrom && <PlanBadge template={template} />}
          onPress={() => onPick(template)}
        />
      </>
    );
  }

  return (
    <Sheet
      tall
      padded={false}
      title={title ?? t("chooseWorkout")}
      onClose={onClose}
    >
      <List
        data={[...templatesByGroup.values()].flat()}
        renderItem={({ item }) => renderTemplate(item)}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xs, paddingBottom: space.lg },
  header: { paddingHorizontal: space.lg },
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});
