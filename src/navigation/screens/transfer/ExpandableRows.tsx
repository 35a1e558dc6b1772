import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Row } from "../../../components";

/** Years of training come to hundreds of rows, which are too slow to draw at once. */
const ROWS_PER_TAP = 100;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderRow: (item: Item, index: number) => ReactElement;
}

export function ExpandableRows<Item>({
  items,
  initialCount,
  renderRow,
}: ExpandableRowsProps<Item>): ReactElement {
  const { t } = useTranslation("importing");
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(items.length - shownCount, ROWS_PER_TAP);
  return (
    <>
      {items.slice(0, shownCount).map(renderRow)}
      {nextCount > 0 && (
        <Row
          label={t("preview.showMore", { more: nextCount })}
          trailing={<Icon icon={ChevronDown} tone="faint" size={18} />}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </>
  );
}
