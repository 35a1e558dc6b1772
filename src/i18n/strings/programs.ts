import { defineStrings } from "../defineStrings";

export const programs = defineStrings({
  en: {
    weeks: "Weeks",
    workouts: "Workouts",
    minutesEach: "Minutes",
    start_challenge: "Start challenge",
    startAgain: "Start again",
    openDay: "Start day {{day}}",
    week: "Week {{week}}",
    day: "Day {{day}}",
    dayOf: "Day {{day}} of {{total}}",
    daysDone: "{{done}} of {{total}} days done",
    lifted: "{{volume}} lifted so far",
    liftedInTotal: "{{volume}} lifted in all",
    phase: {
      foundation: "Foundation",
      strength: "Strength",
      peak: "Peak",
      build: "Build",
      recovery: "Easier week",
    },
    state: {
      locked: "locked",
      available: "available",
      done: "done",
    },
    lockedUntilStart_challenge:
      "Start the challenge to unlock its days, one after another.",
    lockedUntilDay: "Complete day {{day}} to unlock this one.",
    repeatNote_challenge:
      "This day is done. Repeating it logs a workout and leaves the challenge as it is.",
    backToBack:
      "Muscles grow on rest days. If you can, leave one between workouts.",
    leave_challenge: "Leave challenge",
    leaveTitle_challenge: "Leave the challenge?",
    leaveMessage:
      "Its workouts stay in your journal. A new start begins at day 1.",
    lapse: {
      title: "Welcome back",
      message:
        "Pick up where you stopped, or begin again. Your journal keeps every workout either way.",
      firstDayMessage_challenge:
        "Day 1 is still ahead of you. The six weeks begin when you do.",
      resume: "Resume at day {{day}}",
      restart: "Restart from day 1",
      firstDayMessage:
        "Day 1 is still ahead of you. It all begins when you do.",
      daysSinceStart: "Days since you started the program",
      daysSinceStart_challenge: "Days since you started the challenge",
      daysSinceStart_rotation: "Days since you started the rotation",
      daysSinceWorkout: "Days since your last program workout",
      daysSinceWorkout_challenge: "Days since your last challenge workout",
      daysSinceWorkout_rotation: "Days since your last rotation workout",
    },
    completed: "Completed",
    start: "Start program",
    start_rotation: "Start rotation",
    pausesActive: "“{{name}}” will wait for you at day {{day}}.",
    lockedUntilStart:
      "Start the program to unlock its days, one after another.",
    lockedUntilResume: "Paused. Resume to go on where you stopped.",
    repeatNote:
      "This day is done. Repeating it logs a workout and leaves the program as it is.",
    leave: "Leave program",
    leave_rotation: "Leave rotation",
    leaveTitle: "Leave the program?",
    leaveTitle_rotation: "Leave the rotation?",
    journalDay: "{{name}}, day {{day}}",
    journalDay_challenge: "Challenge day {{day}}",
    keepOpen: {
      title: "Day {{day}} has sets left",
      message:
        "Your sets are saved either way. An open day is there to do again.",
      markDone: "Count it as done",
    },
    lockedUntilStart_rotation:
      "Start the rotation to unlock its days, one after another.",
  },
  fr: {
    weeks: "Semaines",
    workouts: "Séances",
    minutesEach: "Minutes",
    start_challenge: "Commencer le défi",
    startAgain: "Recommencer",
    openDay: "Commencer le jour {{day}}",
    week: "Semaine {{week}}",
    day: "Jour {{day}}",
    dayOf: "Jour {{day}} sur {{total}}",
    daysDone: "{{done}}/{{total}} jours",
    lifted: "Déjà soulevé : {{volume}}",
    liftedInTotal: "{{volume}} soulevés au total",
    phase: {
      foundation: "Les bases",
      strength: "Force",
      peak: "Sommet",
      build: "Progression",
      recovery: "Semaine légère",
    },
    state: {
      locked: "verrouillé",
      available: "disponible",
      done: "fait",
    },
    lockedUntilStart_challenge:
      "Commencez le défi pour débloquer ses jours, l’un après l’autre.",
    lockedUntilDay: "Terminez le jour {{day}} pour débloquer celui-ci.",
    repeatNote_challenge:
      "Ce jour est fait. Le refaire enregistre une séance sans changer le défi.",
    backToBack:
      "Les muscles se construisent au repos. Si possible, laissez un jour entre deux séances.",
    leave_challenge: "Quitter le défi",
    leaveTitle_challenge: "Quitter le défi ?",
    leaveMessage:
      "Ses séances restent dans votre journal. Un nouveau départ commence au jour 1.",
    lapse: {
      title: "Content de vous revoir",
      message:
        "Reprenez où vous en étiez, ou repartez du début. Votre journal garde toutes vos séances.",
      firstDayMessage_challenge:
        "Le jour 1 vous attend toujours. Les six semaines commencent quand vous voulez.",
      resume: "Reprendre au jour {{day}}",
      restart: "Recommencer au jour 1",
      firstDayMessage:
        "Le jour 1 vous attend toujours. Tout commence quand vous voulez.",
      daysSinceStart: "Jours depuis le début du programme",
      daysSinceStart_challenge: "Jours depuis le début du défi",
      daysSinceStart_rotation: "Jours depuis le début de la rotation",
      daysSinceWorkout: "Jours depuis votre dernière séance du programme",
      daysSinceWorkout_challenge: "Jours depuis votre dernière séance du défi",
      daysSinceWorkout_rotation:
        "Jours depuis votre dernière séance de la rotation",
    },
    completed: "Terminé",
    start: "Commencer le programme",
    start_rotation: "Commencer la rotation",
    pausesActive: "« {{name}} » vous attendra au jour {{day}}.",
    lockedUntilStart:
      "Commencez le programme pour débloquer ses jours, l’un après l’autre.",
    lockedUntilResume: "En pause. Reprenez pour continuer où vous en étiez.",
    repeatNote:
      "Ce jour est fait. Le refaire enregistre une séance sans changer le programme.",
    leave: "Quitter le programme",
    leave_rotation: "Quitter la rotation",
    leaveTitle: "Quitter le programme ?",
    leaveTitle_rotation: "Quitter la rotation ?",
    journalDay: "{{name}}, jour {{day}}",
    journalDay_challenge: "Jour {{day}} du défi",
    keepOpen: {
      title: "Il reste des séries au jour {{day}}",
      message:
        "Vos séries sont enregistrées dans les deux cas. Un jour ouvert reste à refaire.",
      markDone: "Le compter comme fait",
    },
    lockedUntilStart_rotation:
      "Commencez la rotation pour débloquer ses jours, l’un après l’autre.",
  },
  de: {
    weeks: "Wochen",
    workouts: "Trainings",
    minutesEach: "Minuten",
    start_challenge: "Challenge starten",
    startAgain: "Neu starten",
    openDay: "Tag {{day}} starten",
    week: "Woche {{week}}",
    day: "Tag {{day}}",
    dayOf: "Tag {{day}} von {{total}}",
    daysDone: "{{done}} von {{total}} Tagen",
    lifted: "Bisher {{volume}} bewegt",
    liftedInTotal: "Insgesamt {{volume}} bewegt",
    phase: {
      foundation: "Fundament",
      strength: "Kraft",
      peak: "Höhepunkt",
      build: "Aufbau",
      recovery: "Leichte Woche",
    },
    state: {
      locked: "gesperrt",
      available: "verfügbar",
      done: "geschafft",
    },
    lockedUntilStart_challenge:
      "Starte die Challenge, um ihre Tage nacheinander freizuschalten.",
    lockedUntilDay: "Schließ Tag {{day}} ab, um diesen freizuschalten.",
    repeatNote_challenge:
      "Dieser Tag ist geschafft. Eine Wiederholung wird eingetragen und ändert nichts an der Challenge.",
    backToBack:
      "Muskeln wachsen an Ruhetagen. Lass möglichst einen zwischen zwei Trainings.",
    leave_challenge: "Challenge verlassen",
    leaveTitle_challenge: "Challenge verlassen?",
    leaveMessage:
      "Die Trainings bleiben im Tagebuch. Ein Neustart beginnt bei Tag 1.",
    lapse: {
      title: "Willkommen zurück",
      message:
        "Mach weiter, wo du aufgehört hast, oder fang neu an. Dein Tagebuch behält jedes Training.",
      firstDayMessage_challenge:
        "Tag 1 liegt noch vor dir. Die sechs Wochen beginnen, wenn du so weit bist.",
      resume: "Bei Tag {{day}} fortsetzen",
      restart: "Bei Tag 1 neu starten",
      firstDayMessage:
        "Tag 1 liegt noch vor dir. Es geht los, wenn du so weit bist.",
      daysSinceStart: "Tage seit dem Start des Programms",
      daysSinceStart_challenge: "Tage seit dem Start der Challenge",
      daysSinceStart_rotation: "Tage seit dem Start der Rotation",
      daysSinceWorkout: "Tage seit deinem letzten Training im Programm",
      daysSinceWorkout_challenge: "Tage seit deinem letzten Challenge-Training",
      daysSinceWorkout_rotation:
        "Tage seit deinem letzten Training der Rotation",
    },
    completed: "Geschafft",
    start: "Programm starten",
    start_rotation: "Rotation starten",
    pausesActive: "„{{name}}“ wartet bei Tag {{day}} auf dich.",
    lockedUntilStart:
      "Starte das Programm, um seine Tage nacheinander freizuschalten.",
    lockedUntilResume:
      "Pausiert. Setze fort, um weiterzumachen, wo du aufgehört hast.",
    repeatNote:
      "Dieser Tag ist geschafft. Eine Wiederholung wird eingetragen und ändert nichts am Programm.",
    leave: "Programm verlassen",
    leave_rotation: "Rotation verlassen",
    leaveTitle: "Programm verlassen?",
    leaveTitle_rotation: "Rotation verlassen?",
    journalDay: "{{name}}, Tag {{day}}",
    journalDay_challenge: "Challenge-Tag {{day}}",
    keepOpen: {
      title: "An Tag {{day}} fehlen noch Sätze",
      message:
        "Deine Sätze werden so oder so gespeichert. Einen offenen Tag kannst du noch einmal machen.",
      markDone: "Als geschafft zählen",
    },
    lockedUntilStart_rotation:
      "Starte die Rotation, um ihre Tage nacheinander freizuschalten.",
  },
  es: {
    weeks: "Semanas",
    workouts: "Entrenos",
    minutesEach: "Minutos",
    start_challenge: "Empezar el reto",
    startAgain: "Volver a empezar",
    openDay: "Empezar el día {{day}}",
    week: "Semana {{week}}",
    day: "Día {{day}}",
    dayOf: "Día {{day}} de {{total}}",
    daysDone: "{{done}} de {{total}} días",
    lifted: "Levantado hasta ahora: {{volume}}",
    liftedInTotal: "{{volume}} levantados en total",
    phase: {
      foundation: "Base",
      strength: "Fuerza",
      peak: "Cima",
      build: "Desarrollo",
      recovery: "Semana suave",
    },
    state: {
      locked: "bloqueado",
      available: "disponible",
      done: "hecho",
    },
    lockedUntilStart_challenge:
      "Empieza el reto para desbloquear sus días, uno tras otro.",
    lockedUntilDay: "Completa el día {{day}} para desbloquear este.",
    repeatNote_challenge:
      "Este día está hecho. Repetirlo registra un entrenamiento y no cambia el reto.",
    backToBack:
      "El músculo crece al descansar. Si puedes, deja un día entre entrenamientos.",
    leave_challenge: "Abandonar el reto",
    leaveTitle_challenge: "¿Abandonar el reto?",
    leaveMessage:
      "Sus entrenamientos se quedan en tu diario. Si vuelves, empezarás por el día 1.",
    lapse: {
      title: "Qué bien verte de nuevo",
      message:
        "Sigue donde lo dejaste o empieza de nuevo. Tu diario conserva todos los entrenamientos.",
      firstDayMessage_challenge:
        "El día 1 sigue esperándote. Las seis semanas empiezan cuando tú quieras.",
      resume: "Seguir en el día {{day}}",
      restart: "Reiniciar desde el día 1",
      firstDayMessage:
        "El día 1 sigue esperándote. Todo empieza cuando tú quieras.",
      daysSinceStart: "Días desde que empezaste el programa",
      daysSinceStart_challenge: "Días desde que empezaste el reto",
      daysSinceStart_rotation: "Días desde que empezaste la rotación",
      daysSinceWorkout: "Días desde tu último entrenamiento del programa",
      daysSinceWorkout_challenge: "Días desde tu último entrenamiento del reto",
      daysSinceWorkout_rotation:
        "Días desde tu último entrenamiento de la rotación",
    },
    completed: "Completado",
    start: "Empezar el programa",
    start_rotation: "Empezar la rotación",
    pausesActive: "«{{name}}» te esperará en el día {{day}}.",
    lockedUntilStart:
      "Empieza el programa para desbloquear sus días, uno tras otro.",
    lockedUntilResume: "En pausa. Reanuda para seguir donde lo dejaste.",
    repeatNote:
      "Este día está hecho. Repetirlo registra un entrenamiento y no cambia el programa.",
    leave: "Abandonar el programa",
    leave_rotation: "Abandonar la rotación",
    leaveTitle: "¿Abandonar el programa?",
    leaveTitle_rotation: "¿Abandonar la rotación?",
    journalDay: "{{name}}, día {{day}}",
    journalDay_challenge: "Día {{day}} del reto",
    keepOpen: {
      title: "Al día {{day}} le quedan series",
      message:
        "Tus series se guardan en ambos casos. Un día abierto queda pendiente.",
      markDone: "Darlo por hecho",
    },
    lockedUntilStart_rotation:
      "Empieza la rotación para desbloquear sus días, uno tras otro.",
  },
  it: {
    weeks: "Settimane",
    workouts: "Allenamenti",
    minutesEach: "Minuti",
    start_challenge: "Inizia la sfida",
    startAgain: "Ricomincia",
    openDay: "Inizia il giorno {{day}}",
    week: "Settimana {{week}}",
    day: "Giorno {{day}}",
    dayOf: "Giorno {{day}} di {{total}}",
    daysDone: "{{done}}/{{total}} giorni",
    lifted: "Sollevato finora: {{volume}}",
    liftedInTotal: "{{volume}} sollevati in tutto",
    phase: {
      foundation: "Fondamenta",
      strength: "Forza",
      peak: "Vetta",
      build: "Crescita",
      recovery: "Settimana leggera",
    },
    state: {
      locked: "bloccato",
      available: "disponibile",
      done: "fatto",
    },
    lockedUntilStart_challenge:
      "Inizia la sfida per sbloccarne i giorni, uno dopo l’altro.",
    lockedUntilDay: "Completa il giorno {{day}} per sbloccare questo.",
    repeatNote_challenge:
      "Questo giorno è fatto. Ripeterlo registra un allenamento senza cambiare la sfida.",
    backToBack:
      "I muscoli crescono a riposo. Se puoi, lascia un giorno tra due allenamenti.",
    leave_challenge: "Lascia la sfida",
    leaveTitle_challenge: "Lasciare la sfida?",
    leaveMessage:
      "Gli allenamenti restano nel diario. Se ricominci, riparti dal giorno 1.",
    lapse: {
      title: "Che bello rivederti",
      message:
        "Riprendi da dove eri o ricomincia da capo. Il diario conserva comunque ogni allenamento.",
      firstDayMessage_challenge:
        "Il giorno 1 ti aspetta ancora. Le sei settimane iniziano quando vuoi tu.",
      resume: "Riprendi dal giorno {{day}}",
      restart: "Ricomincia dal giorno 1",
      firstDayMessage:
        "Il giorno 1 ti aspetta ancora. Si comincia quando vuoi tu.",
      daysSinceStart: "Giorni dall’inizio del programma",
      daysSinceStart_challenge: "Giorni dall’inizio della sfida",
      daysSinceStart_rotation: "Giorni dall’inizio della rotazione",
      daysSinceWorkout: "Giorni dall’ultimo allenamento del programma",
      daysSinceWorkout_challenge: "Giorni dall’ultimo allenamento della sfida",
      daysSinceWorkout_rotation:
        "Giorni dall’ultimo allenamento della rotazione",
    },
    completed: "Completata",
    start: "Inizia il programma",
    start_rotation: "Inizia la rotazione",
    pausesActive: "«{{name}}» ti aspetterà al giorno {{day}}.",
    lockedUntilStart:
      "Inizia il programma per sbloccarne i giorni, uno dopo l’altro.",
    lockedUntilResume: "In pausa. Riprendi per continuare da dove eri.",
    repeatNote:
      "Questo giorno è fatto. Ripeterlo registra un allenamento senza cambiare il programma.",
    leave: "Lascia il programma",
    leave_rotation: "Lascia la rotazione",
    leaveTitle: "Lasciare il programma?",
    leaveTitle_rotation: "Lasciare la rotazione?",
    journalDay: "{{name}}, giorno {{day}}",
    journalDay_challenge: "Giorno {{day}} della sfida",
    keepOpen: {
      title: "Al giorno {{day}} mancano delle serie",
      message:
        "Le serie vengono salvate comunque. Un giorno aperto resta da rifare.",
      markDone: "Contalo come fatto",
    },
    lockedUntilStart_rotation:
      "Inizia la rotazione per sbloccarne i giorni, uno dopo l’altro.",
  },
});
