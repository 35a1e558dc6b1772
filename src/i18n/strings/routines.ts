import { defineStrings } from "../defineStrings";

/** The routines found in imported workouts. */
export const routines = defineStrings({
  en: {
    found_one: "We found 1 routine",
    found_other: "We found {{count}} routines",
    upperBody: "Upper body",
    open: "See your routines",
    intro:
      "Save what you repeated lately to My workouts. The trainer sets the weights.",
    lastDone: "Last done {{day}}",
    save_one: "Save 1 workout",
    save_other: "Save {{count}} workouts",
    dumbbells: {
      label: "Dumbbell versions",
      hint: "For barbell, cable and machine exercises. Each keeps its own history.",
      insteadOf: "Instead of {{name}}",
      keep: "Keep {{name}}",
      convert: "Use dumbbells for {{name}}",
    },
    rotation: {
      label: "Start a rotation",
      hint_one: "Home shows what is next, once a week.",
      hint_other: "Home shows what is next, {{count}} times a week.",
      pausesProgram: "Your current program is paused and keeps its place.",
    },
    empty: {
      title: "No new routines",
      message: "Look in My workouts for those you saved.",
    },
  },
  fr: {
    found_one: "Nous avons trouvé {{count}} routine",
    found_other: "Nous avons trouvé {{count}} routines",
    upperBody: "Haut du corps",
    open: "Voir vos routines",
    intro:
      "Enregistrez vos séances habituelles dans Mes séances. Le coach choisit les charges.",
    lastDone: "Dernière fois le {{day}}",
    save_one: "Enregistrer {{count}} séance",
    save_other: "Enregistrer {{count}} séances",
    dumbbells: {
      label: "Versions avec haltères",
      hint: "Pour les exercices à la barre, à la poulie ou sur machine. Chacun garde son historique.",
      insteadOf: "À la place de : {{name}}",
      keep: "Garder {{name}}",
      convert: "Passer aux haltères pour {{name}}",
    },
    rotation: {
      label: "Lancer une rotation",
      hint_one: "L’accueil affiche la prochaine séance, une fois par semaine.",
      hint_other:
        "L’accueil affiche la prochaine séance, {{count}} fois par semaine.",
      pausesProgram:
        "Votre programme actuel est mis en pause là où vous en êtes.",
    },
    empty: {
      title: "Aucune nouvelle routine",
      message: "Celles que vous avez enregistrées sont dans Mes séances.",
    },
  },
  de: {
    found_one: "Wir haben 1 Routine gefunden",
    found_other: "Wir haben {{count}} Routinen gefunden",
    upperBody: "Oberkörper",
    open: "Routinen ansehen",
    intro:
      "Speichere in „Meine Trainings“, was du zuletzt öfter gemacht hast. Die Gewichte wählt der Trainer.",
    lastDone: "Zuletzt am {{day}}",
    save_one: "1 Training speichern",
    save_other: "{{count}} Trainings speichern",
    dumbbells: {
      label: "Kurzhantel-Varianten",
      hint: "Für Übungen mit Langhantel, Kabel oder Maschine. Jede behält ihren eigenen Verlauf.",
      insteadOf: "Statt {{name}}",
      keep: "{{name}} behalten",
      convert: "Kurzhanteln für {{name}} verwenden",
    },
    rotation: {
      label: "Rotation starten",
      hint_one: "Die Startseite zeigt, was dran ist, einmal pro Woche.",
      hint_other:
        "Die Startseite zeigt, was dran ist, {{count}} Mal pro Woche.",
      pausesProgram:
        "Dein aktuelles Programm wird pausiert und behält seinen Stand.",
    },
    empty: {
      title: "Keine neuen Routinen",
      message: "Die gespeicherten findest du in „Meine Trainings“.",
    },
  },
  es: {
    found_one: "Hemos encontrado 1 rutina",
    found_other: "Hemos encontrado {{count}} rutinas",
    upperBody: "Tren superior",
    open: "Ver tus rutinas",
    intro:
      "Guarda en Mis entrenamientos lo que has repetido últimamente. El entrenador elige los pesos.",
    lastDone: "Última vez: {{day}}",
    save_one: "Guardar 1 entrenamiento",
    save_other: "Guardar {{count}} entrenamientos",
    dumbbells: {
      label: "Versiones con mancuernas",
      hint: "Para ejercicios con barra, polea o máquina. Cada uno conserva su historial.",
      insteadOf: "En lugar de {{name}}",
      keep: "Mantener {{name}}",
      convert: "Usar mancuernas para {{name}}",
    },
    rotation: {
      label: "Empezar una rotación",
      hint_one: "Inicio muestra lo que toca, una vez por semana.",
      hint_other: "Inicio muestra lo que toca, {{count}} veces por semana.",
      pausesProgram: "Tu programa actual queda en pausa donde lo dejaste.",
    },
    empty: {
      title: "No hay rutinas nuevas",
      message: "Las que guardaste están en Mis entrenamientos.",
    },
  },
  it: {
    found_one: "Abbiamo trovato 1 routine",
    found_other: "Abbiamo trovato {{count}} routine",
    upperBody: "Parte superiore",
    open: "Vedi le tue routine",
    intro:
      "Salva in «I miei allenamenti» ciò che hai ripetuto di recente. I pesi li sceglie il coach.",
    lastDone: "Ultima volta: {{day}}",
    save_one: "Salva 1 allenamento",
    save_other: "Salva {{count}} allenamenti",
    dumbbells: {
      label: "Versioni con manubri",
      hint: "Per gli esercizi con bilanciere, cavi o macchine. Ognuno mantiene il suo storico.",
      insteadOf: "Al posto di {{name}}",
      keep: "Mantieni {{name}}",
      convert: "Usa i manubri per {{name}}",
    },
    rotation: {
      label: "Avvia una rotazione",
      hint_one:
        "La Home mostra il prossimo allenamento, una volta a settimana.",
      hint_other:
        "La Home mostra il prossimo allenamento, {{count}} volte a settimana.",
      pausesProgram: "Il programma attuale va in pausa dove l’hai lasciato.",
    },
    empty: {
      title: "Nessuna nuova routine",
      message: "Quelle salvate sono in «I miei allenamenti».",
    },
  },
});
