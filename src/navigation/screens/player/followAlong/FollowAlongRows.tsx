import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SegmentedControl, SwitchRow } from "../../../../components";
import { useWrite } from "../../../../hooks/useWrite";
import { useAppSelector } from "../../../../store/hooks";
import { selectProfile } from "../../../../store/profile/selectors";
import { updateProfile } from "../../../../store/profile/thunks";
import { space } from "../../../../theme";
import { TEMPOS } from "../../../../training/types";

/** Rows for a `Group`: the switch and, while it is on, the tempo. */
export function FollowAlongRows({ testID }: { testID?: string }): ReactElement {
  const { t } = useTranslation("coach");
  const write = useWrite();
  const profile = useAppSelector(selectProfile);
  return (
    <>
      <SwitchRow
        testID={testID}
        icon={Megaphone}
        label={t("followAlong")}
        hint={t("followAlongHint")}
        value={profile.followAlong}
        onChange={(followAlong) => void write(updateProfile({ followAlong }))}
      />
      {profile.followAlong && (
        <View style={styles.tempo}>
          <SegmentedControl
            label={t("tempo.label")}
            options={TEMPOS.map((value) => ({
              value,
              label: t(`tempo.${value}`),
            }))}
            value={profile.tempo}
            onChange={(tempo) => void write(updateProfile({ tempo }))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tempo: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
