import { useState, type ReactElement, type ReactNode } from "react";
import { Row, type IconShape } from "../../../components";

interface SheetRowProps {
  label: string;
  icon: IconShape;
  value?: string;
  /** Draws the sheet that a tap on the row opens. */
  children: (close: () => void) => ReactNode;
}

export function SheetRow({ children, ...row }: SheetRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row onPress={() => setOpen(true)} {...row} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
