import { defineStrings } from "../defineStrings";

export const equipment = defineStrings({
  en: {
    title: "My equipment",
    question: "What do you train with?",
    subtitle: "Every built-in workout is fitted to your answers.",
    dumbbells: {
      label: "Dumbbells",
      "1": "One dumbbell",
      "2": "Two dumbbells",
    },
    bench: {
      none: "None",
      flat: "Flat",
      adjustable: "Adjustable",
    },
    benchSummary: {
      none: "No bench",
      flat: "Flat bench",
      adjustable: "Adjustable bench",
    },
    extras: {
      label: "I also have",
      hint: "A chair and a wall are assumed.",
    },
    minutes: {
      label: "Minutes per workout",
      any: "Any",
    },
    spare: {
      label: "Go easy on",
      hint: "A preference, not medical advice. Exercises that work these hard are replaced.",
    },
    area: {
      knee: "Knees",
      shoulder: "Shoulders",
      lowerBack: "Lower back",
      wrist: "Wrists",
      floor: "Getting down on the floor",
    },
  },
  fr: {
    title: "Mon matériel",
    question: "Quel est votre matériel\u00a0?",
    subtitle: "Chaque séance proposée s’adapte à vos réponses.",
    dumbbells: {
      label: "Haltères",
      "1": "Un haltère",
      "2": "Deux haltères",
    },
    bench: {
      none: "Aucun",
      flat: "Plat",
      adjustable: "Réglable",
    },
    benchSummary: {
      none: "Sans banc",
      flat: "Banc plat",
      adjustable: "Banc réglable",
    },
    extras: {
      label: "J’ai aussi",
      hint: "Une chaise et un mur sont comptés d’office.",
    },
    minutes: {
      label: "Minutes par séance",
      any: "Libre",
    },
    spare: {
      label: "À ménager",
      hint: "Une préférence, pas un avis médical. Les exercices les plus exigeants sur ces points sont remplacés.",
    },
    area: {
      knee: "Genoux",
      shoulder: "Épaules",
      lowerBack: "Lombaires",
      wrist: "Poignets",
      floor: "Descendre au sol",
    },
  },
  de: {
    title: "Meine Ausrüstung",
    question: "Womit trainierst du?",
    subtitle: "Jedes fertige Training passt sich deinen Angaben an.",
    dumbbells: {
      label: "Hanteln",
      "1": "Eine Hantel",
      "2": "Zwei Hanteln",
    },
    bench: {
      none: "Keine",
      flat: "Flach",
      adjustable: "Verstellbar",
    },
    benchSummary: {
      none: "Ohne Bank",
      flat: "Flachbank",
      adjustable: "Verstellbare Bank",
    },
    extras: {
      label: "Ich habe außerdem",
      hint: "Stuhl und Wand werden vorausgesetzt.",
    },
    minutes: {
      label: "Minuten pro Training",
      any: "Egal",
    },
    spare: {
      label: "Schonen",
      hint: "Ein Wunsch, kein ärztlicher Rat. Übungen, die hier viel verlangen, werden ersetzt.",
    },
    area: {
      knee: "Knie",
      shoulder: "Schultern",
      lowerBack: "Unterer Rücken",
      wrist: "Handgelenke",
      floor: "Übungen am Boden",
    },
  },
  es: {
    title: "Mi material",
    question: "¿Con qué entrenas?",
    subtitle: "Cada entrenamiento incluido se adapta a tus respuestas.",
    dumbbells: {
      label: "Mancuernas",
      "1": "Una mancuerna",
      "2": "Dos mancuernas",
    },
    bench: {
      none: "Ninguno",
      flat: "Plano",
      adjustable: "Ajustable",
    },
    benchSummary: {
      none: "Sin banco",
      flat: "Banco plano",
      adjustable: "Banco ajustable",
    },
    extras: {
      label: "También tengo",
      hint: "Contamos con una silla y una pared.",
    },
    minutes: {
      label: "Minutos por entrenamiento",
      any: "Libre",
    },
    spare: {
      label: "Prefiero cuidar",
      hint: "Es una preferencia, no un consejo médico. Se sustituyen los ejercicios que más exigen en esto.",
    },
    area: {
      knee: "Rodillas",
      shoulder: "Hombros",
      lowerBack: "Lumbares",
      wrist: "Muñecas",
      floor: "Bajar al suelo",
    },
  },
  it: {
    title: "La mia attrezzatura",
    question: "Con cosa ti alleni?",
    subtitle: "Ogni allenamento incluso si adatta alle tue risposte.",
    dumbbells: {
      label: "Manubri",
      "1": "Un manubrio",
      "2": "Due manubri",
    },
    bench: {
      none: "Nessuna",
      flat: "Piana",
      adjustable: "Regolabile",
    },
    benchSummary: {
      none: "Senza panca",
      flat: "Panca piana",
      adjustable: "Panca regolabile",
    },
    extras: {
      label: "Ho anche",
      hint: "Sedia e muro sono dati per scontati.",
    },
    minutes: {
      label: "Minuti per allenamento",
      any: "Liberi",
    },
    spare: {
      label: "Vacci piano con",
      hint: "È una preferenza, non un parere medico. Gli esercizi più impegnativi su questi punti vengono sostituiti.",
    },
    area: {
      knee: "Ginocchia",
      shoulder: "Spalle",
      lowerBack: "Lombari",
      wrist: "Polsi",
      floor: "Esercizi a terra",
    },
  },
});
