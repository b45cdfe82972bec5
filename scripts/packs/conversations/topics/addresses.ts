import type { ConversationScript } from "../conversationScript";

export const ADDRESS_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Welche Hausnummer nennt die Frau?",
    turns: [
      { voice: "male", text: "Guten Abend, steigen Sie ein. Wohin soll es gehen?" },
      { voice: "female", text: "In die Schillerstraße {answer}, bitte. Das ist das gelbe Haus hinter der Kirche." },
      { voice: "male", text: "Alles klar." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["42", "67"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie lautet die Postleitzahl?",
    turns: [
      { voice: "female", text: "Auf Ihrem Paket fehlt noch die Postleitzahl." },
      { voice: "male", text: "Oh, Entschuldigung. Es geht nach Hamburg, die Postleitzahl ist {answer}." },
      { voice: "female", text: "Danke, morgen ist es da." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["22765", "20357"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "In welchem Stock wohnt die Frau?",
    turns: [
      { voice: "male", text: "Guten Tag, ich bringe die Getränke. Wohnen Sie im {guessed} Stock?" },
      { voice: "female", text: "Nein, im {answer}. Aber keine Sorge, wir haben einen Aufzug." },
      { voice: "male", text: "Zum Glück!" },
    ],
    slots: {
      guessed: { form: "dativeOrdinal", values: ["2", "3"] },
      answer: { form: "dativeOrdinal", values: ["7", "11"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Welcher Bus fährt in die Waldstraße?",
    turns: [
      { voice: "female", text: "Entschuldigung, ich muss in die Waldstraße. Fährt der Bus Nummer {guessed} dorthin?" },
      { voice: "male", text: "Nein, der fährt zum Bahnhof. Nehmen Sie die Linie {answer}, die hält da drüben." },
    ],
    slots: {
      guessed: { form: "cardinal", values: ["16", "29"] },
      answer: { form: "cardinal", values: ["61", "92"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Welche Hausnummer hat Familie Werner?",
    turns: [
      {
        voice: "male",
        text: "Guten Tag, hier ist Ihr Paketbote. Ich war gerade bei Ihnen im Birkenweg {recipient}, aber niemand war zu Hause.",
      },
      { voice: "male", text: "Ihr Paket liegt jetzt bei Familie Werner in Nummer {answer}." },
    ],
    slots: {
      recipient: { form: "cardinal", values: ["114", "132"] },
      answer: { form: "cardinal", values: ["118", "129"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann ist die Frau eingezogen?",
    turns: [
      { voice: "male", text: "Sie möchten also Ihre neue Adresse anmelden. Wann sind Sie in die Wohnung eingezogen?" },
      { voice: "female", text: "Am {answer}. Hier ist die Bestätigung von meinem Vermieter." },
      { voice: "male", text: "Danke, dann fehlt nur noch Ihr Ausweis." },
    ],
    slots: {
      answer: { form: "dativeDate", values: ["27.02.2027", "31.07.2027"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie lautet die Geheimzahl für die Haustür?",
    turns: [
      {
        voice: "female",
        text: "Hallo, Thomas, unsere Ferienwohnung liegt direkt am See. Einen Schlüssel brauchst du nicht.",
      },
      { voice: "female", text: "Die Geheimzahl für die Haustür ist {answer}. Gute Fahrt!" },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["730 582", "406 917"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie lautet die neue Postleitzahl der Frau?",
    turns: [
      { voice: "male", text: "Bei uns steht für Sie noch die Postleitzahl {previous}. Ist das richtig?" },
      { voice: "female", text: "Nein, ich bin nach München gezogen. Die neue ist {answer}." },
      { voice: "male", text: "Danke, dann schicken wir die Karte dorthin." },
    ],
    slots: {
      previous: { form: "singleDigits", values: ["04109", "01067"] },
      answer: { form: "singleDigits", values: ["81667", "80939"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viele Meter sind es bis zur Post?",
    turns: [
      { voice: "female", text: "Entschuldigung, ich suche die Post in der Marktstraße. Ist das noch weit?" },
      {
        voice: "male",
        text: "Nein, etwa {answer} Meter. Gehen Sie geradeaus und nach {turnDistance} Metern an der Ampel links.",
      },
    ],
    slots: {
      answer: { form: "cardinal", values: ["650", "800"] },
      turnDistance: { form: "cardinal", values: ["200", "350"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Welche Nummer hat das Postfach?",
    turns: [
      { voice: "male", text: "Soll ich den Antrag an Ihre Adresse in der Hauptstraße schicken?" },
      { voice: "female", text: "Nein, bitte an unser Postfach {answer} in {postcode} Köln." },
      { voice: "male", text: "Gut, der Brief geht heute noch raus." },
    ],
    slots: {
      answer: { form: "digitPairs", values: ["13 07 48", "19 04 62"] },
      postcode: { form: "singleDigits", values: ["50443", "50459"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Welche Hausnummer hat der Mann?",
    turns: [
      {
        voice: "female",
        text: "Wo bist du denn? Ich stehe in der Lindenstraße vor Nummer {misheard}, aber dein Name steht nicht an der Klingel.",
      },
      { voice: "male", text: "Nicht {misheard}, ich wohne in Nummer {answer}! Warte, ich komme dir entgegen." },
    ],
    slots: {
      misheard: { form: "cardinal", values: ["167", "145"] },
      answer: { form: "cardinal", values: ["176", "154"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Welche Telefonnummer hat die Fahrschule jetzt?",
    turns: [
      {
        voice: "female",
        text: "Guten Tag, unsere Fahrschule ist umgezogen. Sie finden uns jetzt am Rathausplatz {houseNumber}.",
      },
      { voice: "female", text: "Bitte wählen Sie unsere neue Nummer: {answer}." },
    ],
    slots: {
      houseNumber: { form: "cardinal", values: ["8", "13"] },
      answer: { form: "digitPairs", values: ["030 23 12 57 86", "089 99 99 86 27"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Bis wann wird die Post nachgeschickt?",
    turns: [
      { voice: "female", text: "Wir ziehen am {moveDate} um. Können Sie unsere Briefe an die neue Adresse schicken?" },
      { voice: "male", text: "Ja, für ein halbes Jahr. Der Auftrag läuft dann bis zum {answer}." },
    ],
    slots: {
      moveDate: { form: "dativeDayAndMonth", values: ["18.09.2027", "23.10.2027"] },
      answer: { form: "dativeNumericDate", values: ["17.03.2028", "22.04.2028"] },
    },
  },
];
