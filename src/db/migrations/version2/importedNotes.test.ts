import { parseImportedNote } from "./importedNotes";

test.each(["NFC", "NFD"])("a drop set's label is recognized in %s", (form) => {
  const note = "Série dégressive · slow".normalize(form);
  expect(
    parseImportedNote({ kind: "working", weightKg: 10, note }),
  ).toMatchObject({ isDrop: true, userText: "slow" });
});
