import { defineStrings } from "../defineStrings";

export const reminders = defineStrings({
  en: {
    title: "Reminders",
    days: {
      title: "Training days",
      hint: "If you miss a day, the workout waits for you.",
      none: "Any day",
      perWeek: "{{dayCount}} a week",
    },
    training: {
      label: "Remind me",
      hint: "On these days, unless you have already trained.",
      time: "Reminder time",
      title: "It’s a training day",
      body: "Your workout is ready when you are.",
      programBody: "Day {{day}} is ready: {{title}}",
    },
    unsaved: {
      label: "Unsaved workout",
      hint: "One reminder if a workout stays open for an hour.",
      title: "Your workout is still open",
      body: "Your sets are safe. Continue it, or save it to your journal.",
    },
    permission: {
      question: "Allow notifications?",
      explanation:
        "Detent uses them for your reminders, and to end a rest while your phone is locked. Nothing leaves your phone, which will ask you next.",
      allow: "Allow notifications",
      needed: "Reminders and rest alerts on a locked phone need them.",
      refused: "They are turned off. Tap to open your phone’s settings.",
      notNow: "Not now",
    },
    offer: {
      title: "Do you lock your phone between sets?",
      message:
        "A notification can tell you when a rest is over, and when a workout is left unsaved.",
      accept: "Notify me",
    },
  },
  fr: {
    title: "Rappels",
    days: {
      title: "Jours d’entraînement",
      hint: "Si vous manquez un jour, la séance vous attend.",
      none: "Au choix",
      perWeek: "{{dayCount}} par semaine",
    },
    training: {
      label: "Me le rappeler",
      hint: "Ces jours-là, sauf si la séance est déjà faite.",
      time: "Heure du rappel",
      title: "C’est jour d’entraînement",
      body: "Votre séance vous attend.",
      programBody: "Le jour {{day}} vous attend\u00a0: {{title}}",
    },
    unsaved: {
      label: "Séance non enregistrée",
      hint: "Un rappel si une séance reste en attente une heure.",
      title: "Votre séance est toujours en cours",
      body: "Vos séries sont conservées. Reprenez-la ou enregistrez-la.",
    },
    permission: {
      question: "Autoriser les notifications\u00a0?",
      explanation:
        "Detent s’en sert pour vos rappels, et pour signaler la fin d’un repos quand le téléphone est verrouillé. Rien ne quitte votre téléphone, qui va vous demander votre accord.",
      allow: "Autoriser les notifications",
      needed:
        "Nécessaires aux rappels et aux alertes de repos sur un téléphone verrouillé.",
      refused:
        "Elles sont désactivées. Touchez pour ouvrir les réglages du téléphone.",
      notNow: "Plus tard",
    },
    offer: {
      title: "Vous verrouillez votre téléphone entre les séries\u00a0?",
      message:
        "Une notification peut signaler la fin d’un repos, ou une séance non enregistrée.",
      accept: "Me prévenir",
    },
  },
  de: {
    title: "Erinnerungen",
    days: {
      title: "Trainingstage",
      hint: "Wenn du einen Tag auslässt, wartet das Training auf dich.",
      none: "Beliebig",
      perWeek: "{{dayCount}} pro Woche",
    },
    training: {
      label: "Erinnere mich",
      hint: "An diesen Tagen, außer du hast schon trainiert.",
      time: "Uhrzeit",
      title: "Heute ist Trainingstag",
      body: "Dein Training ist bereit, wenn du es bist.",
      programBody: "Tag {{day}} ist bereit: {{title}}",
    },
    unsaved: {
      label: "Nicht gespeichertes Training",
      hint: "Eine Erinnerung, wenn ein Training eine Stunde offen bleibt.",
      title: "Dein Training ist noch offen",
      body: "Deine Sätze sind sicher. Setze es fort oder speichere es.",
    },
    permission: {
      question: "Mitteilungen erlauben?",
      explanation:
        "Detent nutzt sie für deine Erinnerungen und für das Ende einer Pause bei gesperrtem Telefon. Nichts verlässt dein Telefon. Es fragt dich gleich nach der Erlaubnis.",
      allow: "Mitteilungen erlauben",
      needed:
        "Nötig für Erinnerungen und für das Pausenende bei gesperrtem Telefon.",
      refused:
        "Sie sind ausgeschaltet. Tippe, um die Einstellungen des Telefons zu öffnen.",
      notNow: "Nicht jetzt",
    },
    offer: {
      title: "Sperrst du dein Telefon zwischen den Sätzen?",
      message:
        "Eine Mitteilung kann dir sagen, wann eine Pause endet oder ein Training nicht gespeichert ist.",
      accept: "Benachrichtigen",
    },
  },
  es: {
    title: "Recordatorios",
    days: {
      title: "Días de entrenamiento",
      hint: "Si te saltas un día, el entrenamiento te espera.",
      none: "Cualquier día",
      perWeek: "{{dayCount}} por semana",
    },
    training: {
      label: "Recordármelo",
      hint: "Esos días, salvo que ya hayas entrenado.",
      time: "Hora del recordatorio",
      title: "Hoy toca entrenar",
      body: "Tu entrenamiento te espera.",
      programBody: "El día {{day}} te espera: {{title}}",
    },
    unsaved: {
      label: "Entrenamiento sin guardar",
      hint: "Un recordatorio si un entrenamiento queda abierto una hora.",
      title: "Tu entrenamiento sigue abierto",
      body: "Tus series están a salvo. Reanúdalo o guárdalo.",
    },
    permission: {
      question: "¿Permitir notificaciones?",
      explanation:
        "Detent las usa para tus recordatorios y para avisar del fin de un descanso con el móvil bloqueado. Nada sale de tu móvil, que te pedirá permiso ahora.",
      allow: "Permitir notificaciones",
      needed:
        "Necesarias para los recordatorios y los avisos de descanso con el móvil bloqueado.",
      refused: "Están desactivadas. Toca para abrir los ajustes del móvil.",
      notNow: "Ahora no",
    },
    offer: {
      title: "¿Bloqueas el móvil entre series?",
      message:
        "Una notificación puede avisarte cuando acaba un descanso o queda un entrenamiento sin guardar.",
      accept: "Avisarme",
    },
  },
  it: {
    title: "Promemoria",
    days: {
      title: "Giorni di allenamento",
      hint: "Se salti un giorno, l’allenamento ti aspetta.",
      none: "Qualsiasi giorno",
      perWeek: "{{dayCount}} a settimana",
    },
    training: {
      label: "Ricordamelo",
      hint: "In questi giorni, se non hai già fatto l’allenamento.",
      time: "Ora del promemoria",
      title: "Oggi ci si allena",
      body: "Il tuo allenamento ti aspetta.",
      programBody: "Il giorno {{day}} ti aspetta: {{title}}",
    },
    unsaved: {
      label: "Allenamento non salvato",
      hint: "Un promemoria se un allenamento resta aperto per un’ora.",
      title: "Il tuo allenamento è ancora aperto",
      body: "Le tue serie sono al sicuro. Riprendilo o salvalo.",
    },
    permission: {
      question: "Consentire le notifiche?",
      explanation:
        "Detent le usa per i tuoi promemoria e per segnalare la fine del recupero a telefono bloccato. Nulla lascia il tuo telefono, che ora ti chiederà il permesso.",
      allow: "Consenti le notifiche",
      needed:
        "Servono per i promemoria e per gli avvisi di recupero a telefono bloccato.",
      refused:
        "Sono disattivate. Tocca per aprire le impostazioni del telefono.",
      notNow: "Non ora",
    },
    offer: {
      title: "Blocchi il telefono tra una serie e l’altra?",
      message:
        "Una notifica può avvisarti quando finisce un recupero o un allenamento non è salvato.",
      accept: "Avvisami",
    },
  },
});
