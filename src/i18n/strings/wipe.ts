import { defineStrings } from "../defineStrings";

export const wipe = defineStrings({
  en: {
    row: "Delete all my data",
    title: "Delete all your data?",
    message:
      "Your workouts, records, programs and settings will be permanently erased from this phone. Workouts already sent to {{dashboard}} stay there.",
    confirm: "Delete everything",
    failed: "Not everything could be deleted. Free some storage and try again.",
  },
  fr: {
    row: "Supprimer toutes mes données",
    title: "Supprimer toutes vos données\u00a0?",
    message:
      "Vos séances, vos records, vos programmes et vos réglages seront définitivement effacés de ce téléphone. Les séances déjà envoyées à {{dashboard}} y restent.",
    confirm: "Tout supprimer",
    failed: "Tout n’a pas pu être supprimé. Libérez de l’espace et réessayez.",
  },
  de: {
    row: "Alle meine Daten löschen",
    title: "Alle deine Daten löschen?",
    message:
      "Deine Trainings, Rekorde, Programme und Einstellungen werden endgültig von diesem Handy gelöscht. Bereits an {{dashboard}} übertragene Trainings bleiben dort.",
    confirm: "Alles löschen",
    failed:
      "Nicht alles konnte gelöscht werden. Gib Speicher frei und versuche es erneut.",
  },
  es: {
    row: "Eliminar todos mis datos",
    title: "¿Eliminar todos tus datos?",
    message:
      "Tus entrenamientos, récords, programas y ajustes se borrarán de este móvil para siempre. Los entrenamientos ya enviados a {{dashboard}} se quedan allí.",
    confirm: "Eliminar todo",
    failed:
      "No se ha podido eliminar todo. Libera espacio y vuelve a intentarlo.",
  },
  it: {
    row: "Elimina tutti i miei dati",
    title: "Eliminare tutti i tuoi dati?",
    message:
      "Allenamenti, record, programmi e impostazioni verranno cancellati per sempre da questo telefono. Gli allenamenti già registrati in {{dashboard}} restano lì.",
    confirm: "Elimina tutto",
    failed: "Non è stato possibile eliminare tutto. Libera spazio e riprova.",
  },
});
