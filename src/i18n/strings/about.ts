import { defineStrings } from "../defineStrings";
import systemTexts from "../systemTexts.json";

export const about = defineStrings({
  en: {
    title: "About Detent",
    version: "Version {{version}}",
    safetyTitle: "Train safely",
    safety:
      "Check that the plates are locked before every lift, and keep the floor around you clear. Stop if you feel pain or dizziness. Detent gives no medical advice: if you are injured, pregnant or unwell, ask a doctor first. Suggested weights and calories are estimates.",
    privacyTitle: "Privacy",
    privacy: systemTexts.en.privacy,
    contentTitle: "Where the guidance comes from",
    content:
      "An AI model wrote the exercise texts, programs and translations, and animated the videos. No trainer or translator has reviewed them.",
    licences: "Open-source licenses",
    errorLog: {
      share: "Share error log",
      footnote:
        "The log lists recent technical errors. It holds no workouts or personal details, and stays on this phone unless you share it.",
      empty: "No errors have been recorded.",
      failed: "The log could not be shared. Try again.",
    },
  },
  fr: {
    title: "À propos de Detent",
    version: "Version {{version}}",
    safetyTitle: "S’entraîner en sécurité",
    safety:
      "Vérifiez que les disques sont verrouillés avant chaque série et dégagez le sol autour de vous. Arrêtez en cas de douleur ou de vertige. Detent ne donne pas d’avis médical. En cas de blessure, de grossesse ou de maladie, consultez d’abord un médecin. Les charges suggérées et les calories sont des estimations.",
    privacyTitle: "Confidentialité",
    privacy: systemTexts.fr.privacy,
    contentTitle: "D’où viennent les conseils",
    content:
      "Un modèle d’IA a rédigé les textes des exercices, les programmes et les traductions, et a animé les vidéos. Aucun coach ni traducteur ne les a relus.",
    licences: "Licences open source",
    errorLog: {
      share: "Partager le rapport d’erreurs",
      footnote:
        "Ce rapport liste les erreurs techniques récentes. Il ne contient ni séances ni données personnelles et reste sur ce téléphone, sauf si vous le partagez.",
      empty: "Aucune erreur n’a été enregistrée.",
      failed: "Le rapport n’a pas pu être partagé. Réessayez.",
    },
  },
  de: {
    title: "Über Detent",
    version: "Version {{version}}",
    safetyTitle: "Sicher trainieren",
    safety:
      "Prüfe vor jedem Satz, ob die Scheiben verriegelt sind, und halte den Boden um dich frei. Hör bei Schmerzen oder Schwindel auf. Detent gibt keinen medizinischen Rat: Lass dich bei Verletzung, Schwangerschaft oder Krankheit zuerst ärztlich beraten. Vorgeschlagene Gewichte und Kalorien sind Schätzungen.",
    privacyTitle: "Datenschutz",
    privacy: systemTexts.de.privacy,
    contentTitle: "Woher die Anleitungen stammen",
    content:
      "Ein KI-Modell hat die Übungstexte, Programme und Übersetzungen geschrieben und die Videos animiert. Sie wurden weder sportfachlich noch sprachlich von Menschen geprüft.",
    licences: "Open-Source-Lizenzen",
    errorLog: {
      share: "Fehlerprotokoll teilen",
      footnote:
        "Das Protokoll nennt die letzten technischen Fehler. Es enthält keine Trainings oder persönlichen Angaben und bleibt auf diesem Handy, solange du es nicht teilst.",
      empty: "Es wurden keine Fehler aufgezeichnet.",
      failed:
        "Das Protokoll konnte nicht geteilt werden. Versuch es noch einmal.",
    },
  },
  es: {
    title: "Acerca de Detent",
    version: "Versión {{version}}",
    safetyTitle: "Entrena con seguridad",
    safety:
      "Comprueba que los discos están bloqueados antes de cada serie y despeja el suelo a tu alrededor. Para si sientes dolor o mareo. Detent no da consejos médicos: en caso de lesión, embarazo o enfermedad, consulta antes a un médico. Los pesos sugeridos y las calorías son estimaciones.",
    privacyTitle: "Privacidad",
    privacy: systemTexts.es.privacy,
    contentTitle: "De dónde vienen las indicaciones",
    content:
      "Un modelo de IA ha escrito los textos de los ejercicios, los programas y las traducciones, y ha animado los vídeos. Ningún entrenador ni traductor los ha revisado.",
    licences: "Licencias de código abierto",
    errorLog: {
      share: "Compartir registro de errores",
      footnote:
        "El registro recoge los errores técnicos recientes. No contiene entrenamientos ni datos personales y se queda en este móvil salvo que lo compartas.",
      empty: "No se ha registrado ningún error.",
      failed: "No se ha podido compartir el registro. Inténtalo de nuevo.",
    },
  },
  it: {
    title: "Informazioni su Detent",
    version: "Versione {{version}}",
    safetyTitle: "Allenati in sicurezza",
    safety:
      "Controlla che i dischi siano bloccati prima di ogni serie e tieni libero il pavimento intorno a te. Fermati in caso di dolore o vertigini. Detent non dà consigli medici: in caso di infortunio, gravidanza o malattia, consulta prima un medico. I pesi suggeriti e le calorie sono stime.",
    privacyTitle: "Privacy",
    privacy: systemTexts.it.privacy,
    contentTitle: "Da dove vengono le indicazioni",
    content:
      "Un modello di IA ha scritto i testi degli esercizi, i programmi e le traduzioni, e ha animato i video. Nessun allenatore o traduttore li ha revisionati.",
    licences: "Licenze open source",
    errorLog: {
      share: "Condividi il registro errori",
      footnote:
        "Il registro elenca gli errori tecnici recenti. Non contiene allenamenti né dati personali e resta su questo telefono, a meno che tu non lo condivida.",
      empty: "Nessun errore registrato.",
      failed: "Impossibile condividere il registro. Riprova.",
    },
  },
});
