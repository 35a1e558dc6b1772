import { defineStrings } from "../defineStrings";

export const workouts = defineStrings({
  en: {
    title: "Muscle Group Workouts",
    custom: "Your own",
    needsBench: "Bench",
    startEmpty: "Start an empty workout",
    exercises: "Exercises",
    saveAsCustom: "Save to My workouts",
    gone: "This workout no longer exists",
    conflict: {
      title: "A workout is in progress",
      resume: "Resume it",
      finish: "Finish it and start this one",
      review: "Check its sets and save it",
      discard: "Discard it and start this one",
      discardTitle: "Discard that workout?",
      discardMessage: "Its sets will count nowhere.",
    },
    swaps: {
      title: "Kept swaps",
      emptyTitle: "No swaps kept",
      emptyMessage:
        "When you swap an exercise, you can choose to always use the new one. It then appears here.",
      insteadOf: "Instead of {{name}}",
    },
    unlessNoted: "{{reason}}, unless noted",
    plateNotice: {
      title: "Check that the plates are locked",
      message:
        "After each turn of the dial, lift the dumbbell just off its base and make sure that no plate is loose.",
    },
    picker: {
      hint: "Tap the circles to add several",
      add_one: "Add {{count}} exercise",
      add_other: "Add {{count}} exercises",
    },
  },
  fr: {
    title: "Séances par muscle",
    custom: "Personnelle",
    needsBench: "Banc",
    startEmpty: "Commencer une séance libre",
    exercises: "Exercices",
    saveAsCustom: "Enregistrer dans Mes séances",
    gone: "Cette séance n’existe plus",
    conflict: {
      title: "Une séance est en cours",
      resume: "La reprendre",
      finish: "La terminer et commencer celle-ci",
      review: "Vérifier ses séries et l’enregistrer",
      discard: "L’abandonner et commencer celle-ci",
      discardTitle: "Abandonner la séance en cours ?",
      discardMessage: "Ses séries ne compteront nulle part.",
    },
    swaps: {
      title: "Exercices remplacés",
      emptyTitle: "Aucun exercice remplacé",
      emptyMessage:
        "Quand vous remplacez un exercice, vous pouvez garder le nouveau pour de bon. Il apparaît alors ici.",
      insteadOf: "À la place de\u00a0: {{name}}",
    },
    unlessNoted: "{{reason}}, sauf mention contraire",
    plateNotice: {
      title: "Vérifiez que les disques sont verrouillés",
      message:
        "Après chaque réglage, soulevez à peine l’haltère de son socle et assurez-vous qu’aucun disque ne bouge.",
    },
    picker: {
      hint: "Touchez les cercles pour en ajouter plusieurs",
      add_one: "Ajouter {{count}} exercice",
      add_other: "Ajouter {{count}} exercices",
    },
  },
  de: {
    title: "Training nach Muskelgruppe",
    custom: "Eigenes",
    needsBench: "Bank",
    startEmpty: "Freies Training starten",
    exercises: "Übungen",
    saveAsCustom: "Unter „Meine Trainings“ speichern",
    gone: "Dieses Training gibt es nicht mehr",
    conflict: {
      title: "Ein Training läuft schon",
      resume: "Fortsetzen",
      finish: "Abschließen und dieses starten",
      review: "Sätze prüfen und speichern",
      discard: "Verwerfen und dieses starten",
      discardTitle: "Das Training verwerfen?",
      discardMessage: "Seine Sätze zählen dann nirgends.",
    },
    swaps: {
      title: "Getauschte Übungen",
      emptyTitle: "Keine getauschten Übungen",
      emptyMessage:
        "Wenn du eine Übung tauschst, kannst du die neue dauerhaft behalten. Sie erscheint dann hier.",
      insteadOf: "Statt {{name}}",
    },
    unlessNoted: "{{reason}}, wenn nicht anders angegeben",
    plateNotice: {
      title: "Prüfe, ob die Scheiben verriegelt sind",
      message:
        "Heb die Hantel nach jedem Verstellen kurz aus der Ablage und achte darauf, dass keine Scheibe locker ist.",
    },
    picker: {
      hint: "Mit den Kreisen wählst du mehrere",
      add_one: "{{count}} Übung hinzufügen",
      add_other: "{{count}} Übungen hinzufügen",
    },
  },
  es: {
    title: "Entrenamientos por grupo muscular",
    custom: "Propio",
    needsBench: "Banco",
    startEmpty: "Empezar un entrenamiento libre",
    exercises: "Ejercicios",
    saveAsCustom: "Guardar en Mis entrenamientos",
    gone: "Este entrenamiento ya no existe",
    conflict: {
      title: "Hay un entrenamiento en curso",
      resume: "Reanudarlo",
      finish: "Finalizarlo y empezar este",
      review: "Revisar sus series y guardarlo",
      discard: "Descartarlo y empezar este",
      discardTitle: "¿Descartar ese entrenamiento?",
      discardMessage: "Sus series no contarán para nada.",
    },
    swaps: {
      title: "Cambios fijos",
      emptyTitle: "No hay cambios fijos",
      emptyMessage:
        "Al cambiar un ejercicio, puedes quedarte con el nuevo para siempre. Entonces aparece aquí.",
      insteadOf: "En lugar de {{name}}",
    },
    unlessNoted: "{{reason}}, salvo que se indique",
    plateNotice: {
      title: "Comprueba que los discos están bloqueados",
      message:
        "Tras cada ajuste, levanta un poco la mancuerna de su base y asegúrate de que ningún disco está suelto.",
    },
    picker: {
      hint: "Toca los círculos para añadir varios",
      add_one: "Añadir {{count}} ejercicio",
      add_other: "Añadir {{count}} ejercicios",
    },
  },
  it: {
    title: "Allenamenti per muscolo",
    custom: "Personale",
    needsBench: "Panca",
    startEmpty: "Inizia un allenamento libero",
    exercises: "Esercizi",
    saveAsCustom: "Salva in «I miei allenamenti»",
    gone: "Questo allenamento non esiste più",
    conflict: {
      title: "C’è un allenamento in corso",
      resume: "Riprendilo",
      finish: "Concludilo e inizia questo",
      review: "Controlla le serie e salvalo",
      discard: "Scartalo e inizia questo",
      discardTitle: "Scartare quell’allenamento?",
      discardMessage: "Le sue serie non verranno conteggiate.",
    },
    swaps: {
      title: "Sostituzioni fisse",
      emptyTitle: "Nessuna sostituzione fissa",
      emptyMessage:
        "Quando sostituisci un esercizio, puoi tenere il nuovo per sempre. Lo ritrovi poi qui.",
      insteadOf: "Al posto di {{name}}",
    },
    unlessNoted: "{{reason}}, salvo dove indicato",
    plateNotice: {
      title: "Controlla che i dischi siano bloccati",
      message:
        "Dopo ogni regolazione, solleva appena il manubrio dalla base e assicurati che nessun disco sia allentato.",
    },
    picker: {
      hint: "Tocca i cerchi per aggiungerne più di uno",
      add_one: "Aggiungi {{count}} esercizio",
      add_other: "Aggiungi {{count}} esercizi",
    },
  },
});
