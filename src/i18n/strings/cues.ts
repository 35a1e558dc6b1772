import { defineStrings } from "../defineStrings";

export const cues = defineStrings({
  en: {
    channel: "Rest timer",
    restOver: "Rest is over",
    nextSet: {
      warmup: "{{exercise}}, warm-up {{number}} of {{total}}: {{lift}}",
      working: "{{exercise}}, set {{number}} of {{total}}: {{lift}}",
      drop: "{{exercise}}, drop set {{number}} of {{total}}: {{lift}}",
    },
    exactAlarms: "Rest alerts on time",
    exactAlarmsHint:
      "Allow Detent under “Alarms & reminders”, or Android may deliver the alert late while your phone is locked.",
    spoken: {
      next: "Next: {{exercise}}.",
      bodyweight: "bodyweight only",
      added: "plus {{weight}}",
      assistance: "{{weight}} of assistance",
      seconds_one: "{{count}} second",
      seconds_other: "{{count}} seconds",
      lb_one: "{{value}} pound",
      lb_other: "{{value}} pounds",
      kg_one: "{{value}} kilo",
      kg_other: "{{value}} kilos",
    },
  },
  fr: {
    channel: "Minuteur de repos",
    restOver: "Le repos est terminé",
    nextSet: {
      warmup:
        "{{exercise}}, échauffement {{number}} sur {{total}}\u00a0: {{lift}}",
      working: "{{exercise}}, série {{number}} sur {{total}}\u00a0: {{lift}}",
      drop: "{{exercise}}, série dégressive {{number}} sur {{total}}\u00a0: {{lift}}",
    },
    exactAlarms: "Alertes de repos à l’heure",
    exactAlarmsHint:
      "Autorisez Detent dans «\u00a0Alarmes et rappels\u00a0», sinon Android peut retarder l’alerte quand le téléphone est verrouillé.",
    spoken: {
      next: "À suivre : {{exercise}}.",
      bodyweight: "au poids du corps",
      added: "avec {{weight}} de lest",
      assistance: "{{weight}} d’aide",
      seconds_one: "{{count}} seconde",
      seconds_other: "{{count}} secondes",
      lb_one: "{{value}} livre",
      lb_other: "{{value}} livres",
      kg_one: "{{value}} kilo",
      kg_other: "{{value}} kilos",
    },
  },
  de: {
    channel: "Pausentimer",
    restOver: "Die Pause ist vorbei",
    nextSet: {
      warmup: "{{exercise}}, Aufwärmsatz {{number}} von {{total}}: {{lift}}",
      working: "{{exercise}}, Satz {{number}} von {{total}}: {{lift}}",
      drop: "{{exercise}}, Dropsatz {{number}} von {{total}}: {{lift}}",
    },
    exactAlarms: "Pünktliches Pausensignal",
    exactAlarmsHint:
      "Erlaube Detent unter „Wecker und Erinnerungen“, sonst kann Android das Signal bei gesperrtem Handy verzögern.",
    spoken: {
      next: "Als Nächstes: {{exercise}}.",
      bodyweight: "ohne Gewicht",
      added: "plus {{weight}}",
      assistance: "{{weight}} Hilfe",
      seconds_one: "{{count}} Sekunde",
      seconds_other: "{{count}} Sekunden",
      lb_one: "{{value}} Pfund",
      lb_other: "{{value}} Pfund",
      kg_one: "{{value}} Kilo",
      kg_other: "{{value}} Kilo",
    },
  },
  es: {
    channel: "Temporizador de descanso",
    restOver: "Se acabó el descanso",
    nextSet: {
      warmup: "{{exercise}}, calentamiento {{number}} de {{total}}: {{lift}}",
      working: "{{exercise}}, serie {{number}} de {{total}}: {{lift}}",
      drop: "{{exercise}}, serie descendente {{number}} de {{total}}: {{lift}}",
    },
    exactAlarms: "Avisos de descanso puntuales",
    exactAlarmsHint:
      "Da permiso a Detent en «Alarmas y recordatorios»; si no, Android puede retrasar el aviso con el móvil bloqueado.",
    spoken: {
      next: "A continuación: {{exercise}}.",
      bodyweight: "sin peso",
      added: "con {{weight}} de lastre",
      assistance: "{{weight}} de ayuda",
      seconds_one: "{{count}} segundo",
      seconds_other: "{{count}} segundos",
      lb_one: "{{value}} libra",
      lb_other: "{{value}} libras",
      kg_one: "{{value}} kilo",
      kg_other: "{{value}} kilos",
    },
  },
  it: {
    channel: "Timer di recupero",
    restOver: "Il recupero è finito",
    nextSet: {
      warmup: "{{exercise}}, riscaldamento {{number}} di {{total}}: {{lift}}",
      working: "{{exercise}}, serie {{number}} di {{total}}: {{lift}}",
      drop: "{{exercise}}, serie a scalare {{number}} di {{total}}: {{lift}}",
    },
    exactAlarms: "Avvisi di recupero puntuali",
    exactAlarmsHint:
      "Autorizza Detent in «Sveglie e promemoria», altrimenti Android può ritardare l’avviso a telefono bloccato.",
    spoken: {
      next: "Prossimo esercizio: {{exercise}}.",
      bodyweight: "a corpo libero",
      added: "più {{weight}}",
      assistance: "{{weight}} di aiuto",
      seconds_one: "{{count}} secondo",
      seconds_other: "{{count}} secondi",
      lb_one: "{{value}} libbra",
      lb_other: "{{value}} libbre",
      kg_one: "{{value}} chilo",
      kg_other: "{{value}} chili",
    },
  },
});
