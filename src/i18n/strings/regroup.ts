import { defineStrings } from "../defineStrings";

export const regroup = defineStrings({
  en: {
    title: "Join, split or move",
    join: { title: "Join to the previous set", result: "Makes {{set}}" },
    split: {
      title: "Split into two sets",
      firstReps: "Reps in the first set",
      confirm: "Split into {{first}} + {{second}}",
    },
    move: {
      title: "Move to",
      other: "Another exercise",
      otherMetric: {
        reps: "{{name}} is counted in reps. Choose a timed exercise.",
        duration: "{{name}} is timed. Choose an exercise with reps.",
      },
    },
  },
  fr: {
    title: "Fusionner, scinder, déplacer",
    join: {
      title: "Fusionner avec la précédente",
      result: "Résultat : {{set}}",
    },
    split: {
      title: "Scinder en deux séries",
      firstReps: "Répétitions de la première série",
      confirm: "Scinder en {{first}} + {{second}}",
    },
    move: {
      title: "Déplacer vers",
      other: "Un autre exercice",
      otherMetric: {
        reps: "{{name}} se compte en répétitions. Choisissez un exercice chronométré.",
        duration:
          "{{name}} se chronomètre. Choisissez un exercice à répétitions.",
      },
    },
  },
  de: {
    title: "Satz neu zuordnen",
    join: { title: "Zum vorigen Satz zählen", result: "Ergibt {{set}}" },
    split: {
      title: "In zwei Sätze aufteilen",
      firstReps: "Wdh. im ersten Satz",
      confirm: "In {{first}} + {{second}} aufteilen",
    },
    move: {
      title: "Verschieben nach",
      other: "Andere Übung",
      otherMetric: {
        reps: "{{name}} zählt in Wdh. Wähl eine Übung auf Zeit.",
        duration: "{{name}} geht auf Zeit. Wähl eine Übung mit Wdh.",
      },
    },
  },
  es: {
    title: "Unir, dividir o mover",
    join: { title: "Unir a la serie anterior", result: "Resultado: {{set}}" },
    split: {
      title: "Dividir en dos series",
      firstReps: "Repeticiones de la primera serie",
      confirm: "Dividir en {{first}} + {{second}}",
    },
    move: {
      title: "Mover a",
      other: "Otro ejercicio",
      otherMetric: {
        reps: "{{name}} se cuenta en repeticiones. Elige un ejercicio por tiempo.",
        duration:
          "{{name}} va por tiempo. Elige un ejercicio con repeticiones.",
      },
    },
  },
  it: {
    title: "Unisci, dividi o sposta",
    join: {
      title: "Unisci alla serie precedente",
      result: "Risultato: {{set}}",
    },
    split: {
      title: "Dividi in due serie",
      firstReps: "Ripetizioni della prima serie",
      confirm: "Dividi in {{first}} + {{second}}",
    },
    move: {
      title: "Sposta in",
      other: "Un altro esercizio",
      otherMetric: {
        reps: "{{name}} si conta a ripetizioni. Scegli un esercizio a tempo.",
        duration: "{{name}} è a tempo. Scegli un esercizio a ripetizioni.",
      },
    },
  },
});
