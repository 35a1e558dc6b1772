import { defineStrings } from "../defineStrings";

export const sensorStatus = defineStrings({
  en: {
    unpaired: {
      title: "Pair your dumbbell",
      message: "Weight and reps then fill in for you.",
    },
    notConnected: "Lift your dumbbell to wake it",
    connectionLost: {
      title: "Connection lost",
      midSet: "Reps may be missing. Enter the total.",
    },
    writeFailed: {
      title: "Your set isn’t saved yet",
      message: "Its reps are kept. Tap to try again.",
    },
    trial: {
      title: "Log {{lift}} too?",
      message: "It looked like a test of the weight.",
    },
    manualSet: {
      title: "Enter this set by hand",
      message: "The sensor counts the next one.",
    },
    optionalLoad: {
      title: "Dumbbell optional",
      message: "Three reps with it add its weight.",
    },
    pacedSet: {
      title: "The trainer counts this set",
      message: "Your dumbbell is connected.",
    },
    manualEntry: "Enter by hand for now.",
    pacedEntry: "The trainer counts for now.",
    dialReading: "Dial at {{weight}}",
    live: {
      ready: "Ready. Start lifting.",
      dialMismatch: "Turn the dial to {{weight}}.",
      counting: "Counting your reps.",
      corrected: "Further reps still count.",
      totalEntered: "Your number is the set’s total.",
      setOver: "Three reps start the next set.",
      mayMissReps: "Reps may be missing. Check the count.",
      awaitingRep: "Your next rep starts a new count.",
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
    connectionLost: {
      title: "Connexion perdue",
      midSet: "Compte peut-être incomplet. Saisissez le total.",
    },
    writeFailed: {
      title: "Série pas encore enregistrée",
      message: "Rien n’est perdu. Touchez pour réessayer.",
    },
    trial: {
      title: "Noter aussi {{lift}} ?",
      message: "Cela ressemblait à un essai du poids.",
    },
    manualSet: {
      title: "Saisissez cette série",
      message: "Le capteur comptera la suivante.",
    },
    optionalLoad: {
      title: "Haltère facultatif",
      message: "Trois répétitions ajoutent son poids.",
    },
    pacedSet: {
      title: "Le coach compte cette série",
      message: "Votre haltère est connecté.",
    },
    manualEntry: "Saisissez à la main.",
    pacedEntry: "Le coach compte en attendant.",
    dialReading: "Molette sur {{weight}}",
    live: {
      ready: "Prêt. À vous de jouer.",
      dialMismatch: "Réglez la molette sur {{weight}}.",
      counting: "Comptage des répétitions.",
      corrected: "Les répétitions suivantes s’ajoutent.",
      totalEntered: "Votre saisie est le total de la série.",
      setOver: "Trois répétitions lancent la série suivante.",
      mayMissReps: "Il manque peut-être des répétitions.",
      awaitingRep: "La prochaine répétition relance le compte.",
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
    connectionLost: {
      title: "Verbindung getrennt",
      midSet: "Evtl. fehlen Wdh. Trag sie ein.",
    },
    writeFailed: {
      title: "Satz noch nicht gespeichert",
      message: "Tippe, um es erneut zu versuchen.",
    },
    trial: {
      title: "Auch {{lift}} eintragen?",
      message: "Das sah nach Ausprobieren aus.",
    },
    manualSet: {
      title: "Trag diesen Satz selbst ein",
      message: "Den nächsten zählt der Sensor.",
    },
    optionalLoad: {
      title: "Hantel optional",
      message: "Ab drei Wdh. zählt ihr Gewicht.",
    },
    pacedSet: {
      title: "Diesen Satz zählt der Trainer",
      message: "Deine Hantel ist verbunden.",
    },
    manualEntry: "Trag solange selbst ein.",
    pacedEntry: "Solange zählt der Trainer.",
    dialReading: "Rad auf {{weight}}",
    live: {
      ready: "Bereit. Leg los.",
      dialMismatch: "Dreh das Rad auf {{weight}}.",
      counting: "Zählt deine Wdh. mit.",
      corrected: "Weitere Wdh. zählen dazu.",
      totalEntered: "Deine Zahl gilt für den ganzen Satz.",
      setOver: "Drei Wdh. starten den nächsten Satz.",
      mayMissReps: "Evtl. fehlen Wdh. Prüf die Zahl.",
      awaitingRep: "Ab der nächsten Wdh. zählt er neu.",
      loggedByDial: "Voriger Satz eingetragen.",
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
    connectionLost: {
      title: "Conexión perdida",
      midSet: "Pueden faltar repeticiones. Anota el total.",
    },
    writeFailed: {
      title: "La serie aún no se ha guardado",
      message: "No se pierde nada. Toca para reintentar.",
    },
    trial: {
      title: "¿Anotar también {{lift}}?",
      message: "Parecía una prueba del peso.",
    },
    manualSet: {
      title: "Anota esta serie a mano",
      message: "El sensor contará la siguiente.",
    },
    optionalLoad: {
      title: "Mancuerna opcional",
      message: "Tres repeticiones añaden su peso.",
    },
    pacedSet: {
      title: "El entrenador cuenta esta serie",
      message: "Tu mancuerna está conectada.",
    },
    manualEntry: "Anota a mano por ahora.",
    pacedEntry: "Por ahora cuenta el entrenador.",
    dialReading: "Dial en {{weight}}",
    live: {
      ready: "Todo listo. Empieza.",
      dialMismatch: "Gira el dial a {{weight}}.",
      counting: "Contando tus repeticiones.",
      corrected: "Las siguientes repeticiones se suman.",
      totalEntered: "Tu número es el total de la serie.",
      setOver: "Tres repeticiones inician otra serie.",
      mayMissReps: "Pueden faltar repeticiones. Revísalas.",
      awaitingRep: "La próxima repetición reinicia la cuenta.",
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
    connectionLost: {
      title: "Connessione persa",
      midSet: "Forse mancano ripetizioni. Inserisci il totale.",
    },
    writeFailed: {
      title: "Serie non ancora salvata",
      message: "Nulla è perso. Tocca per riprovare.",
    },
    trial: {
      title: "Salvare anche {{lift}}?",
      message: "Sembrava una prova del peso.",
    },
    manualSet: {
      title: "Inserisci questa serie a mano",
      message: "Il sensore conterà la prossima.",
    },
    optionalLoad: {
      title: "Manubrio facoltativo",
      message: "Tre ripetizioni aggiungono il suo peso.",
    },
    pacedSet: {
      title: "Il coach conta questa serie",
      message: "Il manubrio è connesso.",
    },
    manualEntry: "Per ora inserisci a mano.",
    pacedEntry: "Per ora conta il coach.",
    dialReading: "Ghiera su {{weight}}",
    live: {
      ready: "Tutto pronto. Inizia.",
      dialMismatch: "Gira la ghiera su {{weight}}.",
      counting: "Conteggio delle ripetizioni.",
      corrected: "Le prossime ripetizioni si aggiungono.",
      totalEntered: "Il tuo numero è il totale della serie.",
      setOver: "Tre ripetizioni avviano la prossima serie.",
      mayMissReps: "Forse mancano ripetizioni. Controlla.",
      awaitingRep: "La prossima ripetizione riavvia il conteggio.",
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
