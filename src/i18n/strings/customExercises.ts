import { defineStrings } from "../defineStrings";

export const customExercises = defineStrings({
  en: {
    metricLabel: "Measure",
    metric: { reps: "Reps", duration: "Time" },
    loadLabel: "Load",
    load: {
      twoDumbbells: "Two dumbbells",
      oneDumbbell: "One dumbbell",
      bodyweight: "Bodyweight",
      assisted: "Assisted",
      external: "Other equipment",
    },
    loadHint: {
      dumbbell: "Weights follow the steps on your dial.",
      bodyweight: "You can add weight to any set.",
      assisted: "You log the assistance, and less is better.",
      external: "Any weight, such as a barbell’s or a machine’s.",
    },
    perSide: "One side at a time",
    perSideHint: "Sets are logged per side",
    historyKept:
      "Sets you have logged keep their numbers. Records, suggestions and your saved workouts follow the change.",
    inUse: "Finish your workout to change how this exercise is logged.",
  },
  fr: {
    metricLabel: "Mesure",
    metric: { reps: "Répétitions", duration: "Durée" },
    loadLabel: "Charge",
    load: {
      twoDumbbells: "Deux haltères",
      oneDumbbell: "Un haltère",
      bodyweight: "Poids du corps",
      assisted: "Avec aide",
      external: "Autre matériel",
    },
    loadHint: {
      dumbbell: "Les charges suivent les crans de votre molette.",
      bodyweight: "Vous pouvez lester chaque série.",
      assisted: "Vous notez l’aide : moins il y en a, mieux c’est.",
      external: "Toute charge, comme celle d’une barre ou d’une machine.",
    },
    perSide: "Un côté à la fois",
    perSideHint: "Les séries sont notées par côté",
    historyKept:
      "Les séries déjà notées gardent leurs chiffres. Les records, les suggestions et vos séances suivent le changement.",
    inUse: "Terminez votre séance pour changer la façon de noter cet exercice.",
  },
  de: {
    metricLabel: "Gemessen in",
    metric: { reps: "Wiederholungen", duration: "Zeit" },
    loadLabel: "Last",
    load: {
      twoDumbbells: "Zwei Hanteln",
      oneDumbbell: "Eine Hantel",
      bodyweight: "Körpergewicht",
      assisted: "Mit Hilfe",
      external: "Anderes Gerät",
    },
    loadHint: {
      dumbbell: "Die Gewichte folgen den Stufen deiner Hantel.",
      bodyweight: "Zusatzgewicht ist in jedem Satz möglich.",
      assisted: "Du trägst die Hilfe ein. Weniger ist besser.",
      external: "Jedes Gewicht, etwa an Langhantel oder Maschine.",
    },
    perSide: "Einseitig",
    perSideHint: "Sätze werden pro Seite eingetragen",
    historyKept:
      "Eingetragene Sätze behalten ihre Zahlen. Rekorde, Vorschläge und deine Trainings folgen der Änderung.",
    inUse:
      "Beende dein Training, um zu ändern, wie diese Übung eingetragen wird.",
  },
  es: {
    metricLabel: "Medida",
    metric: { reps: "Repeticiones", duration: "Tiempo" },
    loadLabel: "Carga",
    load: {
      twoDumbbells: "Dos mancuernas",
      oneDumbbell: "Una mancuerna",
      bodyweight: "Peso corporal",
      assisted: "Con ayuda",
      external: "Otro material",
    },
    loadHint: {
      dumbbell: "Los pesos siguen los pasos de tu dial.",
      bodyweight: "Puedes añadir lastre en cualquier serie.",
      assisted: "Registras la ayuda: cuanta menos, mejor.",
      external: "Cualquier peso, como el de una barra o una máquina.",
    },
    perSide: "Un lado cada vez",
    perSideHint: "Las series se registran por lado",
    historyKept:
      "Las series registradas conservan sus cifras. Los récords, las sugerencias y tus entrenamientos siguen el cambio.",
    inUse:
      "Termina tu entrenamiento para cambiar cómo se registra este ejercicio.",
  },
  it: {
    metricLabel: "Misura",
    metric: { reps: "Ripetizioni", duration: "Tempo" },
    loadLabel: "Carico",
    load: {
      twoDumbbells: "Due manubri",
      oneDumbbell: "Un manubrio",
      bodyweight: "Corpo libero",
      assisted: "Con aiuto",
      external: "Altro attrezzo",
    },
    loadHint: {
      dumbbell: "I pesi seguono gli scatti del tuo selettore.",
      bodyweight: "Puoi aggiungere zavorra a ogni serie.",
      assisted: "Registri l’aiuto: meno ne serve, meglio è.",
      external:
        "Qualsiasi peso, come quello di un bilanciere o di una macchina.",
    },
    perSide: "Un lato alla volta",
    perSideHint: "Le serie si registrano per lato",
    historyKept:
      "Le serie registrate mantengono i loro numeri. Record, suggerimenti e i tuoi allenamenti seguono la modifica.",
    inUse:
      "Termina l’allenamento per cambiare come si registra questo esercizio.",
  },
});
