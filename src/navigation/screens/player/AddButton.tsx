import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import type { AppThunk } from "../../../store/types";
import { radius, stroke, useTheme } from "../../../theme";

interface AddButtonProps {
  label: string;
  thunk: AppThunk;
}

/** The dashed + that ends a row of done sets. */
export function AddButton({ label, thunk }: AddButtonProps): ReactElement {
  const { colors } = useTheme();
  const write = useWrite();
  return (
    <IconButton
      icon={Plus}
      variant="plain"
      label={label}
      style={[styles.button, { borderColor: colors.outline }]}
      onPress={() => void write(thunk)}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.row,
    borderStyle: "dashed",
    borderWidth: stroke.outline,
  },
});
