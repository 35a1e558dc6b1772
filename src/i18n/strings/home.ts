import { defineStrings } from "../defineStrings";

export const home = defineStrings({
  en: {
    headline: {
      first: "Your first set is a few taps away.",
      today: "Today’s work is done.",
      ready: "Stronger, one click at a time.",
    },
    inProgress: "Workout in progress",
    resume: "Resume workout",
    records: "Records",
    myWorkouts: "My workouts",
    planned: "Planned next",
  },
  fr: {
    headline: {
      first: "Votre première série vous attend.",
      today: "C’est fait pour aujourd’hui.",
      ready: "Plus fort, cran après cran.",
    },
    inProgress: "Séance en cours",
    resume: "Reprendre la séance",
    records: "Records",
    myWorkouts: "Mes séances",
    planned: "Prochaines séances",
  },
  de: {
    headline: {
      first: "Dein erster Satz wartet schon.",
      today: "Für heute ist es geschafft.",
      ready: "Stärker, Klick für Klick.",
    },
    inProgress: "Training läuft",
    resume: "Training fortsetzen",
    records: "Rekorde",
    myWorkouts: "Meine Trainings",
    planned: "Als Nächstes geplant",
  },
  es: {
    headline: {
      first: "Tu primera serie te espera.",
      today: "El trabajo de hoy está hecho.",
      ready: "Más fuerte, clic a clic.",
    },
    inProgress: "Entrenamiento en curso",
    resume: "Reanudar entrenamiento",
    records: "Récords",
    myWorkouts: "Mis rutinas",
    planned: "Próximos planes",
  },
  it: {
    headline: {
      first: "La tua prima serie ti aspetta.",
      today: "Per oggi è fatta.",
      ready: "Più forte, uno scatto alla volta.",
    },
    inProgress: "Allenamento in corso",
    resume: "Riprendi l’allenamento",
    records: "Record",
    myWorkouts: "I miei allenamenti",
    planned: "In programma",
  },
});
