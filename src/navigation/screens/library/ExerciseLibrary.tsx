import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AddCard,
  Group,
  IconButton,
  Row,
  Screen,
  Sheet,
} from "../../../components";
import { ExerciseBrowser } from "../../../components/exercise/ExerciseBrowser";
import { ExerciseRow } from "../../../components/exercise/ExerciseRow";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseGetter,
  selectCustomExercises,
} from "../../../store/profile/selectors";
import { space } from "../../../theme";

export function ExerciseLibrary(): ReactElement {
  const { t } = useTranslation("library");
  const navigation = useNavigation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const archived = useAppSelector(selectCustomExercises).filter(
    (customExercise) => customExercise.archived,
  );
  const [showsArchive, setShowsArchive] = useState(false);

  function createExercise(name?: string): void {
    navigation.navigate("ExerciseEditor", { name });
  }

  function open({ id }: { id: string }): void {
    setShowsArchive(false);
    navigation.navigate("ExerciseDetail", { exerciseId: id });
  }

  return (
    <Screen
      title={t("title")}
      actions={
        <IconButton
          icon={Plus}
          label={t("editor.new")}
          onPress={() => createExercise()}
        />
      }
      scroll={false}
      padded={false}
      contentStyle={styles.content}
    >
      <ExerciseBrowser
        ground="page"
        onPress={open}
        renderFooter={(query) => (
          <View style={styles.footer}>
            <AddCard
              label={t("createCustom")}
              onPress={() => createExercise(query)}
            />
            {archived.length > 0 && (
              <Group>
                <Row
                  icon={Archive}
                  label={t("archived.title")}
                  value={String(archived.length)}
                  onPress={() => setShowsArchive(true)}
                />
              </Group>
            )}
          </View>
        )}
      />
      <Sheet
        visible={showsArchive}
        title={t("archived.title")}
        padded={false}
        onClose={() => setShowsArchive(false)}
      >
        <View>
          {archived.map(({ id }) => (
            <ExerciseRow key={id} exercise={getExercise(id)} onPress={open} />
          ))}
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  footer: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
});
