import { defineStrings } from "../defineStrings";

export const health = defineStrings({
  en: {
    title: "Health",
    sync: "Health sync",
    send: "Send to {{dashboard}}",
    sendDenied:
      "Allow workouts and calories for Detent in the settings of {{dashboard}}, then send it again.",
    allow: "Allow access",
    dashboard: { appleHealth: "Apple Health", healthConnect: "Health Connect" },
    hint: {
      purpose:
        "Adds your finished workouts and their estimated calories to {{dashboard}}.",
      denied:
        "Permission was denied. Allow workouts and calories for Detent in the settings of {{dashboard}}, and sync comes back on.",
      unavailable: {
        appleHealth:
          "{{dashboard}} isn’t available on this phone. Everything else works without it.",
        healthConnect:
          "{{dashboard}} isn’t available on this phone. Install or update it to sync your workouts.",
      },
    },
    state: {
      pending: "Sending to {{dashboard}}…",
      synced: "Synced to {{dashboard}}",
      failed: "Health sync failed. It will be retried at the next launch.",
      unsynced: "Not synced to {{dashboard}}",
      off: "Health sync off",
    },
  },
  fr: {
    title: "Santé",
    sync: "Synchronisation santé",
    send: "Envoyer à {{dashboard}}",
    sendDenied:
      "Autorisez les séances et les calories pour Detent dans les réglages de {{dashboard}}, puis renvoyez-la.",
    allow: "Autoriser l’accès",
    dashboard: { appleHealth: "Santé", healthConnect: "Santé Connect" },
    hint: {
      purpose:
        "Ajoute à {{dashboard}} chaque séance enregistrée, avec ses calories estimées.",
      denied:
        "L’accès a été refusé. Dans {{dashboard}}, autorisez les séances et les calories pour Detent, et la synchronisation reprendra.",
      unavailable: {
        appleHealth:
          "{{dashboard}} n’est pas disponible sur ce téléphone. Tout le reste fonctionne sans cette app.",
        healthConnect:
          "{{dashboard}} n’est pas disponible sur ce téléphone. Installez l’app ou mettez-la à jour pour synchroniser vos séances.",
      },
    },
    state: {
      pending: "Envoi vers {{dashboard}}…",
      synced: "Synchronisée avec {{dashboard}}",
      failed:
        "La synchronisation a échoué. Nouvel essai au prochain lancement.",
      unsynced: "Non synchronisée avec {{dashboard}}",
      off: "Synchronisation santé désactivée",
    },
  },
  de: {
    title: "Gesundheit",
    sync: "Health-Synchronisierung",
    send: "An {{dashboard}} senden",
    sendDenied:
      "Erlaube Detent in den Einstellungen von {{dashboard}} Trainings und Kalorien, und sende es dann erneut.",
    allow: "Zugriff erlauben",
    dashboard: { appleHealth: "Apple Health", healthConnect: "Health Connect" },
    hint: {
      purpose:
        "Überträgt jedes gespeicherte Training mit den geschätzten Kalorien an {{dashboard}}.",
      denied:
        "Der Zugriff wurde abgelehnt. Erlaube Detent in {{dashboard}} Trainings und Kalorien, dann läuft die Synchronisierung wieder.",
      unavailable: {
        appleHealth:
          "{{dashboard}} ist auf diesem Handy nicht verfügbar. Alles andere funktioniert auch ohne.",
        healthConnect:
          "{{dashboard}} ist auf diesem Handy nicht verfügbar. Installiere oder aktualisiere die App, um Trainings zu übertragen.",
      },
    },
    state: {
      pending: "Wird an {{dashboard}} übertragen …",
      synced: "Mit {{dashboard}} synchronisiert",
      failed:
        "Synchronisierung fehlgeschlagen. Neuer Versuch beim nächsten Start.",
      unsynced: "Nicht mit {{dashboard}} synchronisiert",
      off: "Health-Synchronisierung aus",
    },
  },
  es: {
    title: "Salud",
    sync: "Sincronización de salud",
    send: "Enviar a {{dashboard}}",
    sendDenied:
      "Permite entrenamientos y calorías a Detent en los ajustes de {{dashboard}} y vuelve a enviarlo.",
    allow: "Permitir el acceso",
    dashboard: {
      appleHealth: "Salud",
      healthConnect: "Salud conectada",
    },
    hint: {
      purpose:
        "Añade a {{dashboard}} cada entrenamiento que guardes, con sus calorías estimadas.",
      denied:
        "Se ha denegado el permiso. En {{dashboard}}, permite a Detent escribir entrenamientos y calorías, y la sincronización volverá.",
      unavailable: {
        appleHealth:
          "{{dashboard}} no está disponible en este móvil. Todo lo demás funciona sin ella.",
        healthConnect:
          "{{dashboard}} no está disponible en este móvil. Instala o actualiza la app para sincronizar tus entrenamientos.",
      },
    },
    state: {
      pending: "Enviando a {{dashboard}}…",
      synced: "Sincronizado con {{dashboard}}",
      failed:
        "La sincronización ha fallado. Se reintentará al volver a abrir la app.",
      unsynced: "Sin sincronizar con {{dashboard}}",
      off: "Sincronización de salud desactivada",
    },
  },
  it: {
    title: "Salute",
    sync: "Sincronizzazione salute",
    send: "Invia a {{dashboard}}",
    sendDenied:
      "Consenti allenamenti e calorie a Detent nelle impostazioni di {{dashboard}}, poi invialo di nuovo.",
    allow: "Consenti l’accesso",
    dashboard: { appleHealth: "Salute", healthConnect: "Connessione Salute" },
    hint: {
      purpose:
        "Registra in {{dashboard}} ogni allenamento che salvi, con le calorie stimate.",
      denied:
        "Il permesso è stato negato. In {{dashboard}} consenti a Detent allenamenti e calorie, e la sincronizzazione riprenderà.",
      unavailable: {
        appleHealth:
          "{{dashboard}} non è disponibile su questo telefono. Tutto il resto funziona comunque.",
        healthConnect:
          "{{dashboard}} non è disponibile su questo telefono. Installa o aggiorna l’app per sincronizzare gli allenamenti.",
      },
    },
    state: {
      pending: "Sincronizzazione con {{dashboard}}…",
      synced: "Sincronizzato con {{dashboard}}",
      failed:
        "Sincronizzazione non riuscita. Nuovo tentativo al prossimo avvio.",
      unsynced: "Non sincronizzato con {{dashboard}}",
      off: "Sincronizzazione salute disattivata",
    },
  },
});
