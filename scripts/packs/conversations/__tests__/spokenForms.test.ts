import { SPOKEN_FORMS, type SpokenFormName } from "../spokenForms";

describe("SPOKEN_FORMS", () => {
  it.each<[SpokenFormName, string, string]>([
    ["cardinal", "42", "zweiundvierzig"],
    ["dativeOrdinal", "3", "dritten"],
    ["nominativeDate", "03.07.2004", "dritte Juli zweitausendvier"],
    ["nominativeNumericDate", "03.07.2004", "dritte Siebte zweitausendvier"],
    ["dativeDate", "03.07.2004", "dritten Juli zweitausendvier"],
    ["dativeNumericDate", "03.07.2004", "dritten Siebten zweitausendvier"],
    ["dativeDayAndMonth", "03.07.2004", "dritten Juli"],
    ["officialTime", "19:30", "neunzehn Uhr dreißig"],
    ["colloquialTime", "19:30", "halb acht"],
    ["price", "3,99", "drei Euro neunundneunzig"],
    ["shortPrice", "3,99", "drei neunundneunzig"],
    ["singleDigits", "030 23", "null drei null, zwei drei"],
    ["digitPairs", "030 23", "null drei null, dreiundzwanzig"],
  ])("%s spells %s as %j", (form, value, expected) => {
    expect(SPOKEN_FORMS[form].spell(value)).toBe(expected);
  });

  it.each<[SpokenFormName, string]>([
    ["cardinal", "1 000"],
    ["dativeDate", "3.7.2004"],
    ["officialTime", "09:30"],
    ["price", "3,5"],
    ["singleDigits", "030-23"],
  ])("%s rejects %j, which is not the pack's spelling", (form, value) => {
    expect(() => SPOKEN_FORMS[form].spell(value)).toThrow("slot value must match");
  });
});
