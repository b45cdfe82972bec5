import type { ConversationScript } from "../conversationScript";

export const APPOINTMENT_SCRIPTS: ConversationScript[] = [
  {
    difficulty: "easy",
    promptText: "Um wie viel Uhr soll der Mann kommen?",
    turns: [
      { voice: "male", text: "Guten Tag, ich habe starke Zahnschmerzen. Kann ich heute noch kommen?" },
      { voice: "female", text: "Ja, kommen Sie bitte um {answer}. Und bringen Sie Ihre Karte mit." },
      { voice: "male", text: "Vielen Dank, bis später." },
    ],
    slots: {
      answer: { form: "officialTime", values: ["14:30", "16:15"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Um wie viel Uhr bekommt die Frau einen Termin?",
    turns: [
      { voice: "female", text: "Ich möchte mir morgen die Haare schneiden lassen. Geht das um {requested}?" },
      { voice: "male", text: "Da habe ich leider schon eine Kundin. Aber um {answer} ist noch etwas frei." },
      { voice: "female", text: "Gut, das passt mir auch." },
    ],
    slots: {
      requested: { form: "officialTime", values: ["15:00", "17:00"] },
      answer: { form: "officialTime", values: ["16:30", "18:15"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "In welchem Zimmer sitzt Frau Krüger?",
    turns: [
      { voice: "male", text: "Entschuldigung, ich habe einen Termin bei Frau Krüger. Wo finde ich sie?" },
      {
        voice: "female",
        text: "In Zimmer {answer}, neben dem Aufzug. Holen Sie bitte vorher in Zimmer {formRoom} Ihr Formular.",
      },
      { voice: "male", text: "Danke schön." },
    ],
    slots: {
      formRoom: { form: "cardinal", values: ["12", "31"] },
      answer: { form: "cardinal", values: ["27", "46"] },
    },
  },
  {
    difficulty: "easy",
    promptText: "Welche Wartenummer hat der Mann?",
    turns: [
      { voice: "female", text: "Heute ist es aber voll hier im Bürgeramt. Welche Nummer haben Sie denn?" },
      { voice: "male", text: "Ich habe Nummer {answer}. Aber gerade ist erst Nummer {current} dran." },
      { voice: "female", text: "Oh, das dauert ja noch." },
    ],
    slots: {
      answer: { form: "cardinal", values: ["86", "73"] },
      current: { form: "cardinal", values: ["59", "48"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Um wie viel Uhr ist der neue Termin?",
    hasUnambiguousHours: true,
    turns: [
      { voice: "female", text: "Guten Tag, Herr Becker, hier spricht Ihre Hausärztin." },
      { voice: "female", text: "Ihren Termin morgen früh um {previous} muss ich leider verschieben." },
      { voice: "female", text: "Bitte kommen Sie erst um {answer}. Auf Wiederhören." },
    ],
    slots: {
      previous: { form: "officialTime", values: ["8:15", "7:45"] },
      answer: { form: "officialTime", values: ["10:40", "9:20"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "An welchem Datum ist die Hochzeit?",
    turns: [
      { voice: "male", text: "Wir möchten nächstes Jahr heiraten. Ist bei Ihnen im Standesamt noch ein Samstag frei?" },
      { voice: "female", text: "Ja, Sie haben Glück. Der {answer} geht noch." },
      { voice: "male", text: "Wunderbar, den nehmen wir." },
    ],
    slots: {
      answer: { form: "nominativeDate", values: ["20.05.2028", "16.09.2028"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann treffen sich die beiden?",
    turns: [
      { voice: "female", text: "Der Film fängt um {filmStart} an. Wann wollen wir uns treffen?" },
      { voice: "male", text: "Am besten schon um {answer}, direkt am Kino. Wir müssen ja noch die Karten holen." },
      { voice: "female", text: "Gut, ich bin pünktlich." },
    ],
    slots: {
      filmStart: { form: "colloquialTime", values: ["20:15", "18:30"] },
      answer: { form: "colloquialTime", values: ["19:30", "17:45"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Welche Nummer soll Frau Wolf anrufen?",
    turns: [
      {
        voice: "male",
        text: "Guten Tag, Frau Wolf, hier ist der Schornsteinfeger. Ich möchte nächste Woche Ihre Heizung prüfen.",
      },
      { voice: "male", text: "Bitte rufen Sie mich wegen eines Termins zurück. Meine Nummer ist {answer}." },
    ],
    slots: {
      answer: { form: "singleDigits", values: ["0171 392 0046", "0176 040 690 83"] },
    },
  },
  {
    difficulty: "medium",
    promptText: "Wann muss der Hund wieder zur Impfung?",
    turns: [
      { voice: "male", text: "Vielen Dank, Frau Doktor. Wann muss mein Hund wieder zur Impfung?" },
      { voice: "female", text: "Erst nächstes Jahr. Ich trage Sie gleich für den {answer} ein." },
      { voice: "male", text: "Gut, das schreibe ich mir auf." },
    ],
    slots: {
      answer: { form: "dativeDate", values: ["14.03.2028", "07.11.2028"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Um wie viel Uhr beginnt die Besprechung?",
    hasUnambiguousHours: true,
    turns: [
      { voice: "male", text: "Bleibt es morgen früh bei der Besprechung um {previous}?" },
      { voice: "female", text: "Nein, mein Zug kommt erst um {arrival} an. Wir beginnen deshalb um {answer}." },
      { voice: "male", text: "Alles klar, ich sage den anderen Bescheid." },
    ],
    slots: {
      previous: { form: "colloquialTime", values: ["8:30", "9:15"] },
      arrival: { form: "officialTime", values: ["8:52", "9:37"] },
      answer: { form: "colloquialTime", values: ["9:15", "10:30"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "An welchem Tag schreibt die Frau die Prüfung?",
    turns: [
      { voice: "female", text: "Ich möchte mich für die Deutschprüfung am {requested} anmelden." },
      {
        voice: "male",
        text: "Da sind leider alle Plätze weg. Der nächste Termin ist erst im neuen Jahr, am {answer}.",
      },
      { voice: "female", text: "Schade. Dann melden Sie mich bitte dafür an." },
    ],
    slots: {
      requested: { form: "dativeDayAndMonth", values: ["27.11.2027", "10.12.2027"] },
      answer: { form: "dativeDate", values: ["22.01.2028", "18.02.2028"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Welche Durchwahl hat Herr Richter?",
    turns: [
      {
        voice: "male",
        text: "Ich muss meinen Termin bei Herrn Richter absagen, aber unter der Durchwahl {dialed} meldet sich niemand.",
      },
      { voice: "female", text: "Da haben Sie die Zahlen verdreht. Richtig ist {answer}." },
      { voice: "male", text: "Ach so, vielen Dank." },
    ],
    slots: {
      dialed: { form: "digitPairs", values: ["43 67", "29 85"] },
      answer: { form: "digitPairs", values: ["34 76", "92 58"] },
    },
  },
  {
    difficulty: "hard",
    promptText: "Bis wann muss die Frau das Auto abholen?",
    turns: [
      { voice: "female", text: "Ich bringe Ihnen morgen mein Auto. Kann ich es um {requested} wieder abholen?" },
      {
        voice: "male",
        text: "Das ist zu früh, wir sind erst um {ready} fertig. Kommen Sie aber spätestens um {answer}, dann schließt die Werkstatt.",
      },
      { voice: "female", text: "In Ordnung." },
    ],
    slots: {
      requested: { form: "colloquialTime", values: ["14:30", "13:15"] },
      ready: { form: "colloquialTime", values: ["16:15", "15:30"] },
      answer: { form: "colloquialTime", values: ["17:30", "16:45"] },
    },
  },
];
