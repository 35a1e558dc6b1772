import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getModelName } from "../../../catalog/dials";
import { Button } from "../../../components";
import { preventLineBreaks } from "../../../utils/text";
import { useProfileEditor } from "../settings/useProfileEditor";
import { PairingFrame } from "./PairingFrame";

/** It touches no Bluetooth, so the owner of a manual model is never prompted. */
export function ManualModel(): ReactElement {
  const { t } = useTranslation(["pairing", "dials"]);
  const { profile, change } = useProfileEditor();
  const connectedName = getModelName("connected");
  const ownedName =
    profile.dumbbellModel === "other"
      ? t("dials:otherInSentence")
      : getModelName(profile.dumbbellModel);
  const names = {
    model: preventLineBreaks(ownedName),
    connected: preventLineBreaks(connectedName),
  };
  return (
    <PairingFrame
      beacon={{ state: "idle" }}
      heading={t("manual.heading")}
      message={t("manual.message", names)}
      footer={
        <Button
          variant="outlined"
          label={t("manual.switch", names)}
          aria-label={t("manual.switch", { connected: connectedName })}
          onPress={() => void change({ dumbbellModel: "connected" })}
        />
      }
    />
  );
}
