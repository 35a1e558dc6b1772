import { defineStrings } from "../defineStrings";

export const journal = defineStrings({
  en: {
    view: {
      label: "View",
      workouts: "Workouts",
      progress: "Progress",
    },
    emptyHint:
      "Finish your first workout, and your calendar, records and charts start here.",
    chooseWorkout: "Choose a workout",
    upTo: "{{date}} and earlier",
    showAll: "Show all",
    restDay: "Nothing logged on this day",
    nothingEarlier: "Your journal starts later",
    calendar: {
      month: {
        previous: "Previous month",
        next: "Next month",
        toggle: "Show one week",
      },
      week: {
        previous: "Previous week",
        next: "Next week",
        toggle: "Show the whole month",
      },
    },
    date: "Date",
    name: "Name",
    editDetails: "Edit name and time",
    timingError: {
      startsInFuture: "That time is still to come. Choose an earlier start.",
      endsInFuture:
        "This workout wouldn’t be over yet. Choose an earlier start or a shorter duration.",
    },
    search: {
      label: "Workout, exercise or note",
      results: "Results",
      empty: "No workout matches",
      emptyHint: "Try one name, one exercise, or a word from a note.",
    },
    addSet: "Add set",
    addExercise: "Add exercise",
    exerciseNote: "Note on {{exercise}}",
    deleteSet: "Delete set",
    setDeleted: "Set deleted",
    deleteWorkout: "Delete workout",
    deleteTitle: "Delete this workout?",
    deleteMessage:
      "Its sets leave your records and charts too. This can’t be undone.",
    onlySetMessage:
      "That is its only set, so the workout goes with it. This can’t be undone.",
    gone: "This workout is no longer in your journal",
    past: {
      title: "Log a past workout",
      hour: "Start time",
      minutes: "Duration (min)",
      fromTemplate: "Fill in from a workout",
    },
  },
  fr: {
    view: {
      label: "Affichage",
      workouts: "Séances",
      progress: "Progression",
    },
    emptyHint:
      "Terminez votre première séance : calendrier, records et graphiques commenceront ici.",
    chooseWorkout: "Choisir une séance",
    upTo: "{{date}} et avant",
    showAll: "Tout afficher",
    restDay: "Aucune séance ce jour-là",
    nothingEarlier: "Votre journal commence plus tard",
    calendar: {
      month: {
        previous: "Mois précédent",
        next: "Mois suivant",
        toggle: "Afficher une semaine",
      },
      week: {
        previous: "Semaine précédente",
        next: "Semaine suivante",
        toggle: "Afficher tout le mois",
      },
    },
    date: "Date",
    name: "Nom",
    editDetails: "Modifier le nom et l’horaire",
    timingError: {
      startsInFuture:
        "Cette heure n’est pas encore passée. Choisissez un début plus tôt.",
      endsInFuture:
        "Cette séance ne serait pas encore finie. Avancez le début ou réduisez la durée.",
    },
    search: {
      label: "Séance, exercice ou note",
      results: "Résultats",
      empty: "Aucune séance ne correspond",
      emptyHint: "Essayez un nom, un exercice ou un mot d’une note.",
    },
    addSet: "Ajouter une série",
    addExercise: "Ajouter un exercice",
    exerciseNote: "Note sur {{exercise}}",
    deleteSet: "Supprimer la série",
    setDeleted: "Série supprimée",
    deleteWorkout: "Supprimer la séance",
    deleteTitle: "Supprimer cette séance ?",
    deleteMessage:
      "Ses séries quittent aussi vos records et graphiques. Cette action est définitive.",
    onlySetMessage:
      "C’est sa seule série : la séance disparaît avec elle. Cette action est définitive.",
    gone: "Cette séance n’est plus dans votre journal",
    past: {
      title: "Ajouter une séance passée",
      hour: "Heure de début",
      minutes: "Durée (min)",
      fromTemplate: "Remplir d’après une séance",
    },
  },
  de: {
    view: {
      label: "Ansicht",
      workouts: "Trainings",
      progress: "Fortschritt",
    },
    emptyHint:
      "Mit deinem ersten Training beginnen hier Kalender, Rekorde und Diagramme.",
    chooseWorkout: "Training wählen",
    upTo: "{{date}} und früher",
    showAll: "Alle zeigen",
    restDay: "Kein Training an diesem Tag",
    nothingEarlier: "Dein Tagebuch beginnt später",
    calendar: {
      month: {
        previous: "Vorheriger Monat",
        next: "Nächster Monat",
        toggle: "Eine Woche zeigen",
      },
      week: {
        previous: "Vorherige Woche",
        next: "Nächste Woche",
        toggle: "Ganzen Monat zeigen",
      },
    },
    date: "Datum",
    name: "Name",
    editDetails: "Name und Zeit ändern",
    timingError: {
      startsInFuture:
        "Diese Uhrzeit liegt in der Zukunft. Wähle einen früheren Beginn.",
      endsInFuture:
        "Dieses Training wäre noch nicht vorbei. Wähle einen früheren Beginn oder eine kürzere Dauer.",
    },
    search: {
      label: "Training, Übung oder Notiz",
      results: "Treffer",
      empty: "Kein Training gefunden",
      emptyHint:
        "Versuche einen Namen, eine Übung oder ein Wort aus einer Notiz.",
    },
    addSet: "Satz hinzufügen",
    addExercise: "Übung hinzufügen",
    exerciseNote: "Notiz zu {{exercise}}",
    deleteSet: "Satz löschen",
    setDeleted: "Satz gelöscht",
    deleteWorkout: "Training löschen",
    deleteTitle: "Dieses Training löschen?",
    deleteMessage:
      "Die Sätze verschwinden auch aus Rekorden und Diagrammen. Das lässt sich nicht rückgängig machen.",
    onlySetMessage:
      "Das ist der einzige Satz, also wird das Training mit gelöscht. Das lässt sich nicht rückgängig machen.",
    gone: "Dieses Training ist nicht mehr in deinem Tagebuch",
    past: {
      title: "Training nachtragen",
      hour: "Beginn",
      minutes: "Dauer (Min.)",
      fromTemplate: "Aus einem Training übernehmen",
    },
  },
  es: {
    view: {
      label: "Vista",
      workouts: "Entrenamientos",
      progress: "Progreso",
    },
    emptyHint:
      "Termina tu primer entrenamiento y aquí empezarán tu calendario, tus récords y tus gráficos.",
    chooseWorkout: "Elegir un entrenamiento",
    upTo: "{{date}} y antes",
    showAll: "Mostrar todo",
    restDay: "Nada registrado este día",
    nothingEarlier: "Tu diario empieza más tarde",
    calendar: {
      month: {
        previous: "Mes anterior",
        next: "Mes siguiente",
        toggle: "Mostrar una semana",
      },
      week: {
        previous: "Semana anterior",
        next: "Semana siguiente",
        toggle: "Mostrar todo el mes",
      },
    },
    date: "Fecha",
    name: "Nombre",
    editDetails: "Editar nombre y hora",
    timingError: {
      startsInFuture: "Esa hora aún no ha llegado. Elige un inicio anterior.",
      endsInFuture:
        "Este entrenamiento aún no habría terminado. Elige un inicio anterior o una duración menor.",
    },
    search: {
      label: "Entrenamiento, ejercicio o nota",
      results: "Resultados",
      empty: "Ningún entrenamiento coincide",
      emptyHint:
        "Prueba con un nombre, un ejercicio o una palabra de una nota.",
    },
    addSet: "Añadir serie",
    addExercise: "Añadir ejercicio",
    exerciseNote: "Nota sobre {{exercise}}",
    deleteSet: "Eliminar serie",
    setDeleted: "Serie eliminada",
    deleteWorkout: "Eliminar entrenamiento",
    deleteTitle: "¿Eliminar este entrenamiento?",
    deleteMessage:
      "Sus series también saldrán de tus récords y gráficos. No se puede deshacer.",
    onlySetMessage:
      "Es su única serie, así que el entrenamiento se elimina con ella. No se puede deshacer.",
    gone: "Este entrenamiento ya no está en tu diario",
    past: {
      title: "Anotar un entrenamiento pasado",
      hour: "Hora de inicio",
      minutes: "Duración (min)",
      fromTemplate: "Rellenar con un entrenamiento",
    },
  },
  it: {
    view: {
      label: "Vista",
      workouts: "Allenamenti",
      progress: "Progressi",
    },
    emptyHint:
      "Completa il primo allenamento: qui inizieranno calendario, record e grafici.",
    chooseWorkout: "Scegli un allenamento",
    upTo: "{{date}} e prima",
    showAll: "Mostra tutto",
    restDay: "Nessun allenamento in questo giorno",
    nothingEarlier: "Il tuo diario inizia più tardi",
    calendar: {
      month: {
        previous: "Mese precedente",
        next: "Mese successivo",
        toggle: "Mostra una settimana",
      },
      week: {
        previous: "Settimana precedente",
        next: "Settimana successiva",
        toggle: "Mostra tutto il mese",
      },
    },
    date: "Data",
    name: "Nome",
    editDetails: "Modifica nome e orario",
    timingError: {
      startsInFuture:
        "Quest’ora non è ancora arrivata. Scegli un inizio precedente.",
      endsInFuture:
        "Questo allenamento non sarebbe ancora finito. Anticipa l’inizio o riduci la durata.",
    },
    search: {
      label: "Allenamento, esercizio o nota",
      results: "Risultati",
      empty: "Nessun allenamento trovato",
      emptyHint: "Prova con un nome, un esercizio o una parola di una nota.",
    },
    addSet: "Aggiungi serie",
    addExercise: "Aggiungi esercizio",
    exerciseNote: "Nota su {{exercise}}",
    deleteSet: "Elimina serie",
    setDeleted: "Serie eliminata",
    deleteWorkout: "Elimina allenamento",
    deleteTitle: "Eliminare questo allenamento?",
    deleteMessage:
      "Le serie spariscono anche da record e grafici. Non si può annullare.",
    onlySetMessage:
      "È l’unica serie, quindi viene eliminato anche l’allenamento. Non si può annullare.",
    gone: "Questo allenamento non è più nel tuo diario",
    past: {
      title: "Registra un allenamento passato",
      hour: "Ora di inizio",
      minutes: "Durata (min)",
      fromTemplate: "Compila da un allenamento",
    },
  },
});
