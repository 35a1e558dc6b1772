import { defineStrings } from "../defineStrings";

/** Halving imported weights and merging exercises. */
export const repairs = defineStrings({
  en: {
    heaviest: "Heaviest",
    halve: {
      action: "Halve imported weights",
      hint: "If you logged both dumbbells together",
      latest: "Latest",
      earliest: "Earliest",
      scope:
        "Records, charts and later imports follow. Sets that you logged here stay as they are.",
      confirm_one: "Halve 1 set",
      confirm_other: "Halve {{count, number}} sets",
      done: "Imported weights halved",
    },
    question: {
      message:
        "These imported weights may be the sum of two dumbbells. Until you answer, the trainer starts afresh without them.",
      both: "Both together: halve",
      one: "One dumbbell: keep",
      differs: "It depends on the exercise",
      later: "Not now",
      kept: "Imported weights kept",
    },
    merge: {
      action: "Merge into another exercise",
      hint: "If it is the same exercise under two names",
      title: "Merge exercises",
      scope:
        "“{{source}}” and its cues are removed. Its sets, records, note and swaps move over, and your workouts follow.",
      confirm: "Merge",
      done: "Merged into {{target}}",
      load: {
        dumbbell:
          "Its weights, up to {{weight}}, will count as one dumbbell’s. Merge only if you did it with dumbbells.",
        bodyweight:
          "Its weights, up to {{weight}}, will count as added to your body weight.",
        external:
          "Its weights, up to {{weight}}, will count as the whole load on other equipment.",
      },
      perSide: "Its sets will count per side, with the same numbers.",
      notPerSide: "Its sets will no longer count per side. The numbers stay.",
      conflict: {
        metric:
          "One is counted in reps and the other in seconds, so they can’t share a history. Choose another exercise.",
        assistance:
          "In one the weight helps you, and in the other you lift it, so the records would be wrong. Choose another exercise.",
        activeWorkout:
          "This exercise is in the workout in progress. Finish it first.",
      },
    },
  },
  fr: {
    heaviest: "Charge maximale",
    halve: {
      action: "Diviser par deux les charges importées",
      hint: "Si vous notiez les deux haltères ensemble",
      latest: "Dernière fois",
      earliest: "Première fois",
      scope:
        "Les records, les graphiques et les prochains imports suivent. Les séries notées ici ne changent pas.",
      confirm_one: "Corriger {{count}} série",
      confirm_other: "Corriger {{count, number}} séries",
      done: "Charges importées divisées par deux",
    },
    question: {
      message:
        "Ces charges importées sont peut-être la somme de deux haltères. En attendant votre réponse, le coach repart de zéro sans elles.",
      both: "Les deux : diviser par deux",
      one: "Un haltère : garder",
      differs: "Cela dépend de l’exercice",
      later: "Plus tard",
      kept: "Charges importées conservées",
    },
    merge: {
      action: "Fusionner avec un autre exercice",
      hint: "S’il s’agit du même exercice sous deux noms",
      title: "Fusionner les exercices",
      scope:
        "« {{source}} » et ses consignes sont supprimés. Ses séries, ses records, sa note et ses remplacements sont transférés, et vos séances suivent.",
      confirm: "Fusionner",
      done: "Fusionné avec {{target}}",
      load: {
        dumbbell:
          "Ses charges, jusqu’à {{weight}}, compteront pour un seul haltère. Ne fusionnez que si vous le faisiez avec des haltères.",
        bodyweight:
          "Ses charges, jusqu’à {{weight}}, compteront comme un lest ajouté au poids du corps.",
        external:
          "Ses charges, jusqu’à {{weight}}, compteront comme la charge totale d’un autre matériel.",
      },
      perSide: "Ses séries compteront par côté, avec les mêmes chiffres.",
      notPerSide:
        "Ses séries ne compteront plus par côté. Les chiffres restent.",
      conflict: {
        metric:
          "L’un se compte en répétitions et l’autre en secondes : ils ne peuvent pas partager un historique. Choisissez un autre exercice.",
        assistance:
          "Dans l’un la charge vous aide, dans l’autre vous la soulevez : les records seraient faux. Choisissez un autre exercice.",
        activeWorkout:
          "Cet exercice fait partie de votre séance en cours. Terminez-la d’abord.",
      },
    },
  },
  de: {
    heaviest: "Höchstes Gewicht",
    halve: {
      action: "Importierte Gewichte halbieren",
      hint: "Falls du beide Hanteln zusammen notiert hast",
      latest: "Zuletzt",
      earliest: "Zuerst",
      scope:
        "Rekorde, Diagramme und spätere Importe werden angepasst. Hier eingetragene Sätze bleiben, wie sie sind.",
      confirm_one: "1 Satz korrigieren",
      confirm_other: "{{count, number}} Sätze korrigieren",
      done: "Importierte Gewichte halbiert",
    },
    question: {
      message:
        "Diese importierten Gewichte sind vielleicht die Summe zweier Hanteln. Bis du antwortest, beginnt der Trainer ohne sie von vorn.",
      both: "Beide zusammen: halbieren",
      one: "Eine Hantel: behalten",
      differs: "Je nach Übung",
      later: "Nicht jetzt",
      kept: "Importierte Gewichte beibehalten",
    },
    merge: {
      action: "Mit anderer Übung zusammenführen",
      hint: "Falls dieselbe Übung zwei Namen hat",
      title: "Übungen zusammenführen",
      scope:
        "„{{source}}“ wird samt Hinweisen entfernt. Sätze, Rekorde, Notiz und Ersatzübungen werden übernommen, deine Trainings angepasst.",
      confirm: "Zusammenführen",
      done: "Mit {{target}} zusammengeführt",
      load: {
        dumbbell:
          "Die Gewichte, bis {{weight}}, gelten dann für eine Hantel. Führe nur zusammen, wenn du mit Kurzhanteln trainiert hast.",
        bodyweight:
          "Die Gewichte, bis {{weight}}, gelten dann als Zusatzgewicht zum Körpergewicht.",
        external:
          "Die Gewichte, bis {{weight}}, gelten dann als Gesamtlast an einem anderen Gerät.",
      },
      perSide: "Die Sätze zählen dann pro Seite, mit denselben Zahlen.",
      notPerSide:
        "Die Sätze zählen dann nicht mehr pro Seite. Die Zahlen bleiben.",
      conflict: {
        metric:
          "Eine Übung zählt Wiederholungen, die andere Sekunden. Das passt nicht in einen Verlauf. Wähle eine andere Übung.",
        assistance:
          "Bei einer Übung hilft dir das Gewicht, bei der anderen hebst du es. Die Rekorde wären falsch. Wähle eine andere Übung.",
        activeWorkout:
          "Diese Übung gehört zu deinem laufenden Training. Beende es zuerst.",
      },
    },
  },
  es: {
    heaviest: "Peso máximo",
    halve: {
      action: "Dividir entre dos los pesos importados",
      hint: "Si anotabas las dos mancuernas juntas",
      latest: "Última vez",
      earliest: "Primera vez",
      scope:
        "Los récords, los gráficos y las próximas importaciones se ajustan. Las series registradas aquí no cambian.",
      confirm_one: "Corregir 1 serie",
      confirm_other: "Corregir {{count, number}} series",
      done: "Pesos importados divididos entre dos",
    },
    question: {
      message:
        "Estos pesos importados pueden ser la suma de dos mancuernas. Hasta que respondas, el entrenador empieza de cero sin ellos.",
      both: "Las dos: dividir entre dos",
      one: "Una mancuerna: mantener",
      differs: "Depende del ejercicio",
      later: "Ahora no",
      kept: "Pesos importados sin cambios",
    },
    merge: {
      action: "Combinar con otro ejercicio",
      hint: "Si es el mismo ejercicio con dos nombres",
      title: "Combinar ejercicios",
      scope:
        "Se elimina «{{source}}» con sus indicaciones. Sus series, récords, nota y cambios se trasladan, y tus entrenamientos se ajustan.",
      confirm: "Combinar",
      done: "Combinado con {{target}}",
      load: {
        dumbbell:
          "Sus pesos, de hasta {{weight}}, contarán como los de una mancuerna. Combínalos solo si lo hacías con mancuernas.",
        bodyweight:
          "Sus pesos, de hasta {{weight}}, contarán como lastre añadido a tu peso corporal.",
        external:
          "Sus pesos, de hasta {{weight}}, contarán como la carga total de otro material.",
      },
      perSide: "Sus series contarán por lado, con las mismas cifras.",
      notPerSide: "Sus series ya no contarán por lado. Las cifras no cambian.",
      conflict: {
        metric:
          "Uno se cuenta en repeticiones y el otro en segundos, así que no pueden compartir historial. Elige otro ejercicio.",
        assistance:
          "En uno el peso te ayuda y en el otro lo levantas, así que los récords serían falsos. Elige otro ejercicio.",
        activeWorkout:
          "Este ejercicio está en tu entrenamiento en curso. Termínalo primero.",
      },
    },
  },
  it: {
    heaviest: "Peso massimo",
    halve: {
      action: "Dimezza i pesi importati",
      hint: "Se segnavi i due manubri insieme",
      latest: "Ultima volta",
      earliest: "Prima volta",
      scope:
        "Record, grafici e importazioni future si adeguano. Le serie registrate qui non cambiano.",
      confirm_one: "Correggi 1 serie",
      confirm_other: "Correggi {{count, number}} serie",
      done: "Pesi importati dimezzati",
    },
    question: {
      message:
        "Questi pesi importati potrebbero essere la somma di due manubri. Finché non rispondi, il coach riparte da zero senza usarli.",
      both: "Entrambi: dimezza",
      one: "Un manubrio: mantieni",
      differs: "Dipende dall’esercizio",
      later: "Non ora",
      kept: "Pesi importati mantenuti",
    },
    merge: {
      action: "Unisci a un altro esercizio",
      hint: "Se è lo stesso esercizio con due nomi",
      title: "Unisci gli esercizi",
      scope:
        "«{{source}}» viene rimosso con le sue indicazioni. Serie, record, nota e sostituzioni si spostano, e i tuoi allenamenti si adeguano.",
      confirm: "Unisci",
      done: "Unito a {{target}}",
      load: {
        dumbbell:
          "I suoi pesi, fino a {{weight}}, varranno per un manubrio. Unisci solo se lo facevi con i manubri.",
        bodyweight:
          "I suoi pesi, fino a {{weight}}, varranno come zavorra aggiunta al peso corporeo.",
        external:
          "I suoi pesi, fino a {{weight}}, varranno come carico totale di un altro attrezzo.",
      },
      perSide: "Le sue serie varranno per lato, con gli stessi numeri.",
      notPerSide: "Le sue serie non varranno più per lato. I numeri restano.",
      conflict: {
        metric:
          "Uno si conta in ripetizioni e l’altro in secondi, quindi non possono avere lo stesso storico. Scegli un altro esercizio.",
        assistance:
          "In uno il peso ti aiuta e nell’altro lo sollevi, quindi i record sarebbero sbagliati. Scegli un altro esercizio.",
        activeWorkout:
          "Questo esercizio è nell’allenamento in corso. Prima terminalo.",
      },
    },
  },
});
