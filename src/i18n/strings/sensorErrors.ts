import { defineStrings } from "../defineStrings";

export const sensorErrors = defineStrings({
  en: {
    openSettings: "Open settings",
    denied: {
      heading: "Bluetooth permission needed",
      message:
        "Detent uses Bluetooth only to read your dumbbell. Allow it in your phone’s settings, where it may be called Nearby devices or Location.",
    },
    bluetoothOff: {
      heading: "Bluetooth is off",
      message: "Turn it on, and Detent will look for your dumbbell right away.",
    },
    locationOff: {
      heading: "Location is off",
      message:
        "This phone finds Bluetooth devices only while Location is on. Detent never reads where you are.",
    },
    noBluetooth: {
      heading: "Bluetooth isn’t available",
      message:
        "This phone has no Bluetooth Low Energy. You can still log every set by hand.",
    },
    unsupported: {
      heading: "This dumbbell is not supported",
      message:
        "Detent can’t read its weight or reps. You can still log every set by hand.",
    },
    unreachable: {
      heading: "Couldn’t connect",
      message: "Wake the dumbbell, bring it closer and tap it again.",
    },
  },
  fr: {
    openSettings: "Ouvrir les réglages",
    denied: {
      heading: "Accès Bluetooth requis",
      message:
        "Detent n’utilise le Bluetooth que pour lire votre haltère. Autorisez-le dans les réglages, parfois sous « Appareils à proximité » ou « Position ».",
    },
    bluetoothOff: {
      heading: "Bluetooth désactivé",
      message: "Activez-le, et Detent cherchera aussitôt votre haltère.",
    },
    locationOff: {
      heading: "Localisation désactivée",
      message:
        "Ce téléphone ne trouve les appareils Bluetooth que si la localisation est activée. Detent ne lit jamais votre position.",
    },
    noBluetooth: {
      heading: "Bluetooth indisponible",
      message:
        "Ce téléphone n’a pas le Bluetooth Low Energy. Vous pouvez saisir chaque série à la main.",
    },
    unsupported: {
      heading: "Haltère non pris en charge",
      message:
        "Detent ne peut lire ni son poids ni ses répétitions. Vous pouvez saisir chaque série à la main.",
    },
    unreachable: {
      heading: "Connexion impossible",
      message: "Activez l’haltère, rapprochez-le et réessayez.",
    },
  },
  de: {
    openSettings: "Einstellungen öffnen",
    denied: {
      heading: "Bluetooth-Zugriff fehlt",
      message:
        "Detent nutzt Bluetooth nur, um deine Hantel auszulesen. Erlaube es in den Einstellungen, eventuell unter „Geräte in der Nähe“ oder „Standort“.",
    },
    bluetoothOff: {
      heading: "Bluetooth ist aus",
      message: "Schalte es ein, dann sucht Detent sofort nach deiner Hantel.",
    },
    locationOff: {
      heading: "Standort ist aus",
      message:
        "Dieses Handy findet Bluetooth-Geräte nur bei aktiviertem Standort. Detent liest nie aus, wo du bist.",
    },
    noBluetooth: {
      heading: "Bluetooth nicht verfügbar",
      message:
        "Dieses Handy hat kein Bluetooth Low Energy. Du kannst jeden Satz von Hand eintragen.",
    },
    unsupported: {
      heading: "Hantel wird nicht unterstützt",
      message:
        "Detent kann sie nicht auslesen. Du kannst jeden Satz von Hand eintragen.",
    },
    unreachable: {
      heading: "Verbindung fehlgeschlagen",
      message: "Weck die Hantel, hol sie näher heran und versuch es erneut.",
    },
  },
  es: {
    openSettings: "Abrir ajustes",
    denied: {
      heading: "Falta el permiso de Bluetooth",
      message:
        "Detent solo usa Bluetooth para leer tu mancuerna. Permítelo en los ajustes, donde puede llamarse «Dispositivos cercanos» o «Ubicación».",
    },
    bluetoothOff: {
      heading: "Bluetooth desactivado",
      message: "Actívalo y Detent buscará tu mancuerna al instante.",
    },
    locationOff: {
      heading: "Ubicación desactivada",
      message:
        "Este móvil solo encuentra dispositivos Bluetooth con la ubicación activada. Detent nunca consulta dónde estás.",
    },
    noBluetooth: {
      heading: "Bluetooth no disponible",
      message:
        "Este móvil no tiene Bluetooth Low Energy. Puedes anotar cada serie a mano.",
    },
    unsupported: {
      heading: "Mancuerna no compatible",
      message:
        "Detent no puede leer su peso ni sus repeticiones. Puedes anotar cada serie a mano.",
    },
    unreachable: {
      heading: "No se pudo conectar",
      message: "Activa la mancuerna, acércala e inténtalo de nuevo.",
    },
  },
  it: {
    openSettings: "Apri le impostazioni",
    denied: {
      heading: "Serve l’accesso al Bluetooth",
      message:
        "Detent usa il Bluetooth solo per leggere il manubrio. Consentilo nelle impostazioni, dove può chiamarsi «Dispositivi nelle vicinanze» o «Posizione».",
    },
    bluetoothOff: {
      heading: "Bluetooth disattivato",
      message: "Attivalo e Detent cercherà subito il tuo manubrio.",
    },
    locationOff: {
      heading: "Posizione disattivata",
      message:
        "Questo telefono trova i dispositivi Bluetooth solo con la posizione attiva. Detent non legge mai dove sei.",
    },
    noBluetooth: {
      heading: "Bluetooth non disponibile",
      message:
        "Questo telefono non ha il Bluetooth Low Energy. Puoi inserire ogni serie a mano.",
    },
    unsupported: {
      heading: "Manubrio non supportato",
      message:
        "Detent non può leggerne peso e ripetizioni. Puoi inserire ogni serie a mano.",
    },
    unreachable: {
      heading: "Connessione non riuscita",
      message: "Attiva il manubrio, avvicinalo e riprova.",
    },
  },
});
