import { defineStrings } from "../defineStrings";

export const cues = defineStrings({
  en: {
    channel: "Rest timer",
    restOver: "Rest is over",
    nextSet: "{{exercise}}, set {{number}} of {{total}}: {{lift}}",
    exactAlarms: "Rest alerts on time",
    exactAlarmsHint:
      "Allow Detent under “Alarms & reminders”, or Android may deliver the alert late while your phone is locked.",
    spoken: {
      next: "Next: {{exercise}}, {{weight}}.",
      bodyweight: "bodyweight only",
      lb_one: "{{value}} pound",
      lb_other: "{{value}} pounds",
      kg_one: "{{value}} kilo",
      kg_other: "{{value}} kilos",
    },
  },
  fr: {
    channel: "Minuteur de repos",
    restOver: "Le repos est terminé",
    nextSet: "{{exercise}}, série {{number}} sur {{total}}\u00a0: {{lift}}",
    exactAlarms: "Alertes de repos à l’heure",
    exactAlarmsHint:
      "Autorisez Detent dans «\u00a0Alarmes et rappels\u00a0», sinon Android peut retarder l’alerte quand le téléphone est verrouillé.",
    spoken: {
      next: "À suivre : {{exercise}}, {{weight}}.",
      bodyweight: "au poids du corps",
      lb_one: "{{value}} livre",
      lb_other: "{{value}} livres",
      kg_one: "{{value}} kilo",
      kg_other: "{{value}} kilos",
    },
  },
  de: {
    channel: "Pausentimer",
    restOver: "Die Pause ist vorbei",
    nextSet: "{{exercise}}, Satz {{number}} von {{total}}: {{lift}}",
    exactAlarms: "Pünktliches Pausensignal",
    exactAlarmsHint:
      "Erlaube Detent unter „Wecker und Erinnerungen“, sonst kann Android das Signal bei gesperrtem Handy verzögern.",
    spoken: {
      next: "Als Nächstes: {{exercise}}, {{weight}}.",
      bodyweight: "ohne Gewicht",
      lb_one: "{{value}} Pfund",
      lb_other: "{{value}} Pfund",
      kg_one: "{{value}} Kilo",
      kg_other: "{{value}} Kilo",
    },
  },
  es: {
    channel: "Temporizador de descanso",
    restOver: "Se acabó el descanso",
    nextSet: "{{exercise}}, serie {{number}} de {{total}}: {{lift}}",
    exactAlarms: "Avisos de descanso puntuales",
    exactAlarmsHint:
      "Da permiso a Detent en «Alarmas y recordatorios»; si no, Android puede retrasar el aviso con el móvil bloqueado.",
    spoken: {
      next: "A continuación: {{exercise}}, {{weight}}.",
      bodyweight: "sin peso",
      lb_one: "{{value}} libra",
      lb_other: "{{value}} libras",
      kg_one: "{{value}} kilo",
      kg_other: "{{value}} kilos",
    },
  },
  it: {
    channel: "Timer di recupero",
    restOver: "Il recupero è finito",
    nextSet: "{{exercise}}, serie {{number}} di {{total}}: {{lift}}",
    exactAlarms: "Avvisi di recupero puntuali",
    exactAlarmsHint:
      "Autorizza Detent in «Sveglie e promemoria», altrimenti Android può ritardare l’avviso a telefono bloccato.",
    spoken: {
      next: "Prossimo esercizio: {{exercise}}, {{weight}}.",
      bodyweight: "a corpo libero",
      lb_one: "{{value}} libbra",
      lb_other: "{{value}} libbre",
      kg_one: "{{value}} chilo",
      kg_other: "{{value}} chili",
    },
  },
});
