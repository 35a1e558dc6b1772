import { defineStrings } from "../defineStrings";

export const trainer = defineStrings({
  en: {
    setsAt: "{{sets}} at {{weight}}",
    setsUnloaded: "{{sets}} at bodyweight",
    advice: {
      first_time: "First time: a starting weight for your level",
      step_up: "{{last}} last time: one step up",
      hold: "{{last}} last time: stay until every set is on target",
      step_back: "Short of the target twice at {{weight}}: one step back",
      after_break: "{{weight}} before your break: ease back in lighter",
      reps_before_jump:
        "{{last}} last time: the next step is big, so more reps first",
      reps_at_top:
        "{{last}} last time: your dial is at its top, so reps do the work",
      new_rep_target: "{{last}} last time: fitted to {{reps}} per set",
      own_weight: "The weight that you set",
      planned: "As planned after your last workout",
      repeat: "As in the workout that you are repeating",
    },
    warmUp: {
      title: "Warm up · 3 min",
      upper: "Circle your arms and roll your shoulders.",
      lower: "March on the spot, swing each leg and circle your hips.",
      whole: "March on the spot, circle your arms and do a few slow squats.",
      lightSet: "Then 8 easy reps of the first exercise at {{weight}}.",
      emptyHanded: "Then 8 easy reps of the first exercise with empty hands.",
    },
  },
  fr: {
    setsAt: "{{sets}} à {{weight}}",
    setsUnloaded: "{{sets}} au poids du corps",
    advice: {
      first_time: "Première fois : une charge de départ à votre niveau",
      step_up: "{{last}} la dernière fois : un cran de plus",
      hold: "{{last}} la dernière fois : gardez la charge jusqu’à tout réussir",
      step_back: "Objectif manqué deux fois à {{weight}} : un cran de moins",
      after_break: "{{weight}} avant votre pause : reprenez plus léger",
      reps_before_jump:
        "{{last}} la dernière fois : le cran suivant est grand, d’abord plus de répétitions",
      reps_at_top:
        "{{last}} la dernière fois : molette au maximum, place aux répétitions",
      new_rep_target:
        "{{last}} la dernière fois : charge adaptée à {{reps}} par série",
      own_weight: "La charge que vous avez choisie",
      planned: "Comme prévu après votre dernière séance",
      repeat: "Comme dans la séance que vous refaites",
    },
    warmUp: {
      title: "Échauffement · 3 min",
      upper: "Faites des cercles de bras et roulez les épaules.",
      lower:
        "Marchez sur place, balancez chaque jambe et faites des cercles de hanches.",
      whole:
        "Marchez sur place, faites des cercles de bras et quelques squats lents.",
      lightSet: "Puis 8 répétitions faciles du premier exercice à {{weight}}.",
      emptyHanded: "Puis 8 répétitions faciles du premier exercice, à vide.",
    },
  },
  de: {
    setsAt: "{{sets}} mit {{weight}}",
    setsUnloaded: "{{sets}} mit Körpergewicht",
    advice: {
      first_time: "Erstes Mal: ein Startgewicht für dein Niveau",
      step_up: "Zuletzt {{last}}: eine Stufe höher",
      hold: "Zuletzt {{last}}: bleib dabei, bis jeder Satz sitzt",
      step_back: "Ziel mit {{weight}} zweimal verfehlt: eine Stufe zurück",
      after_break: "{{weight}} vor deiner Pause: steig leichter wieder ein",
      reps_before_jump:
        "Zuletzt {{last}}: Die nächste Stufe ist groß, also erst mehr Wiederholungen",
      reps_at_top:
        "Zuletzt {{last}}: Das Rad ist am Anschlag, jetzt zählen Wiederholungen",
      new_rep_target: "Zuletzt {{last}}: angepasst an {{reps}} pro Satz",
      own_weight: "Dein festgelegtes Gewicht",
      planned: "Wie nach deinem letzten Training geplant",
      repeat: "Wie im Training, das du wiederholst",
    },
    warmUp: {
      title: "Aufwärmen · 3 Min.",
      upper: "Kreise Arme und Schultern.",
      lower:
        "Marschiere auf der Stelle, schwing die Beine und kreise die Hüfte.",
      whole:
        "Marschiere auf der Stelle, kreise die Arme und mach ein paar langsame Kniebeugen.",
      lightSet:
        "Dann 8 lockere Wiederholungen der ersten Übung mit {{weight}}.",
      emptyHanded:
        "Dann 8 lockere Wiederholungen der ersten Übung ohne Hanteln.",
    },
  },
  es: {
    setsAt: "{{sets}} con {{weight}}",
    setsUnloaded: "{{sets}} con peso corporal",
    advice: {
      first_time: "Primera vez: un peso inicial para tu nivel",
      step_up: "{{last}} la última vez: un paso más",
      hold: "{{last}} la última vez: mantén hasta completar cada serie",
      step_back: "Dos veces sin llegar con {{weight}}: un paso menos",
      after_break: "{{weight}} antes de tu pausa: vuelve con menos peso",
      reps_before_jump:
        "{{last}} la última vez: el siguiente paso es grande, antes más repeticiones",
      reps_at_top:
        "{{last}} la última vez: el dial está al máximo, mandan las repeticiones",
      new_rep_target: "{{last}} la última vez: ajustado a {{reps}} por serie",
      own_weight: "El peso que fijaste",
      planned: "Según lo planeado tras tu último entrenamiento",
      repeat: "Como en el entrenamiento que repites",
    },
    warmUp: {
      title: "Calentamiento · 3 min",
      upper: "Haz círculos con los brazos y los hombros.",
      lower: "Marcha en el sitio, balancea cada pierna y gira la cadera.",
      whole:
        "Marcha en el sitio, gira los brazos y haz unas sentadillas lentas.",
      lightSet:
        "Luego, 8 repeticiones suaves del primer ejercicio con {{weight}}.",
      emptyHanded:
        "Luego, 8 repeticiones suaves del primer ejercicio sin peso.",
    },
  },
  it: {
    setsAt: "{{sets}} con {{weight}}",
    setsUnloaded: "{{sets}} a corpo libero",
    advice: {
      first_time: "Prima volta: un peso iniziale per il tuo livello",
      step_up: "{{last}} l’ultima volta: uno scatto in più",
      hold: "{{last}} l’ultima volta: resta qui finché non chiudi ogni serie",
      step_back:
        "Obiettivo mancato due volte con {{weight}}: uno scatto in meno",
      after_break: "{{weight}} prima della pausa: riparti più leggero",
      reps_before_jump:
        "{{last}} l’ultima volta: il prossimo scatto è grande, prima più ripetizioni",
      reps_at_top:
        "{{last}} l’ultima volta: la ghiera è al massimo, contano le ripetizioni",
      new_rep_target: "{{last}} l’ultima volta: adattato a {{reps}} per serie",
      own_weight: "Il peso che hai impostato",
      planned: "Come previsto dopo l’ultimo allenamento",
      repeat: "Come nell’allenamento che stai ripetendo",
    },
    warmUp: {
      title: "Riscaldamento · 3 min",
      upper: "Fai circonduzioni di braccia e spalle.",
      lower: "Marcia sul posto, slancia le gambe e ruota il bacino.",
      whole: "Marcia sul posto, ruota le braccia e fai qualche squat lento.",
      lightSet: "Poi 8 ripetizioni facili del primo esercizio con {{weight}}.",
      emptyHanded: "Poi 8 ripetizioni facili del primo esercizio a mani vuote.",
    },
  },
});
