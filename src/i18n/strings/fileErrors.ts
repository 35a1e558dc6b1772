import { defineStrings } from "../defineStrings";

export const fileErrors = defineStrings({
  en: {
    tooLarge:
      "This file is larger than {{limitMb}} MB, the most that Detent reads.",
    historyFull:
      "This file would take your journal past {{maxSetCount, number}} sets or {{limitMb}} MB, too much to back up. Remove its oldest rows or longest notes and try again.",
    emptyFile: "This file is empty. Export it again.",
    unreadableFile:
      "This file couldn’t be opened. If it is in a cloud drive, download it first.",
    notUtf8:
      "This file isn’t text in the UTF-8 encoding. Choose the original file, or save it as UTF-8 (in a spreadsheet, “CSV UTF-8”).",
    foreignFile:
      "This doesn’t look like an export from Strong, Hevy, FitNotes, Fitbod or Detent. A spreadsheet needs the columns Date, Exercise, Sets, Reps and Weight, saved as CSV.",
    backupNotCsv:
      "This is a Detent backup. Open it with “Restore a backup” in Settings.",
    noSets: "This file holds no sets: none of its rows has any reps.",
    unitNeeded:
      "This file doesn’t say whether its weights are in kg or lb. Choose the unit that you used in the other app.",
    missingColumn:
      "This file has no column for $t(column.{{column}}). Export it again, and keep every column.",
    column: {
      date: "the date",
      exercise: "the exercise",
      weight: "the weight",
      reps: "the reps",
    },
    repeatedColumn: "Two columns are named “{{value}}”. Remove or rename one.",
    brokenQuotes:
      "Row {{row}} has a quotation mark that isn’t closed properly. Correct it, or export the file again.",
    surplusCells:
      "Row {{row}} has more cells than the header. Put any name or number that holds a separator in quotation marks.",
    unnamedSet: "Row {{row}} has reps but no exercise. Fill in its name.",
    badDate:
      "Row {{row}}: “{{value}}” isn’t a date. Write it like 2024-01-31 18:05.",
    ambiguousDate:
      "Row {{row}}: the file doesn’t show whether the day or the month comes first in dates like “{{value}}”. Choose the original export, or write dates like 2024-01-31.",
    badWeight:
      "Row {{row}}: “{{value}}” isn’t a weight. Write a number like 22.5, or leave it empty for bodyweight.",
    ambiguousWeight:
      "Row {{row}}: the mark in the weight “{{value}}” could stand for decimals or thousands. Write it with at most two decimals and no thousands separator.",
    badReps:
      "Row {{row}}: “{{value}}” isn’t a number of reps. Write a whole number, in digits alone.",
    rowTooLong:
      "Row {{row}} is longer than a million characters. Shorten or remove it.",
    mixedTrackers:
      "Another app’s export starts at row {{row}}. Import the two files one after the other.",
    badSetCount:
      "Row {{row}}: “{{value}}” isn’t a number of sets. Write a whole number up to 100.",
    ambiguousSetCount:
      "Row {{row}}: “{{value}}” could be the set’s number or how many sets you did. If each row is one set, name that column “Set”.",
    badUnit: "Row {{row}}: “{{value}}” isn’t a weight unit. Write kg or lb.",
    notBackup:
      "This file isn’t a Detent backup. A backup’s name starts with “detent-backup”. For a CSV file, use “Import workouts” in Settings.",
    newerBackup:
      "This backup is from a newer version of Detent. Update the app, then try again.",
    unreadableBackup:
      "This backup was cut short or edited, and is no longer valid JSON. Choose another copy.",
    corruptZip:
      "This backup was damaged after it was made: its checksum doesn’t match. Choose another copy.",
    damagedBackup:
      "This backup has a missing or impossible value ({{location}}). Choose another copy.",
    tooMuchData:
      "Your data is too large for a backup that Detent could restore. Export a CSV to keep your sets, then undo an import or delete old workouts.",
    damagedData:
      "Your data has an impossible value ({{location}}), so Detent couldn’t restore its backup. Export a CSV to keep your sets.",
    workoutRunning:
      "A workout is in progress. Save or discard it before you restore a backup.",
  },
  fr: {
    tooLarge:
      "Ce fichier dépasse {{limitMb}} Mo, la taille maximale que Detent peut lire.",
    historyFull:
      "Avec ce fichier, le journal dépasserait {{maxSetCount, number}} séries ou {{limitMb}} Mo, trop pour une sauvegarde. Supprimez ses lignes les plus anciennes ou ses notes les plus longues et réessayez.",
    emptyFile: "Ce fichier est vide. Exportez-le à nouveau.",
    unreadableFile:
      "Impossible d’ouvrir ce fichier. S’il est dans le cloud, téléchargez-le d’abord.",
    notUtf8:
      "Ce fichier n’est pas un texte encodé en UTF-8. Choisissez le fichier d’origine ou enregistrez-le en UTF-8 (dans un tableur, « CSV UTF-8 »).",
    foreignFile:
      "Ce fichier ne semble pas venir de Strong, Hevy, FitNotes, Fitbod ou Detent. Un tableur doit avoir les colonnes Date, Exercice, Séries, Répétitions et Poids, et être enregistré en CSV.",
    backupNotCsv:
      "Ce fichier est une sauvegarde Detent. Ouvrez-le avec « Restaurer une sauvegarde » dans les réglages.",
    noSets:
      "Ce fichier ne contient aucune série : aucune ligne n’a de répétitions.",
    unitNeeded:
      "Ce fichier n’indique pas si ses poids sont en kg ou en lb. Choisissez l’unité que vous utilisiez dans l’autre app.",
    missingColumn:
      "Ce fichier n’a pas de colonne pour $t(column.{{column}}). Exportez-le à nouveau en gardant toutes les colonnes.",
    column: {
      date: "la date",
      exercise: "l’exercice",
      weight: "le poids",
      reps: "les répétitions",
    },
    repeatedColumn:
      "Deux colonnes s’appellent « {{value}} ». Supprimez-en une ou renommez-la.",
    brokenQuotes:
      "La ligne {{row}} contient un guillemet mal refermé. Corrigez-le ou exportez à nouveau le fichier.",
    surplusCells:
      "La ligne {{row}} a plus de cellules que l’en-tête. Mettez entre guillemets tout nom ou nombre contenant un séparateur.",
    unnamedSet:
      "La ligne {{row}} a des répétitions mais pas d’exercice. Ajoutez son nom.",
    badDate:
      "Ligne {{row}} : « {{value}} » n’est pas une date. Écrivez-la sous la forme 2024-01-31 18:05.",
    ambiguousDate:
      "Ligne {{row}} : le fichier ne permet pas de savoir si le jour ou le mois vient en premier dans « {{value}} ». Choisissez l’export d’origine ou écrivez les dates sous la forme 2024-01-31.",
    badWeight:
      "Ligne {{row}} : « {{value}} » n’est pas un poids. Écrivez un nombre comme 22.5, ou laissez vide pour le poids du corps.",
    ambiguousWeight:
      "Ligne {{row}} : dans le poids « {{value}} », le séparateur peut marquer les décimales ou les milliers. Écrivez-le avec deux décimales au plus, sans séparateur de milliers.",
    badReps:
      "Ligne {{row}} : « {{value}} » n’est pas un nombre de répétitions. Écrivez un nombre entier, en chiffres uniquement.",
    rowTooLong:
      "La ligne {{row}} dépasse un million de caractères. Raccourcissez-la ou supprimez-la.",
    mixedTrackers:
      "L’export d’une autre app commence à la ligne {{row}}. Importez les deux fichiers l’un après l’autre.",
    badSetCount:
      "Ligne {{row}} : « {{value}} » n’est pas un nombre de séries. Écrivez un nombre entier jusqu’à 100.",
    ambiguousSetCount:
      "Ligne {{row}} : « {{value}} » peut être le numéro de la série ou le nombre de séries. Si chaque ligne est une série, nommez cette colonne « Série ».",
    badUnit:
      "Ligne {{row}} : « {{value}} » n’est pas une unité de poids. Écrivez kg ou lb.",
    notBackup:
      "Ce fichier n’est pas une sauvegarde Detent, dont le nom commence par « detent-backup ». Pour un fichier CSV, utilisez « Importer des séances » dans les réglages.",
    newerBackup:
      "Cette sauvegarde provient d’une version plus récente de Detent. Mettez l’app à jour, puis réessayez.",
    unreadableBackup:
      "Cette sauvegarde a été tronquée ou modifiée et n’est plus un JSON valide. Choisissez une autre copie.",
    corruptZip:
      "Cette sauvegarde a été endommagée après sa création : sa somme de contrôle ne correspond pas. Choisissez une autre copie.",
    damagedBackup:
      "Cette sauvegarde contient une valeur manquante ou impossible ({{location}}). Choisissez une autre copie.",
    tooMuchData:
      "Vos données sont trop volumineuses pour une sauvegarde que Detent puisse restaurer. Exportez un CSV pour conserver vos séries, puis annulez un import ou supprimez d’anciennes séances.",
    damagedData:
      "Vos données contiennent une valeur impossible ({{location}}), et Detent ne pourrait pas restaurer leur sauvegarde. Exportez un CSV pour conserver vos séries.",
    workoutRunning:
      "Une séance est en cours. Enregistrez-la ou abandonnez-la avant de restaurer une sauvegarde.",
  },
  de: {
    tooLarge:
      "Diese Datei ist größer als {{limitMb}} MB. Mehr kann Detent nicht lesen.",
    historyFull:
      "Mit dieser Datei hättest du mehr als {{maxSetCount, number}} Sätze oder {{limitMb}} MB, zu viel für ein Backup. Entferne die ältesten Zeilen oder die längsten Notizen und versuche es noch einmal.",
    emptyFile: "Diese Datei ist leer. Exportiere sie noch einmal.",
    unreadableFile:
      "Diese Datei ließ sich nicht öffnen. Liegt sie in einer Cloud, lade sie zuerst herunter.",
    notUtf8:
      "Diese Datei ist kein Text in der Kodierung UTF-8. Wähle die Originaldatei oder speichere sie als UTF-8 (im Tabellenprogramm „CSV UTF-8“).",
    foreignFile:
      "Das sieht nicht nach einem Export aus Strong, Hevy, FitNotes, Fitbod oder Detent aus. Eine Tabelle braucht die Spalten Datum, Übung, Sätze, Wiederholungen und Gewicht, gespeichert als CSV.",
    backupNotCsv:
      "Das ist ein Detent-Backup. Öffne es in den Einstellungen mit „Backup wiederherstellen“.",
    noSets:
      "Diese Datei enthält keine Sätze: In keiner Zeile stehen Wiederholungen.",
    unitNeeded:
      "In dieser Datei steht nicht, ob die Gewichte in kg oder lb sind. Wähle die Einheit, die du in der anderen App benutzt hast.",
    missingColumn:
      "In dieser Datei fehlt die Spalte für $t(column.{{column}}). Exportiere sie noch einmal mit allen Spalten.",
    column: {
      date: "das Datum",
      exercise: "die Übung",
      weight: "das Gewicht",
      reps: "die Wiederholungen",
    },
    repeatedColumn:
      "Zwei Spalten heißen „{{value}}“. Entferne eine oder benenne sie um.",
    brokenQuotes:
      "In Zeile {{row}} ist ein Anführungszeichen nicht richtig geschlossen. Korrigiere es oder exportiere die Datei noch einmal.",
    surplusCells:
      "Zeile {{row}} hat mehr Zellen als die Kopfzeile. Setze Namen oder Zahlen mit einem Trennzeichen in Anführungszeichen.",
    unnamedSet:
      "Zeile {{row}} hat Wiederholungen, aber keine Übung. Trage den Namen ein.",
    badDate:
      "Zeile {{row}}: „{{value}}“ ist kein Datum. Schreibe es wie 2024-01-31 18:05.",
    ambiguousDate:
      "Zeile {{row}}: Die Datei zeigt nicht, ob in „{{value}}“ der Tag oder der Monat vorn steht. Wähle den Originalexport oder schreibe das Datum wie 2024-01-31.",
    badWeight:
      "Zeile {{row}}: „{{value}}“ ist kein Gewicht. Schreibe eine Zahl wie 22.5 oder lass die Zelle für Körpergewicht leer.",
    ambiguousWeight:
      "Zeile {{row}}: Im Gewicht „{{value}}“ kann das Zeichen Dezimalstellen oder Tausender trennen. Schreibe es mit höchstens zwei Dezimalstellen und ohne Tausenderzeichen.",
    badReps:
      "Zeile {{row}}: „{{value}}“ ist keine Anzahl von Wiederholungen. Schreibe eine ganze Zahl, nur mit Ziffern.",
    rowTooLong:
      "Zeile {{row}} ist länger als eine Million Zeichen. Kürze oder entferne sie.",
    mixedTrackers:
      "In Zeile {{row}} beginnt der Export einer anderen App. Importiere die beiden Dateien nacheinander.",
    badSetCount:
      "Zeile {{row}}: „{{value}}“ ist keine Anzahl von Sätzen. Schreibe eine ganze Zahl bis 100.",
    ambiguousSetCount:
      "Zeile {{row}}: „{{value}}“ kann die Nummer des Satzes oder die Anzahl der Sätze sein. Ist jede Zeile ein Satz, nenne die Spalte „Satz“.",
    badUnit:
      "Zeile {{row}}: „{{value}}“ ist keine Gewichtseinheit. Schreibe kg oder lb.",
    notBackup:
      "Diese Datei ist kein Detent-Backup. Dessen Name beginnt mit „detent-backup“. Nutze für eine CSV-Datei „Trainings importieren“ in den Einstellungen.",
    newerBackup:
      "Dieses Backup stammt aus einer neueren Version von Detent. Aktualisiere die App und versuche es erneut.",
    unreadableBackup:
      "Dieses Backup wurde abgeschnitten oder bearbeitet und ist kein gültiges JSON mehr. Wähle eine andere Kopie.",
    corruptZip:
      "Diese Datei wurde nachträglich beschädigt: Ihre Prüfsumme stimmt nicht. Wähle eine andere Kopie.",
    damagedBackup:
      "Ein Wert in diesem Backup fehlt oder ist ungültig ({{location}}). Wähle eine andere Kopie.",
    tooMuchData:
      "Deine Daten sind zu groß für ein Backup, das Detent wiederherstellen könnte. Sichere deine Sätze als CSV und mache dann einen Import rückgängig oder lösche alte Trainings.",
    damagedData:
      "Deine Daten enthalten einen unmöglichen Wert ({{location}}), daher könnte Detent ihr Backup nicht wiederherstellen. Sichere deine Sätze als CSV.",
    workoutRunning:
      "Ein Training läuft gerade. Speichere oder verwirf es, bevor du ein Backup wiederherstellst.",
  },
  es: {
    tooLarge:
      "Este archivo supera los {{limitMb}} MB, el máximo que lee Detent.",
    historyFull:
      "Con este archivo tendrías más de {{maxSetCount, number}} series o {{limitMb}} MB, demasiado para una copia de seguridad. Quita sus filas más antiguas o sus notas más largas y vuelve a intentarlo.",
    emptyFile: "Este archivo está vacío. Vuelve a exportarlo.",
    unreadableFile:
      "No se pudo abrir este archivo. Si está en la nube, descárgalo primero.",
    notUtf8:
      "Este archivo no es texto con codificación UTF-8. Elige el archivo original o guárdalo como UTF-8 (en una hoja de cálculo, «CSV UTF-8»).",
    foreignFile:
      "Este archivo no parece venir de Strong, Hevy, FitNotes, Fitbod o Detent. Una hoja de cálculo necesita las columnas Fecha, Ejercicio, Series, Repeticiones y Peso, y guardarse como CSV.",
    backupNotCsv:
      "Es una copia de seguridad de Detent. Ábrela con «Restaurar una copia» en Ajustes.",
    noSets: "Este archivo no contiene series: ninguna fila tiene repeticiones.",
    unitNeeded:
      "Este archivo no indica si los pesos están en kg o en lb. Elige la unidad que usabas en la otra app.",
    missingColumn:
      "A este archivo le falta la columna para $t(column.{{column}}). Vuelve a exportarlo con todas las columnas.",
    column: {
      date: "la fecha",
      exercise: "el ejercicio",
      weight: "el peso",
      reps: "las repeticiones",
    },
    repeatedColumn:
      "Hay dos columnas llamadas «{{value}}». Quita una o cámbiale el nombre.",
    brokenQuotes:
      "La fila {{row}} tiene unas comillas mal cerradas. Corrígelas o vuelve a exportar el archivo.",
    surplusCells:
      "La fila {{row}} tiene más celdas que el encabezado. Pon entre comillas los nombres o números que contengan un separador.",
    unnamedSet:
      "La fila {{row}} tiene repeticiones pero no ejercicio. Escribe su nombre.",
    badDate:
      "Fila {{row}}: «{{value}}» no es una fecha. Escríbela como 2024-01-31 18:05.",
    ambiguousDate:
      "Fila {{row}}: el archivo no aclara si en «{{value}}» va primero el día o el mes. Elige la exportación original o escribe las fechas como 2024-01-31.",
    badWeight:
      "Fila {{row}}: «{{value}}» no es un peso. Escribe un número como 22.5 o déjalo vacío para el peso corporal.",
    ambiguousWeight:
      "Fila {{row}}: en el peso «{{value}}» el signo puede separar decimales o miles. Escríbelo con dos decimales como máximo y sin separador de miles.",
    badReps:
      "Fila {{row}}: «{{value}}» no es un número de repeticiones. Escribe un número entero, solo con cifras.",
    rowTooLong:
      "La fila {{row}} supera el millón de caracteres. Acórtala o elimínala.",
    mixedTrackers:
      "En la fila {{row}} empieza la exportación de otra app. Importa los dos archivos uno tras otro.",
    badSetCount:
      "Fila {{row}}: «{{value}}» no es un número de series. Escribe un número entero hasta 100.",
    ambiguousSetCount:
      "Fila {{row}}: «{{value}}» puede ser el número de la serie o cuántas series hiciste. Si cada fila es una serie, llama a esa columna «Serie».",
    badUnit:
      "Fila {{row}}: «{{value}}» no es una unidad de peso. Escribe kg o lb.",
    notBackup:
      "Este archivo no es una copia de Detent, cuyo nombre empieza por «detent-backup». Para un CSV, usa «Importar entrenamientos» en Ajustes.",
    newerBackup:
      "Esta copia es de una versión más reciente de Detent. Actualiza la app y vuelve a intentarlo.",
    unreadableBackup:
      "Esta copia está incompleta o se ha editado y ya no es un JSON válido. Elige otra.",
    corruptZip:
      "Esta copia se dañó después de crearse: su suma de verificación no coincide. Elige otra copia.",
    damagedBackup:
      "En esta copia falta un valor o no es válido ({{location}}). Elige otra.",
    tooMuchData:
      "Tus datos son demasiado grandes para una copia que Detent pueda restaurar. Exporta un CSV para conservar tus series y luego deshaz una importación o elimina entrenamientos antiguos.",
    damagedData:
      "Tus datos tienen un valor imposible ({{location}}), así que Detent no podría restaurar su copia. Exporta un CSV para conservar tus series.",
    workoutRunning:
      "Hay un entrenamiento en curso. Guárdalo o descártalo antes de restaurar una copia.",
  },
  it: {
    tooLarge:
      "Questo file supera i {{limitMb}} MB, il massimo che Detent può leggere.",
    historyFull:
      "Con questo file avresti più di {{maxSetCount, number}} serie o {{limitMb}} MB, troppo per un backup. Rimuovi le righe più vecchie o le note più lunghe e riprova.",
    emptyFile: "Questo file è vuoto. Esportalo di nuovo.",
    unreadableFile:
      "Impossibile aprire questo file. Se è nel cloud, scaricalo prima.",
    notUtf8:
      "Questo file non è un testo con codifica UTF-8. Scegli il file originale o salvalo in UTF-8 (in un foglio di calcolo, «CSV UTF-8»).",
    foreignFile:
      "Questo file non sembra provenire da Strong, Hevy, FitNotes, Fitbod o Detent. Un foglio di calcolo deve avere le colonne Data, Esercizio, Serie, Ripetizioni e Peso, ed essere salvato come CSV.",
    backupNotCsv:
      "Questo è un backup di Detent. Aprilo con «Ripristina un backup» nelle impostazioni.",
    noSets: "Questo file non contiene serie: nessuna riga ha ripetizioni.",
    unitNeeded:
      "Questo file non indica se i pesi sono in kg o in lb. Scegli l’unità che usavi nell’altra app.",
    missingColumn:
      "In questo file manca la colonna per $t(column.{{column}}). Esportalo di nuovo con tutte le colonne.",
    column: {
      date: "la data",
      exercise: "l’esercizio",
      weight: "il peso",
      reps: "le ripetizioni",
    },
    repeatedColumn:
      "Due colonne si chiamano «{{value}}». Eliminane una o rinominala.",
    brokenQuotes:
      "La riga {{row}} ha virgolette non chiuse correttamente. Correggile o esporta di nuovo il file.",
    surplusCells:
      "La riga {{row}} ha più celle dell’intestazione. Metti tra virgolette i nomi o i numeri che contengono un separatore.",
    unnamedSet:
      "La riga {{row}} ha ripetizioni ma nessun esercizio. Inserisci il nome.",
    badDate:
      "Riga {{row}}: «{{value}}» non è una data. Scrivila come 2024-01-31 18:05.",
    ambiguousDate:
      "Riga {{row}}: il file non chiarisce se in «{{value}}» viene prima il giorno o il mese. Scegli l’esportazione originale o scrivi le date come 2024-01-31.",
    badWeight:
      "Riga {{row}}: «{{value}}» non è un peso. Scrivi un numero come 22.5 o lascia vuoto per il corpo libero.",
    ambiguousWeight:
      "Riga {{row}}: nel peso «{{value}}» il segno può separare i decimali o le migliaia. Scrivilo con al massimo due decimali e senza separatore delle migliaia.",
    badReps:
      "Riga {{row}}: «{{value}}» non è un numero di ripetizioni. Scrivi un numero intero, solo in cifre.",
    rowTooLong:
      "La riga {{row}} supera il milione di caratteri. Accorciala o eliminala.",
    mixedTrackers:
      "Alla riga {{row}} inizia l’esportazione di un’altra app. Importa i due file uno dopo l’altro.",
    badSetCount:
      "Riga {{row}}: «{{value}}» non è un numero di serie. Scrivi un numero intero fino a 100.",
    ambiguousSetCount:
      "Riga {{row}}: «{{value}}» può essere il numero della serie o quante serie hai fatto. Se ogni riga è una serie, chiama quella colonna «Set».",
    badUnit:
      "Riga {{row}}: «{{value}}» non è un’unità di peso. Scrivi kg o lb.",
    notBackup:
      "Questo file non è un backup di Detent, il cui nome inizia con «detent-backup». Per un CSV, usa «Importa allenamenti» nelle impostazioni.",
    newerBackup:
      "Questo backup proviene da una versione più recente di Detent. Aggiorna l’app e riprova.",
    unreadableBackup:
      "Questo backup è stato troncato o modificato e non è più un JSON valido. Scegli un’altra copia.",
    corruptZip:
      "Questo backup si è danneggiato dopo la creazione: il checksum non corrisponde. Scegli un’altra copia.",
    damagedBackup:
      "In questo backup un valore manca o non è valido ({{location}}). Scegli un’altra copia.",
    tooMuchData:
      "I tuoi dati sono troppo grandi per un backup che Detent possa ripristinare. Esporta un CSV per conservare le serie, poi annulla un’importazione o elimina i vecchi allenamenti.",
    damagedData:
      "I tuoi dati contengono un valore impossibile ({{location}}), quindi Detent non potrebbe ripristinarne il backup. Esporta un CSV per conservare le serie.",
    workoutRunning:
      "C’è un allenamento in corso. Salvalo o scartalo prima di ripristinare un backup.",
  },
});
