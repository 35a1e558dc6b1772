import { defineStrings } from "../defineStrings";

export const importing = defineStrings({
  en: {
    intro:
      "Bring your history with you. You’ll see what the file holds before anything is added.",
    where: {
      title: "Where to get the file",
      Strong: "In its settings, export your workouts.",
      Hevy: "In its settings, export your workouts under “Export & Import”.",
      FitNotes: "In its settings on Android, choose the spreadsheet export.",
      footnote:
        "Detent’s own CSV works too. Workouts that you already have are never added twice.",
    },
    unit: {
      title: "Pounds or kilograms?",
    },
    preview: {
      from: "From {{tracker}}",
      title: "Check your import",
      known_one:
        "{{count, number}} workout is already in your journal, and won’t be added again.",
      known_other:
        "{{count, number}} workouts are already in your journal, and won’t be added again.",
      nothingNew: "Everything in this file is already in your journal.",
      unsure: "Were these with dumbbells?",
      unsureHint:
        "Their names don’t say, so they become your own exercises unless you match them.",
      matched: "Matched",
      matchedHint:
        "Detent logs one dumbbell’s weight. If you logged the pair, tap the exercise to halve its weights.",
      own: "New exercises of your own",
      ownHint: "They keep their names, and their own records and charts.",
      upTo: "up to {{weight}}",
      halved: "halved",
      action_one: "Import {{count, number}} set",
      action_other: "Import {{count, number}} sets",
      showAll: "Show all {{total, number}}",
      leave: "Discard your changes to this import?",
    },
    skipped: {
      title: "Rows that aren’t sets",
      rest: "Rest timers",
      timed: "Time or distance, with no reps",
      noReps: "No reps",
      notASet: "Notes or totals",
      rows_one: "Row {{rows}}",
      rows_other: "Rows {{rows}}",
    },
    match: {
      importAs: "Import as",
      own: "A new exercise of my own",
      withDumbbells: "With dumbbells",
      pick: "Choose an exercise",
      muscleGroup: "Muscle group",
      halve: "Halve the weights",
      halveHint:
        "If you logged both dumbbells together: {{pair}} becomes {{single}}.",
    },
    setType: { drop: "Drop set", failure: "To failure" },
    working: "Importing…",
    done: {
      overline: "Import complete",
      title: "Your history is here.",
      message:
        "It now counts in your journal, records and suggested weights. You can undo the import under “Import workouts”.",
      openJournal: "Open the journal",
    },
    past: {
      title: "Past imports",
      undoLabel: "Undo the import of {{fileName}}",
      confirmTitle: "Undo this import?",
      confirmMessage: "This removes what it added: {{counts}}.",
      edited: "Your later edits to these go too:",
      more: "and {{more, number}} more",
      keep: "Keep",
      undone: "The import is undone.",
    },
  },
  fr: {
    intro:
      "Retrouvez votre historique ici. Vous verrez le contenu du fichier avant tout ajout.",
    where: {
      title: "Où trouver le fichier",
      Strong: "Dans ses réglages, exportez vos séances.",
      Hevy: "Dans ses réglages, exportez vos séances depuis «\u00a0Export et import\u00a0».",
      FitNotes:
        "Dans ses réglages sur Android, choisissez l’export pour tableur.",
      footnote:
        "Le CSV de Detent fonctionne aussi. Les séances déjà présentes ne sont jamais ajoutées deux fois.",
    },
    unit: {
      title: "Livres ou kilogrammes ?",
    },
    preview: {
      from: "Depuis {{tracker}}",
      title: "Vérifiez l’import",
      known_one:
        "{{count, number}} séance est déjà dans votre journal et ne sera pas ajoutée à nouveau.",
      known_other:
        "{{count, number}} séances sont déjà dans votre journal et ne seront pas ajoutées à nouveau.",
      nothingNew: "Tout le contenu de ce fichier est déjà dans votre journal.",
      unsure: "Avec des haltères ?",
      unsureHint:
        "Leur nom ne le dit pas : sans association, ils deviennent des exercices personnels.",
      matched: "Associés",
      matchedHint:
        "Detent note le poids d’un seul haltère. Si vous notiez la paire, touchez l’exercice pour diviser ses poids par deux.",
      own: "Nouveaux exercices personnels",
      ownHint:
        "Ils gardent leur nom, leurs propres records et leurs graphiques.",
      upTo: "jusqu’à {{weight}}",
      halved: "divisé par deux",
      action_one: "Importer {{count, number}} série",
      action_other: "Importer {{count, number}} séries",
      showAll: "Afficher les {{total, number}}",
      leave: "Abandonner vos modifications de cet import ?",
    },
    skipped: {
      title: "Lignes qui ne sont pas des séries",
      rest: "Minuteurs de repos",
      timed: "Durée ou distance, sans répétitions",
      noReps: "Aucune répétition",
      notASet: "Notes ou totaux",
      rows_one: "Ligne {{rows}}",
      rows_other: "Lignes {{rows}}",
    },
    match: {
      importAs: "Importer comme",
      own: "Un nouvel exercice personnel",
      withDumbbells: "Avec haltères",
      pick: "Choisir un exercice",
      muscleGroup: "Groupe musculaire",
      halve: "Diviser les poids par deux",
      halveHint:
        "Si vous notiez les deux haltères ensemble : {{pair}} devient {{single}}.",
    },
    setType: { drop: "Série dégressive", failure: "Jusqu’à l’échec" },
    working: "Import en cours…",
    done: {
      overline: "Import terminé",
      title: "Votre historique est arrivé.",
      message:
        "Il compte désormais dans votre journal, vos records et les charges suggérées. Vous pouvez annuler l’import dans « Importer des séances ».",
      openJournal: "Ouvrir le journal",
    },
    past: {
      title: "Imports précédents",
      undoLabel: "Annuler l’import de {{fileName}}",
      confirmTitle: "Annuler cet import ?",
      confirmMessage: "Ce qu’il a ajouté sera retiré : {{counts}}.",
      edited: "Vos modifications de ces séances seront aussi perdues :",
      more: "et {{more, number}} de plus",
      keep: "Conserver",
      undone: "L’import est annulé.",
    },
  },
  de: {
    intro:
      "Nimm deinen Verlauf mit. Du siehst, was die Datei enthält, bevor etwas hinzukommt.",
    where: {
      title: "So bekommst du die Datei",
      Strong: "Exportiere dort in den Einstellungen deine Trainings.",
      Hevy: "Exportiere deine Trainings dort in den Einstellungen unter „Export & Import“.",
      FitNotes:
        "Wähle dort unter Android in den Einstellungen den Tabellenexport.",
      footnote:
        "Auch die CSV von Detent funktioniert. Vorhandene Trainings kommen nie doppelt hinzu.",
    },
    unit: {
      title: "Pfund oder Kilogramm?",
    },
    preview: {
      from: "Aus {{tracker}}",
      title: "Import prüfen",
      known_one:
        "{{count, number}} Training hast du schon, es kommt nicht noch einmal hinzu.",
      known_other:
        "{{count, number}} Trainings hast du schon, sie kommen nicht noch einmal hinzu.",
      nothingNew: "Alles aus dieser Datei hast du schon.",
      unsure: "Mit Kurzhanteln gemacht?",
      unsureHint:
        "Der Name verrät es nicht. Ohne Zuordnung werden daraus eigene Übungen.",
      matched: "Zugeordnet",
      matchedHint:
        "Detent zählt das Gewicht einer Hantel. Hast du das Paar notiert, tippe auf die Übung und halbiere die Gewichte.",
      own: "Neue eigene Übungen",
      ownHint: "Sie behalten ihren Namen und eigene Rekorde und Diagramme.",
      upTo: "bis {{weight}}",
      halved: "halbiert",
      action_one: "{{count, number}} Satz importieren",
      action_other: "{{count, number}} Sätze importieren",
      showAll: "Alle {{total, number}} anzeigen",
      leave: "Deine Änderungen an diesem Import verwerfen?",
    },
    skipped: {
      title: "Zeilen, die keine Sätze sind",
      rest: "Pausenzeiten",
      timed: "Zeit oder Strecke ohne Wiederholungen",
      noReps: "Keine Wiederholungen",
      notASet: "Notizen oder Summen",
      rows_one: "Zeile {{rows}}",
      rows_other: "Zeilen {{rows}}",
    },
    match: {
      importAs: "Importieren als",
      own: "Neue eigene Übung",
      withDumbbells: "Mit Kurzhanteln",
      pick: "Übung wählen",
      muscleGroup: "Muskelgruppe",
      halve: "Gewichte halbieren",
      halveHint:
        "Wenn du beide Hanteln zusammen notiert hast: Aus {{pair}} werden {{single}}.",
    },
    setType: { drop: "Dropsatz", failure: "Bis zum Muskelversagen" },
    working: "Wird importiert …",
    done: {
      overline: "Import abgeschlossen",
      title: "Dein Verlauf ist angekommen.",
      message:
        "Er zählt jetzt für Tagebuch, Rekorde und Gewichtsvorschläge. Unter „Trainings importieren“ kannst du den Import rückgängig machen.",
      openJournal: "Tagebuch öffnen",
    },
    past: {
      title: "Frühere Importe",
      undoLabel: "Import von {{fileName}} rückgängig machen",
      confirmTitle: "Import rückgängig machen?",
      confirmMessage: "Dabei werden entfernt: {{counts}}.",
      edited: "Auch deine späteren Änderungen hieran gehen verloren:",
      more: "und {{more, number}} weitere",
      keep: "Behalten",
      undone: "Der Import wurde rückgängig gemacht.",
    },
  },
  es: {
    intro:
      "Trae tu historial. Verás qué contiene el archivo antes de añadir nada.",
    where: {
      title: "Dónde conseguir el archivo",
      Strong: "En sus ajustes, exporta tus entrenamientos.",
      Hevy: "En sus ajustes, exporta tus entrenamientos desde «Exportar e importar».",
      FitNotes: "En sus ajustes de Android, elige exportar a hoja de cálculo.",
      footnote:
        "El CSV de Detent también sirve. Los entrenamientos que ya tienes nunca se añaden dos veces.",
    },
    unit: {
      title: "¿Libras o kilogramos?",
    },
    preview: {
      from: "Desde {{tracker}}",
      title: "Revisa la importación",
      known_one:
        "{{count, number}} entrenamiento ya está en tu diario y no se añadirá de nuevo.",
      known_other:
        "{{count, number}} entrenamientos ya están en tu diario y no se añadirán de nuevo.",
      nothingNew: "Todo lo de este archivo ya está en tu diario.",
      unsure: "¿Con mancuernas?",
      unsureHint:
        "Su nombre no lo indica: si no los asocias, serán ejercicios propios.",
      matched: "Asociados",
      matchedHint:
        "Detent anota el peso de una mancuerna. Si anotabas el par, toca el ejercicio para dividir sus pesos entre dos.",
      own: "Nuevos ejercicios propios",
      ownHint: "Conservan su nombre y sus propios récords y gráficos.",
      upTo: "hasta {{weight}}",
      halved: "a la mitad",
      action_one: "Importar {{count, number}} serie",
      action_other: "Importar {{count, number}} series",
      showAll: "Mostrar los {{total, number}}",
      leave: "¿Descartar tus cambios en esta importación?",
    },
    skipped: {
      title: "Filas que no son series",
      rest: "Tiempos de descanso",
      timed: "Tiempo o distancia, sin repeticiones",
      noReps: "Sin repeticiones",
      notASet: "Notas o totales",
      rows_one: "Fila {{rows}}",
      rows_other: "Filas {{rows}}",
    },
    match: {
      importAs: "Importar como",
      own: "Un nuevo ejercicio propio",
      withDumbbells: "Con mancuernas",
      pick: "Elegir un ejercicio",
      muscleGroup: "Grupo muscular",
      halve: "Dividir los pesos entre dos",
      halveHint:
        "Si anotabas las dos mancuernas juntas: {{pair}} pasa a {{single}}.",
    },
    setType: { drop: "Serie descendente", failure: "Al fallo" },
    working: "Importando…",
    done: {
      overline: "Importación completada",
      title: "Tu historial ya está aquí.",
      message:
        "Ya cuenta en tu diario, tus récords y los pesos sugeridos. Puedes deshacer la importación en «Importar entrenamientos».",
      openJournal: "Abrir el diario",
    },
    past: {
      title: "Importaciones anteriores",
      undoLabel: "Deshacer la importación de {{fileName}}",
      confirmTitle: "¿Deshacer esta importación?",
      confirmMessage: "Se quitará lo que añadió: {{counts}}.",
      edited: "También se perderán tus cambios posteriores en:",
      more: "y {{more, number}} más",
      keep: "Conservar",
      undone: "La importación se ha deshecho.",
    },
  },
  it: {
    intro:
      "Porta con te il tuo storico. Vedrai cosa contiene il file prima di aggiungere qualcosa.",
    where: {
      title: "Dove trovare il file",
      Strong: "Nelle sue impostazioni, esporta gli allenamenti.",
      Hevy: "Nelle sue impostazioni, esporta gli allenamenti da «Esporta e importa».",
      FitNotes:
        "Nelle sue impostazioni su Android, scegli l’esportazione in foglio di calcolo.",
      footnote:
        "Funziona anche il CSV di Detent. Gli allenamenti già presenti non vengono mai aggiunti due volte.",
    },
    unit: {
      title: "Libbre o chilogrammi?",
    },
    preview: {
      from: "Da {{tracker}}",
      title: "Controlla l’importazione",
      known_one:
        "{{count, number}} allenamento è già nel diario e non verrà aggiunto di nuovo.",
      known_other:
        "{{count, number}} allenamenti sono già nel diario e non verranno aggiunti di nuovo.",
      nothingNew: "Tutto il contenuto di questo file è già nel diario.",
      unsure: "Con i manubri?",
      unsureHint:
        "Il nome non lo dice: se non li abbini, diventano esercizi personali.",
      matched: "Abbinati",
      matchedHint:
        "Detent registra il peso di un manubrio. Se segnavi la coppia, tocca l’esercizio per dimezzarne i pesi.",
      own: "Nuovi esercizi personali",
      ownHint: "Mantengono il nome e i propri record e grafici.",
      upTo: "fino a {{weight}}",
      halved: "dimezzato",
      action_one: "Importa {{count, number}} serie",
      action_other: "Importa {{count, number}} serie",
      showAll: "Mostra tutti ({{total, number}})",
      leave: "Scartare le modifiche a questa importazione?",
    },
    skipped: {
      title: "Righe che non sono serie",
      rest: "Timer di recupero",
      timed: "Tempo o distanza, senza ripetizioni",
      noReps: "Nessuna ripetizione",
      notASet: "Note o totali",
      rows_one: "Riga {{rows}}",
      rows_other: "Righe {{rows}}",
    },
    match: {
      importAs: "Importa come",
      own: "Un nuovo esercizio personale",
      withDumbbells: "Con manubri",
      pick: "Scegli un esercizio",
      muscleGroup: "Gruppo muscolare",
      halve: "Dimezza i pesi",
      halveHint:
        "Se segnavi i due manubri insieme: {{pair}} diventa {{single}}.",
    },
    setType: { drop: "Serie a scalare", failure: "A cedimento" },
    working: "Importazione…",
    done: {
      overline: "Importazione completata",
      title: "Il tuo storico è arrivato.",
      message:
        "Ora conta nel diario, nei record e nei pesi suggeriti. Puoi annullare l’importazione in «Importa allenamenti».",
      openJournal: "Apri il diario",
    },
    past: {
      title: "Importazioni precedenti",
      undoLabel: "Annulla l’importazione di {{fileName}}",
      confirmTitle: "Annullare questa importazione?",
      confirmMessage: "Verrà rimosso ciò che ha aggiunto: {{counts}}.",
      edited: "Andranno perse anche le tue modifiche a:",
      more: "e {{more, number}} in più",
      keep: "Mantieni",
      undone: "L’importazione è stata annullata.",
    },
  },
});
