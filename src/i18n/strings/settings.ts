import { defineStrings } from "../defineStrings";

export const settings = defineStrings({
  en: {
    title: "Settings",
    groups: {
      general: "General",
      dumbbells: "Dumbbells",
      training: "Training",
      you: "About you",
      youFootnote:
        "These shape your starting weights, your exercises and the calorie estimate.",
    },
    language: {
      label: "Language",
      device: "Follow the device",
    },
    units: {
      label: "Units",
      lb: "Pounds (lb)",
      kg: "Kilograms (kg)",
    },
    model: {
      label: "Dumbbell model",
      sensing: "Senses weight and reps",
      run: "{{from}}–{{to}} in {{by}} steps",
    },
    dial: {
      label: "Dial steps",
      standard: "Standard",
      custom: "Your own",
      explanation: "Match the numbers on your dial. Tap a step to remove it.",
      add: "New step ({{units}})",
      count_one: "{{count}} step",
      count_other: "{{count}} steps",
      remove: "Remove {{weight}}",
      clear: "Clear all",
      reset: "Reset",
      error: {
        unreadable: "Enter a weight, such as 7 or 12.5.",
        tooMany: "A dial can have at most {{max}} steps.",
        tooFew: "A dial needs at least {{min}} steps.",
      },
    },
    outOfRange:
      "Enter a weight from {{min, number}} to {{max, number}}\u00a0{{units}}.",
    rest: {
      label: "Rest default",
      hint: "Your usual rest between sets.",
    },
    bodyWeight: {
      label: "Body weight",
      field: "Body weight ({{units}})",
      hint: "Optional. For your weight log and the calorie estimate.",
      unset: "Not set",
    },
    experience: {
      label: "Experience",
      beginner: "New to lifting, or back after a long break",
      intermediate: "Six months or more of regular lifting",
      advanced: "Several years of regular lifting",
    },
  },
  fr: {
    title: "Réglages",
    groups: {
      general: "Général",
      dumbbells: "Haltères",
      training: "Entraînement",
      you: "À propos de vous",
      youFootnote:
        "Ces réponses déterminent vos poids de départ, vos exercices et l’estimation des calories.",
    },
    language: {
      label: "Langue",
      device: "Automatique",
    },
    units: {
      label: "Unités",
      lb: "Livres (lb)",
      kg: "Kilogrammes (kg)",
    },
    model: {
      label: "Modèle d’haltère",
      sensing: "Détecte poids et répétitions",
      run: "{{from}}–{{to}} par crans de {{by}}",
    },
    dial: {
      label: "Crans de la molette",
      standard: "Standard",
      custom: "Personnels",
      explanation:
        "Reproduisez les chiffres de votre molette. Touchez un cran pour le retirer.",
      add: "Nouveau cran ({{units}})",
      count_one: "{{count}} cran",
      count_other: "{{count}} crans",
      remove: "Retirer {{weight}}",
      clear: "Tout effacer",
      reset: "Réinitialiser",
      error: {
        unreadable: "Saisissez un poids, par exemple 7 ou 12,5.",
        tooMany: "Une molette a au plus {{max}} crans.",
        tooFew: "Il faut au moins {{min}} crans.",
      },
    },
    outOfRange:
      "Saisissez un poids entre {{min, number}} et {{max, number}}\u00a0{{units}}.",
    rest: {
      label: "Repos par défaut",
      hint: "Votre repos habituel entre les séries.",
    },
    bodyWeight: {
      label: "Poids corporel",
      field: "Poids corporel ({{units}})",
      hint: "Facultatif. Sert à suivre votre poids et à estimer les calories.",
      unset: "Non indiqué",
    },
    experience: {
      label: "Expérience",
      beginner: "Je débute ou reprends après une longue pause",
      intermediate: "Au moins six mois de pratique régulière",
      advanced: "Plusieurs années de pratique régulière",
    },
  },
  de: {
    title: "Einstellungen",
    groups: {
      general: "Allgemein",
      dumbbells: "Hanteln",
      training: "Training",
      you: "Über dich",
      youFootnote:
        "Danach richten sich deine Startgewichte, deine Übungen und die Kalorienschätzung.",
    },
    language: {
      label: "Sprache",
      device: "Systemsprache",
    },
    units: {
      label: "Einheiten",
      lb: "Pfund (lb)",
      kg: "Kilogramm (kg)",
    },
    model: {
      label: "Hantelmodell",
      sensing: "Erkennt Gewicht und Wdh.",
      run: "{{from}}–{{to}} in Stufen von {{by}}",
    },
    dial: {
      label: "Gewichtsstufen",
      standard: "Standard",
      custom: "Eigene",
      explanation:
        "Übernimm die Zahlen von deinem Rad. Tippe auf eine Stufe, um sie zu entfernen.",
      add: "Neue Stufe ({{units}})",
      count_one: "{{count}} Stufe",
      count_other: "{{count}} Stufen",
      remove: "{{weight}} entfernen",
      clear: "Alle entfernen",
      reset: "Zurücksetzen",
      error: {
        unreadable: "Gib ein Gewicht ein, zum Beispiel 7 oder 12,5.",
        tooMany: "Es sind höchstens {{max}} Stufen möglich.",
        tooFew: "Es sind mindestens {{min}} Stufen nötig.",
      },
    },
    outOfRange:
      "Gib ein Gewicht von {{min, number}} bis {{max, number}}\u00a0{{units}} ein.",
    rest: {
      label: "Standardpause",
      hint: "Deine übliche Pause zwischen Sätzen.",
    },
    bodyWeight: {
      label: "Körpergewicht",
      field: "Körpergewicht ({{units}})",
      hint: "Freiwillig. Für deinen Gewichtsverlauf und die Kalorienschätzung.",
      unset: "Keine Angabe",
    },
    experience: {
      label: "Erfahrung",
      beginner: "Neu dabei oder zurück nach langer Pause",
      intermediate: "Seit mindestens sechs Monaten regelmäßig dabei",
      advanced: "Seit mehreren Jahren regelmäßig dabei",
    },
  },
  es: {
    title: "Ajustes",
    groups: {
      general: "General",
      dumbbells: "Mancuernas",
      training: "Entrenamiento",
      you: "Sobre ti",
      youFootnote:
        "Con esto se ajustan tus pesos iniciales, tus ejercicios y la estimación de calorías.",
    },
    language: {
      label: "Idioma",
      device: "Automático",
    },
    units: {
      label: "Unidades",
      lb: "Libras (lb)",
      kg: "Kilogramos (kg)",
    },
    model: {
      label: "Modelo",
      sensing: "Detecta peso y repeticiones",
      run: "{{from}}–{{to}} en pasos de {{by}}",
    },
    dial: {
      label: "Pasos del dial",
      standard: "Estándar",
      custom: "Propios",
      explanation: "Copia los números de tu dial. Toca un paso para quitarlo.",
      add: "Nuevo paso ({{units}})",
      count_one: "{{count}} paso",
      count_other: "{{count}} pasos",
      remove: "Quitar {{weight}}",
      clear: "Quitar todos",
      reset: "Restablecer",
      error: {
        unreadable: "Escribe un peso, por ejemplo 7 o 12,5.",
        tooMany: "Un dial admite {{max}} pasos como máximo.",
        tooFew: "Hacen falta al menos {{min}} pasos.",
      },
    },
    outOfRange:
      "Escribe un peso entre {{min, number}} y {{max, number}}\u00a0{{units}}.",
    rest: {
      label: "Descanso habitual",
      hint: "Tu descanso habitual entre series.",
    },
    bodyWeight: {
      label: "Peso corporal",
      field: "Peso corporal ({{units}})",
      hint: "Opcional. Sirve para seguir tu peso y estimar las calorías.",
      unset: "Sin indicar",
    },
    experience: {
      label: "Experiencia",
      beginner: "Empiezo o vuelvo tras un parón largo",
      intermediate: "Seis meses o más de práctica regular",
      advanced: "Varios años de práctica regular",
    },
  },
  it: {
    title: "Impostazioni",
    groups: {
      general: "Generali",
      dumbbells: "Manubri",
      training: "Allenamento",
      you: "Su di te",
      youFootnote:
        "Servono per i pesi iniziali, la scelta degli esercizi e la stima delle calorie.",
    },
    language: {
      label: "Lingua",
      device: "Automatica",
    },
    units: {
      label: "Unità",
      lb: "Libbre (lb)",
      kg: "Chilogrammi (kg)",
    },
    model: {
      label: "Modello",
      sensing: "Rileva peso e ripetizioni",
      run: "{{from}}–{{to}} a scatti di {{by}}",
    },
    dial: {
      label: "Scatti della ghiera",
      standard: "Standard",
      custom: "Personali",
      explanation:
        "Riporta i numeri della tua ghiera. Tocca uno scatto per rimuoverlo.",
      add: "Nuovo scatto ({{units}})",
      count_one: "{{count}} scatto",
      count_other: "{{count}} scatti",
      remove: "Rimuovi {{weight}}",
      clear: "Rimuovi tutti",
      reset: "Ripristina",
      error: {
        unreadable: "Inserisci un peso, ad esempio 7 o 12,5.",
        tooMany: "Una ghiera può avere al massimo {{max}} scatti.",
        tooFew: "Servono almeno {{min}} scatti.",
      },
    },
    outOfRange:
      "Inserisci un peso tra {{min, number}} e {{max, number}}\u00a0{{units}}.",
    rest: {
      label: "Recupero predefinito",
      hint: "Il tuo recupero abituale tra le serie.",
    },
    bodyWeight: {
      label: "Peso corporeo",
      field: "Peso corporeo ({{units}})",
      hint: "Facoltativo. Serve a seguire il peso e a stimare le calorie.",
      unset: "Non indicato",
    },
    experience: {
      label: "Esperienza",
      beginner: "Inizio ora o riprendo dopo una lunga pausa",
      intermediate: "Almeno sei mesi di allenamento regolare",
      advanced: "Diversi anni di allenamento regolare",
    },
  },
});
