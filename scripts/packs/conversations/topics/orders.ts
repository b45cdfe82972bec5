import type { ConversationScript } from "../conversationScript";

export const ORDER_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Welche Nummer bestellt der Mann für sich?",
    turns: [
      { voice: "female", text: "Guten Abend, was möchten Sie essen?" },
      {
        voice: "male",
        text: "Für meine Frau bitte die Nummer {otherDish} und für mich die Nummer {answer}, aber ohne Zwiebeln.",
      },
      { voice: "female", text: "Gern, kommt sofort." },
    ],
    slots: {
      otherDish: { form: "cardinal", values: ["14", "21"] },
      answer: { form: "cardinal", values: ["37", "58"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie viele Rosen bestellt der Mann?",
    turns: [
      { voice: "male", text: "Ich möchte für Freitag einen Strauß bestellen, mit {answer} roten Rosen." },
      { voice: "female", text: "Sehr gern. Holen Sie die Blumen selbst ab?" },
      { voice: "male", text: "Ja, nach der Arbeit." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["15", "25"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Was kostet das Buch?",
    turns: [
      { voice: "male", text: "Ich suche dieses Wörterbuch. Haben Sie das da?" },
      { voice: "female", text: "Leider nicht, aber ich kann es bis morgen bestellen. Es kostet {answer}." },
      { voice: "male", text: "Gut, dann hole ich es morgen ab." },
    ],
    slots: {
      answer: { form: "price", values: ["18,00", "24,50"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wie lautet die Abholnummer?",
    turns: [
      { voice: "female", text: "Guten Tag, Herr Fischer, hier ist Ihre Optikerin. Die neue Brille ist da." },
      { voice: "female", text: "Nennen Sie im Laden einfach Ihre Abholnummer: {answer}. Bis bald!" },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["58 03", "91 64"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie lautet die Kundennummer der Frau?",
    turns: [
      { voice: "female", text: "Ich warte schon lange auf meine Bestellung. Meine Kundennummer ist {answer}." },
      { voice: "male", text: "Ich wiederhole: {misheard}." },
      { voice: "female", text: "Nein, die letzte Ziffer ist {lastDigit}." },
      { voice: "male", text: "Ah, jetzt habe ich Sie gefunden." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["815 492", "370 619"] },
      misheard: { form: "singleDigits", values: ["815 493", "370 615"] },
      lastDigit: { form: "singleDigits", values: ["2", "9"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "An welchem Tag wird das Sofa geliefert?",
    turns: [
      { voice: "male", text: "Ihr Sofa liefern wir im neuen Jahr, am {answer}." },
      { voice: "female", text: "Geht es auch am {requested}? Da habe ich frei." },
      { voice: "male", text: "Nein, da ist unser Fahrer im Urlaub." },
      { voice: "female", text: "Gut, dann bleibt es bei Ihrem Termin." },
    ],
    slots: {
      requested: { form: "dativeDayAndMonth", values: ["21.01.2028", "14.02.2028"] },
      answer: { form: "dativeDate", values: ["11.01.2028", "03.02.2028"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wie viele Brezeln braucht die Schule insgesamt?",
    turns: [
      {
        voice: "female",
        text: "Guten Morgen, hier ist die Grundschule. Wir haben für unser Schulfest {previous} Brezeln bestellt.",
      },
      {
        voice: "female",
        text: "Das reicht leider nicht. Bitte liefern Sie uns insgesamt {answer} Stück. Vielen Dank!",
      },
    ],
    slots: {
      previous: { form: "cardinal", values: ["120", "180"] },
      answer: { form: "cardinal", values: ["165", "260"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Ab welchem Betrag ist der Versand kostenlos?",
    turns: [
      { voice: "female", text: "Warum soll ich {shipping} für den Versand bezahlen?" },
      { voice: "male", text: "Sie haben nur für {orderTotal} bestellt. Kostenlos liefern wir erst ab {answer}." },
      { voice: "female", text: "Dann nehme ich noch ein Paar Socken dazu." },
    ],
    slots: {
      shipping: { form: "price", values: ["4,95", "5,90"] },
      orderTotal: { form: "price", values: ["32,00", "54,00"] },
      answer: { form: "price", values: ["39,00", "60,00"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Ab wann kann Frau Klein die Tabletten abholen?",
    turns: [
      {
        voice: "male",
        text: "Guten Tag, Frau Klein, hier ist Ihre Apotheke. Wir haben Ihre Tabletten bestellt.",
      },
      { voice: "male", text: "Sie können sie heute ab {answer} abholen. Wir haben bis {closing} geöffnet." },
    ],
    slots: {
      answer: { form: "officialTime", values: ["15:45", "16:20"] },
      closing: { form: "officialTime", values: ["18:30", "19:00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie lautet die Bestellnummer?",
    turns: [
      {
        voice: "male",
        text: "Die Schuhe sind zu klein, ich möchte sie zurückschicken. Brauchen Sie die Artikelnummer? Die lautet {articleNumber}.",
      },
      { voice: "female", text: "Nein, die Bestellnummer, oben rechts." },
      { voice: "male", text: "Ach so. {answer}." },
    ],
    slots: {
      articleNumber: { form: "digitPairs", values: ["71 46", "39 82"] },
      answer: { form: "digitPairs", values: ["58 27 93 14", "64 19 75 38"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie viele Liter Heizöl bestellt die Frau?",
    turns: [
      { voice: "male", text: "Möchten Sie wieder {previous} Liter Heizöl, so wie letztes Jahr?" },
      { voice: "female", text: "Nein, der Tank ist noch nicht leer. Diesmal reichen {answer} Liter." },
      { voice: "male", text: "Gut, wir kommen nächste Woche." },
    ],
    slots: {
      previous: { form: "cardinal", values: ["3000", "2500"] },
      answer: { form: "cardinal", values: ["1850", "1400"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie viel muss die Frau noch überweisen?",
    turns: [
      {
        voice: "female",
        text: "Unsere neue Küche kostet {total}, und {deposit} haben wir schon angezahlt. Stimmt das?",
      },
      { voice: "male", text: "Genau. Nach der Lieferung überweisen Sie dann noch {answer}." },
    ],
    slots: {
      total: { form: "price", values: ["6480,00", "8250,00"] },
      deposit: { form: "price", values: ["2000,00", "3000,00"] },
      answer: { form: "price", values: ["4480,00", "5250,00"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Bis wann hat der Kühlschrank Garantie?",
    turns: [
      {
        voice: "male",
        text: "Mein Kühlschrank ist zu laut. Ich habe ihn am {orderDate} bestellt. Habe ich noch Garantie?",
      },
      { voice: "female", text: "Ja, es zählt der Tag der Lieferung. Die Garantie läuft noch bis zum {answer}." },
    ],
    slots: {
      orderDate: { form: "dativeNumericDate", values: ["02.03.2026", "12.08.2026"] },
      answer: { form: "dativeNumericDate", values: ["09.03.2028", "23.08.2028"] },
    },
  },
];
