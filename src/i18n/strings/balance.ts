import { defineStrings } from "../defineStrings";

export const balance = defineStrings({
  en: {
    title: "Sets per muscle each week",
    guide:
      "About {{guide}} working sets a week for each muscle group is a common guide. Fewer still build strength.",
    ofGuide: "{{sets}} of {{guide}}",
    behind: "Due for a workout",
    recentSets_one: "{{count, number}} set in the last 7 days",
    recentSets_other: "{{count, number}} sets in the last 7 days",
    daysAgo_one: "Last trained {{count, number}} day ago",
    daysAgo_other: "Last trained {{count, number}} days ago",
    lastTrainedOn: "Last trained {{day}}",
    never: "Not trained yet",
    buildWorkout: "Build a workout to catch up",
  },
  fr: {
    title: "Séries par muscle et semaine",
    guide:
      "Un repère courant\u00a0: environ {{guide}} séries de travail par semaine et par groupe musculaire. On progresse aussi avec moins.",
    ofGuide: "{{sets}} sur {{guide}}",
    behind: "À retravailler",
    recentSets_one: "{{count, number}} série ces 7 derniers jours",
    recentSets_other: "{{count, number}} séries ces 7 derniers jours",
    daysAgo_one: "Dernière séance il y a {{count, number}} jour",
    daysAgo_other: "Dernière séance il y a {{count, number}} jours",
    lastTrainedOn: "Dernière séance le {{day}}",
    never: "Aucune séance pour l’instant",
    buildWorkout: "Créer une séance de rattrapage",
  },
  de: {
    title: "Sätze je Muskel und Woche",
    guide:
      "Etwa {{guide}} Arbeitssätze pro Woche und Muskelgruppe sind ein üblicher Richtwert. Auch weniger machen stärker.",
    ofGuide: "{{sets}} von {{guide}}",
    behind: "Wieder fällig",
    recentSets_one: "{{count, number}} Satz in den letzten 7 Tagen",
    recentSets_other: "{{count, number}} Sätze in den letzten 7 Tagen",
    daysAgo_one: "Zuletzt vor {{count, number}} Tag",
    daysAgo_other: "Zuletzt vor {{count, number}} Tagen",
    lastTrainedOn: "Zuletzt am {{day}}",
    never: "Noch nicht trainiert",
    buildWorkout: "Training zum Aufholen",
  },
  es: {
    title: "Series por músculo y semana",
    guide:
      "Unas {{guide}} series efectivas por semana y grupo muscular es una pauta habitual. Con menos también se gana fuerza.",
    ofGuide: "{{sets}} de {{guide}}",
    behind: "Toca entrenar",
    recentSets_one: "{{count, number}} serie en los últimos 7 días",
    recentSets_other: "{{count, number}} series en los últimos 7 días",
    daysAgo_one: "Última vez hace {{count, number}} día",
    daysAgo_other: "Última vez hace {{count, number}} días",
    lastTrainedOn: "Última vez el {{day}}",
    never: "Aún sin entrenar",
    buildWorkout: "Crear un entrenamiento",
  },
  it: {
    title: "Serie per muscolo a settimana",
    guide:
      "Circa {{guide}} serie allenanti a settimana per gruppo muscolare sono un riferimento comune. Anche con meno si migliora.",
    ofGuide: "{{sets}} su {{guide}}",
    behind: "Da riprendere",
    recentSets_one: "{{count, number}} serie negli ultimi 7 giorni",
    recentSets_other: "{{count, number}} serie negli ultimi 7 giorni",
    daysAgo_one: "Ultima volta {{count, number}} giorno fa",
    daysAgo_other: "Ultima volta {{count, number}} giorni fa",
    lastTrainedOn: "Ultima volta: {{day}}",
    never: "Ancora nessun allenamento",
    buildWorkout: "Crea un allenamento mirato",
  },
});
