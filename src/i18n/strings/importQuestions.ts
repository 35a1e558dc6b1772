import { defineStrings } from "../defineStrings";

export const importQuestions = defineStrings({
  en: {
    pair: {
      title: "One dumbbell, or both together?",
      example: "You logged {{set}} for {{exercise}}.",
      one: "One dumbbell",
      both: "Both together",
      result: "{{weight}} per dumbbell",
      oneBefore: "I used to log one dumbbell",
      bothBefore: "I used to log both together",
      onlyNew:
        "This halves only the new sets. You can halve earlier imports on each exercise’s page.",
      changedOn: "Date of the change",
    },
    duplicates: {
      same: "Already in your journal",
      sameHint:
        "Your journal has the same sets at about the same time. These are skipped unless you keep both.",
      different: "Different in this file",
      differentHint:
        "Your journal has these workouts with other sets. Tap one to compare, or to use the file’s version.",
      onlyStored: "Only in your journal",
      onlyInFile: "Only in the file",
      skip: "Keep the journal’s version",
      replace: "Use the file’s version",
      keepBoth: "Keep both",
      applyToAll: "Do this for all {{total, number}}",
    },
    future: {
      title_one: "{{count, number}} workout is dated in the future: {{day}}",
      title_other:
        "{{count, number}} workouts are dated in the future, from {{day}}",
      excluded:
        "Future dates are left out. Correct them in the file, then import it again.",
      included: "Future dates will be imported as written.",
      include: "Include",
      exclude: "Leave out",
    },
    leftOut: {
      title: "Left out",
      rest: "Rest timers",
      distance: "A distance with no reps",
      noReps: "No reps or time",
      notASet: "Notes or totals",
      repeated: "Second copies of a workout",
      unknownType: "Unknown set types (kept as working sets)",
      unusedValue:
        "A distance, time or effort that can’t be stored (the set is kept)",
      columns: "Other columns",
      rows_one: "Row {{rows}}",
      rows_other: "Rows {{rows}}",
    },
  },
  fr: {
    pair: {
      title: "Un haltère, ou les deux ensemble ?",
      example: "Vous avez noté {{set}} pour {{exercise}}.",
      one: "Un haltère",
      both: "Les deux ensemble",
      result: "{{weight}} par haltère",
      oneBefore: "Avant, je notais un seul haltère",
      bothBefore: "Avant, je notais les deux ensemble",
      onlyNew:
        "Seules les nouvelles séries sont divisées par deux. Pour les imports précédents, ouvrez la page de chaque exercice.",
      changedOn: "Date du changement",
    },
    duplicates: {
      same: "Déjà dans votre journal",
      sameHint:
        "Votre journal contient les mêmes séries à peu près au même moment. Ces séances sont ignorées, sauf si vous gardez les deux.",
      different: "Différentes dans ce fichier",
      differentHint:
        "Votre journal contient ces séances avec d’autres séries. Touchez-en une pour comparer ou prendre la version du fichier.",
      onlyStored: "Seulement dans votre journal",
      onlyInFile: "Seulement dans le fichier",
      skip: "Garder la version du journal",
      replace: "Prendre la version du fichier",
      keepBoth: "Garder les deux",
      applyToAll: "Appliquer aux {{total, number}}",
    },
    future: {
      title_one: "{{count, number}} séance est datée dans le futur : {{day}}",
      title_other:
        "{{count, number}} séances sont datées dans le futur, à partir du {{day}}",
      excluded:
        "Les dates futures sont écartées. Corrigez-les dans le fichier, puis importez-le à nouveau.",
      included: "Les dates futures seront importées telles quelles.",
      include: "Inclure",
      exclude: "Écarter",
    },
    leftOut: {
      title: "Écarté",
      rest: "Minuteurs de repos",
      distance: "Distance sans répétitions",
      noReps: "Ni répétitions ni durée",
      notASet: "Notes ou totaux",
      repeated: "Doublons d’une séance",
      unknownType: "Types de série inconnus (gardés en séries de travail)",
      unusedValue:
        "Distance, durée ou effort non enregistrable (la série est gardée)",
      columns: "Autres colonnes",
      rows_one: "Ligne {{rows}}",
      rows_other: "Lignes {{rows}}",
    },
  },
  de: {
    pair: {
      title: "Eine Hantel oder beide zusammen?",
      example: "Für {{exercise}} hast du {{set}} notiert.",
      one: "Eine Hantel",
      both: "Beide zusammen",
      result: "{{weight}} pro Hantel",
      oneBefore: "Früher habe ich eine Hantel notiert",
      bothBefore: "Früher habe ich beide zusammen notiert",
      onlyNew:
        "Das halbiert nur die neuen Sätze. Frühere Importe halbierst du auf der Seite der jeweiligen Übung.",
      changedOn: "Tag der Umstellung",
    },
    duplicates: {
      same: "Schon im Tagebuch",
      sameHint:
        "Dein Tagebuch hat dieselben Sätze zu etwa derselben Zeit. Diese Trainings werden übersprungen, außer du behältst beide.",
      different: "In dieser Datei anders",
      differentHint:
        "Dein Tagebuch hat diese Trainings mit anderen Sätzen. Tippe auf eines, um zu vergleichen oder die Version der Datei zu übernehmen.",
      onlyStored: "Nur im Tagebuch",
      onlyInFile: "Nur in der Datei",
      skip: "Version im Tagebuch behalten",
      replace: "Version der Datei übernehmen",
      keepBoth: "Beide behalten",
      applyToAll: "Für alle {{total, number}} übernehmen",
    },
    future: {
      title_one: "{{count, number}} Training liegt in der Zukunft: {{day}}",
      title_other:
        "{{count, number}} Trainings liegen in der Zukunft, ab {{day}}",
      excluded:
        "Was in der Zukunft liegt, wird ausgelassen. Korrigiere das Datum in der Datei und importiere sie erneut.",
      included: "Das Datum wird übernommen, wie es in der Datei steht.",
      include: "Aufnehmen",
      exclude: "Auslassen",
    },
    leftOut: {
      title: "Ausgelassen",
      rest: "Pausenzeiten",
      distance: "Strecke ohne Wiederholungen",
      noReps: "Weder Wiederholungen noch Zeit",
      notASet: "Notizen oder Summen",
      repeated: "Zweite Kopien eines Trainings",
      unknownType: "Unbekannte Satzarten (als Arbeitssätze übernommen)",
      unusedValue:
        "Nicht speicherbare Strecke, Zeit oder Anstrengung (der Satz bleibt)",
      columns: "Weitere Spalten",
      rows_one: "Zeile {{rows}}",
      rows_other: "Zeilen {{rows}}",
    },
  },
  es: {
    pair: {
      title: "¿Una mancuerna o las dos juntas?",
      example: "Anotaste {{set}} en {{exercise}}.",
      one: "Una mancuerna",
      both: "Las dos juntas",
      result: "{{weight}} por mancuerna",
      oneBefore: "Antes anotaba una mancuerna",
      bothBefore: "Antes anotaba las dos juntas",
      onlyNew:
        "Solo se dividen entre dos las series nuevas. Para las importaciones anteriores, abre la página de cada ejercicio.",
      changedOn: "Fecha del cambio",
    },
    duplicates: {
      same: "Ya en tu diario",
      sameHint:
        "Tu diario tiene las mismas series a una hora parecida. Se omiten, salvo que conserves ambos.",
      different: "Distintos en este archivo",
      differentHint:
        "Tu diario tiene estos entrenamientos con otras series. Toca uno para comparar o usar la versión del archivo.",
      onlyStored: "Solo en tu diario",
      onlyInFile: "Solo en el archivo",
      skip: "Conservar la versión del diario",
      replace: "Usar la versión del archivo",
      keepBoth: "Conservar ambos",
      applyToAll: "Aplicar a los {{total, number}}",
    },
    future: {
      title_one: "{{count, number}} entrenamiento tiene fecha futura: {{day}}",
      title_other:
        "{{count, number}} entrenamientos tienen fecha futura, desde el {{day}}",
      excluded:
        "Las fechas futuras se dejan fuera. Corrígelas en el archivo e impórtalo de nuevo.",
      included: "Las fechas futuras se importarán tal cual.",
      include: "Incluir",
      exclude: "Dejar fuera",
    },
    leftOut: {
      title: "Se deja fuera",
      rest: "Tiempos de descanso",
      distance: "Distancia sin repeticiones",
      noReps: "Sin repeticiones ni tiempo",
      notASet: "Notas o totales",
      repeated: "Copias repetidas de un entrenamiento",
      unknownType: "Tipos de serie desconocidos (quedan como efectivas)",
      unusedValue:
        "Distancia, tiempo o esfuerzo que no se puede guardar (la serie se conserva)",
      columns: "Otras columnas",
      rows_one: "Fila {{rows}}",
      rows_other: "Filas {{rows}}",
    },
  },
  it: {
    pair: {
      title: "Un manubrio o entrambi insieme?",
      example: "Hai segnato {{set}} per {{exercise}}.",
      one: "Un manubrio",
      both: "Entrambi insieme",
      result: "{{weight}} per manubrio",
      oneBefore: "Prima segnavo un manubrio",
      bothBefore: "Prima li segnavo insieme",
      onlyNew:
        "Vengono dimezzate solo le serie nuove. Per le importazioni precedenti, apri la pagina di ogni esercizio.",
      changedOn: "Data del cambio",
    },
    duplicates: {
      same: "Già nel diario",
      sameHint:
        "Il diario ha le stesse serie più o meno alla stessa ora. Vengono saltati, a meno che tu non li tenga entrambi.",
      different: "Diversi in questo file",
      differentHint:
        "Il diario ha questi allenamenti con altre serie. Toccane uno per confrontarli o usare la versione del file.",
      onlyStored: "Solo nel diario",
      onlyInFile: "Solo nel file",
      skip: "Tieni la versione del diario",
      replace: "Usa la versione del file",
      keepBoth: "Tieni entrambi",
      applyToAll: "Applica a tutti ({{total, number}})",
    },
    future: {
      title_one: "{{count, number}} allenamento ha una data futura: {{day}}",
      title_other:
        "{{count, number}} allenamenti hanno una data futura, dal giorno {{day}}",
      excluded:
        "Le date future vengono escluse. Correggile nel file, poi importalo di nuovo.",
      included: "Le date future verranno importate così come sono.",
      include: "Includi",
      exclude: "Escludi",
    },
    leftOut: {
      title: "Escluso",
      rest: "Timer di recupero",
      distance: "Distanza senza ripetizioni",
      noReps: "Né ripetizioni né tempo",
      notASet: "Note o totali",
      repeated: "Doppioni di un allenamento",
      unknownType: "Tipi di serie sconosciuti (tenute come allenanti)",
      unusedValue: "Distanza, tempo o sforzo non salvabile (la serie resta)",
      columns: "Altre colonne",
      rows_one: "Riga {{rows}}",
      rows_other: "Righe {{rows}}",
    },
  },
});
