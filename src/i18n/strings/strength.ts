import { defineStrings } from "../defineStrings";

export const strength = defineStrings({
  en: {
    title: "Strength",
    verdict: {
      up: "You got {{percent}} stronger.",
      level: "Your strength held steady.",
      down: "Your strength went down {{percent}}.",
    },
    basis_one:
      "Estimated from your best sets in the one exercise you repeated.",
    basis_other:
      "Estimated from your best sets in the {{count, number}} exercises you repeated.",
    tooEarly: "No strength trend yet",
    tooEarlyHint:
      "It takes the same exercise on two days of this period. Easy days and the first workouts that find your weight don’t count.",
    lifts: "Your exercises",
    status: {
      rising: "Rising",
      steady: "Steady",
      stalled: "Stalled",
    },
    showAll: "Show all {{total}}",
  },
  fr: {
    title: "Force",
    verdict: {
      up: "Vous avez gagné {{percent}} de force.",
      level: "Votre force est restée stable.",
      down: "Votre force a baissé de {{percent}}.",
    },
    basis_one: "Estimé d’après vos meilleures séries du seul exercice répété.",
    basis_other:
      "Estimé d’après vos meilleures séries de {{count, number}} exercices répétés.",
    tooEarly: "Pas encore de tendance",
    tooEarlyHint:
      "Il faut un même exercice sur deux jours de cette période. Les jours légers et les premières séances de réglage de la charge ne comptent pas.",
    lifts: "Vos exercices",
    status: {
      rising: "En hausse",
      steady: "Stable",
      stalled: "Au point mort",
    },
    showAll: "Afficher les {{total}}",
  },
  de: {
    title: "Kraft",
    verdict: {
      up: "Du bist {{percent}} stärker geworden.",
      level: "Du hast deine Kraft gehalten.",
      down: "Deine Kraft sank um {{percent}}.",
    },
    basis_one:
      "Geschätzt aus deinen besten Sätzen in einer wiederholten Übung.",
    basis_other:
      "Geschätzt aus deinen besten Sätzen in {{count, number}} wiederholten Übungen.",
    tooEarly: "Noch kein Krafttrend",
    tooEarlyHint:
      "Dafür braucht es dieselbe Übung an zwei Tagen dieses Zeitraums. Leichte Tage und die ersten Trainings zur Gewichtssuche zählen nicht.",
    lifts: "Deine Übungen",
    status: {
      rising: "Steigend",
      steady: "Stabil",
      stalled: "Stockend",
    },
    showAll: "Alle {{total}} zeigen",
  },
  es: {
    title: "Fuerza",
    verdict: {
      up: "Has ganado un {{percent}} de fuerza.",
      level: "Has mantenido tu fuerza.",
      down: "Tu fuerza ha bajado un {{percent}}.",
    },
    basis_one: "Estimado con tus mejores series del único ejercicio repetido.",
    basis_other:
      "Estimado con tus mejores series de {{count, number}} ejercicios repetidos.",
    tooEarly: "Aún no hay tendencia",
    tooEarlyHint:
      "Hace falta un mismo ejercicio en dos días de este periodo. No cuentan los días suaves ni los primeros, en los que buscas tu peso.",
    lifts: "Tus ejercicios",
    status: {
      rising: "Al alza",
      steady: "Estable",
      stalled: "Estancado",
    },
    showAll: "Mostrar los {{total}}",
  },
  it: {
    title: "Forza",
    verdict: {
      up: "La tua forza è cresciuta: +{{percent}}.",
      level: "La tua forza è rimasta stabile.",
      down: "La tua forza è scesa: −{{percent}}.",
    },
    basis_one: "Stima dalle tue serie migliori nell’unico esercizio ripetuto.",
    basis_other:
      "Stima dalle tue serie migliori in {{count, number}} esercizi ripetuti.",
    tooEarly: "Ancora nessuna tendenza",
    tooEarlyHint:
      "Serve lo stesso esercizio in due giorni di questo periodo. Non contano i giorni leggeri né i primi, in cui cerchi il tuo peso.",
    lifts: "I tuoi esercizi",
    status: {
      rising: "In crescita",
      steady: "Stabile",
      stalled: "In stallo",
    },
    showAll: "Mostra tutti ({{total}})",
  },
});
