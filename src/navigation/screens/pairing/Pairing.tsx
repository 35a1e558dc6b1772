import type { ReactElement } from "react";
import { useAppSelector } from "../../../store/hooks";
import {
  selectHasSensor,
  selectPairedDevice,
} from "../../../store/sensor/selectors";
import { ManualModel } from "./ManualModel";
import { PairedDumbbell } from "./PairedDumbbell";
import { Search } from "./Search";

export function Pairing(): ReactElement {
  const hasSensor = useAppSelector(selectHasSensor);
  const device = useAppSelector(selectPairedDevice);
  if (!hasSensor) return <ManualModel />;
  return device ? <PairedDumbbell device={device} /> : <Search />;
}
