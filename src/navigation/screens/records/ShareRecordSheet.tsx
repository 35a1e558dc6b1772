import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  FooterTray,
  IconButton,
  SegmentedControl,
  Sheet,
} from "../../../components";
import type { DatedRecord } from "../../../db/history/reports";
import {
  radius,
  space,
  stroke,
  ThemeContext,
  themes,
  useTheme,
  type Theme,
} from "../../../theme";
import { ImageCard } from "./ImageCard";
import { useShare } from "./useShare";

const LOOKS = ["dark", "light"] as const;

interface ShareRecordSheetProps {
  records: readonly DatedRecord[];
  onClose: () => void;
}

/** Previews one record at a time. Mount it while it shows. */
export function ShareRecordSheet({
  records,
  onClose,
}: ShareRecordSheetProps): ReactNode {
  const { t } = useTranslation("records");
  const { colors } = useTheme();
  const share = useShare();
  const card = useRef<View>(null);
  const [index, setIndex] = useState(0);
  const [look, setLook] = useState<Theme["scheme"]>("dark");
  const record = records[index];
  if (!record) return null;

  return (
    <Sheet
      title={t("sheetTitle")}
      subtitle={t("privacy")}
      onClose={onClose}
      footer={
        <FooterTray
          secondary={{
            label: t("shareText"),
            onPress: () => share.text([record]),
          }}
          primary={{ label: t("shareImage"), onPress: () => share.image(card) }}
        />
      }
    >
      <View style={styles.stage}>
        {records.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={t("previous")}
            variant="soft"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <View style={[styles.frame, { borderColor: colors.outline }]}>
          <ThemeContext value={themes[look]}>
            <ImageCard ref={card} record={record} />
          </ThemeContext>
        </View>
        {records.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label={t("next")}
            variant="soft"
            disabled={index === records.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </View>
      <SegmentedControl
        label={t("look.label")}
        options={LOOKS.map((value) => ({ value, label: t(`look.${value}`) }))}
        value={look}
        onChange={setLook}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    marginHorizontal: -space.sm,
  },
  frame: {
    borderRadius: radius.tray,
    borderWidth: stroke.hairline,
    overflow: "hidden",
  },
});
