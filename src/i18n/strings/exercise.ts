import { defineStrings } from "../defineStrings";

export const exercise = defineStrings({
  en: {
    search: "Search exercises",
    results: "Results",
    custom: "Your own",
    figure: "Muscles worked: {{muscles}}",
    idleFigure: "No muscles worked",
    filter: {
      hasVideo: "Has video",
      onlyFitting: "Only what fits",
      noBench: "No bench",
      customOnly: "Your own",
      equipment: "Equipment",
    },
    noMatch: {
      title: "No exercises found",
      message: "Try another name or a muscle, or use fewer filters.",
      action: "Show all exercises",
    },
    video: {
      playing: "Pause video",
      paused: "Play video",
      unavailable: "Video unavailable. Try again",
    },
    swap: {
      title: "Swap {{name}}",
      subtitle: "Closest alternatives first",
      keep: "Always use this instead",
      none: "No alternatives left",
      noneFits:
        "Nothing else for this muscle group fits your equipment and preferences.",
      noneMessage: "You can add your own in the Exercises tab.",
    },
  },
  fr: {
    search: "Rechercher un exercice",
    results: "Résultats",
    custom: "Personnel",
    figure: "Muscles sollicités : {{muscles}}",
    idleFigure: "Aucun muscle sollicité",
    filter: {
      hasVideo: "Avec vidéo",
      onlyFitting: "Adaptés à moi",
      noBench: "Sans banc",
      customOnly: "Personnels",
      equipment: "Matériel",
    },
    noMatch: {
      title: "Aucun exercice trouvé",
      message: "Essayez un autre nom ou un muscle, ou retirez des filtres.",
      action: "Voir tous les exercices",
    },
    video: {
      playing: "Mettre la vidéo en pause",
      paused: "Lire la vidéo",
      unavailable: "Vidéo indisponible. Réessayer",
    },
    swap: {
      title: "Remplacer\u00a0: {{name}}",
      subtitle: "Les plus proches d’abord",
      keep: "Toujours faire ce remplacement",
      none: "Plus aucune alternative",
      noneFits:
        "Rien d’autre pour ce groupe musculaire ne convient à votre matériel et à vos préférences.",
      noneMessage: "Vous pouvez créer les vôtres dans l’onglet Exercices.",
    },
  },
  de: {
    search: "Übungen suchen",
    results: "Treffer",
    custom: "Eigene Übung",
    figure: "Beanspruchte Muskeln: {{muscles}}",
    idleFigure: "Keine Muskeln beansprucht",
    filter: {
      hasVideo: "Mit Video",
      onlyFitting: "Nur Passendes",
      noBench: "Ohne Bank",
      customOnly: "Eigene",
      equipment: "Ausrüstung",
    },
    noMatch: {
      title: "Keine Übung gefunden",
      message:
        "Suche nach einem anderen Namen oder einem Muskel, oder nutze weniger Filter.",
      action: "Alle Übungen zeigen",
    },
    video: {
      playing: "Video anhalten",
      paused: "Video abspielen",
      unavailable: "Video nicht verfügbar. Erneut versuchen",
    },
    swap: {
      title: "{{name}} tauschen",
      subtitle: "Die ähnlichsten zuerst",
      keep: "Immer so tauschen",
      none: "Keine Alternative übrig",
      noneFits:
        "Für diese Muskelgruppe passt sonst nichts zu deiner Ausrüstung und deinen Wünschen.",
      noneMessage: "Im Tab „Übungen“ kannst du eigene anlegen.",
    },
  },
  es: {
    search: "Buscar ejercicios",
    results: "Resultados",
    custom: "Propio",
    figure: "Músculos trabajados: {{muscles}}",
    idleFigure: "Ningún músculo trabajado",
    filter: {
      hasVideo: "Con vídeo",
      onlyFitting: "Solo los que me van",
      noBench: "Sin banco",
      customOnly: "Propios",
      equipment: "Material",
    },
    noMatch: {
      title: "No se han encontrado ejercicios",
      message: "Prueba con otro nombre o un músculo, o usa menos filtros.",
      action: "Ver todos los ejercicios",
    },
    video: {
      playing: "Pausar vídeo",
      paused: "Reproducir vídeo",
      unavailable: "Vídeo no disponible. Reintentar",
    },
    swap: {
      title: "Cambiar {{name}}",
      subtitle: "Los más parecidos primero",
      keep: "Hacer siempre este cambio",
      none: "No quedan alternativas",
      noneFits:
        "Nada más de este grupo muscular encaja con tu material y tus preferencias.",
      noneMessage: "Puedes crear los tuyos en la pestaña Ejercicios.",
    },
  },
  it: {
    search: "Cerca esercizi",
    results: "Risultati",
    custom: "Personale",
    figure: "Muscoli coinvolti: {{muscles}}",
    idleFigure: "Nessun muscolo coinvolto",
    filter: {
      hasVideo: "Con video",
      onlyFitting: "Solo adatti a me",
      noBench: "Senza panca",
      customOnly: "Personali",
      equipment: "Attrezzatura",
    },
    noMatch: {
      title: "Nessun esercizio trovato",
      message: "Prova con un altro nome o un muscolo, oppure usa meno filtri.",
      action: "Mostra tutti gli esercizi",
    },
    video: {
      playing: "Metti in pausa il video",
      paused: "Riproduci il video",
      unavailable: "Video non disponibile. Riprova",
    },
    swap: {
      title: "Sostituisci {{name}}",
      subtitle: "Prima i più simili",
      keep: "Sostituisci sempre così",
      none: "Nessuna alternativa rimasta",
      noneFits:
        "Nient’altro per questo gruppo muscolare è adatto alla tua attrezzatura e alle tue preferenze.",
      noneMessage: "Puoi creare i tuoi nella scheda Esercizi.",
    },
  },
});
