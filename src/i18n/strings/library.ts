import { defineStrings } from "../defineStrings";

export const library = defineStrings({
  en: {
    title: "Exercise Library",
    createOwn: "Create your own exercise",
    toProgress: "Go to your progress",
    technique: "How to do it",
    breathing: "Breathing",
    mistake: "Common mistake",
    muscles: {
      title: "Muscles worked",
      primary: "Primary",
      secondary: "Secondary",
    },
    facts: {
      dumbbells_one: "{{count}} dumbbell",
      dumbbells_other: "{{count}} dumbbells",
      perSide: "Reps per side",
      unloaded: "Weight optional",
    },
    note: {
      add: "Add a note",
    },
    name: "Name",
    muscleGroup: "Muscle group",
    nameError: {
      missing: "Enter a name.",
      taken: "Another exercise already has this name.",
      archived:
        "An archived exercise has this name. Bring it back from the end of the library.",
    },
    editor: {
      new: "New exercise",
      edit: "Edit exercise",
      groupMissing: "Choose a muscle group.",
      cues: "Cues (optional)",
      cuesHint: "One per line. You’ll see them as you train.",
      tooMany: "Use {{cues}} cues at most.",
      tooLong: "Keep each line to {{characters}} characters.",
      added: "Exercise added",
    },
    deleteTitle: "Delete “{{name}}”?",
    remove: {
      action: "Remove exercise",
      unused: "Its cues and your note on it go too.",
      inWorkouts:
        "It will be taken out of: {{workouts}}. A workout with no other exercise is deleted too.",
      archiveTitle: "Archive “{{name}}”?",
      archiveMessage:
        "It leaves the library, but your workouts and records keep it. You can bring it back at any time.",
      archive: "Archive",
    },
    archived: {
      title: "Archived exercises",
      notice: "This exercise is archived.",
      restore: "Bring back",
    },
  },
  fr: {
    title: "Exercices",
    createOwn: "Créer votre exercice",
    toProgress: "Aller à vos progrès",
    technique: "Exécution",
    breathing: "Respiration",
    mistake: "Erreur fréquente",
    muscles: {
      title: "Muscles sollicités",
      primary: "Principaux",
      secondary: "Secondaires",
    },
    facts: {
      dumbbells_one: "{{count}} haltère",
      dumbbells_other: "{{count}} haltères",
      perSide: "Répétitions par côté",
      unloaded: "Charge facultative",
    },
    note: {
      add: "Ajouter une note",
    },
    name: "Nom",
    muscleGroup: "Groupe musculaire",
    nameError: {
      missing: "Saisissez un nom.",
      taken: "Un autre exercice porte déjà ce nom.",
      archived:
        "Un exercice archivé porte ce nom. Rétablissez-le en bas de la liste des exercices.",
    },
    editor: {
      new: "Nouvel exercice",
      edit: "Modifier l’exercice",
      groupMissing: "Choisissez un groupe musculaire.",
      cues: "Consignes (facultatif)",
      cuesHint: "Une par ligne. Elles s’affichent pendant la séance.",
      tooMany: "{{cues}} consignes au maximum.",
      tooLong: "{{characters}} caractères au maximum par ligne.",
      added: "Exercice ajouté",
    },
    deleteTitle: "Supprimer « {{name}} » ?",
    remove: {
      action: "Retirer l’exercice",
      unused: "Ses consignes et votre note seront aussi supprimées.",
      inWorkouts:
        "Il sera retiré de : {{workouts}}. Une séance sans autre exercice sera aussi supprimée.",
      archiveTitle: "Archiver « {{name}} » ?",
      archiveMessage:
        "Il quitte la liste, mais reste dans vos séances et vos records. Vous pourrez le rétablir à tout moment.",
      archive: "Archiver",
    },
    archived: {
      title: "Exercices archivés",
      notice: "Cet exercice est archivé.",
      restore: "Rétablir",
    },
  },
  de: {
    title: "Übungen",
    createOwn: "Eigene Übung anlegen",
    toProgress: "Zu deinem Fortschritt",
    technique: "So geht’s",
    breathing: "Atmung",
    mistake: "Häufiger Fehler",
    muscles: {
      title: "Beanspruchte Muskeln",
      primary: "Zielmuskeln",
      secondary: "Hilfsmuskeln",
    },
    facts: {
      dumbbells_one: "{{count}} Hantel",
      dumbbells_other: "{{count}} Hanteln",
      perSide: "Wdh. pro Seite",
      unloaded: "Auch ohne Gewicht",
    },
    note: {
      add: "Notiz hinzufügen",
    },
    name: "Name",
    muscleGroup: "Muskelgruppe",
    nameError: {
      missing: "Gib einen Namen ein.",
      taken: "Eine andere Übung heißt schon so.",
      archived:
        "Eine archivierte Übung heißt so. Am Ende der Übungsliste kannst du sie zurückholen.",
    },
    editor: {
      new: "Neue Übung",
      edit: "Übung bearbeiten",
      groupMissing: "Wähle eine Muskelgruppe.",
      cues: "Technikhinweise (optional)",
      cuesHint: "Einer pro Zeile. Du siehst sie beim Training.",
      tooMany: "Höchstens {{cues}} Hinweise sind möglich.",
      tooLong: "Eine Zeile darf höchstens {{characters}} Zeichen haben.",
      added: "Übung hinzugefügt",
    },
    deleteTitle: "„{{name}}“ löschen?",
    remove: {
      action: "Übung entfernen",
      unused: "Auch ihre Hinweise und deine Notiz werden gelöscht.",
      inWorkouts:
        "Sie wird entfernt aus: {{workouts}}. Ein Training ohne weitere Übung wird mit gelöscht.",
      archiveTitle: "„{{name}}“ archivieren?",
      archiveMessage:
        "Sie verschwindet aus der Liste, bleibt aber in deinen Trainings und Rekorden. Du kannst sie jederzeit zurückholen.",
      archive: "Archivieren",
    },
    archived: {
      title: "Archivierte Übungen",
      notice: "Diese Übung ist archiviert.",
      restore: "Zurückholen",
    },
  },
  es: {
    title: "Ejercicios",
    createOwn: "Crea tu propio ejercicio",
    toProgress: "Ir a tu progreso",
    technique: "Cómo se hace",
    breathing: "Respiración",
    mistake: "Error frecuente",
    muscles: {
      title: "Músculos trabajados",
      primary: "Principales",
      secondary: "Secundarios",
    },
    facts: {
      dumbbells_one: "{{count}} mancuerna",
      dumbbells_other: "{{count}} mancuernas",
      perSide: "Repeticiones por lado",
      unloaded: "Peso opcional",
    },
    note: {
      add: "Añadir una nota",
    },
    name: "Nombre",
    muscleGroup: "Grupo muscular",
    nameError: {
      missing: "Escribe un nombre.",
      taken: "Ya hay otro ejercicio con este nombre.",
      archived:
        "Un ejercicio archivado tiene este nombre. Recupéralo al final de la lista de ejercicios.",
    },
    editor: {
      new: "Nuevo ejercicio",
      edit: "Editar ejercicio",
      groupMissing: "Elige un grupo muscular.",
      cues: "Indicaciones (opcional)",
      cuesHint: "Una por línea. Las verás mientras entrenas.",
      tooMany: "Usa {{cues}} indicaciones como máximo.",
      tooLong: "Usa {{characters}} caracteres por línea como máximo.",
      added: "Ejercicio añadido",
    },
    deleteTitle: "¿Eliminar «{{name}}»?",
    remove: {
      action: "Quitar ejercicio",
      unused: "También se eliminarán sus indicaciones y tu nota.",
      inWorkouts:
        "Se quitará de: {{workouts}}. Un entrenamiento sin otro ejercicio también se eliminará.",
      archiveTitle: "¿Archivar «{{name}}»?",
      archiveMessage:
        "Sale de la lista, pero sigue en tus entrenamientos y récords. Puedes recuperarlo cuando quieras.",
      archive: "Archivar",
    },
    archived: {
      title: "Ejercicios archivados",
      notice: "Este ejercicio está archivado.",
      restore: "Recuperar",
    },
  },
  it: {
    title: "Esercizi",
    createOwn: "Crea un tuo esercizio",
    toProgress: "Vai ai tuoi progressi",
    technique: "Come si esegue",
    breathing: "Respirazione",
    mistake: "Errore comune",
    muscles: {
      title: "Muscoli coinvolti",
      primary: "Principali",
      secondary: "Secondari",
    },
    facts: {
      dumbbells_one: "{{count}} manubrio",
      dumbbells_other: "{{count}} manubri",
      perSide: "Ripetizioni per lato",
      unloaded: "Peso facoltativo",
    },
    note: {
      add: "Aggiungi una nota",
    },
    name: "Nome",
    muscleGroup: "Gruppo muscolare",
    nameError: {
      missing: "Inserisci un nome.",
      taken: "Un altro esercizio ha già questo nome.",
      archived:
        "Un esercizio archiviato ha questo nome. Ripristinalo in fondo all’elenco degli esercizi.",
    },
    editor: {
      new: "Nuovo esercizio",
      edit: "Modifica esercizio",
      groupMissing: "Scegli un gruppo muscolare.",
      cues: "Indicazioni (facoltative)",
      cuesHint: "Una per riga. Le vedrai mentre ti alleni.",
      tooMany: "Usa al massimo {{cues}} indicazioni.",
      tooLong: "Usa al massimo {{characters}} caratteri per riga.",
      added: "Esercizio aggiunto",
    },
    deleteTitle: "Eliminare «{{name}}»?",
    remove: {
      action: "Rimuovi esercizio",
      unused: "Verranno eliminate anche le indicazioni e la tua nota.",
      inWorkouts:
        "Verrà tolto da: {{workouts}}. Anche un allenamento senza altri esercizi verrà eliminato.",
      archiveTitle: "Archiviare «{{name}}»?",
      archiveMessage:
        "Esce dall’elenco, ma resta nei tuoi allenamenti e record. Puoi ripristinarlo quando vuoi.",
      archive: "Archivia",
    },
    archived: {
      title: "Esercizi archiviati",
      notice: "Questo esercizio è archiviato.",
      restore: "Ripristina",
    },
  },
});
