import { defineStrings } from "../defineStrings";

export const challenge = defineStrings({
  en: {
    title: "6-Week Challenge",
    headline: "Six weeks. Then lift day one again.",
    about:
      "Three full-body workouts a week, with a rest day between them. The trainer picks every weight from your dial, and the last day repeats the first, so you can see how far you’ve come.",
    needs: "You need your dumbbells and room to lie down. A bench is optional.",
    weeks: "Weeks",
    workouts: "Workouts",
    minutesEach: "Minutes",
    start: "Start challenge",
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
    },
    state: {
      locked: "locked",
      available: "available",
      done: "done",
    },
    lockedUntilStart:
      "Start the challenge to unlock its days, one after another.",
    lockedUntilDay: "Complete day {{day}} to unlock this one.",
    repeatNote:
      "This day is done. Repeating it logs a workout and leaves the challenge as it is.",
    backToBack:
      "Muscles grow on rest days. If you can, leave one between workouts.",
    leave: "Leave challenge",
    leaveTitle: "Leave the challenge?",
    leaveMessage:
      "Its workouts stay in your journal. A new start begins at day 1.",
    lapse: {
      daysAway: "Days off",
      title: "Welcome back",
      message:
        "Pick up where you stopped, or begin again. Your journal keeps every workout either way.",
      firstDayMessage:
        "Day 1 is still ahead of you. The six weeks begin when you do.",
      resume: "Resume at day {{day}}",
      restart: "Restart from day 1",
    },
    finish: {
      overline: "Challenge completed",
      headline: "Look how far you’ve\u00a0come.",
      results: "See your results",
      earlier: "Completed challenges",
      totalVolume: "Total volume",
      records: "Records",
      bests: "Your new bests",
      comparison: "Day 1 and day 18",
      dayVolume: "The day’s volume",
      notDone: "Not done",
      gainNote:
        "Percentages compare the estimated one-rep max of each day’s best set, or its reps at bodyweight.",
    },
    completed: "Completed",
  },
  fr: {
    title: "Défi de 6\u00a0semaines",
    headline: "Six semaines. Puis refaites le premier jour.",
    about:
      "Trois séances par semaine pour tout le corps, avec un jour de repos entre elles. Le coach choisit chaque charge sur votre molette, et le dernier jour reprend le premier pour mesurer le chemin parcouru.",
    needs:
      "Il vous faut vos haltères et de la place pour vous allonger. Le banc est facultatif.",
    weeks: "Semaines",
    workouts: "Séances",
    minutesEach: "Minutes",
    start: "Commencer le défi",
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
    },
    state: {
      locked: "verrouillé",
      available: "disponible",
      done: "fait",
    },
    lockedUntilStart:
      "Commencez le défi pour débloquer ses jours, l’un après l’autre.",
    lockedUntilDay: "Terminez le jour {{day}} pour débloquer celui-ci.",
    repeatNote:
      "Ce jour est fait. Le refaire enregistre une séance sans changer le défi.",
    backToBack:
      "Les muscles se construisent au repos. Si possible, laissez un jour entre deux séances.",
    leave: "Quitter le défi",
    leaveTitle: "Quitter le défi ?",
    leaveMessage:
      "Ses séances restent dans votre journal. Un nouveau départ commence au jour 1.",
    lapse: {
      daysAway: "Jours d’absence",
      title: "Bon retour",
      message:
        "Reprenez où vous en étiez, ou repartez du début. Votre journal garde toutes vos séances.",
      firstDayMessage:
        "Le jour 1 vous attend toujours. Les six semaines commencent quand vous voulez.",
      resume: "Reprendre au jour {{day}}",
      restart: "Recommencer au jour 1",
    },
    finish: {
      overline: "Défi terminé",
      headline: "Quel chemin parcouru.",
      results: "Voir vos résultats",
      earlier: "Défis terminés",
      totalVolume: "Volume total",
      records: "Records",
      bests: "Vos nouvelles meilleures séries",
      comparison: "Jour 1 et jour 18",
      dayVolume: "Volume du jour",
      notDone: "Non fait",
      gainNote:
        "Les pourcentages comparent le 1RM estimé de la meilleure série de chaque jour, ou ses répétitions au poids du corps.",
    },
    completed: "Terminé",
  },
  de: {
    title: "6-Wochen-Challenge",
    headline: "Sechs Wochen. Dann noch einmal Tag eins.",
    about:
      "Drei Ganzkörpertrainings pro Woche, dazwischen je ein Ruhetag. Der Trainer wählt jedes Gewicht passend zu deiner Hantel, und der letzte Tag wiederholt den ersten, damit du siehst, wie weit du gekommen bist.",
    needs:
      "Du brauchst deine Hanteln und Platz zum Hinlegen. Eine Bank ist optional.",
    weeks: "Wochen",
    workouts: "Trainings",
    minutesEach: "Minuten",
    start: "Challenge starten",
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
    },
    state: {
      locked: "gesperrt",
      available: "verfügbar",
      done: "geschafft",
    },
    lockedUntilStart:
      "Starte die Challenge, um ihre Tage nacheinander freizuschalten.",
    lockedUntilDay: "Schließ Tag {{day}} ab, um diesen freizuschalten.",
    repeatNote:
      "Dieser Tag ist geschafft. Eine Wiederholung wird eingetragen und ändert nichts an der Challenge.",
    backToBack:
      "Muskeln wachsen an Ruhetagen. Lass möglichst einen zwischen zwei Trainings.",
    leave: "Challenge verlassen",
    leaveTitle: "Challenge verlassen?",
    leaveMessage:
      "Die Trainings bleiben im Tagebuch. Ein Neustart beginnt bei Tag 1.",
    lapse: {
      daysAway: "Tage Pause",
      title: "Willkommen zurück",
      message:
        "Mach weiter, wo du aufgehört hast, oder fang neu an. Dein Tagebuch behält jedes Training.",
      firstDayMessage:
        "Tag 1 liegt noch vor dir. Die sechs Wochen beginnen, wenn du so weit bist.",
      resume: "Bei Tag {{day}} fortsetzen",
      restart: "Bei Tag 1 neu starten",
    },
    finish: {
      overline: "Challenge abgeschlossen",
      headline: "So weit bist du gekommen.",
      results: "Ergebnisse ansehen",
      earlier: "Abgeschlossene Challenges",
      totalVolume: "Gesamtvolumen",
      records: "Rekorde",
      bests: "Deine neuen Bestleistungen",
      comparison: "Tag 1 und Tag 18",
      dayVolume: "Tagesvolumen",
      notDone: "Nicht gemacht",
      gainNote:
        "Die Prozentwerte vergleichen das geschätzte 1RM des besten Satzes je Tag, bei Körpergewicht die Wiederholungen.",
    },
    completed: "Geschafft",
  },
  es: {
    title: "Reto de 6\u00a0semanas",
    headline: "Seis semanas. Y luego, repite el primer día.",
    about:
      "Tres sesiones de cuerpo completo por semana, con un día de descanso entre ellas. El entrenador elige cada peso de tu dial, y el último día repite el primero para que veas cuánto has avanzado.",
    needs:
      "Necesitas tus mancuernas y espacio para tumbarte. El banco es opcional.",
    weeks: "Semanas",
    workouts: "Sesiones",
    minutesEach: "Minutos",
    start: "Empezar el reto",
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
    },
    state: {
      locked: "bloqueado",
      available: "disponible",
      done: "hecho",
    },
    lockedUntilStart:
      "Empieza el reto para desbloquear sus días, uno tras otro.",
    lockedUntilDay: "Completa el día {{day}} para desbloquear este.",
    repeatNote:
      "Este día está hecho. Repetirlo registra un entrenamiento y no cambia el reto.",
    backToBack:
      "El músculo crece al descansar. Si puedes, deja un día entre sesiones.",
    leave: "Abandonar el reto",
    leaveTitle: "¿Abandonar el reto?",
    leaveMessage:
      "Sus entrenamientos se quedan en tu diario. Si vuelves, empezarás por el día 1.",
    lapse: {
      daysAway: "Días de pausa",
      title: "Qué bien verte de nuevo",
      message:
        "Sigue donde lo dejaste o empieza de nuevo. Tu diario conserva todos los entrenamientos.",
      firstDayMessage:
        "El día 1 sigue esperándote. Las seis semanas empiezan cuando tú quieras.",
      resume: "Seguir en el día {{day}}",
      restart: "Reiniciar desde el día 1",
    },
    finish: {
      overline: "Reto completado",
      headline: "Mira hasta dónde has llegado.",
      results: "Ver tus resultados",
      earlier: "Retos completados",
      totalVolume: "Volumen total",
      records: "Récords",
      bests: "Tus nuevas mejores marcas",
      comparison: "Día 1 y día 18",
      dayVolume: "Volumen del día",
      notDone: "Sin hacer",
      gainNote:
        "Los porcentajes comparan el 1RM estimado de la mejor serie de cada día, o sus repeticiones con peso corporal.",
    },
    completed: "Completado",
  },
  it: {
    title: "Sfida di 6\u00a0settimane",
    headline: "Sei settimane. Poi rifai il primo giorno.",
    about:
      "Tre allenamenti total body a settimana, con un giorno di riposo in mezzo. Il coach sceglie ogni peso sulla tua ghiera e l’ultimo giorno ripete il primo, così vedi quanta strada hai fatto.",
    needs:
      "Servono i manubri e lo spazio per sdraiarti. La panca è facoltativa.",
    weeks: "Settimane",
    workouts: "Allenamenti",
    minutesEach: "Minuti",
    start: "Inizia la sfida",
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
    },
    state: {
      locked: "bloccato",
      available: "disponibile",
      done: "fatto",
    },
    lockedUntilStart:
      "Inizia la sfida per sbloccarne i giorni, uno dopo l’altro.",
    lockedUntilDay: "Completa il giorno {{day}} per sbloccare questo.",
    repeatNote:
      "Questo giorno è fatto. Ripeterlo registra un allenamento senza cambiare la sfida.",
    backToBack:
      "I muscoli crescono a riposo. Se puoi, lascia un giorno tra due allenamenti.",
    leave: "Lascia la sfida",
    leaveTitle: "Lasciare la sfida?",
    leaveMessage:
      "Gli allenamenti restano nel diario. Se ricominci, riparti dal giorno 1.",
    lapse: {
      daysAway: "Giorni di pausa",
      title: "Che bello rivederti",
      message:
        "Riprendi da dove eri o ricomincia da capo. Il diario conserva comunque ogni allenamento.",
      firstDayMessage:
        "Il giorno 1 ti aspetta ancora. Le sei settimane iniziano quando vuoi tu.",
      resume: "Riprendi dal giorno {{day}}",
      restart: "Ricomincia dal giorno 1",
    },
    finish: {
      overline: "Sfida completata",
      headline: "Guarda quanta strada hai fatto.",
      results: "Vedi i risultati",
      earlier: "Sfide completate",
      totalVolume: "Volume totale",
      records: "Record",
      bests: "I tuoi nuovi primati",
      comparison: "Giorno 1 e giorno 18",
      dayVolume: "Volume del giorno",
      notDone: "Non fatto",
      gainNote:
        "Le percentuali confrontano il massimale stimato della serie migliore di ogni giorno, o le ripetizioni a corpo libero.",
    },
    completed: "Completata",
  },
});
