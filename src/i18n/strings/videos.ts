import { defineStrings } from "../defineStrings";

export const videos = defineStrings({
  en: {
    title: "Videos",
    footnote:
      "Videos stream, and those you’ve played are kept. Download them all to train without a signal. Your phone may remove them when its storage runs low.",
    download: "Download all videos",
    resume: "Resume download",
    downloading: "Downloading videos…",
    complete: "All videos downloaded",
    cancel: "Cancel download",
    remove: "Remove downloads",
    size: "{{size}} MB",
    remaining: "{{size}} MB left",
    progress: "{{downloaded}} of {{total}} MB",
    failed:
      "The download stopped. Check your connection and free storage, then try again.",
    removal: {
      title: "Remove downloaded videos?",
      message: "They will stream again, which needs a connection.",
      confirm: "Remove",
    },
  },
  fr: {
    title: "Vidéos",
    footnote:
      "Les vidéos sont lues en ligne, et celles déjà vues sont conservées. Téléchargez-les toutes pour vous entraîner sans réseau. Le téléphone peut les effacer s’il manque d’espace.",
    download: "Télécharger toutes les vidéos",
    resume: "Reprendre le téléchargement",
    downloading: "Téléchargement des vidéos…",
    complete: "Toutes les vidéos sont téléchargées",
    cancel: "Annuler le téléchargement",
    remove: "Supprimer les téléchargements",
    size: "{{size}} Mo",
    remaining: "Encore {{size}} Mo",
    progress: "{{downloaded}} sur {{total}} Mo",
    failed:
      "Le téléchargement s’est arrêté. Vérifiez la connexion et l’espace libre, puis réessayez.",
    removal: {
      title: "Supprimer les vidéos téléchargées ?",
      message:
        "Elles seront de nouveau lues en ligne, ce qui demande une connexion.",
      confirm: "Supprimer",
    },
  },
  de: {
    title: "Videos",
    footnote:
      "Videos werden gestreamt, abgespielte bleiben gespeichert. Lade alle herunter, um ohne Empfang zu trainieren. Wird der Speicher knapp, kann dein Handy sie entfernen.",
    download: "Alle Videos herunterladen",
    resume: "Download fortsetzen",
    downloading: "Videos werden geladen …",
    complete: "Alle Videos heruntergeladen",
    cancel: "Download abbrechen",
    remove: "Downloads entfernen",
    size: "{{size}} MB",
    remaining: "Noch {{size}} MB",
    progress: "{{downloaded}} von {{total}} MB",
    failed:
      "Der Download wurde unterbrochen. Prüfe Verbindung und freien Speicher und versuch es noch einmal.",
    removal: {
      title: "Heruntergeladene Videos entfernen?",
      message:
        "Sie werden dann wieder gestreamt. Dafür brauchst du eine Verbindung.",
      confirm: "Entfernen",
    },
  },
  es: {
    title: "Vídeos",
    footnote:
      "Los vídeos se reproducen en línea y los que ya has visto se conservan. Descárgalos todos para entrenar sin cobertura. El móvil puede borrarlos si le falta espacio.",
    download: "Descargar todos los vídeos",
    resume: "Reanudar la descarga",
    downloading: "Descargando vídeos…",
    complete: "Todos los vídeos descargados",
    cancel: "Cancelar la descarga",
    remove: "Eliminar las descargas",
    size: "{{size}} MB",
    remaining: "{{size}} MB por descargar",
    progress: "{{downloaded}} de {{total}} MB",
    failed:
      "La descarga se ha detenido. Comprueba la conexión y el espacio libre, e inténtalo de nuevo.",
    removal: {
      title: "¿Eliminar los vídeos descargados?",
      message:
        "Volverán a reproducirse en línea, para lo que hace falta conexión.",
      confirm: "Eliminar",
    },
  },
  it: {
    title: "Video",
    footnote:
      "I video sono in streaming e quelli già visti restano salvati. Scaricali tutti per allenarti senza campo. Il telefono può rimuoverli se lo spazio scarseggia.",
    download: "Scarica tutti i video",
    resume: "Riprendi il download",
    downloading: "Download dei video…",
    complete: "Tutti i video sono scaricati",
    cancel: "Annulla il download",
    remove: "Rimuovi i download",
    size: "{{size}} MB",
    remaining: "Ancora {{size}} MB",
    progress: "{{downloaded}} di {{total}} MB",
    failed:
      "Il download si è interrotto. Controlla la connessione e lo spazio libero, poi riprova.",
    removal: {
      title: "Rimuovere i video scaricati?",
      message: "Torneranno in streaming, e servirà una connessione.",
      confirm: "Rimuovi",
    },
  },
});
