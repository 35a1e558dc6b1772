import { defineStrings } from "../defineStrings";

export const sensorStatus = defineStrings({
  en: {
    unpaired: {
      title: "Pair your dumbbell",
      message: "Weight and reps then fill in for you.",
    },
    notConnected: "Lift your dumbbell to wake it",
    connectionLost: { title: "Connection lost" },
    writeFailed: {
      title: "Your set isn’t saved yet",
      message: "Its reps are kept. Tap to try again.",
    },
    repsDuringRest: {
      title: "Start the set now?",
      message: "Your reps so far will count.",
    },
    manualEntry: "Enter by hand for now.",
    dialReading: "Dial at {{weight}}",
    live: {
      ready: "Ready. Start lifting.",
      dialMismatch: "Turn the dial to {{weight}}.",
      counting: "Counting your reps.",
      corrected: "Further reps still count.",
      loggedByDial: "Previous set logged.",
      noReps: "No reps yet. Lift, or enter them.",
      bodyweight: "No dumbbell: enter reps by hand.",
    },
    repsHint: {
      bothSides: "of {{target}}",
      perSide: "of {{target}} per side\n{{total}} in total",
    },
  },
  fr: {
    unpaired: {
      title: "Jumelez votre haltère",
      message: "Poids et répétitions automatiques.",
    },
    notConnected: "Soulevez votre haltère",
    connectionLost: { title: "Connexion perdue" },
    writeFailed: {
      title: "Série pas encore enregistrée",
      message: "Rien n’est perdu. Touchez pour réessayer.",
    },
    repsDuringRest: {
      title: "Commencer la série ?",
      message: "Les répétitions déjà faites compteront.",
    },
    manualEntry: "Saisissez à la main.",
    dialReading: "Molette sur {{weight}}",
    live: {
      ready: "Prêt. À vous de jouer.",
      dialMismatch: "Réglez la molette sur {{weight}}.",
      counting: "Comptage des répétitions.",
      corrected: "Les répétitions suivantes s’ajoutent.",
      loggedByDial: "Série précédente validée.",
      noReps: "Aucune répétition. Soulevez ou saisissez.",
      bodyweight: "Sans haltère : saisie manuelle.",
    },
    repsHint: {
      bothSides: "sur {{target}}",
      perSide: "sur {{target}} par côté\n{{total}} au total",
    },
  },
  de: {
    unpaired: {
      title: "Hantel koppeln",
      message: "Dann zählt sie für dich mit.",
    },
    notConnected: "Heb die Hantel kurz an",
    connectionLost: { title: "Verbindung getrennt" },
    writeFailed: {
      title: "Satz noch nicht gespeichert",
      message: "Tippe, um es erneut zu versuchen.",
    },
    repsDuringRest: {
      title: "Satz jetzt starten?",
      message: "Deine bisherigen Wdh. zählen mit.",
    },
    manualEntry: "Trag solange selbst ein.",
    dialReading: "Rad auf {{weight}}",
    live: {
      ready: "Bereit. Leg los.",
      dialMismatch: "Dreh das Rad auf {{weight}}.",
      counting: "Zählt deine Wdh. mit.",
      corrected: "Weitere Wdh. zählen dazu.",
      loggedByDial: "Voriger Satz erfasst.",
      noReps: "Noch keine Wdh. Leg los oder trag ein.",
      bodyweight: "Ohne Hantel: Trag die Wdh. selbst ein.",
    },
    repsHint: {
      bothSides: "von {{target}}",
      perSide: "von {{target}} pro Seite\n{{total}} insgesamt",
    },
  },
  es: {
    unpaired: {
      title: "Vincula tu mancuerna",
      message: "Peso y repeticiones automáticos.",
    },
    notConnected: "Levanta la mancuerna",
    connectionLost: { title: "Conexión perdida" },
    writeFailed: {
      title: "La serie aún no se ha guardado",
      message: "No se pierde nada. Toca para reintentar.",
    },
    repsDuringRest: {
      title: "¿Empezar la serie ya?",
      message: "Las repeticiones hechas contarán.",
    },
    manualEntry: "Anota a mano por ahora.",
    dialReading: "Dial en {{weight}}",
    live: {
      ready: "Todo listo. Empieza.",
      dialMismatch: "Gira el dial a {{weight}}.",
      counting: "Contando tus repeticiones.",
      corrected: "Las siguientes repeticiones se suman.",
      loggedByDial: "Serie anterior anotada.",
      noReps: "Sin repeticiones. Levanta o anótalas.",
      bodyweight: "Sin mancuerna: anota a mano.",
    },
    repsHint: {
      bothSides: "de {{target}}",
      perSide: "de {{target}} por lado\n{{total}} en total",
    },
  },
  it: {
    unpaired: {
      title: "Abbina il tuo manubrio",
      message: "Peso e ripetizioni in automatico.",
    },
    notConnected: "Solleva il manubrio",
    connectionLost: { title: "Connessione persa" },
    writeFailed: {
      title: "Serie non ancora salvata",
      message: "Nulla è perso. Tocca per riprovare.",
    },
    repsDuringRest: {
      title: "Iniziare subito la serie?",
      message: "Le ripetizioni già fatte conteranno.",
    },
    manualEntry: "Per ora inserisci a mano.",
    dialReading: "Ghiera su {{weight}}",
    live: {
      ready: "Tutto pronto. Inizia.",
      dialMismatch: "Gira la ghiera su {{weight}}.",
      counting: "Conteggio delle ripetizioni.",
      corrected: "Le prossime ripetizioni si aggiungono.",
      loggedByDial: "Serie precedente salvata.",
      noReps: "Nessuna ripetizione. Solleva o inserisci.",
      bodyweight: "Senza manubrio: inserisci a mano.",
    },
    repsHint: {
      bothSides: "su {{target}}",
      perSide: "su {{target}} per lato\n{{total}} in totale",
    },
  },
});
