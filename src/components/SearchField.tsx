import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

interface SearchFieldProps extends InputProps {
  /** Its name and its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  style,
  ...rest
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasText = rest.value !== "";
  return (
    <View style={styles.field}>
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, hasText && styles.clearableInput, style]}
        {...rest}
      />
      <View style={styles.glass}>
        <Icon icon={Search} tone="muted" size={18} />
      </View>
      {hasText && (
        <IconButton
          icon={X}
          label={t("clearSearch")}
          variant="plain"
          tone="muted"
          onPress={() => rest.onChangeText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { paddingLeft: size.target, paddingRight: space.sm },
  clearableInput: { paddingRight: size.target },
  glass: { position: "absolute", left: 15, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
