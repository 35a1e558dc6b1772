import { defineStrings } from "../defineStrings";

export const onboarding = defineStrings({
  en: {
    progress: "Step {{step}} of {{total}}",
    welcome: {
      overline: "Welcome to Detent",
      title: "Stronger, one click at a time.",
      message:
        "Your trainer for adjustable dumbbells. It guides every set, keeps the count and knows when to turn the dial.",
      start: "Get started",
      restore: "Restore a backup",
    },
    units: {
      title: "Pounds or kilograms?",
      subtitle:
        "Choose what’s printed on your dial. You can switch at any time.",
    },
    model: {
      title: "Which dumbbells do you have?",
      subtitle: "Detent only suggests weights you can dial.",
      differs: "My dial differs",
    },
    health: {
      title: "Make every workout count",
      subtitle:
        "Detent can add your finished workouts and their calories to {{dashboard}}.",
      privacy: "Detent only writes. It never reads your health data.",
      denied:
        "Access wasn’t granted, so sync stays off. You can set it up later in Settings.",
      unavailable:
        "Health sync isn’t available on this phone. Everything else works without it.",
    },
    you: {
      title: "A little about you",
      subtitle:
        "So that your first workout fits. Your answers stay on this phone.",
      finish: "Finish",
    },
  },
  fr: {
    progress: "Étape {{step}} sur {{total}}",
    welcome: {
      overline: "Bienvenue dans Detent",
      title: "Plus de force, cran après cran.",
      message:
        "Votre coach pour haltères réglables. Il guide chaque série, note tout et sait quand passer au cran suivant.",
      start: "Commencer",
      restore: "Restaurer une sauvegarde",
    },
    units: {
      title: "Livres ou kilogrammes ?",
      subtitle:
        "Choisissez l’unité inscrite sur votre molette. Vous pourrez en changer à tout moment.",
    },
    model: {
      title: "Quels haltères avez\u2011vous\u00a0?",
      subtitle: "Detent ne propose que des poids que vous pouvez régler.",
      differs: "Autres crans",
    },
    health: {
      title: "Chaque séance compte",
      subtitle:
        "Detent peut ajouter vos séances terminées et leurs calories à {{dashboard}}.",
      privacy:
        "Detent ne fait qu’écrire. Il ne lit jamais vos données de santé.",
      denied:
        "L’accès n’a pas été accordé : la synchronisation reste désactivée. Vous pourrez l’activer dans les réglages.",
      unavailable:
        "La synchronisation n’est pas disponible sur ce téléphone. Tout le reste fonctionne sans elle.",
    },
    you: {
      title: "Parlez-nous de vous",
      subtitle:
        "Pour une première séance à votre mesure. Vos réponses restent sur ce téléphone.",
      finish: "Terminer",
    },
  },
  de: {
    progress: "Schritt {{step}} von {{total}}",
    welcome: {
      overline: "Willkommen bei Detent",
      title: "Stärker werden, Klick für Klick.",
      message:
        "Dein Trainer für verstellbare Hanteln. Er führt durch jeden Satz, schreibt mit und weiß, wann die nächste Stufe dran ist.",
      start: "Los geht’s",
      restore: "Backup wiederherstellen",
    },
    units: {
      title: "Pfund oder Kilogramm?",
      subtitle:
        "Wähle, was auf deinem Rad steht. Du kannst jederzeit wechseln.",
    },
    model: {
      title: "Welche Hanteln benutzt du?",
      subtitle: "So passt jedes vorgeschlagene Gewicht.",
      differs: "Andere Stufen",
    },
    health: {
      title: "Jedes Training zählt",
      subtitle:
        "Detent kann deine abgeschlossenen Trainings samt Kalorien in {{dashboard}} eintragen.",
      privacy: "Detent schreibt nur. Deine Gesundheitsdaten liest es nie.",
      denied:
        "Der Zugriff wurde nicht erlaubt, daher bleibt die Synchronisierung aus. Du kannst sie später in den Einstellungen einrichten.",
      unavailable:
        "Die Synchronisierung ist auf diesem Handy nicht verfügbar. Alles andere funktioniert auch ohne.",
    },
    you: {
      title: "Kurz zu dir",
      subtitle:
        "Damit dein erstes Training passt. Deine Angaben bleiben auf diesem Handy.",
      finish: "Fertig",
    },
  },
  es: {
    progress: "Paso {{step}} de {{total}}",
    welcome: {
      overline: "Te damos la bienvenida a Detent",
      title: "Más fuerte, clic\u00a0a\u00a0clic.",
      message:
        "Tu entrenador para mancuernas ajustables. Guía cada serie, lleva la cuenta y sabe cuándo subir de peso.",
      start: "Empezar",
      restore: "Restaurar una copia",
    },
    units: {
      title: "¿Libras o kilogramos?",
      subtitle:
        "Elige la unidad que aparece en tu dial. Puedes cambiarla cuando quieras.",
    },
    model: {
      title: "¿Qué mancuernas tienes?",
      subtitle: "Detent solo sugiere pesos que puedes seleccionar.",
      differs: "El mío es distinto",
    },
    health: {
      title: "Cada entrenamiento cuenta",
      subtitle:
        "Detent puede añadir tus entrenamientos terminados y sus calorías a {{dashboard}}.",
      privacy: "Detent solo escribe. Nunca lee tus datos de salud.",
      denied:
        "No se ha concedido el acceso, así que la sincronización sigue desactivada. Puedes activarla más tarde en Ajustes.",
      unavailable:
        "La sincronización no está disponible en este móvil. Todo lo demás funciona sin ella.",
    },
    you: {
      title: "Un poco sobre ti",
      subtitle:
        "Para que tu primer entrenamiento sea a tu medida. Tus respuestas se quedan en este móvil.",
      finish: "Terminar",
    },
  },
  it: {
    progress: "Passo {{step}} di {{total}}",
    welcome: {
      overline: "Ti diamo il benvenuto in Detent",
      title: "Più forte, uno scatto alla volta.",
      message:
        "Il tuo coach per manubri regolabili. Guida ogni serie, tiene il conto e sa quando salire di peso.",
      start: "Inizia",
      restore: "Ripristina un backup",
    },
    units: {
      title: "Libbre o chilogrammi?",
      subtitle:
        "Scegli l’unità stampata sulla tua ghiera. Puoi cambiarla quando vuoi.",
    },
    model: {
      title: "Quali manubri hai?",
      subtitle: "Detent suggerisce solo pesi che puoi impostare.",
      differs: "Il mio è diverso",
    },
    health: {
      title: "Ogni allenamento conta",
      subtitle:
        "Detent può aggiungere gli allenamenti completati e le calorie a {{dashboard}}.",
      privacy: "Detent scrive soltanto. Non legge mai i tuoi dati sanitari.",
      denied:
        "L’accesso non è stato concesso, quindi la sincronizzazione resta spenta. Potrai attivarla nelle Impostazioni.",
      unavailable:
        "La sincronizzazione non è disponibile su questo telefono. Tutto il resto funziona comunque.",
    },
    you: {
      title: "Qualcosa su di te",
      subtitle:
        "Per un primo allenamento su misura. Le risposte restano su questo telefono.",
      finish: "Fine",
    },
  },
});
