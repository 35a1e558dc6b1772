import { defineStrings } from "../defineStrings";

export const effort = defineStrings({
  en: {
    exerciseQuestion: "How was {{name}}?",
    weightQuestion: "How is this weight?",
    setQuestion: "How was that set?",
    reps: { easy: "4+ reps left", right: "1–3 left", hard: "None left" },
    duration: { easy: "20+ s left", right: "5–15 s left", hard: "None left" },
    pain: {
      action: "It hurt",
      title: "Stop this exercise",
      advice:
        "Don’t push through pain. If it is sharp or lasts, end the workout and see a doctor or physical therapist.",
      gentlerNow: "Switch to something gentler",
      gentlerLater: "Something gentler next time",
      skip: "Skip its other sets",
    },
    avoid: {
      label: "Stop suggesting {{name}}",
      hint: "You can allow it again on its page or in Settings.",
      notice: "You said this hurt, so it is not suggested.",
      allow: "Allow again",
    },
    variation: { easier: "Easier: {{name}}", harder: "Harder: {{name}}" },
  },
  fr: {
    exerciseQuestion: "{{name}} : c’était comment ?",
    weightQuestion: "Cette charge, c’était comment ?",
    setQuestion: "Cette série, c’était comment ?",
    reps: { easy: "Encore 4+", right: "Encore 1–3", hard: "Plus rien" },
    duration: {
      easy: "Encore 20+ s",
      right: "Encore 5–15 s",
      hard: "Plus rien",
    },
    pain: {
      action: "J’ai eu mal",
      title: "Arrêtez cet exercice",
      advice:
        "Ne forcez pas sur une douleur. Si elle est vive ou persiste, terminez la séance et consultez un médecin ou un kiné.",
      gentlerNow: "Passer à plus doux",
      gentlerLater: "Plus doux la prochaine fois",
      skip: "Passer ses autres séries",
    },
    avoid: {
      label: "Ne plus proposer {{name}}",
      hint: "Vous pourrez le réautoriser sur sa page ou dans les réglages.",
      notice: "Cet exercice vous a fait mal, il n’est donc plus proposé.",
      allow: "Réautoriser",
    },
    variation: {
      easier: "Plus facile : {{name}}",
      harder: "Plus dur : {{name}}",
    },
  },
  de: {
    exerciseQuestion: "{{name}}: Wie war’s?",
    weightQuestion: "Wie ist dieses Gewicht?",
    setQuestion: "Wie war der Satz?",
    reps: { easy: "4+ Wdh. übrig", right: "1–3 übrig", hard: "Keine übrig" },
    duration: {
      easy: "20+ s übrig",
      right: "5–15 s übrig",
      hard: "Nichts übrig",
    },
    pain: {
      action: "Tat weh",
      title: "Brich diese Übung ab",
      advice:
        "Trainiere nicht gegen Schmerzen an. Sind sie stechend oder halten sie an, beende das Training und hol dir ärztlichen Rat.",
      gentlerNow: "Zu etwas Schonenderem wechseln",
      gentlerLater: "Nächstes Mal schonender",
      skip: "Restliche Sätze überspringen",
    },
    avoid: {
      label: "{{name}} nicht mehr vorschlagen",
      hint: "Auf der Seite der Übung oder in den Einstellungen kannst du sie wieder erlauben.",
      notice: "Diese Übung tat dir weh und wird nicht vorgeschlagen.",
      allow: "Wieder erlauben",
    },
    variation: { easier: "Leichter: {{name}}", harder: "Schwerer: {{name}}" },
  },
  es: {
    exerciseQuestion: "¿Qué tal {{name}}?",
    weightQuestion: "¿Qué tal este peso?",
    setQuestion: "¿Qué tal esa serie?",
    reps: { easy: "Quedaban 4+", right: "Quedaban 1–3", hard: "Al límite" },
    duration: { easy: "20+ s más", right: "5–15 s más", hard: "Al límite" },
    pain: {
      action: "Me dolió",
      title: "Deja este ejercicio",
      advice:
        "No entrenes con dolor. Si es agudo o persiste, termina el entrenamiento y consulta a un médico o fisioterapeuta.",
      gentlerNow: "Cambia a algo más suave",
      gentlerLater: "Algo más suave la próxima vez",
      skip: "Saltar sus otras series",
    },
    avoid: {
      label: "No sugerir más {{name}}",
      hint: "Puedes volver a permitirlo en su página o en Ajustes.",
      notice: "Dijiste que te dolió, así que no se sugiere.",
      allow: "Permitir",
    },
    variation: {
      easier: "Más fácil: {{name}}",
      harder: "Más difícil: {{name}}",
    },
  },
  it: {
    exerciseQuestion: "{{name}}: com’è andata?",
    weightQuestion: "Com’è questo peso?",
    setQuestion: "Com’è andata la serie?",
    reps: { easy: "Ancora 4+", right: "Ancora 1–3", hard: "Al limite" },
    duration: {
      easy: "Ancora 20+ s",
      right: "Ancora 5–15 s",
      hard: "Al limite",
    },
    pain: {
      action: "Ha fatto male",
      title: "Interrompi l’esercizio",
      advice:
        "Non allenarti sul dolore. Se è acuto o persiste, termina l’allenamento e rivolgiti a un medico o a un fisioterapista.",
      gentlerNow: "Passa a qualcosa di più dolce",
      gentlerLater: "Più dolce la prossima volta",
      skip: "Salta le altre serie",
    },
    avoid: {
      label: "Non proporre più {{name}}",
      hint: "Puoi riammetterlo dalla sua pagina o nelle Impostazioni.",
      notice: "Ti ha fatto male, quindi non viene proposto.",
      allow: "Riammetti",
    },
    variation: {
      easier: "Più facile: {{name}}",
      harder: "Più difficile: {{name}}",
    },
  },
});
