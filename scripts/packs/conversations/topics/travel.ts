import type { ConversationScript } from "../conversationScript";

export const TRAVEL_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Von welchem Gleis fährt der Zug heute?",
    turns: [
      { voice: "female", text: "Achtung, eine Durchsage für die Reisenden nach Dresden." },
      {
        voice: "female",
        text: "Ihr Zug fährt heute nicht von Gleis {planned}, sondern von Gleis {answer}. Wir bitten um Entschuldigung.",
      },
    ],
    slots: {
      planned: { form: "cardinal", values: ["4", "7"] },
      answer: { form: "cardinal", values: ["12", "17"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Welche Zimmernummer hat der Mann?",
    turns: [
      { voice: "male", text: "Guten Abend, ich habe ein Einzelzimmer reserviert. Mein Name ist Wagner." },
      { voice: "female", text: "Herzlich willkommen, Herr Wagner. Sie haben Zimmer {answer}. Hier ist Ihr Schlüssel." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["24", "53"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Wann fährt der nächste Bus zum Flughafen?",
    turns: [
      { voice: "female", text: "Entschuldigung, ist der Bus zum Flughafen schon weg?" },
      { voice: "male", text: "Ja, leider. Der nächste fährt um {answer}." },
      { voice: "female", text: "Gut, dann trinke ich noch einen Kaffee." },
    ],
    slots: {
      answer: { form: "officialTime", values: ["13:20", "17:50"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Was kostet die Tageskarte?",
    turns: [
      { voice: "female", text: "Eine Fahrkarte in die Altstadt, bitte. Heute Abend fahre ich wieder zurück." },
      { voice: "male", text: "Eine Fahrt kostet {singleFare}. Nehmen Sie lieber die Tageskarte für {answer}." },
    ],
    slots: {
      singleFare: { form: "price", values: ["3,80", "4,20"] },
      answer: { form: "price", values: ["7,00", "7,90"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann kommen die Fahrgäste in Hannover an?",
    turns: [
      { voice: "male", text: "Sehr geehrte Fahrgäste, wegen einer Baustelle haben wir leider Verspätung." },
      {
        voice: "male",
        text: "Wir sind erst um {answer} in Hannover. Der Zug nach Bremen um {connection} kann nicht warten.",
      },
    ],
    slots: {
      connection: { form: "officialTime", values: ["14:45", "19:52"] },
      answer: { form: "officialTime", values: ["14:53", "20:07"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Welchen Platz hat die Frau reserviert?",
    turns: [
      {
        voice: "female",
        text: "Entschuldigung, ich glaube, Sie sitzen auf meinem Platz. Ich habe Platz {answer} in Wagen {reservedCoach} reserviert.",
      },
      { voice: "male", text: "Das hier ist aber Wagen {currentCoach}." },
      { voice: "female", text: "Oh, das tut mir leid!" },
    ],
    slots: {
      answer: { form: "cardinal", values: ["95", "106"] },
      reservedCoach: { form: "cardinal", values: ["22", "9"] },
      currentCoach: { form: "cardinal", values: ["23", "11"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Bis wann ist der Reisepass gültig?",
    turns: [
      { voice: "female", text: "Für diese Reise brauchen Sie einen Reisepass. Wie lange ist Ihrer noch gültig?" },
      { voice: "male", text: "Einen Moment, ich sehe nach. Bis zum {answer}." },
      { voice: "female", text: "Prima, dann können wir buchen." },
    ],
    slots: {
      answer: { form: "dativeDate", values: ["13.06.2031", "25.09.2034"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann soll die Gruppe wieder am Bus sein?",
    turns: [
      {
        voice: "female",
        text: "Liebe Reisegruppe, wir sind jetzt in Heidelberg. Die Führung durch das Schloss beginnt um {tourStart}.",
      },
      { voice: "female", text: "Danach haben Sie Freizeit. Bitte seien Sie um {answer} wieder hier am Bus." },
    ],
    slots: {
      tourStart: { form: "colloquialTime", values: ["13:30", "14:15"] },
      answer: { form: "colloquialTime", values: ["16:45", "17:30"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Welche Nummer hat das Fundbüro?",
    turns: [
      { voice: "female", text: "Ich habe meinen Koffer im Zug vergessen! Was kann ich jetzt tun?" },
      { voice: "male", text: "Rufen Sie am besten gleich im Fundbüro an. Die Nummer ist {answer}." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["069 900 09 471", "030 231 25 806"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wann fährt der Anschlusszug in Mannheim ab?",
    hasUnambiguousHours: true,
    turns: [
      { voice: "male", text: "Ich möchte morgen früh nach Freiburg. Muss ich umsteigen?" },
      {
        voice: "female",
        text: "Ja. Sie fahren hier um {departure} ab und sind um {arrival} in Mannheim. Von dort geht es um {answer} weiter.",
      },
    ],
    slots: {
      departure: { form: "officialTime", values: ["7:13", "8:41"] },
      arrival: { form: "officialTime", values: ["8:24", "9:52"] },
      answer: { form: "officialTime", values: ["8:36", "10:04"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Wie lautet die Nummer des neuen Fluges?",
    turns: [
      { voice: "male", text: "Achtung, liebe Fluggäste, der Flug {cancelled} nach Wien fällt wegen eines Sturms aus." },
      { voice: "male", text: "Wir haben Sie auf den Flug {answer} umgebucht. Bitte kommen Sie zum Schalter." },
    ],
    slots: {
      cancelled: { form: "digitPairs", values: ["12 38", "24 16"] },
      answer: { form: "digitPairs", values: ["17 94", "26 73"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "An welchem Tag fliegt der Mann zurück?",
    turns: [
      { voice: "male", text: "Mein Rückflug ist am {previous}. Kann ich auch etwas später fliegen?" },
      { voice: "female", text: "Ja, am {answer} ist noch ein Platz frei." },
      { voice: "male", text: "Sehr gut, dann buchen Sie bitte um." },
    ],
    slots: {
      previous: { form: "dativeDayAndMonth", values: ["29.12.2027", "30.12.2028"] },
      answer: { form: "dativeDate", values: ["06.01.2028", "08.01.2029"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Was kostet die Reise im September?",
    turns: [
      { voice: "female", text: "Was kostet eine Woche an der Ostsee für meinen Mann und mich?" },
      { voice: "male", text: "Im August {highSeason}. Im September zahlen Sie für dieselbe Reise nur {answer}." },
      { voice: "female", text: "Dann fahren wir lieber im September." },
    ],
    slots: {
      highSeason: { form: "price", values: ["1390,00", "1650,00"] },
      answer: { form: "price", values: ["978,00", "1235,00"] },
    },
  },
];
