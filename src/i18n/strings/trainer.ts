import { defineStrings } from "../defineStrings";

export const trainer = defineStrings({
  en: {
    setsAt: "{{sets}} at {{weight}}",
    setsUnloaded: "{{sets}} at bodyweight",
    advice: {
      first_time: "First time: a starting weight for your level",
      heavy_start:
        "First time: your lightest step is heavy here, so fewer reps",
      step_up: "{{last}} last time: one step up",
      big_step_up: "{{last}} last time: one big step up, so fewer reps",
      hold: "{{last}} last time: stay until every set is on target",
      closing_in: "{{last}} last time: you are closing in, so stay",
      build_up: "{{last}} last time: stay, and work up to {{reps}} reps",
      step_back:
        "Short of the target twice at {{weight}}: go lighter and rebuild",
      too_heavy: "{{last}} last time: too heavy for now, so go lighter",
      after_break: "{{last}} before a long gap: ease back in",
      reps_before_jump:
        "{{last}} last time: the next step is big, so more reps first",
      reps_before_retry:
        "{{last}} last time: more reps before you retry the next step",
      reps_at_top:
        "{{last}} last time: your dial is at its top, so reps do the work",
      new_rep_target: "{{last}} last time: a weight to suit today’s reps",
      nearest_step: "{{last}} last time: matched to the steps on your dial",
      own_weight: "The weight that you set",
      nearest_to_own: "The nearest step to the weight that you chose",
      planned: "The weight that you planned",
      repeat: "As in the workout that you are repeating",
    },
    warmUp: {
      title: "Warm up · 3 min",
      upper: "Circle your arms and roll your shoulders.",
      lower: "March in place, swing each leg and circle your hips.",
      whole: "March in place, circle your arms and do a few slow squats.",
      lightSet: "Then 8 easy reps of the first exercise at {{weight}}.",
      emptyHanded: "Then 8 easy reps of the first exercise with empty hands.",
    },
  },
  fr: {
    setsAt: "{{sets}} à {{weight}}",
    setsUnloaded: "{{sets}} au poids du corps",
    advice: {
      first_time: "Première fois : une charge de départ à votre niveau",
      heavy_start:
        "Première fois : votre premier cran est lourd ici, donc moins de répétitions",
      step_up: "{{last}} la dernière fois : un cran de plus",
      big_step_up:
        "{{last}} la dernière fois : un grand cran de plus, donc moins de répétitions",
      hold: "{{last}} la dernière fois : gardez la charge jusqu’à tout réussir",
      closing_in:
        "{{last}} la dernière fois : vous approchez du but, gardez la charge",
      build_up:
        "{{last}} la dernière fois : même charge, pour arriver à {{reps}} répétitions",
      step_back:
        "Objectif manqué deux fois à {{weight}} : allégez pour mieux repartir",
      too_heavy:
        "{{last}} la dernière fois : trop lourd pour l’instant, allégez",
      after_break: "{{last}} avant une longue pause : reprenez en douceur",
      reps_before_jump:
        "{{last}} la dernière fois : le cran suivant est grand, d’abord plus de répétitions",
      reps_before_retry:
        "{{last}} la dernière fois : plus de répétitions avant de retenter le cran suivant",
      reps_at_top:
        "{{last}} la dernière fois : molette au maximum, place aux répétitions",
      new_rep_target:
        "{{last}} la dernière fois : une charge adaptée aux répétitions du jour",
      nearest_step:
        "{{last}} la dernière fois : adapté aux crans de votre molette",
      own_weight: "La charge que vous avez choisie",
      nearest_to_own: "Le cran le plus proche de la charge choisie",
      planned: "La charge que vous avez prévue",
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
      heavy_start:
        "Erstes Mal: Deine leichteste Stufe ist hier schwer, also weniger Wiederholungen",
      step_up: "Zuletzt {{last}}: eine Stufe höher",
      big_step_up:
        "Zuletzt {{last}}: eine große Stufe höher, dafür weniger Wiederholungen",
      hold: "Zuletzt {{last}}: bleib dabei, bis jeder Satz sitzt",
      closing_in: "Zuletzt {{last}}: Du kommst näher, bleib dabei",
      build_up:
        "Zuletzt {{last}}: bleib dabei und steigere auf {{reps}} Wiederholungen",
      step_back: "Ziel mit {{weight}} zweimal verfehlt: leichter neu aufbauen",
      too_heavy: "Zuletzt {{last}}: noch zu schwer, also leichter",
      after_break: "{{last}} vor einer langen Pause: steig locker wieder ein",
      reps_before_jump:
        "Zuletzt {{last}}: Die nächste Stufe ist groß, also erst mehr Wiederholungen",
      reps_before_retry:
        "Zuletzt {{last}}: erst mehr Wiederholungen, dann wieder die nächste Stufe",
      reps_at_top:
        "Zuletzt {{last}}: Das Rad ist am Anschlag, jetzt zählen Wiederholungen",
      new_rep_target:
        "Zuletzt {{last}}: ein Gewicht für die heutigen Wiederholungen",
      nearest_step: "Zuletzt {{last}}: an die Stufen deines Rads angepasst",
      own_weight: "Dein festgelegtes Gewicht",
      nearest_to_own:
        "Die Stufe, die deinem gewählten Gewicht am nächsten liegt",
      planned: "Dein geplantes Gewicht",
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
      heavy_start:
        "Primera vez: tu peso mínimo es alto aquí, así que menos repeticiones",
      step_up: "{{last}} la última vez: un paso más",
      big_step_up:
        "{{last}} la última vez: un paso grande, con menos repeticiones",
      hold: "{{last}} la última vez: mantén hasta completar cada serie",
      closing_in: "{{last}} la última vez: te estás acercando, mantén el peso",
      build_up:
        "{{last}} la última vez: mantén y ve subiendo a {{reps}} repeticiones",
      step_back:
        "Dos veces sin llegar con {{weight}}: baja para volver a subir",
      too_heavy: "{{last}} la última vez: aún es demasiado, baja el peso",
      after_break: "{{last}} antes de una pausa larga: vuelve con calma",
      reps_before_jump:
        "{{last}} la última vez: el siguiente paso es grande, antes más repeticiones",
      reps_before_retry:
        "{{last}} la última vez: más repeticiones antes de reintentar el siguiente paso",
      reps_at_top:
        "{{last}} la última vez: el dial está al máximo, mandan las repeticiones",
      new_rep_target:
        "{{last}} la última vez: un peso acorde a las repeticiones de hoy",
      nearest_step: "{{last}} la última vez: ajustado a los pasos de tu dial",
      own_weight: "El peso que fijaste",
      nearest_to_own: "El paso más cercano al peso que elegiste",
      planned: "El peso que planeaste",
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
      heavy_start:
        "Prima volta: il tuo peso minimo qui è alto, quindi meno ripetizioni",
      step_up: "{{last}} l’ultima volta: uno scatto in più",
      big_step_up:
        "{{last}} l’ultima volta: un grande scatto in più, quindi meno ripetizioni",
      hold: "{{last}} l’ultima volta: resta qui finché non chiudi ogni serie",
      closing_in: "{{last}} l’ultima volta: ti stai avvicinando, resta qui",
      build_up:
        "{{last}} l’ultima volta: resta qui e sali fino a {{reps}} ripetizioni",
      step_back:
        "Obiettivo mancato due volte con {{weight}}: scendi per poi risalire",
      too_heavy: "{{last}} l’ultima volta: per ora è troppo, scendi di peso",
      after_break: "{{last}} prima di una lunga pausa: riparti con calma",
      reps_before_jump:
        "{{last}} l’ultima volta: il prossimo scatto è grande, prima più ripetizioni",
      reps_before_retry:
        "{{last}} l’ultima volta: più ripetizioni prima di ritentare il prossimo scatto",
      reps_at_top:
        "{{last}} l’ultima volta: la ghiera è al massimo, contano le ripetizioni",
      new_rep_target:
        "{{last}} l’ultima volta: un peso adatto alle ripetizioni di oggi",
      nearest_step:
        "{{last}} l’ultima volta: adattato agli scatti della tua ghiera",
      own_weight: "Il peso che hai impostato",
      nearest_to_own: "Lo scatto più vicino al peso che hai scelto",
      planned: "Il peso che hai pianificato",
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
