import { defineStrings } from "../defineStrings";

export const pairing = defineStrings({
  en: {
    title: "Device Pairing",
    status: {
      unpaired: "Not paired",
      disconnected: "Not connected",
      connecting: "Connecting…",
      connected: "Connected",
      reconnecting: "Offline",
    },
    manual: {
      heading: "Nothing to pair",
      message:
        "Your {{model}} has no sensor, so you enter weight and reps yourself. The {{connected}} fills them in as you lift.",
      switch: "I have a {{connected}}",
    },
    scanning: {
      heading: "Scanning…",
      message:
        "Lift your dumbbell to wake it, and keep it close to your phone.",
    },
    choose: {
      heading: "Choose your dumbbell",
      message: "Tap it to connect. The closest one has the strongest signal.",
    },
    noneFound: {
      heading: "No dumbbells found",
      message:
        "Check that yours is charged, awake and not connected to another phone.",
    },
    nearby: "Nearby",
    signal: {
      weak: "Weak signal",
      good: "Good signal",
      strong: "Strong signal",
    },
    scanAgain: "Scan again",
    ready: {
      heading: "Ready to lift",
      message: "Weight and reps now fill in by themselves during a workout.",
    },
    away: {
      heading: "Reconnecting…",
      message:
        "Lift your dumbbell to wake it. It connects by itself once it’s in range.",
    },
    onDial: "On the dial",
    lastSeen: "Last seen",
    battery: "Battery",
    percent: "{{value}}%",
    lowBattery: "Low battery. Charge it before your next workout.",
    forget: {
      action: "Forget this dumbbell",
      question: "Forget {{name}}?",
      message: "Your logged sets stay. You can pair it again at any time.",
      confirm: "Forget",
    },
  },
  fr: {
    title: "Jumelage",
    status: {
      unpaired: "Non jumelé",
      disconnected: "Non connecté",
      connecting: "Connexion…",
      connected: "Connecté",
      reconnecting: "Hors ligne",
    },
    manual: {
      heading: "Rien à jumeler",
      message:
        "Votre {{model}} n’a pas de capteur : vous saisissez le poids et les répétitions. Le {{connected}} les renseigne à votre place.",
      switch: "J’ai un {{connected}}",
    },
    scanning: {
      heading: "Recherche…",
      message:
        "Soulevez votre haltère pour l’activer et gardez-le près du téléphone.",
    },
    choose: {
      heading: "Choisissez votre haltère",
      message:
        "Touchez-le pour le connecter. Le plus proche a le meilleur signal.",
    },
    noneFound: {
      heading: "Aucun haltère trouvé",
      message:
        "Vérifiez que le vôtre est chargé, actif et non connecté à un autre téléphone.",
    },
    nearby: "À proximité",
    signal: {
      weak: "Signal faible",
      good: "Bon signal",
      strong: "Signal fort",
    },
    scanAgain: "Relancer la recherche",
    ready: {
      heading: "Tout est prêt",
      message:
        "Le poids et les répétitions sont désormais saisis automatiquement.",
    },
    away: {
      heading: "Reconnexion…",
      message:
        "Soulevez votre haltère pour l’activer. Il se connecte seul dès qu’il est à portée.",
    },
    onDial: "Sur la molette",
    lastSeen: "Dernier contact",
    battery: "Batterie",
    percent: "{{value}} %",
    lowBattery: "Batterie faible. Rechargez-la avant la prochaine séance.",
    forget: {
      action: "Oublier cet haltère",
      question: "Oublier {{name}} ?",
      message:
        "Vos séries sont conservées. Vous pourrez le jumeler de nouveau à tout moment.",
      confirm: "Oublier",
    },
  },
  de: {
    title: "Gerät koppeln",
    status: {
      unpaired: "Nicht gekoppelt",
      disconnected: "Nicht verbunden",
      connecting: "Wird verbunden…",
      connected: "Verbunden",
      reconnecting: "Getrennt",
    },
    manual: {
      heading: "Kein Koppeln nötig",
      message:
        "Deine {{model}} hat keinen Sensor, du trägst Gewicht und Wiederholungen selbst ein. Die {{connected}} erledigt das für dich.",
      switch: "Ich habe eine {{connected}}",
    },
    scanning: {
      heading: "Suche läuft…",
      message:
        "Heb deine Hantel an, um sie zu wecken, und halte sie nah ans Handy.",
    },
    choose: {
      heading: "Wähle deine Hantel",
      message:
        "Tippe sie zum Verbinden an. Je näher, desto stärker das Signal.",
    },
    noneFound: {
      heading: "Keine Hantel gefunden",
      message:
        "Prüfe, ob sie geladen, wach und mit keinem anderen Handy verbunden ist.",
    },
    nearby: "In der Nähe",
    signal: {
      weak: "Schwaches Signal",
      good: "Gutes Signal",
      strong: "Starkes Signal",
    },
    scanAgain: "Erneut suchen",
    ready: {
      heading: "Bereit fürs Training",
      message: "Gewicht und Wiederholungen werden jetzt automatisch erfasst.",
    },
    away: {
      heading: "Hantel wird gesucht…",
      message:
        "Heb sie an, um sie zu wecken. In Reichweite verbindet sie sich von selbst.",
    },
    onDial: "Eingestellt",
    lastSeen: "Zuletzt aktiv",
    battery: "Akku",
    percent: "{{value}} %",
    lowBattery: "Akku schwach. Lade ihn vor dem nächsten Training.",
    forget: {
      action: "Diese Hantel entfernen",
      question: "{{name}} entfernen?",
      message:
        "Deine Sätze bleiben erhalten. Du kannst die Hantel jederzeit wieder koppeln.",
      confirm: "Entfernen",
    },
  },
  es: {
    title: "Vincular dispositivo",
    status: {
      unpaired: "Sin vincular",
      disconnected: "Sin conexión",
      connecting: "Conectando…",
      connected: "Conectada",
      reconnecting: "Sin conexión",
    },
    manual: {
      heading: "Nada que vincular",
      message:
        "Tu {{model}} no tiene sensor, así que tú anotas el peso y las repeticiones. La {{connected}} lo hace por ti.",
      switch: "Tengo una {{connected}}",
    },
    scanning: {
      heading: "Buscando…",
      message:
        "Levanta la mancuerna para activarla y mantenla cerca del móvil.",
    },
    choose: {
      heading: "Elige tu mancuerna",
      message:
        "Tócala para conectarla. La más cercana tiene la señal más fuerte.",
    },
    noneFound: {
      heading: "No hay mancuernas cerca",
      message:
        "Comprueba que la tuya esté cargada, activa y sin conectar a otro móvil.",
    },
    nearby: "Cerca",
    signal: {
      weak: "Señal débil",
      good: "Buena señal",
      strong: "Señal fuerte",
    },
    scanAgain: "Buscar de nuevo",
    ready: {
      heading: "Todo listo",
      message: "El peso y las repeticiones se anotan solos mientras entrenas.",
    },
    away: {
      heading: "Reconectando…",
      message:
        "Levanta la mancuerna para activarla. Se conectará sola cuando esté cerca.",
    },
    onDial: "En el dial",
    lastSeen: "Última conexión",
    battery: "Batería",
    percent: "{{value}} %",
    lowBattery: "Batería baja. Cárgala antes de volver a entrenar.",
    forget: {
      action: "Olvidar esta mancuerna",
      question: "¿Olvidar {{name}}?",
      message:
        "Tus series se conservan. Puedes volver a vincularla cuando quieras.",
      confirm: "Olvidar",
    },
  },
  it: {
    title: "Abbina dispositivo",
    status: {
      unpaired: "Non abbinato",
      disconnected: "Non connesso",
      connecting: "Connessione…",
      connected: "Connesso",
      reconnecting: "Non in linea",
    },
    manual: {
      heading: "Niente da abbinare",
      message:
        "Il tuo {{model}} non ha un sensore, quindi inserisci tu peso e ripetizioni. Il {{connected}} lo fa al posto tuo.",
      switch: "Ho un {{connected}}",
    },
    scanning: {
      heading: "Ricerca in corso…",
      message:
        "Solleva il manubrio per attivarlo e tienilo vicino al telefono.",
    },
    choose: {
      heading: "Scegli il tuo manubrio",
      message:
        "Toccalo per connetterlo. Il più vicino ha il segnale più forte.",
    },
    noneFound: {
      heading: "Nessun manubrio trovato",
      message:
        "Controlla che il tuo sia carico, attivo e non connesso a un altro telefono.",
    },
    nearby: "Nelle vicinanze",
    signal: {
      weak: "Segnale debole",
      good: "Segnale buono",
      strong: "Segnale forte",
    },
    scanAgain: "Cerca di nuovo",
    ready: {
      heading: "Tutto pronto",
      message: "Peso e ripetizioni si compilano da soli durante l’allenamento.",
    },
    away: {
      heading: "Riconnessione…",
      message:
        "Solleva il manubrio per attivarlo. Si connette da solo appena è vicino.",
    },
    onDial: "Sulla ghiera",
    lastSeen: "Ultimo contatto",
    battery: "Batteria",
    percent: "{{value}}%",
    lowBattery: "Batteria scarica. Ricaricala prima del prossimo allenamento.",
    forget: {
      action: "Dissocia questo manubrio",
      question: "Dissociare {{name}}?",
      message: "Le tue serie restano. Puoi abbinarlo di nuovo quando vuoi.",
      confirm: "Dissocia",
    },
  },
});
