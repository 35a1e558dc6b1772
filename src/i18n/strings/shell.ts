import { defineStrings } from "../defineStrings";

export const shell = defineStrings({
  en: {
    tabs: {
      Home: "Home",
      Exercises: "Exercises",
      Journal: "Journal",
      Settings: "Settings",
    },
    upgrading: {
      title: "Updating your journal",
      message:
        "This happens once, for the new version. Keep Detent open. If you close it, nothing is lost.",
    },
    unopened: {
      title: "Your journal couldn’t be opened",
      message:
        "Nothing has been changed or deleted. Check that there is free storage, then try again.",
      action: "Try again",
    },
    newer: {
      title: "Detent needs an update",
      message:
        "Your journal was saved by a newer version of Detent. Your data is untouched. Update the app to continue.",
      action: "Check again",
    },
    crashed: {
      title: "Something went wrong",
      message:
        "Every set you logged is safe. If you were in a workout, you can resume it from Home.",
      action: "Back to Home",
    },
    detail: "Details: {{detail}}",
  },
  fr: {
    tabs: {
      Home: "Accueil",
      Exercises: "Exercices",
      Journal: "Journal",
      Settings: "Réglages",
    },
    upgrading: {
      title: "Mise à jour de votre journal",
      message:
        "Cela n’arrive qu’une fois, pour la nouvelle version. Gardez Detent ouvert. Si vous le fermez, rien n’est perdu.",
    },
    unopened: {
      title: "Impossible d’ouvrir votre journal",
      message:
        "Rien n’a été modifié ni supprimé. Vérifiez qu’il reste de l’espace libre, puis réessayez.",
      action: "Réessayer",
    },
    newer: {
      title: "Detent doit être mis à jour",
      message:
        "Votre journal vient d’une version plus récente de Detent. Vos données sont intactes. Mettez l’app à jour pour continuer.",
      action: "Vérifier à nouveau",
    },
    crashed: {
      title: "Un problème est survenu",
      message:
        "Toutes vos séries sont enregistrées. Si une séance était en cours, reprenez-la depuis l’accueil.",
      action: "Retour à l’accueil",
    },
    detail: "Détails : {{detail}}",
  },
  de: {
    tabs: {
      Home: "Start",
      Exercises: "Übungen",
      Journal: "Tagebuch",
      Settings: "Einstellungen",
    },
    upgrading: {
      title: "Dein Tagebuch wird aktualisiert",
      message:
        "Das passiert einmalig für die neue Version. Lass Detent geöffnet. Wenn du die App schließt, geht nichts verloren.",
    },
    unopened: {
      title: "Dein Tagebuch lässt sich nicht öffnen",
      message:
        "Es wurde nichts geändert oder gelöscht. Prüfe, ob noch Speicher frei ist, und versuche es erneut.",
      action: "Erneut versuchen",
    },
    newer: {
      title: "Detent braucht ein Update",
      message:
        "Dein Tagebuch stammt aus einer neueren Version von Detent. Deine Daten sind unverändert. Aktualisiere die App, um weiterzumachen.",
      action: "Erneut prüfen",
    },
    crashed: {
      title: "Etwas ist schiefgelaufen",
      message:
        "Alle erfassten Sätze sind gespeichert. Ein laufendes Training kannst du auf der Startseite fortsetzen.",
      action: "Zur Startseite",
    },
    detail: "Details: {{detail}}",
  },
  es: {
    tabs: {
      Home: "Inicio",
      Exercises: "Ejercicios",
      Journal: "Diario",
      Settings: "Ajustes",
    },
    upgrading: {
      title: "Actualizando tu diario",
      message:
        "Solo ocurre una vez, para la nueva versión. Mantén Detent abierto. Si lo cierras, no se pierde nada.",
    },
    unopened: {
      title: "No se ha podido abrir tu diario",
      message:
        "No se ha cambiado ni eliminado nada. Comprueba que queda espacio libre y vuelve a intentarlo.",
      action: "Reintentar",
    },
    newer: {
      title: "Detent necesita actualizarse",
      message:
        "Tu diario procede de una versión más reciente de Detent. Tus datos están intactos. Actualiza la app para continuar.",
      action: "Volver a comprobar",
    },
    crashed: {
      title: "Algo ha salido mal",
      message:
        "Todas tus series están a salvo. Si estabas entrenando, puedes continuar desde Inicio.",
      action: "Volver a Inicio",
    },
    detail: "Detalles: {{detail}}",
  },
  it: {
    tabs: {
      Home: "Home",
      Exercises: "Esercizi",
      Journal: "Diario",
      Settings: "Impostazioni",
    },
    upgrading: {
      title: "Aggiornamento del diario",
      message:
        "Succede una sola volta, per la nuova versione. Tieni aperto Detent. Se lo chiudi, non perdi nulla.",
    },
    unopened: {
      title: "Impossibile aprire il tuo diario",
      message:
        "Nulla è stato modificato o eliminato. Controlla che ci sia spazio libero, poi riprova.",
      action: "Riprova",
    },
    newer: {
      title: "Detent va aggiornato",
      message:
        "Il tuo diario viene da una versione più recente di Detent. I tuoi dati sono intatti. Aggiorna l’app per continuare.",
      action: "Controlla di nuovo",
    },
    crashed: {
      title: "Qualcosa è andato storto",
      message:
        "Tutte le serie registrate sono al sicuro. Se ti stavi allenando, puoi riprendere dalla Home.",
      action: "Torna alla Home",
    },
    detail: "Dettagli: {{detail}}",
  },
});
