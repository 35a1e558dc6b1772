import { defineStrings } from "../defineStrings";

export const importing = defineStrings({
  en: {
    intro:
      "Bring your history with you. You’ll see what the file holds before anything is added.",
    spreadsheet: "Spreadsheet",
    where: {
      title: "Where to get the file",
      Strong: "In its settings, export your workouts.",
      Hevy: "In its settings, export your workouts under “Export & Import”.",
      FitNotes: "In its settings, choose the spreadsheet or CSV export.",
      Fitbod: "In its settings, export your workout data.",
      Spreadsheet:
        "Save it as CSV UTF-8, with the columns Date, Exercise, Sets, Reps and Weight.",
      footnote:
        "Detent’s own CSV works too. Workouts that match one in your journal are skipped, unless you keep both.",
    },
    unit: {
      title: "Pounds or kilograms?",
    },
    preview: {
      from: "From {{tracker}}",
      title: "Check your import",
      from_Spreadsheet: "From a spreadsheet",
      known_one:
        "{{count, number}} workout is already in your journal, and won’t be added again.",
      known_other:
        "{{count, number}} workouts are already in your journal, and won’t be added again.",
      extended_one:
        "{{count, number}} workout in your journal gains sets, supersets or times that it lacks.",
      extended_other:
        "{{count, number}} workouts in your journal gain sets, supersets or times that they lack.",
      nothingNew: "Everything in this file is already in your journal.",
      unsure: "Were these with dumbbells?",
      unsureHint:
        "Their names don’t say, so they become your own exercises unless you match them.",
      matched: "Matched",
      matchedHint:
        "Tap an exercise to change its match, or if you counted its weight differently.",
      custom: "New exercises of your own",
      customHint: "They keep their names, and their own records and charts.",
      upTo: "up to {{weight}}",
      halved: "halved",
      action_one: "Import {{count, number}} set",
      action_other: "Import {{count, number}} sets",
      partlyHalved: "partly halved",
      update_one: "Update {{count, number}} workout",
      update_other: "Update {{count, number}} workouts",
      showMore: "Show {{more, number}} more",
      leave: "Discard your changes to this import?",
    },
    match: {
      importAs: "Import as",
      custom: "A new exercise of my own",
      withDumbbells: "With dumbbells",
      pick: "Choose an exercise",
      muscleGroup: "Muscle group",
    },
    toFailure: "To failure",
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
      amended:
        "The supersets and times that it added to earlier sets are removed.",
      edited: "Your later edits to these go too:",
      more: "and {{more, number}} more",
      keep: "Keep",
      undone: "The import is undone.",
    },
  },
  fr: {
    intro:
      "Retrouvez votre historique ici. Vous verrez le contenu du fichier avant tout ajout.",
    spreadsheet: "Tableur",
    where: {
      title: "Où trouver le fichier",
      Strong: "Dans ses réglages, exportez vos séances.",
      Hevy: "Dans ses réglages, exportez vos séances depuis «\u00a0Export et import\u00a0».",
      FitNotes: "Dans ses réglages, choisissez l’export pour tableur ou CSV.",
      Fitbod: "Dans ses réglages, exportez les données de vos séances.",
      Spreadsheet:
        "Enregistrez-le en CSV UTF-8, avec les colonnes Date, Exercice, Séries, Répétitions et Poids.",
      footnote:
        "Le CSV de Detent fonctionne aussi. Les séances déjà reconnues dans votre journal sont ignorées, sauf si vous gardez les deux.",
    },
    unit: {
      title: "Livres ou kilogrammes ?",
    },
    preview: {
      from: "Depuis {{tracker}}",
      title: "Vérifiez l’import",
      from_Spreadsheet: "Depuis un tableur",
      known_one:
        "{{count, number}} séance est déjà dans votre journal et ne sera pas ajoutée à nouveau.",
      known_other:
        "{{count, number}} séances sont déjà dans votre journal et ne seront pas ajoutées à nouveau.",
      extended_one:
        "{{count, number}} séance de votre journal reçoit des séries, supersets ou durées qui lui manquent.",
      extended_other:
        "{{count, number}} séances de votre journal reçoivent des séries, supersets ou durées qui leur manquent.",
      nothingNew: "Tout le contenu de ce fichier est déjà dans votre journal.",
      unsure: "Avec des haltères ?",
      unsureHint:
        "Leur nom ne le dit pas : sans association, ils deviennent des exercices personnels.",
      matched: "Associés",
      matchedHint:
        "Touchez un exercice pour changer son association, ou si vous comptiez son poids autrement.",
      custom: "Nouveaux exercices personnels",
      customHint:
        "Ils gardent leur nom, leurs propres records et leurs graphiques.",
      upTo: "jusqu’à {{weight}}",
      halved: "divisé par deux",
      action_one: "Importer {{count, number}} série",
      action_other: "Importer {{count, number}} séries",
      partlyHalved: "en partie divisé par deux",
      update_one: "Mettre à jour {{count, number}} séance",
      update_other: "Mettre à jour {{count, number}} séances",
      showMore: "Afficher {{more, number}} de plus",
      leave: "Abandonner vos modifications de cet import ?",
    },
    match: {
      importAs: "Importer comme",
      custom: "Un nouvel exercice personnel",
      withDumbbells: "Avec haltères",
      pick: "Choisir un exercice",
      muscleGroup: "Groupe musculaire",
    },
    toFailure: "Jusqu’à l’échec",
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
      amended:
        "Les supersets et durées qu’il a ajoutés à des séries antérieures seront retirés.",
      edited: "Vos modifications de ces séances seront aussi perdues :",
      more: "et {{more, number}} de plus",
      keep: "Conserver",
      undone: "L’import est annulé.",
    },
  },
  de: {
    intro:
      "Nimm deinen Verlauf mit. Du siehst, was die Datei enthält, bevor etwas hinzukommt.",
    spreadsheet: "Tabelle",
    where: {
      title: "So bekommst du die Datei",
      Strong: "Exportiere dort in den Einstellungen deine Trainings.",
      Hevy: "Exportiere deine Trainings dort in den Einstellungen unter „Export & Import“.",
      FitNotes:
        "Wähle dort in den Einstellungen den Tabellen- oder CSV-Export.",
      Fitbod: "Exportiere dort in den Einstellungen deine Trainingsdaten.",
      Spreadsheet:
        "Speichere sie als CSV UTF-8, mit den Spalten Datum, Übung, Sätze, Wiederholungen und Gewicht.",
      footnote:
        "Auch die CSV von Detent funktioniert. Trainings, die zu einem im Tagebuch passen, werden übersprungen, außer du behältst beide.",
    },
    unit: {
      title: "Pfund oder Kilogramm?",
    },
    preview: {
      from: "Aus {{tracker}}",
      title: "Import prüfen",
      from_Spreadsheet: "Aus einer Tabelle",
      known_one:
        "{{count, number}} Training hast du schon, es kommt nicht noch einmal hinzu.",
      known_other:
        "{{count, number}} Trainings hast du schon, sie kommen nicht noch einmal hinzu.",
      extended_one:
        "{{count, number}} Training in deinem Tagebuch wird um fehlende Sätze, Supersätze oder Zeiten ergänzt.",
      extended_other:
        "{{count, number}} Trainings in deinem Tagebuch werden um fehlende Sätze, Supersätze oder Zeiten ergänzt.",
      nothingNew: "Alles aus dieser Datei hast du schon.",
      unsure: "Mit Kurzhanteln gemacht?",
      unsureHint:
        "Der Name verrät es nicht. Ohne Zuordnung werden daraus eigene Übungen.",
      matched: "Zugeordnet",
      matchedHint:
        "Tippe auf eine Übung, um die Zuordnung zu ändern oder wenn du ihr Gewicht anders gezählt hast.",
      custom: "Neue eigene Übungen",
      customHint: "Sie behalten ihren Namen und eigene Rekorde und Diagramme.",
      upTo: "bis {{weight}}",
      halved: "halbiert",
      action_one: "{{count, number}} Satz importieren",
      action_other: "{{count, number}} Sätze importieren",
      partlyHalved: "teils halbiert",
      update_one: "{{count, number}} Training ergänzen",
      update_other: "{{count, number}} Trainings ergänzen",
      showMore: "{{more, number}} mehr anzeigen",
      leave: "Deine Änderungen an diesem Import verwerfen?",
    },
    match: {
      importAs: "Importieren als",
      custom: "Neue eigene Übung",
      withDumbbells: "Mit Kurzhanteln",
      pick: "Übung wählen",
      muscleGroup: "Muskelgruppe",
    },
    toFailure: "Bis zum Muskelversagen",
    working: "Import läuft …",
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
      amended:
        "Supersätze und Zeiten, die er bei früheren Sätzen ergänzt hat, werden entfernt.",
      edited: "Auch deine späteren Änderungen hieran gehen verloren:",
      more: "und {{more, number}} mehr",
      keep: "Behalten",
      undone: "Der Import wurde rückgängig gemacht.",
    },
  },
  es: {
    intro:
      "Trae tu historial. Verás qué contiene el archivo antes de añadir nada.",
    spreadsheet: "Hoja de cálculo",
    where: {
      title: "Dónde conseguir el archivo",
      Strong: "En sus ajustes, exporta tus entrenamientos.",
      Hevy: "En sus ajustes, exporta tus entrenamientos desde «Exportar e importar».",
      FitNotes: "En sus ajustes, elige exportar a hoja de cálculo o CSV.",
      Fitbod: "En sus ajustes, exporta tus datos de entrenamiento.",
      Spreadsheet:
        "Guárdala como CSV UTF-8, con las columnas Fecha, Ejercicio, Series, Repeticiones y Peso.",
      footnote:
        "El CSV de Detent también sirve. Los entrenamientos que coinciden con uno de tu diario se omiten, salvo que conserves ambos.",
    },
    unit: {
      title: "¿Libras o kilogramos?",
    },
    preview: {
      from: "Desde {{tracker}}",
      title: "Revisa la importación",
      from_Spreadsheet: "Desde una hoja de cálculo",
      known_one:
        "{{count, number}} entrenamiento ya está en tu diario y no se añadirá de nuevo.",
      known_other:
        "{{count, number}} entrenamientos ya están en tu diario y no se añadirán de nuevo.",
      extended_one:
        "{{count, number}} entrenamiento de tu diario recibe series, superseries o tiempos que le faltan.",
      extended_other:
        "{{count, number}} entrenamientos de tu diario reciben series, superseries o tiempos que les faltan.",
      nothingNew: "Todo lo de este archivo ya está en tu diario.",
      unsure: "¿Con mancuernas?",
      unsureHint:
        "Su nombre no lo indica: si no los asocias, serán ejercicios propios.",
      matched: "Asociados",
      matchedHint:
        "Toca un ejercicio para cambiar su asociación, o si contabas su peso de otra forma.",
      custom: "Nuevos ejercicios propios",
      customHint: "Conservan su nombre y sus propios récords y gráficos.",
      upTo: "hasta {{weight}}",
      halved: "a la mitad",
      action_one: "Importar {{count, number}} serie",
      action_other: "Importar {{count, number}} series",
      partlyHalved: "en parte a la mitad",
      update_one: "Actualizar {{count, number}} entrenamiento",
      update_other: "Actualizar {{count, number}} entrenamientos",
      showMore: "Mostrar {{more, number}} más",
      leave: "¿Descartar tus cambios en esta importación?",
    },
    match: {
      importAs: "Importar como",
      custom: "Un nuevo ejercicio propio",
      withDumbbells: "Con mancuernas",
      pick: "Elegir un ejercicio",
      muscleGroup: "Grupo muscular",
    },
    toFailure: "Al fallo",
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
      amended:
        "Se quitarán las superseries y los tiempos que añadió a series anteriores.",
      edited: "También se perderán tus cambios posteriores en:",
      more: "y {{more, number}} más",
      keep: "Conservar",
      undone: "La importación se ha deshecho.",
    },
  },
  it: {
    intro:
      "Porta con te il tuo storico. Vedrai cosa contiene il file prima di aggiungere qualcosa.",
    spreadsheet: "Foglio di calcolo",
    where: {
      title: "Dove trovare il file",
      Strong: "Nelle sue impostazioni, esporta gli allenamenti.",
      Hevy: "Nelle sue impostazioni, esporta gli allenamenti da «Esporta e importa».",
      FitNotes:
        "Nelle sue impostazioni, scegli l’esportazione in foglio di calcolo o CSV.",
      Fitbod: "Nelle sue impostazioni, esporta i dati degli allenamenti.",
      Spreadsheet:
        "Salvalo come CSV UTF-8, con le colonne Data, Esercizio, Serie, Ripetizioni e Peso.",
      footnote:
        "Funziona anche il CSV di Detent. Gli allenamenti che corrispondono a uno del diario vengono saltati, a meno che tu non li tenga entrambi.",
    },
    unit: {
      title: "Libbre o chilogrammi?",
    },
    preview: {
      from: "Da {{tracker}}",
      title: "Controlla l’importazione",
      from_Spreadsheet: "Da un foglio di calcolo",
      known_one:
        "{{count, number}} allenamento è già nel diario e non verrà aggiunto di nuovo.",
      known_other:
        "{{count, number}} allenamenti sono già nel diario e non verranno aggiunti di nuovo.",
      extended_one:
        "{{count, number}} allenamento del diario riceve serie, superserie o tempi che gli mancano.",
      extended_other:
        "{{count, number}} allenamenti del diario ricevono serie, superserie o tempi mancanti.",
      nothingNew: "Tutto il contenuto di questo file è già nel diario.",
      unsure: "Con i manubri?",
      unsureHint:
        "Il nome non lo dice: se non li abbini, diventano esercizi personali.",
      matched: "Abbinati",
      matchedHint:
        "Tocca un esercizio per cambiarne l’abbinamento, o se ne contavi il peso in un altro modo.",
      custom: "Nuovi esercizi personali",
      customHint: "Mantengono il nome e i propri record e grafici.",
      upTo: "fino a {{weight}}",
      halved: "dimezzato",
      action_one: "Importa {{count, number}} serie",
      action_other: "Importa {{count, number}} serie",
      partlyHalved: "in parte dimezzato",
      update_one: "Aggiorna {{count, number}} allenamento",
      update_other: "Aggiorna {{count, number}} allenamenti",
      showMore: "Mostra {{more, number}} in più",
      leave: "Scartare le modifiche a questa importazione?",
    },
    match: {
      importAs: "Importa come",
      custom: "Un nuovo esercizio personale",
      withDumbbells: "Con manubri",
      pick: "Scegli un esercizio",
      muscleGroup: "Gruppo muscolare",
    },
    toFailure: "A cedimento",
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
      amended:
        "Verranno rimossi le superserie e i tempi che ha aggiunto a serie precedenti.",
      edited: "Andranno perse anche le tue modifiche a:",
      more: "e {{more, number}} in più",
      keep: "Mantieni",
      undone: "L’importazione è stata annullata.",
    },
  },
});
