import { defineStrings } from "../defineStrings";

export const bodyWeight = defineStrings({
  en: {
    add: "Log weight",
    date: "Date",
    replaces: "Replaces {{weight}} on this day",
    entries: "Entries",
    deleted: "Entry deleted",
    required: "Enter your weight.",
    empty: "No weight logged yet",
    purpose: "Each workout’s calories use your weight on that day.",
  },
  fr: {
    add: "Noter le poids",
    date: "Date",
    replaces: "Remplace {{weight}} ce jour-là",
    entries: "Pesées",
    deleted: "Pesée supprimée",
    required: "Saisissez votre poids.",
    empty: "Aucune pesée pour l’instant",
    purpose:
      "Les calories de chaque séance dépendent de votre poids ce jour-là.",
  },
  de: {
    add: "Gewicht eintragen",
    date: "Datum",
    replaces: "Ersetzt {{weight}} an diesem Tag",
    entries: "Einträge",
    deleted: "Eintrag gelöscht",
    required: "Gib dein Gewicht ein.",
    empty: "Noch kein Gewicht eingetragen",
    purpose:
      "Die Kalorien jedes Trainings richten sich nach deinem Gewicht an diesem Tag.",
  },
  es: {
    add: "Anotar peso",
    date: "Fecha",
    replaces: "Sustituye {{weight}} de ese día",
    entries: "Pesajes",
    deleted: "Pesaje eliminado",
    required: "Escribe tu peso.",
    empty: "Aún no hay pesajes",
    purpose: "Las calorías de cada entrenamiento usan tu peso de ese día.",
  },
  it: {
    add: "Registra il peso",
    date: "Data",
    replaces: "Sostituisce {{weight}} di quel giorno",
    entries: "Pesate",
    deleted: "Pesata eliminata",
    required: "Inserisci il tuo peso.",
    empty: "Ancora nessuna pesata",
    purpose: "Le calorie di ogni allenamento usano il tuo peso di quel giorno.",
  },
});
