import { defineStrings } from "../defineStrings";

/** A title stands alone on one line in the Player. */
export const cautions = defineStrings({
  en: {
    overhead: {
      title: "Overhead: check the plates are locked",
      message:
        "Plates can come loose. Before each set, check the dial and the plates close to the floor, and keep the weight clear of your face.",
    },
    fastLift: {
      title: "Fast lift: check the plates are locked",
      message:
        "A jolt can shake the plates loose. Keep people and pets well away, and never drop the dumbbell.",
    },
    plateGrip: {
      title: "Keep your hands off the dials",
      message:
        "Pressing on the plates or turning a dial can release them. Check that they are locked, and hold the handle where you can.",
    },
    plateContact: {
      title: "Don’t knock the dumbbells together",
      message:
        "Pressure can unlock or damage the plates. Leave a small gap between adjustable dumbbells.",
    },
    bodySupport: {
      title: "Never lean on the dumbbell",
      message:
        "An adjustable dumbbell can roll or break under your body weight. Support yourself with your hands on the floor.",
    },
  },
  fr: {
    overhead: {
      title: "Charge en l’air\u00a0: vérifiez le verrouillage",
      message:
        "Les disques d’un haltère réglable peuvent se détacher. Avant chaque série, vérifiez la molette et les disques près du sol, et gardez la charge loin du visage.",
    },
    fastLift: {
      title: "Geste rapide\u00a0: vérifiez le verrouillage",
      message:
        "Une secousse peut libérer les disques. Éloignez personnes et animaux, et ne laissez jamais tomber l’haltère.",
    },
    plateGrip: {
      title: "Ne touchez pas aux molettes",
      message:
        "Appuyer sur les disques ou tourner une molette peut les libérer. Vérifiez le verrouillage et tenez la poignée quand c’est possible.",
    },
    plateContact: {
      title: "N’entrechoquez pas les haltères",
      message:
        "La pression peut déverrouiller ou abîmer les disques. Laissez un petit espace entre des haltères réglables.",
    },
    bodySupport: {
      title: "Ne vous appuyez pas sur l’haltère",
      message:
        "Un haltère réglable peut rouler ou casser sous votre poids. Prenez appui avec les mains au sol.",
    },
  },
  de: {
    overhead: {
      title: "Über Kopf: Verriegelung prüfen",
      message:
        "Scheiben verstellbarer Hanteln können sich lösen. Prüf Rad und Scheiben vor jedem Satz nah am Boden und halte das Gewicht vom Gesicht fern.",
    },
    fastLift: {
      title: "Mit Schwung: Verriegelung prüfen",
      message:
        "Ein Ruck kann die Scheiben lösen. Halte Menschen und Tiere auf Abstand und lass die Hantel nie fallen.",
    },
    plateGrip: {
      title: "Nicht ans Rad der Hantel fassen",
      message:
        "Druck auf die Scheiben oder ein verdrehtes Rad kann sie lösen. Prüf die Verriegelung und halte möglichst den Griff.",
    },
    plateContact: {
      title: "Hanteln nicht aneinanderstoßen",
      message:
        "Druck kann die Scheiben entriegeln oder beschädigen. Lass zwischen verstellbaren Hanteln einen kleinen Abstand.",
    },
    bodySupport: {
      title: "Nie auf die Hantel stützen",
      message:
        "Eine verstellbare Hantel kann unter deinem Gewicht wegrollen oder brechen. Stütz dich mit den Händen am Boden ab.",
    },
  },
  es: {
    overhead: {
      title: "Peso en alto: comprueba el bloqueo",
      message:
        "Los discos de una mancuerna ajustable pueden soltarse. Antes de cada serie, revisa el dial y los discos cerca del suelo, y mantén el peso lejos de la cara.",
    },
    fastLift: {
      title: "Gesto rápido: comprueba el bloqueo",
      message:
        "Una sacudida puede soltar los discos. Mantén lejos a personas y mascotas, y nunca dejes caer la mancuerna.",
    },
    plateGrip: {
      title: "No pongas las manos en los diales",
      message:
        "Presionar los discos o girar un dial puede soltarlos. Comprueba el bloqueo y sujeta el mango siempre que puedas.",
    },
    plateContact: {
      title: "No choques las mancuernas",
      message:
        "La presión puede desbloquear o dañar los discos. Deja un pequeño hueco entre las mancuernas ajustables.",
    },
    bodySupport: {
      title: "No te apoyes en la mancuerna",
      message:
        "Una mancuerna ajustable puede rodar o romperse bajo tu peso. Apóyate con las manos en el suelo.",
    },
  },
  it: {
    overhead: {
      title: "Peso in alto: controlla il blocco",
      message:
        "I dischi di un manubrio regolabile possono staccarsi. Prima di ogni serie controlla ghiera e dischi vicino a terra, e tieni il peso lontano dal viso.",
    },
    fastLift: {
      title: "Gesto rapido: controlla il blocco",
      message:
        "Uno strattone può sganciare i dischi. Tieni lontani persone e animali, e non lasciar mai cadere il manubrio.",
    },
    plateGrip: {
      title: "Non mettere le mani sulle ghiere",
      message:
        "Premere sui dischi o girare una ghiera può sganciarli. Controlla il blocco e, quando puoi, tieni l’impugnatura.",
    },
    plateContact: {
      title: "Non far urtare i manubri",
      message:
        "La pressione può sbloccare o danneggiare i dischi. Lascia un piccolo spazio tra i manubri regolabili.",
    },
    bodySupport: {
      title: "Non appoggiarti mai al manubrio",
      message:
        "Un manubrio regolabile può rotolare o rompersi sotto il tuo peso. Sostieniti con le mani a terra.",
    },
  },
});
